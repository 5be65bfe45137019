import { round } from 'es-toolkit/math';
import { mapValues, omit } from 'es-toolkit/object';
import * as z from 'zod';
import type { Dish } from '@/api/generated/types.gen';
import { zDish } from '@/api/generated/zod.gen';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '@/components/form/fieldSchemas';
import { parseDecimal } from '@/domain/decimal';
import { getMaxAmount, roundAmounts, type DishAmounts, type DishValues } from '@/domain/dishes';
import { convertSaltToSodium, convertSodiumToSalt } from '@/domain/nutrition';
import { i18n } from '@/i18n';
import { formatInputNumber, formatQuantity } from '@/i18n/formatNumber';
import { locale } from '@/i18n/locale';
import { OPTIONAL_AMOUNT_UNITS } from './formatMeal';

/** What the number in the salt field stands for: salt in g, or sodium in mg. */
export const SALT_MEASURES = ['salt', 'sodium'] as const;
export type SaltMeasure = (typeof SALT_MEASURES)[number];

export type OptionalAmount = keyof typeof OPTIONAL_AMOUNT_UNITS;

const MAX_SALT_G = getMaxAmount('saltG');

/** Each schema turns the text of the salt field into grams of salt. */
const SALT_SCHEMAS = {
  salt: z
    .string()
    .refine(
      (text) => (parseDecimal(text, locale) ?? 0) <= MAX_SALT_G,
      i18n.t('meals.dish.saltTooHigh', { max: formatQuantity(MAX_SALT_G, 'g') }),
    )
    .pipe(
      createNumberSchema({ label: i18n.t('meals.nutrients.salt'), apiSchema: zDish.shape.saltG }),
    ),
  sodium: createNumberSchema({
    label: i18n.t('meals.nutrients.sodium'),
    apiSchema: z
      .number()
      .min(0)
      .max(Math.floor(convertSaltToSodium(MAX_SALT_G))),
    unit: 'mg',
  }).transform(convertSodiumToSalt),
};

function createAmountSchema(name: OptionalAmount): z.ZodType<number | null, string> {
  return createOptionalNumberSchema({
    label: i18n.t(`meals.nutrients.${name}`),
    apiSchema: zDish.shape[name].unwrap(),
    unit: OPTIONAL_AMOUNT_UNITS[name],
  });
}

const sharedFields = z.object({
  name: createTextSchema(zDish.shape.name, i18n.t('meals.dish.nameRequired')),
  portion: createOptionalTextSchema(zDish.shape.portion.unwrap()),
  grams: createAmountSchema('grams'),
  potassiumMg: createAmountSchema('potassiumMg'),
  energyKcal: createAmountSchema('energyKcal'),
  proteinG: createAmountSchema('proteinG'),
  fatG: createAmountSchema('fatG'),
  carbG: createAmountSchema('carbG'),
});

export const dishFormSchema = z
  .discriminatedUnion('saltMeasure', [
    sharedFields.extend({ saltMeasure: z.literal('salt'), salt: SALT_SCHEMAS.salt }),
    sharedFields.extend({ saltMeasure: z.literal('sodium'), salt: SALT_SCHEMAS.sodium }),
  ])
  .transform((fields): DishValues => ({
    ...omit(fields, ['salt', 'saltMeasure']),
    saltG: fields.salt,
  }));

type AmountTexts = Record<OptionalAmount | 'salt', string>;
export type DishFormInput = z.input<typeof dishFormSchema>;

/** Returns grams of salt, or null when `text` is invalid as `measure`. */
export function parseSaltText(text: string, measure: SaltMeasure): number | null {
  return SALT_SCHEMAS[measure].safeParse(text).data ?? null;
}

export function formatSaltText(saltG: number, measure: SaltMeasure): string {
  return formatInputNumber(
    measure === 'salt' ? round(saltG, 2) : round(convertSaltToSodium(saltG)),
  );
}

export function formatAmountTexts(amounts: DishAmounts | null, measure: SaltMeasure): AmountTexts {
  const rounded = amounts && roundAmounts(amounts);
  return {
    ...mapValues(OPTIONAL_AMOUNT_UNITS, (_unit, name) =>
      formatInputNumber(rounded && rounded[name]),
    ),
    salt: rounded ? formatSaltText(rounded.saltG, measure) : '',
  };
}

export function toDishFormInput(dish: Dish | null, newName = ''): DishFormInput {
  return {
    ...formatAmountTexts(dish, 'salt'),
    name: dish?.name ?? newName,
    portion: dish?.portion ?? '',
    saltMeasure: 'salt',
  };
}
