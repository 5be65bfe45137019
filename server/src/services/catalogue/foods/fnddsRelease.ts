import { z } from 'zod';
import type { CatalogueRelease } from '../catalogue.js';
import { readSourceFile } from '../catalogueSource.js';
import { mapInBatches } from '../mapInBatches.js';
import { buildFoodRows, type SurveyFood } from './foodRows.js';
import { readSheetInWorker } from './readSheetInWorker.js';

const FNDDS_VERSION = '2021-2023';
const CODE_COLUMN = 'Food code';

const CodeSchema = z.int().transform(String);
const AmountSchema = z.number().min(0);

const NutrientRowSchema = z.object({
  [CODE_COLUMN]: CodeSchema,
  'Main food description': z.string(),
  'Sodium (mg)': AmountSchema,
  'Potassium (mg)': AmountSchema,
  'Energy (kcal)': AmountSchema,
  'Protein (g)': AmountSchema,
  'Total Fat (g)': AmountSchema,
  'Carbohydrate (g)': AmountSchema,
});

const AliasRowSchema = z.object({
  [CODE_COLUMN]: CodeSchema,
  'Additional food description': z.coerce.string().nullable(),
});

const PortionRowSchema = z.object({
  [CODE_COLUMN]: CodeSchema,
  'Portion description': z.string(),
  'Portion weight (g)': AmountSchema,
});

async function readWorkbook<Row>(
  source: string,
  title: string,
  rowSchema: z.ZodType<Row>,
  signal: AbortSignal,
): Promise<Row[]> {
  const fileName = `${FNDDS_VERSION} FNDDS At A Glance - ${title}.xlsx`;
  const workbook = await readSourceFile(source, fileName, signal);
  if (!workbook) throw new Error(`FOOD_CATALOGUE_SOURCE has no "${fileName}"`);

  // Row 1 is a title. Header cells can contain line breaks.
  const [, header = [], ...rows] = await readSheetInWorker(workbook);
  const columns = header.map((cell) => String(cell).replace(/\s+/g, ' '));
  return mapInBatches(rows, (cells, rowIndex) => {
    const result = rowSchema.safeParse(
      Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
    );
    if (result.success) return result.data;
    throw new Error(`"${fileName}" row ${rowIndex + 3}: ${z.prettifyError(result.error)}`);
  });
}

function createSurveyFood(row: z.infer<typeof NutrientRowSchema>): SurveyFood {
  return {
    code: row[CODE_COLUMN],
    description: row['Main food description'],
    aliases: [],
    portions: [],
    nutrientsPer100g: {
      sodiumMg: row['Sodium (mg)'],
      potassiumMg: row['Potassium (mg)'],
      energyKcal: row['Energy (kcal)'],
      proteinG: row['Protein (g)'],
      fatG: row['Total Fat (g)'],
      carbG: row['Carbohydrate (g)'],
    },
  };
}

/** Reads the three FNDDS workbooks in `source`. Null when they are `loadedVersion` already. */
export async function readFnddsRelease(
  source: string,
  loadedVersion: string | null,
  signal: AbortSignal,
): Promise<CatalogueRelease | null> {
  if (loadedVersion === FNDDS_VERSION) return null;

  const foodsByCode = new Map<string, SurveyFood>();
  for (const row of await readWorkbook(
    source,
    'FNDDS Nutrient Values',
    NutrientRowSchema,
    signal,
  )) {
    foodsByCode.set(row[CODE_COLUMN], createSurveyFood(row));
  }
  for (const row of await readWorkbook(source, 'Foods and Beverages', AliasRowSchema, signal)) {
    const aliases = row['Additional food description']?.split(';') ?? [];
    foodsByCode.get(row[CODE_COLUMN])?.aliases.push(...aliases);
  }
  for (const row of await readWorkbook(source, 'Portions and Weights', PortionRowSchema, signal)) {
    const portion = { description: row['Portion description'], grams: row['Portion weight (g)'] };
    foodsByCode.get(row[CODE_COLUMN])?.portions.push(portion);
  }
  return { version: FNDDS_VERSION, rows: await buildFoodRows([...foodsByCode.values()]) };
}
