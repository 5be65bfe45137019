import { mean, sum } from 'es-toolkit/math';

function omitMissing(values: readonly (number | null)[]): number[] {
  return values.filter((value) => value !== null);
}

/** Returns the sum of the present values, or null when all are missing. */
export function computeSum(values: readonly (number | null)[]): number | null {
  const presentValues = omitMissing(values);
  return presentValues.length > 0 ? sum(presentValues) : null;
}

/** Returns the mean of the present values, or null when all are missing. */
export function computeMean(values: readonly (number | null)[]): number | null {
  const presentValues = omitMissing(values);
  return presentValues.length > 0 ? mean(presentValues) : null;
}
