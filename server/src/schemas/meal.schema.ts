import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  PastInstantSchema,
  RecordIdSchema,
  UtcOffsetMinutesSchema,
} from './common.schema.js';

export const MAX_DISH_COUNT = 30;
export const MAX_DISH_GRAMS = 5000;
export const MAX_DISH_TEXT_LENGTH = 200;
export const MAX_DISH_NUTRIENTS = {
  saltG: 20,
  potassiumMg: 5000,
  energyKcal: 5000,
  proteinG: 500,
  fatG: 500,
  carbG: 1000,
};

export const DishSchema = z
  .object({
    id: RecordIdSchema,
    name: createTextSchema(MAX_DISH_TEXT_LENGTH),
    portion: createTextSchema(MAX_DISH_TEXT_LENGTH)
      .nullable()
      .openapi({ description: 'Household measure at portionScale 1.', example: '1 bowl' }),
    portionScale: z
      .number()
      .min(0.1)
      .max(10)
      .openapi({ description: 'Portions eaten. grams and all nutrients already include it.' }),
    grams: z.number().min(0).max(MAX_DISH_GRAMS).nullable(),
    saltG: z.number().min(0).max(MAX_DISH_NUTRIENTS.saltG),
    potassiumMg: z.number().min(0).max(MAX_DISH_NUTRIENTS.potassiumMg).nullable(),
    energyKcal: z.number().min(0).max(MAX_DISH_NUTRIENTS.energyKcal).nullable(),
    proteinG: z.number().min(0).max(MAX_DISH_NUTRIENTS.proteinG).nullable(),
    fatG: z.number().min(0).max(MAX_DISH_NUTRIENTS.fatG).nullable(),
    carbG: z.number().min(0).max(MAX_DISH_NUTRIENTS.carbG).nullable(),
    source: z
      .enum(['foodTable', 'model', 'manual'])
      .openapi('DishSource', { description: 'Origin of the nutrient values.' }),
    foodName: createTextSchema(MAX_DISH_TEXT_LENGTH)
      .nullable()
      .openapi({ description: 'Name of the matched food when source is foodTable.' }),
    edited: z.boolean(),
    clamped: z.boolean().openapi({ description: 'An estimate was limited to its valid range.' }),
  })
  .openapi('Dish');

export const MealDataSchema = z
  .object({
    eatenAt: PastInstantSchema,
    utcOffsetMinutes: UtcOffsetMinutesSchema,
    slot: z.enum(['breakfast', 'lunch', 'dinner', 'snack']).openapi('MealSlot'),
    hasPhoto: z.boolean(),
    dishes: z.array(DishSchema).min(1).max(MAX_DISH_COUNT),
  })
  .openapi('MealData');

export const MealEstimateSchema = z.object({ dishes: z.array(DishSchema) }).openapi('MealEstimate');

export const MealParamsSchema = z.object({ id: RecordIdSchema });

export type Dish = z.infer<typeof DishSchema>;
