import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dish, Food } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { buildFoodDish } from '@/domain/dishes';
import { ClampNote } from './components/DishNotes';
import { FoodPortionList } from './components/FoodPortionList';
import { NutrientSummary } from './components/NutrientSummary';
import { PortionControl } from './components/PortionControl';
import { useSheetResult } from './hooks/useSheetResult';

interface FoodSheetProps {
  food: Food;
  /** Receives the chosen portion as a dish, or null when the sheet was closed without one. */
  onClosed: (dish: Dish | null) => void;
}

export function FoodSheet({ food, onClosed }: FoodSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sheetProps, closeWithResult } = useSheetResult(onClosed);
  const [dish, setDish] = useState(buildFoodDish(food));
  return (
    <Sheet
      {...sheetProps}
      title={food.name}
      footer={<Button label={t('meals.dish.add')} onPress={() => closeWithResult(dish)} />}
    >
      <NutrientSummary nutrients={dish} />
      {dish.clamped && <ClampNote />}
      <PortionControl dish={dish} onChange={setDish} />
      <FoodPortionList
        portions={food.portions}
        selectedDescription={dish.portion}
        onSelect={(portion) => setDish(buildFoodDish(food, portion))}
      />
    </Sheet>
  );
}
