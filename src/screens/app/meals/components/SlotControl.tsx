import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealSlot } from '@/api/generated/types.gen';
import { zMealSlot } from '@/api/generated/zod.gen';
import { SegmentedControl } from '@/components/SegmentedControl';

interface SlotControlProps {
  value: MealSlot;
  onChange: (slot: MealSlot) => void;
}

export function SlotControl(props: SlotControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('meals.slot')}
      options={zMealSlot.options.map((value) => ({ value, label: t(`meals.slots.${value}`) }))}
      {...props}
    />
  );
}
