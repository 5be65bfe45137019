import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dish } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Sheet, useSheetControl } from '@/components/Sheet';
import { SourceNote } from './components/DishNotes';
import { NutrientSummary } from './components/NutrientSummary';

interface DishDetailSheetProps {
  dish: Dish;
  onClosed: () => void;
}

export function DishDetailSheet({ dish, onClosed }: DishDetailSheetProps): ReactElement {
  const { t } = useTranslation();
  const control = useSheetControl();
  return (
    <Sheet
      control={control}
      title={dish.name}
      onClosed={onClosed}
      footer={<Button variant="tertiary" label={t('common.done')} onPress={control.closeSheet} />}
    >
      <NutrientSummary nutrients={dish} />
      <SourceNote dish={dish} />
    </Sheet>
  );
}
