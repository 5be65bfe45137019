/** A weight typed in pounds is 120% too high, far beyond this. */
const MAX_PLAUSIBLE_CHANGE_RATIO = 0.2;

export function isImplausibleWeightChange(previousKg: number, kg: number): boolean {
  return Math.abs(kg - previousKg) / previousKg > MAX_PLAUSIBLE_CHANGE_RATIO;
}
