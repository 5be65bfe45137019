import type { Timing } from '@/api/generated/types.gen';
import type { Regimen } from '@/domain/schedules';
import { i18n } from '.';
import { formatNumber } from './formatNumber';

/** Enough that no real dose is rounded: digoxin comes as 0.0625 mg. */
export const MAX_DOSE_FRACTION_DIGITS = 6;

type DoseAmount = Pick<Regimen, 'dose' | 'unit'>;

/** Half a tablet is singular. A symbol or a unit that the user typed is shown as it is. */
export function formatDoseUnit({ dose, unit }: DoseAmount): string {
  if (unit !== 'tablet' && unit !== 'capsule') return unit;
  return i18n.t(`medications.units.${unit}`, { count: Math.max(dose, 1) });
}

/** Returns "1 tablet" or "2.5 mg". */
export function formatDose(amount: DoseAmount): string {
  return i18n.t('common.quantity', {
    value: formatNumber(amount.dose, MAX_DOSE_FRACTION_DIGITS),
    unit: formatDoseUnit(amount),
  });
}

/** Returns "1 tablet daily" or "5 mg, 2 times a day". */
export function formatSchedule(regimen: Regimen): string {
  const { frequency, timings } = regimen;
  return i18n.t(`medications.schedules.${frequency}`, {
    dose: formatDose(regimen),
    count: timings.length,
  });
}

/** Returns "Morning, Evening". */
export function formatTimings(timings: readonly Timing[]): string {
  return timings.map((timing) => i18n.t(`medications.timings.${timing}`)).join(', ');
}
