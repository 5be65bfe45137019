import { z } from '@hono/zod-openapi';

export const MAX_QUERY_LENGTH = 100;

export const SearchQuerySchema = z.object({ q: z.string().trim().min(2).max(MAX_QUERY_LENGTH) });

export const DrugSchema = z
  .object({
    code: z.string().openapi({ description: 'RxNorm concept identifier (RXCUI).' }),
    brandName: z.string().nullable().openapi({ example: 'Hyzaar' }),
    genericName: z.string().openapi({
      description: 'Ingredient names, separated by " / ".',
      example: 'Hydrochlorothiazide / Losartan potassium',
    }),
    strength: z.string().openapi({
      description: 'One strength per ingredient, in the same order, separated by " / ".',
      example: '12.5 mg / 100 mg',
    }),
    form: z.string().openapi({ example: 'Oral tablet' }),
    updatedAt: z.iso.datetime().openapi({ description: 'Start of the release month, in UTC.' }),
  })
  .openapi('Drug');

export const FoodSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    nutrientsPer100g: z.object({
      sodiumMg: z.number(),
      saltG: z.number(),
      potassiumMg: z.number(),
      energyKcal: z.number(),
      proteinG: z.number(),
      fatG: z.number(),
      carbG: z.number(),
    }),
    portions: z
      .array(z.object({ description: z.string(), grams: z.number() }).openapi('FoodPortion'))
      .openapi({ description: 'Household portions, the typical one first. Never empty.' }),
  })
  .openapi('Food');

export type Drug = z.infer<typeof DrugSchema>;
export type Food = z.infer<typeof FoodSchema>;
export type FoodPortion = Food['portions'][number];
