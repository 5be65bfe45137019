import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { computeNutrientTotals } from '@/domain/nutrition';
import type { Meal } from '@/domain/records';
import { StackLayout } from '@/layouts/Stack.layout';
import { useMealEditor, type MealEditorOptions } from '../hooks/useMealEditor';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DishFields } from './DishFields';
import { DishListEditor } from './DishListEditor';
import { MealBanner } from './MealPhoto';
import { MealTimeCard } from './MealTimeCard';
import { NutrientSummary } from './NutrientSummary';
import { SlotControl } from './SlotControl';

interface MealEditorProps extends MealEditorOptions {
  title: string;
  isDraft?: boolean;
}

export function MealEditor({ title, isDraft = false, ...options }: MealEditorProps): ReactElement {
  const { t } = useTranslation();
  const editor = useMealEditor(options);
  const { meal, onUpdate } = options;

  function setFields(fields: Partial<Meal>): void {
    onUpdate((current) => ({ ...current, ...fields }));
  }

  return (
    <StackLayout
      title={title}
      exit="close"
      headerAction={
        isDraft && <DiscardDraftButton mealId={meal.id} onDiscarded={editor.leaveEditor} />
      }
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="tertiary"
            icon={Plus}
            label={t('meals.editor.addDish')}
            onPress={editor.addDish}
            className="grow"
          />
          <Button label={t('meals.editor.save')} onPress={editor.submitMeal} className="grow-6" />
        </View>
      }
    >
      {meal.hasPhoto && <MealBanner meal={meal} className="h-38" />}
      <SlotControl value={meal.slot} onChange={(slot) => setFields({ slot })} />
      {meal.dishes.length > 0 ? (
        <Card>
          <NutrientSummary nutrients={computeNutrientTotals(meal.dishes)} />
        </Card>
      ) : (
        <>
          <ListCard>
            <ListRow
              leading={<IconTile icon={Search} />}
              title={t('meals.editor.findDish')}
              description={t('meals.editor.findDishHint')}
              onPress={editor.addDish}
            />
          </ListCard>
          <Card className="gap-4">
            <DishFields form={editor.firstDishForm} dish={null} />
          </Card>
        </>
      )}
      <DishListEditor dishes={meal.dishes} onUpdate={editor.updateDishes} />
      <MealTimeCard value={meal} onChange={setFields} />
    </StackLayout>
  );
}
