import type { ZodNumber, ZodString } from 'zod';

/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

/** Reads the valid range from a generated API schema, so that forms and server share it. */
export function getNumberRange({ minValue, maxValue }: ZodNumber): NumberRange {
  return { min: minValue ?? -Infinity, max: maxValue ?? Infinity };
}

export function getMaxLength({ maxLength }: ZodString): number {
  return maxLength ?? Infinity;
}
