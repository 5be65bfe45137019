import { differenceInYears } from 'date-fns/differenceInYears';
import type { NumberRange } from './limits';
import { parseLocalDate, type LocalDate } from './localDate';

export const PROFILE_ID = 'profile';
export const DEFAULT_SALT_TARGET_G = 6;
export const AGE_RANGE: NumberRange = { min: 18, max: 120 };

export function computeAge(birthDate: LocalDate, today: LocalDate): number {
  return differenceInYears(parseLocalDate(today), parseLocalDate(birthDate));
}
