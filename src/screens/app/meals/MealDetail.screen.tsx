import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dish } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { showDialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/List';
import { Text } from '@/components/Text';
import { getMealDateTime } from '@/domain/meals';
import { computeNutrientTotals } from '@/domain/nutrition';
import type { Meal } from '@/domain/records';
import { useSaveOnce } from '@/hooks/useSave';
import { formatRelativeDateTime } from '@/i18n/formatDate';
import { formatSalt } from '@/i18n/formatNumber';
import { StackLayout } from '@/layouts/Stack.layout';
import { deleteMeal } from '@/services/meals/meal.service';
import { useToday } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';
import { DishRow } from './components/DishRow';
import { MealBanner } from './components/MealPhoto';
import { NutrientSummary } from './components/NutrientSummary';
import { DishDetailSheet } from './DishDetail.sheet';

function MealDetail({ meal }: { meal: Meal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSave = useSaveOnce();
  const today = useToday();
  const [openDish, setOpenDish] = useState<Dish | null>(null);
  const totals = computeNutrientTotals(meal.dishes);

  function deleteAndLeave(): void {
    if (runSave(() => deleteMeal(meal.id))) navigation.goBack();
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('meals.detail.deleteTitle'),
      message: t(meal.hasPhoto ? 'meals.detail.deletePhotoMessage' : 'meals.detail.deleteMessage', {
        salt: formatSalt(totals.saltG),
      }),
      actions: [{ label: t('common.delete'), variant: 'danger', onPress: deleteAndLeave }],
    });
  }

  return (
    <StackLayout
      title={t(`meals.slots.${meal.slot}`)}
      headerAction={
        <IconButton icon={Trash2} label={t('meals.detail.delete')} onPress={confirmDeletion} />
      }
      footer={
        <Button
          icon={Pencil}
          label={t('meals.detail.edit')}
          onPress={() => navigation.navigate('EditMeal', { meal, isNew: false })}
        />
      }
    >
      <MealBanner meal={meal} className={meal.hasPhoto ? 'h-52' : 'h-28'} />
      <Card className="gap-1">
        <Text className="font-medium text-muted">
          {formatRelativeDateTime(getMealDateTime(meal), today)}
        </Text>
        <NutrientSummary nutrients={totals} />
      </Card>
      <ListCard>
        {meal.dishes.map((dish) => (
          <DishRow
            key={dish.id}
            dish={dish}
            dishes={meal.dishes}
            onPress={() => setOpenDish(dish)}
          />
        ))}
      </ListCard>
      {openDish && <DishDetailSheet dish={openDish} onClosed={() => setOpenDish(null)} />}
    </StackLayout>
  );
}

export function MealDetailScreen({ route }: StaticScreenProps<{ mealId: string }>): ReactElement {
  const { t } = useTranslation();
  const meal = useRecords('meal').findById(route.params.mealId);
  if (meal) return <MealDetail meal={meal} />;
  return (
    <StackLayout title={t('meals.slot')}>
      <EmptyState icon={Trash2} color="muted" title={t('meals.detail.deleted')} className="grow" />
    </StackLayout>
  );
}
