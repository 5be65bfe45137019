import { memoize } from 'es-toolkit/function';
import { roundSalt } from '@/domain/nutrition';
import { i18n } from '.';
import type { common } from './en/common';
import { locale } from './locale';

export type Unit = keyof typeof common.units;

/** Stands where a value is missing. */
export const MISSING_VALUE = '–';

const MIN_SHOWN_SALT_G = 0.1;

const getNumberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
);

/** Formats without trailing zeros. */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return getNumberFormat(maximumFractionDigits).format(value);
}

/** Formats the initial text of a number field: no grouping, and empty for a missing value. */
export function formatInputNumber(value: number | null, maximumFractionDigits = 3): string {
  return value?.toLocaleString(locale, { maximumFractionDigits, useGrouping: false }) ?? '';
}

/** Joins the number and its unit with a no-break space. */
export function formatQuantity(value: number, unit: Unit, maximumFractionDigits = 0): string {
  return i18n.t('common.quantity', {
    value: formatNumber(value, maximumFractionDigits),
    unit: i18n.t(`common.units.${unit}`),
  });
}

export function formatSalt(saltG: number): string {
  const roundedG = roundSalt(saltG);
  if (saltG > 0 && roundedG === 0) {
    return i18n.t('common.lessThan', { value: formatQuantity(MIN_SHOWN_SALT_G, 'g', 1) });
  }
  return formatQuantity(roundedG, 'g', 1);
}

export function formatWeight(kg: number): string {
  return formatQuantity(kg, 'kg', 1);
}

export function formatPressure(pressure: { systolic: number; diastolic: number }): string {
  return `${formatNumber(pressure.systolic)}/${formatNumber(pressure.diastolic)}`;
}

/** `ratio` is from 0 to 1. */
export function formatPercent(ratio: number): string {
  return ratio.toLocaleString(locale, { style: 'percent' });
}
