import { orderBy, partition } from 'es-toolkit/array';
import type { Dish } from '@/api/generated/types.gen';
import { computeMeanPressure, type PressureValues } from './bloodPressure';
import type { DaySummary } from './daySummaries';
import { isOverSaltTarget } from './nutrition';

export const MIN_COMPARISON_PAIR_COUNT = 5;
const SALTIEST_DISH_COUNT = 5;

interface SaltPair {
  saltG: number;
  pressure: PressureValues;
}

export interface ComparisonGroup {
  pairCount: number;
  /** Null until both groups have `MIN_COMPARISON_PAIR_COUNT` pairs. */
  meanPressure: PressureValues | null;
}

export interface SaltComparison {
  targetG: number;
  withinTarget: ComparisonGroup;
  overTarget: ComparisonGroup;
}

export interface DishSalt {
  name: string;
  servingCount: number;
  meanSaltG: number;
  totalSaltG: number;
}

/** Pairs a date's salt with the next morning's pressure. Returns null when either is missing. */
export function getSaltPair({ saltG, nextMorningPressure }: DaySummary): SaltPair | null {
  return saltG !== null && nextMorningPressure ? { saltG, pressure: nextMorningPressure } : null;
}

export function compareMorningsBySalt(days: DaySummary[], targetG: number): SaltComparison {
  const pairs = days.map(getSaltPair).filter((pair) => pair !== null);
  const [overPairs, withinPairs] = partition(pairs, (pair) =>
    isOverSaltTarget(pair.saltG, targetG),
  );
  const hasEnoughPairs =
    Math.min(overPairs.length, withinPairs.length) >= MIN_COMPARISON_PAIR_COUNT;

  function summarizeGroup(group: SaltPair[]): ComparisonGroup {
    return {
      pairCount: group.length,
      meanPressure: hasEnoughPairs ? computeMeanPressure(group.map((pair) => pair.pressure)) : null,
    };
  }

  return {
    targetG,
    withinTarget: summarizeGroup(withinPairs),
    overTarget: summarizeGroup(overPairs),
  };
}

/** Ranks dishes by their mean salt per serving. Names that differ only in case are one dish. */
export function listSaltiestDishes(dishes: Dish[]): DishSalt[] {
  const dishesByName = new Map<string, DishSalt>();
  for (const { name, saltG } of dishes) {
    const previous = dishesByName.get(name.toLowerCase());
    const servingCount = (previous?.servingCount ?? 0) + 1;
    const totalSaltG = (previous?.totalSaltG ?? 0) + saltG;
    const meanSaltG = totalSaltG / servingCount;
    dishesByName.set(name.toLowerCase(), { name, servingCount, totalSaltG, meanSaltG });
  }
  const saltedDishes = [...dishesByName.values()].filter((dish) => dish.totalSaltG > 0);
  return orderBy(saltedDishes, ['meanSaltG'], ['desc']).slice(0, SALTIEST_DISH_COUNT);
}
