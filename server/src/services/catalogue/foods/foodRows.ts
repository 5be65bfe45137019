import type { Food, FoodPortion } from '../../../schemas/catalogue.schema.js';
import type { CatalogueRow } from '../catalogue.js';
import { countOccurrences } from '../countOccurrences.js';
import { mapInBatches } from '../mapInBatches.js';
import { sortByKeys } from '../sortByKeys.js';
import { formatFoodName, hasSurveyJargon } from './foodDescriptions.js';
import { listHouseholdPortions } from './foodPortions.js';
import { buildFoodWords, type FoodWords, listSpecificWords } from './foodWords.js';

export type FoodNutrients = Omit<Food['nutrientsPer100g'], 'saltG'>;

/** A food in FNDDS's own wording. */
export interface SurveyFood {
  code: string;
  description: string;
  aliases: string[];
  nutrientsPer100g: FoodNutrients;
  portions: FoodPortion[];
}

interface FoodRow extends CatalogueRow, FoodWords {
  name: string;
  sodium_mg: number;
  potassium_mg: number;
  energy_kcal: number;
  protein_g: number;
  fat_g: number;
  carb_g: number;
  portions: FoodPortion[];
  /** A ranking bonus, in the unit of one specific word. */
  commonness: number;
}

/** FNDDS codes of fruits begin with 6, those of vegetables with 7. */
const PRODUCE_CODE = /^[67]/;

const RAW_PRODUCE_BONUS = 0.6;
const GENERIC_BONUS = 0.5;
const GENERIC_ALIAS_BONUS = 0.4;
const VARIANT_COUNT_WEIGHT = 0.4;

/** Lists the foods that `name` is a variant of: "potato", "potato french", "potato french fries". */
function listFamilies(name: string): string[] {
  const words = listSpecificWords(name);
  return words.map((_, index) => words.slice(0, index + 1).join(' '));
}

function getPlainFoodBonus({ code, description, aliases }: SurveyFood): number {
  if (PRODUCE_CODE.test(code) && description.endsWith(', raw')) return RAW_PRODUCE_BONUS;
  if (hasSurveyJargon(description)) return GENERIC_BONUS;
  // "apple, NFS" as an alias of "Apple, raw" makes it the food that "apple" means.
  return aliases.some(hasSurveyJargon) ? GENERIC_ALIAS_BONUS : 0;
}

function buildRow(
  food: SurveyFood,
  variantCounts: Map<string, number>,
): Omit<FoodRow, 'sort_order'> {
  const name = formatFoodName(food.description);
  // FNDDS has no consumption figures, but it lists more variants of the foods eaten most.
  const variantCount = variantCounts.get(listSpecificWords(name).join(' ')) ?? 1;
  return {
    code: food.code,
    name,
    sodium_mg: food.nutrientsPer100g.sodiumMg,
    potassium_mg: food.nutrientsPer100g.potassiumMg,
    energy_kcal: food.nutrientsPer100g.energyKcal,
    protein_g: food.nutrientsPer100g.proteinG,
    fat_g: food.nutrientsPer100g.fatG,
    carb_g: food.nutrientsPer100g.carbG,
    portions: listHouseholdPortions(food.portions),
    ...buildFoodWords(name, food.aliases),
    commonness: getPlainFoodBonus(food) + VARIANT_COUNT_WEIGHT * Math.log(variantCount),
  };
}

/** Of foods that differ only in survey jargon, and so have one name, keeps the first. */
export async function buildFoodRows(foods: SurveyFood[]): Promise<FoodRow[]> {
  const foodsByName = new Map(
    foods.toReversed().map((food) => [formatFoodName(food.description), food]),
  );
  const families = await mapInBatches([...foodsByName.keys()], listFamilies);
  const variantCounts = countOccurrences(families.flat());
  const rows = await mapInBatches([...foodsByName.values()], (food) =>
    buildRow(food, variantCounts),
  );
  return sortByKeys(rows, (row) => [row.name.length, row.code]).map((row, index) => ({
    ...row,
    sort_order: index,
  }));
}
