import type { ReactElement } from 'react';
import type { Dish } from '@/api/generated/types.gen';
import { Sheet, useSheetControl } from '@/components/Sheet';
import { SourceNote } from './components/DishNotes';
import { NutrientSummary } from './components/NutrientSummary';

interface DishDetailSheetProps {
  dish: Dish;
  onClosed: () => void;
}

export function DishDetailSheet({ dish, onClosed }: DishDetailSheetProps): ReactElement {
  const control = useSheetControl();
  return (
    <Sheet control={control} title={dish.name} onClosed={onClosed}>
      <NutrientSummary nutrients={dish} />
      <SourceNote dish={dish} />
    </Sheet>
  );
}
