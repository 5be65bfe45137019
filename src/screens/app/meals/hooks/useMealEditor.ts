import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Dish } from '@/api/generated/types.gen';
import { buildManualDish } from '@/domain/dishes';
import { getMealDateTime, MAX_DISH_COUNT } from '@/domain/meals';
import type { Meal } from '@/domain/records';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveOnce } from '@/hooks/useSave';
import { useShowToast } from '@/hooks/useShowToast';
import { appendOtherDate } from '@/i18n/formatDate';
import { generateId } from '@/platform/ids';
import { saveMeal } from '@/services/meals/meal.service';
import { useToday } from '@/stores/clock.store';
import { useDishForm, type DishForm } from './useDishForm';
import { useDishPicker } from './useDishPicker';

export interface MealEditorOptions {
  meal: Meal;
  onUpdate: (updateMeal: (meal: Meal) => Meal) => void;
  hasUnsavedChanges?: boolean;
}

interface MealEditorActions {
  /** The empty dish row that a meal without dishes shows. */
  firstDishForm: DishForm;
  updateDishes: (mapDishes: (dishes: Dish[]) => Dish[]) => void;
  addDish: () => void;
  submitMeal: () => void;
  leaveEditor: () => void;
}

export function useMealEditor({
  meal,
  onUpdate,
  hasUnsavedChanges = false,
}: MealEditorOptions): MealEditorActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const runSave = useSaveOnce();
  const pickDish = useDishPicker();
  const today = useToday();
  const firstDishForm = useDishForm(null);
  const { isDirty } = useFormState({ control: firstDishForm.control });
  const hasTypedFirstDish = isDirty && meal.dishes.length === 0;
  const disableGuard = useDiscardGuard(hasUnsavedChanges || hasTypedFirstDish);

  function updateDishes(mapDishes: (dishes: Dish[]) => Dish[]): void {
    onUpdate((current) => ({ ...current, dishes: mapDishes(current.dishes) }));
  }

  function appendDish(dish: Dish): void {
    updateDishes((dishes) => [...dishes, dish]);
    firstDishForm.reset();
  }

  function submitFirstDish(onValid: (dish: Dish) => void): void {
    void firstDishForm.handleSubmit((values) => onValid(buildManualDish(generateId(), values)))();
  }

  /** A name typed in the empty dish row, without its salt, becomes the search text. */
  function openDishSearch(): void {
    pickDish(firstDishForm.getValues('name'), appendDish);
  }

  function addDish(): void {
    if (meal.dishes.length >= MAX_DISH_COUNT) {
      showToast(t('meals.editor.tooManyDishes', { count: MAX_DISH_COUNT }));
    } else if (hasTypedFirstDish && firstDishForm.getValues('salt').trim() !== '') {
      submitFirstDish((dish) => {
        appendDish(dish);
        openDishSearch();
      });
    } else {
      openDishSearch();
    }
  }

  function leaveEditor(): void {
    disableGuard();
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }

  function saveAndLeave(dishes: Dish[]): void {
    if (!runSave(() => saveMeal({ ...meal, dishes }))) return;
    const { date } = getMealDateTime(meal);
    const message = t('meals.editor.saved', { slot: t(`meals.slots.${meal.slot}`) });
    showToast(appendOtherDate(message, date, today));
    leaveEditor();
  }

  function submitMeal(): void {
    if (meal.dishes.length > 0) saveAndLeave(meal.dishes);
    else submitFirstDish((dish) => saveAndLeave([dish]));
  }

  return { firstDishForm, updateDishes, addDish, submitMeal, leaveEditor };
}
