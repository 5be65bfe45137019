import type { Pool } from 'pg';
import type { Food } from '../../../schemas/catalogue.schema.js';
import { buildExactQuery, buildPrefixQuery, searchCatalogue } from '../catalogueSearch.js';
import { listInflections } from '../searchWords.js';
import type { FoodNutrients } from './foodRows.js';
import { convertSodiumToSaltG } from './salt.js';

const MAX_RESULT_COUNT = 30;

// Foods are ordered by how much their name says beyond the query, counted in words. `FoodWords`
// describes the columns.
const SEARCH_SQL = `
  SELECT code, name, portions, sodium_mg AS "sodiumMg", potassium_mg AS "potassiumMg",
         energy_kcal AS "energyKcal", protein_g AS "proteinG", fat_g AS "fatG", carb_g AS "carbG"
  FROM foods,
       (SELECT $1::tsquery AS all_prefixes, $2::tsquery AS any_prefix, $3::tsquery AS all_words,
               $4::text[] AS inflections, $5::tsquery AS joined_words) AS query
  WHERE search_words @@ all_prefixes
  ORDER BY
    CASE
      WHEN alias_words @@ joined_words AND name_words @@ all_words THEN 0.5
      WHEN name_words @@ all_prefixes THEN
        length(ts_delete(specific_words, inflections))
        + CASE WHEN length(ts_delete(leading_words, inflections)) = 0 THEN 0 ELSE 0.5 END
        + CASE WHEN noun_words @@ any_prefix THEN 0 ELSE 2 END
        + CASE WHEN name_words @@ all_words THEN 0 ELSE 2 END
      WHEN alias_words @@ joined_words THEN 1 + 0.5 * length(specific_words)
      ELSE
        length(ts_delete(specific_words, inflections))
        + CASE WHEN search_words @@ all_words THEN 2.5 ELSE 6 END
    END - commonness,
    sort_order
  LIMIT ${MAX_RESULT_COUNT}`;

async function findFoods(pool: Pool, words: string[]): Promise<Food[]> {
  const { rows } = await pool.query<Omit<Food, 'nutrientsPer100g'> & FoodNutrients>(SEARCH_SQL, [
    words.map(buildPrefixQuery).join(' & '),
    words.map(buildPrefixQuery).join(' | '),
    words.map(buildExactQuery).join(' & '),
    words.flatMap(listInflections),
    buildExactQuery(words.join('')),
  ]);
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
