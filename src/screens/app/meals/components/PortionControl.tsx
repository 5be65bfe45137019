import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dish } from '@/api/generated/types.gen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { listPortionScales, scaleDish } from '@/domain/dishes';
import { formatPortionScale, PORTION_KEYS } from '../formatMeal';

interface PortionControlProps {
  dish: Dish;
  onChange: (dish: Dish) => void;
}

export function PortionControl({ dish, onChange }: PortionControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('meals.portions.label', { name: dish.name })}
      options={listPortionScales(dish).map((value) => ({
        value,
        label: formatPortionScale(value),
        accessibilityLabel: t(`meals.portions.names.${PORTION_KEYS[value]}`),
      }))}
      value={dish.portionScale}
      onChange={(scale) => onChange(scaleDish(dish, scale))}
    />
  );
}
