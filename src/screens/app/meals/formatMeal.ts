import type { Dish, DishSource } from '@/api/generated/types.gen';
import type { PortionScale } from '@/domain/dishes';
import type { Meal } from '@/domain/records';
import { i18n } from '@/i18n';
import { formatNumber, formatQuantity, type Unit } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';

export const OPTIONAL_AMOUNT_UNITS = {
  grams: 'g',
  potassiumMg: 'mg',
  energyKcal: 'kcal',
  proteinG: 'g',
  fatG: 'g',
  carbG: 'g',
} as const satisfies Record<string, Unit>;

export const PORTION_KEYS = {
  0.5: 'half',
  0.75: 'threeQuarters',
  1: 'all',
  1.5: 'oneAndAHalf',
  2: 'double',
} as const satisfies Record<PortionScale, string>;

export function formatPortionScale(scale: number): string {
  if (!(scale in PORTION_KEYS)) return formatNumber(scale, 2);
  return i18n.t(`meals.portions.symbols.${PORTION_KEYS[scale as PortionScale]}`);
}

/** Returns "1 bowl · 420 g", "½ × 1 bowl · 210 g", or empty text when neither is known. */
export function formatPortion({ portion, portionScale, grams }: Dish): string {
  const scaledPortion =
    portion !== null && portionScale !== 1
      ? i18n.t('meals.portions.scaled', { scale: formatPortionScale(portionScale), portion })
      : portion;
  return joinDetails(scaledPortion, grams !== null && formatQuantity(grams, 'g', 1));
}

export function formatDishNames({ dishes }: Meal): string {
  return dishes.map(({ name }) => name).join(', ');
}

export function getSourceKey({ source, edited }: Dish): DishSource | 'edited' {
  return edited && source !== 'manual' ? 'edited' : source;
}
