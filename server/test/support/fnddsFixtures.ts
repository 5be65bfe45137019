import writeExcelFile from 'write-excel-file/node';
import type { SurveyFood } from '../../src/services/catalogue/foods/foodRows.js';

let nextCode = 10_000_001;

export function buildSurveyFood(
  description: string,
  overrides: Partial<SurveyFood> = {},
): SurveyFood {
  return {
    code: String(nextCode++),
    description,
    aliases: [],
    portions: [],
    nutrientsPer100g: {
      sodiumMg: 500,
      potassiumMg: 200,
      energyKcal: 150,
      proteinG: 10,
      fatG: 6,
      carbG: 14,
    },
    ...overrides,
  };
}

async function buildWorkbook(title: string, header: string[], rows: (string | number | null)[][]) {
  const workbook = await writeExcelFile([[title], header, ...rows]).toBuffer();
  return { [`2021-2023 FNDDS At A Glance - ${title}.xlsx`]: workbook };
}

/** Returns the three workbooks by file name. */
export async function buildFnddsFiles(foods: SurveyFood[]) {
  const nutrients = await buildWorkbook(
    'FNDDS Nutrient Values',
    [
      'Food code',
      'Main food description',
      'Energy (kcal)',
      'Protein (g)',
      'Carbohydrate (g)',
      'Total Fat (g)',
      'Potassium (mg)',
      'Sodium (mg)',
    ],
    foods.map(({ code, description, nutrientsPer100g: amounts }) => [
      Number(code),
      description,
      amounts.energyKcal,
      amounts.proteinG,
      amounts.carbG,
      amounts.fatG,
      amounts.potassiumMg,
      amounts.sodiumMg,
    ]),
  );
  const aliases = await buildWorkbook(
    'Foods and Beverages',
    ['Food code', 'Additional food description'],
    foods.map((food) => [Number(food.code), food.aliases.join('; ') || null]),
  );
  const portions = await buildWorkbook(
    'Portions and Weights',
    ['Food code', 'Portion description', 'Portion weight\n(g)'],
    foods.flatMap((food) =>
      food.portions.map(({ description, grams }) => [Number(food.code), description, grams]),
    ),
  );
  return { ...nutrients, ...aliases, ...portions };
}
