import { round } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import type { Dish, Food } from '@/api/generated/types.gen';
import { zDish } from '@/api/generated/zod.gen';
import { getNumberRange } from './limits';
import type { Nutrients } from './nutrition';

/** The values that a portion scales. */
export type DishAmounts = Nutrients & Pick<Dish, 'grams'>;
/** The values that the user can type. */
export type DishValues = DishAmounts & Pick<Dish, 'name' | 'portion'>;

const PORTION_SCALES = [0.5, 0.75, 1, 1.5, 2] as const;
export type PortionScale = (typeof PORTION_SCALES)[number];

/** Removes floating-point noise, so that scaling back restores a value. */
const STORED_FRACTION_DIGITS = 6;

const INPUT_FRACTION_DIGITS: Record<keyof DishAmounts, number> = {
  grams: 1,
  saltG: 2,
  potassiumMg: 0,
  energyKcal: 0,
  proteinG: 1,
  fatG: 1,
  carbG: 1,
};

function mapAmounts(
  amounts: DishAmounts,
  mapValue: (value: number, key: keyof DishAmounts) => number,
): DishAmounts {
  function mapOptionalValue(key: keyof DishAmounts): number | null {
    const value = amounts[key];
    return value === null ? null : mapValue(value, key);
  }

  return {
    grams: mapOptionalValue('grams'),
    saltG: mapValue(amounts.saltG, 'saltG'),
    potassiumMg: mapOptionalValue('potassiumMg'),
    energyKcal: mapOptionalValue('energyKcal'),
    proteinG: mapOptionalValue('proteinG'),
    fatG: mapOptionalValue('fatG'),
    carbG: mapOptionalValue('carbG'),
  };
}

export function scaleAmounts(amounts: DishAmounts, factor: number): DishAmounts {
  return mapAmounts(amounts, (value) => round(value * factor, STORED_FRACTION_DIGITS));
}

/** Rounds to the precision that the dish form shows. */
export function roundAmounts(amounts: DishAmounts): DishAmounts {
  return mapAmounts(amounts, (value, key) => round(value, INPUT_FRACTION_DIGITS[key]));
}

export function scaleDish(dish: Dish, portionScale: number): Dish {
  return { ...dish, ...scaleAmounts(dish, portionScale / dish.portionScale), portionScale };
}

/** Omits each scale that would take a value of `dish` out of its valid range. */
export function listPortionScales(dish: Dish): PortionScale[] {
  return PORTION_SCALES.filter((scale) => zDish.safeParse(scaleDish(dish, scale)).success);
}

export function buildManualDish(id: string, values: DishValues): Dish {
  return {
    ...values,
    id,
    portionScale: 1,
    source: 'manual',
    foodName: null,
    edited: false,
    clamped: false,
  };
}

/**
 * `portion` defaults to the typical one, and the id is the food's code. As in an estimate, a value
 * above its range is clamped and the dish is flagged.
 */
export function buildFoodDish(food: Food, portion = food.portions[0]): Dish {
  if (!portion) throw new Error(`food ${food.code} has no portion`);
  const amounts = scaleAmounts({ ...food.nutrientsPer100g, grams: 100 }, portion.grams / 100);
  const clampedAmounts = mapAmounts(amounts, (value, key) => Math.min(value, getMaxAmount(key)));
  return {
    ...buildManualDish(food.code, {
      ...clampedAmounts,
      name: food.name,
      portion: portion.description,
    }),
    source: 'foodTable',
    foodName: food.name,
    clamped: !isEqual(amounts, clampedAmounts),
  };
}

export function getMaxAmount(key: keyof DishAmounts): number {
  return getNumberRange(key === 'saltG' ? zDish.shape.saltG : zDish.shape[key].unwrap()).max;
}

/** Amounts left as the form showed them keep their full precision, and the dish its flags. */
export function applyDishValues(dish: Dish, values: DishValues): Dish {
  if (isEqual(roundAmounts(dish), roundAmounts(values))) {
    return { ...dish, name: values.name, portion: values.portion };
  }
  return { ...dish, ...values, edited: true, clamped: false };
}
