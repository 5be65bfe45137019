import * as z from 'zod';
import { parseDecimal } from '@/domain/decimal';
import { getMaxLength, getNumberRange } from '@/domain/limits';
import { normalizeText } from '@/domain/text';
import { i18n } from '@/i18n';
import { formatNumber, formatQuantity, type Unit } from '@/i18n/formatNumber';
import { locale } from '@/i18n/locale';

const MAX_LIMIT_FRACTION_DIGITS = 3;

interface NumberRules {
  label: string;
  /** The generated API schema that holds the valid range. */
  apiSchema: z.ZodNumber;
  unit?: Unit;
}

function findNumberError(
  value: number | null,
  { label, apiSchema, unit }: NumberRules,
): string | null {
  if (apiSchema.format === 'safeint' && !Number.isInteger(value)) {
    return i18n.t('common.validation.wholeNumber');
  }
  if (value === null) {
    return i18n.t('common.validation.malformedNumber', { example: formatNumber(1.5, 1) });
  }
  const { min, max } = getNumberRange(apiSchema);
  if (value >= min && value <= max) return null;
  return i18n.t('common.validation.range', {
    label,
    min: formatNumber(min, MAX_LIMIT_FRACTION_DIGITS),
    max: unit ? formatQuantity(max, unit) : formatNumber(max),
  });
}

/** Parses the text of a number field. Empty text gives null. */
export function createOptionalNumberSchema(rules: NumberRules): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseDecimal(text, locale);
    const message = findNumberError(value, rules);
    if (message) context.addIssue(message);
    return value;
  });
}

export function createNumberSchema(rules: NumberRules): z.ZodType<number, string> {
  return createOptionalNumberSchema(rules).pipe(
    z.number(i18n.t('common.validation.numberRequired')),
  );
}

/** Normalizes the text of a text field. Empty text gives null. */
export function createOptionalTextSchema(apiSchema: z.ZodString): z.ZodType<string | null, string> {
  const maxLength = getMaxLength(apiSchema);
  return z
    .string()
    .overwrite(normalizeText)
    .max(maxLength, i18n.t('common.validation.tooLong', { maxLength }))
    .transform((text) => text || null);
}

export function createTextSchema(
  apiSchema: z.ZodString,
  requiredMessage: string,
): z.ZodType<string, string> {
  return createOptionalTextSchema(apiSchema).pipe(z.string(requiredMessage));
}
