import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Dish } from '@/api/generated/types.gen';
import { ActionTile } from '@/components/ActionTile';
import { Badge } from '@/components/Badge';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { toClockTime } from '@/domain/localTime';
import { getDefaultMealTime, getDefaultSlot, type MealContext } from '@/domain/meals';
import { formatRelativeDate } from '@/i18n/formatDate';
import { StackLayout } from '@/layouts/Stack.layout';
import { createMeal } from '@/services/meals/meal.service';
import { createDraftFromPicker } from '@/services/meals/mealDraft.service';
import { useNow } from '@/stores/clock.store';
import { RecentMeals } from './components/RecentMeals';
import { SlotControl } from './components/SlotControl';
import { TakePhotoCard } from './components/TakePhotoCard';
import { useDraftCreation } from './hooks/useDraftCreation';

export function AddMealScreen({ route }: StaticScreenProps<{ date: LocalDate }>): ReactElement {
  const { date } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = toLocalDate(now);
  const [slot, setSlot] = useState(getDefaultSlot(toClockTime(now)));
  const { isCreating, startDraft } = useDraftCreation();

  function getMealContext(): MealContext {
    return { slot, ...getDefaultMealTime(date, slot, new Date()) };
  }

  function openNewMeal(dishes: Dish[]): void {
    navigation.navigate('EditMeal', { meal: createMeal(getMealContext(), dishes), isNew: true });
  }

  return (
    <StackLayout
      title={t('today.addMeal')}
      exit="close"
      headerAction={date !== today && <Badge label={formatRelativeDate(date, today)} />}
    >
      <SlotControl value={slot} onChange={setSlot} />
      <TakePhotoCard
        isLoading={isCreating}
        onPress={() => navigation.navigate('MealCamera', getMealContext())}
      />
      <View className="flex-row flex-wrap gap-3">
        <ActionTile
          icon={Images}
          label={t('meals.choosePhoto')}
          onPress={() => startDraft(() => createDraftFromPicker(getMealContext()))}
        />
        <ActionTile
          icon={PencilLine}
          label={t('meals.enterManually')}
          onPress={() => openNewMeal([])}
        />
      </View>
      <RecentMeals slot={slot} onSelect={(meal) => openNewMeal(meal.dishes)} />
    </StackLayout>
  );
}
