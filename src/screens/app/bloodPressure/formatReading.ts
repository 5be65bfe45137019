import type { PressureValues } from '@/domain/bloodPressure';
import { i18n } from '@/i18n';
import { formatNumber } from '@/i18n/formatNumber';

export function formatPulse({ pulse }: PressureValues): string | null {
  return pulse === null ? null : i18n.t('bloodPressure.pulseValue', { pulse: formatNumber(pulse) });
}

/** For screen readers, which read "132/84" as a fraction or a date. */
export function formatSpokenPressure({ systolic, diastolic }: PressureValues): string {
  return i18n.t('bloodPressure.spokenPressure', {
    systolic: formatNumber(systolic),
    diastolic: formatNumber(diastolic),
  });
}
