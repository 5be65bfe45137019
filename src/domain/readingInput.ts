import {
  isValidFieldValue,
  PRESSURE_FIELDS,
  PRESSURE_RANGES,
  type PressureField,
  type PressureValues,
} from './bloodPressure';
import { normalizeDigits } from './decimal';

const WRITTEN_READING_PATTERN = /^\D*(\d{2,3})(?:[\s/／-]|over)+(\d{2,3})(?:[^\d.]+(\d{2,3}))?\D*$/;

/** Drops the separator of a "132/84" typed key by key, which arrives in the next field. */
export function normalizeFieldText(text: string): string {
  return normalizeDigits(text).replace(/^[\s/／]+/, '');
}

/** Whether one more digit would keep `text` within the field's maximum. */
export function isPartialNumber(field: PressureField, text: string): boolean {
  return /^\d*$/.test(text) && Number(`${text}0`) <= PRESSURE_RANGES[field].max;
}

export function isAboveRange(field: PressureField, text: string): boolean {
  return Number(text) > PRESSURE_RANGES[field].max;
}

/** Returns the field to focus after `text`. No valid value is the start of another valid value. */
export function findNextField(field: PressureField, text: string): PressureField | null {
  if (!isValidFieldValue(field, Number(text))) return null;
  return PRESSURE_FIELDS[PRESSURE_FIELDS.indexOf(field) + 1] ?? null;
}

/** Parses a whole reading pasted into one field, such as "132/84" or "132/84 mmHg, pulse 70". */
export function parseWrittenReading(text: string): PressureValues | null {
  const match = WRITTEN_READING_PATTERN.exec(text);
  if (!match) return null;
  const [, systolic, diastolic, pulse] = match;
  return {
    systolic: Number(systolic),
    diastolic: Number(diastolic),
    pulse: pulse ? Number(pulse) : null,
  };
}
