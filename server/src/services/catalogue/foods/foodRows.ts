import type { Food, FoodPortion } from '../../../schemas/catalogue.schema.js';
import type { CatalogueRow } from '../catalogue.js';
import { formatTsvector, splitWords, STOP_WORDS } from '../searchWords.js';
import { sortByKeys } from '../sortByKeys.js';
import { listHouseholdPortions, removeSurveyJargon } from './foodDescriptions.js';

export type FoodNutrients = Omit<Food['nutrientsPer100g'], 'saltG'>;

/** A food in FNDDS's own wording. */
export interface SurveyFood {
  code: string;
  description: string;
  aliases: string[];
  nutrientsPer100g: FoodNutrients;
  portions: FoodPortion[];
}

interface FoodRow extends CatalogueRow {
  name: string;
  sodium_mg: number;
  potassium_mg: number;
  energy_kcal: number;
  protein_g: number;
  fat_g: number;
  carb_g: number;
  portions: FoodPortion[];
  name_words: string;
  /** Words before the first comma of the name. */
  leading_words: string;
  /** The last word of each phrase: "salmon" is one in "Fish, salmon", not in "Salmon salad". */
  noun_words: string;
  /** Words that set the food apart from the plain one. */
  specific_words: string;
  is_generic: boolean;
}

const PLAIN_WORDS = new Set([...STOP_WORDS, 'cooked', 'fresh', 'plain', 'raw', 'regular', 'whole']);

function buildRow(food: SurveyFood): Omit<FoodRow, 'sort_order'> {
  const name = removeSurveyJargon(food.description);
  const phrases = name.split(',').map(splitWords);
  const nameWords = phrases.flat();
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
    search_words: formatTsvector([...nameWords, ...food.aliases.flatMap(splitWords)]),
    name_words: formatTsvector(nameWords),
    leading_words: formatTsvector(phrases[0] ?? []),
    noun_words: formatTsvector(phrases.flatMap((words) => words.slice(-1))),
    specific_words: formatTsvector(nameWords.filter((word) => !PLAIN_WORDS.has(word))),
    is_generic: name !== food.description,
  };
}

export function buildFoodRows(foods: SurveyFood[]): FoodRow[] {
  return sortByKeys(foods.map(buildRow), (row) => [!row.is_generic, row.name.length, row.code]).map(
    (row, index) => ({ ...row, sort_order: index }),
  );
}
