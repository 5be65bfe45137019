import type { StaticScreenProps } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meal } from '@/domain/records';
import { MealEditor } from './components/MealEditor';

/** Edits a copy of a saved, repeated or empty meal. Nothing is stored before Save. */
export function EditMealScreen({
  route,
}: StaticScreenProps<{ meal: Meal; isNew: boolean }>): ReactElement {
  const { t } = useTranslation();
  const [initialMeal] = useState(route.params.meal);
  const [meal, setMeal] = useState(initialMeal);
  const newMealTitle = initialMeal.dishes.length > 0 ? 'checkTitle' : 'enterTitle';
  return (
    <MealEditor
      title={t(`meals.editor.${route.params.isNew ? newMealTitle : 'editTitle'}`)}
      meal={meal}
      onUpdate={setMeal}
      hasUnsavedChanges={!isEqual(meal, initialMeal)}
    />
  );
}
