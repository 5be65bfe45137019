import type { Pool } from 'pg';
import type { Food } from '../../../schemas/catalogue.schema.js';
import { buildExactQuery, buildPrefixQuery, searchCatalogue } from '../catalogueSearch.js';
import { listInflections } from '../searchWords.js';
import type { FoodNutrients } from './foodRows.js';
import { convertSodiumToSaltG } from './salt.js';

const MAX_RESULT_COUNT = 30;

async function findFoods(pool: Pool, words: string[]): Promise<Food[]> {
  const { rows } = await pool.query<Omit<Food, 'nutrientsPer100g'> & FoodNutrients>(
    `SELECT code, name, portions, sodium_mg AS "sodiumMg", potassium_mg AS "potassiumMg",
            energy_kcal AS "energyKcal", protein_g AS "proteinG", fat_g AS "fatG", carb_g AS "carbG"
     FROM foods
     WHERE search_words @@ $1::tsquery
     ORDER BY name_words @@ $2::tsquery DESC,
              search_words @@ $2::tsquery DESC,
              name_words @@ $1::tsquery DESC,
              noun_words @@ $3::tsquery DESC,
              length(ts_delete(leading_words, $4::text[])) > 0,
              length(ts_delete(specific_words, $4::text[])),
              sort_order
     LIMIT $5`,
    [
      words.map(buildPrefixQuery).join(' & '),
      words.map(buildExactQuery).join(' & '),
      words.map(buildPrefixQuery).join(' | '),
      words.flatMap(listInflections),
      MAX_RESULT_COUNT,
    ],
  );
  return rows.map(({ code, name, portions, ...nutrients }) => ({
    code,
    name,
    nutrientsPer100g: { ...nutrients, saltG: convertSodiumToSaltG(nutrients.sodiumMg) },
    portions,
  }));
}

export async function searchFoods(pool: Pool, query: string): Promise<Food[]> {
  return searchCatalogue(pool, 'foods', query, (words) => findFoods(pool, words));
}
