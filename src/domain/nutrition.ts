import { round, sumBy } from 'es-toolkit/math';
import type { Dish } from '@/api/generated/types.gen';
import { computeSum } from './statistics';

const SALT_G_PER_SODIUM_MG = 2.54 / 1000;

export const OPTIONAL_NUTRIENTS = [
  'potassiumMg',
  'energyKcal',
  'proteinG',
  'fatG',
  'carbG',
] as const;

export type Nutrients = Pick<Dish, 'saltG' | (typeof OPTIONAL_NUTRIENTS)[number]>;

/** A nutrient is null when no dish has a value for it. */
export function computeNutrientTotals(dishes: readonly Nutrients[]): Nutrients {
  return {
    saltG: sumBy(dishes, (dish) => dish.saltG),
    potassiumMg: computeSum(dishes.map((dish) => dish.potassiumMg)),
    energyKcal: computeSum(dishes.map((dish) => dish.energyKcal)),
    proteinG: computeSum(dishes.map((dish) => dish.proteinG)),
    fatG: computeSum(dishes.map((dish) => dish.fatG)),
    carbG: computeSum(dishes.map((dish) => dish.carbG)),
  };
}

/** Rounds to the one decimal with which salt is shown. */
export function roundSalt(saltG: number): number {
  return round(saltG, 1);
}

/** Compares the shown values, so that "6 g" is never over a target of 6 g. */
export function isOverSaltTarget(saltG: number, targetG: number): boolean {
  return roundSalt(saltG) > roundSalt(targetG);
}

export function convertSodiumToSalt(sodiumMg: number): number {
  return sodiumMg * SALT_G_PER_SODIUM_MG;
}

export function convertSaltToSodium(saltG: number): number {
  return saltG / SALT_G_PER_SODIUM_MG;
}
