import type { CatalogueRow } from '../catalogue.js';
import { countOccurrences } from '../countOccurrences.js';
import { mapInBatches } from '../mapInBatches.js';
import { formatTsvector, joinAdjacentWords, splitWords } from '../searchWords.js';
import { sortByKeys, type SortKey } from '../sortByKeys.js';
import { type DrugProduct, parseDrugProduct } from './drugProduct.js';
import type { RxTermsRecord } from './rxTermsRecord.js';

interface DrugRow extends CatalogueRow {
  brand_name: string | null;
  generic_name: string;
  strength: string;
  form: string;
  released_at: string;
  /** Words of the brand, the ingredients and their abbreviations. A query must match one. */
  name_words: string;
  /** The first word of each of those names: "potassium" does not lead "losartan potassium". */
  leading_words: string;
}

/** Stems that generic names of blood pressure medicines and diuretics end in. */
const ANTIHYPERTENSIVE_STEM =
  /(pril|sartan|dipine|[aio]lol|thiazide|thalidone|pamide|semide|azosin|tiazem|pamil|lactone|renone|dralazine|lonidine)\b/;

/** What pharmacy labels print for words of an RxNorm name. */
const LABEL_ABBREVIATIONS = Object.entries({
  'Extended Release': 'er xl xr sr cr cd la',
  'Delayed Release': 'dr ec',
  Disintegrating: 'odt',
  Transdermal: 'patch',
  Ophthalmic: 'eye drops',
  hydrochloride: 'hcl',
  hydrochlorothiazide: 'hctz',
  cholecalciferol: 'd3',
  ergocalciferol: 'd2',
  UNT: 'iu',
});

function listLabelTerms({ record, ingredients }: DrugProduct): string[] {
  const abbreviations = LABEL_ABBREVIATIONS.filter(([term]) => record.FULL_NAME.includes(term));
  const microgramStrengths = ingredients
    .filter(({ amount, unit }) => unit === 'MG' && amount <= 1)
    .map(({ amount }) => `${(amount * 1000).toFixed(3)} mcg`);
  return [...abbreviations.map(([, abbreviation]) => abbreviation), ...microgramStrengths];
}

function buildRow(product: DrugProduct, releaseMonth: string, sortOrder: number): DrugRow {
  const { record, brandName, genericName, strength, form } = product;
  const names = [
    brandName ?? '',
    ...genericName.split(' / '),
    ...record.DISPLAY_NAME_SYNONYM.split(';'),
  ].map(splitWords);
  const nameWords = [...names.flat(), ...joinAdjacentWords(splitWords(brandName ?? ''))];
  const details = [
    record.FULL_NAME,
    record.DISPLAY_NAME,
    strength,
    form,
    ...listLabelTerms(product),
  ];
  return {
    code: record.RXCUI,
    brand_name: brandName,
    generic_name: genericName,
    strength,
    form,
    released_at: `${releaseMonth}-01T00:00:00Z`,
    search_words: formatTsvector([...nameWords, ...splitWords(details.join(' '))]),
    name_words: formatTsvector(nameWords),
    leading_words: formatTsvector(names.flatMap((words) => words.slice(0, 1))),
    sort_order: sortOrder,
  };
}

/** Fewest ingredients first, then oral routes, blood pressure medicines and generics. */
function getGroupKeys({ record, ingredients, brandName, genericName }: DrugProduct): SortKey[] {
  return [
    ingredients.length,
    record.ROUTE !== 'Oral Pill',
    !/Oral|Chewable|Sublingual/.test(record.ROUTE),
    !ANTIHYPERTENSIVE_STEM.test(genericName),
    brandName !== null,
  ];
}

/** Plain tablets first; strengths ascend within one name and form. */
function getProductKeys({ ingredients, brandName, genericName, form }: DrugProduct): SortKey[] {
  return [
    genericName,
    brandName ?? '',
    !/^Oral (tablet|capsule)$/.test(form),
    !form.includes('tablet'),
    form,
    ...ingredients.map(({ amount }) => amount),
  ];
}

/** `releaseMonth` is YYYY-MM. */
export async function buildDrugRows(
  records: RxTermsRecord[],
  releaseMonth: string,
): Promise<DrugRow[]> {
  const products = await mapInBatches(records, parseDrugProduct);
  // RxTerms has no prescription figures, but common medicines come as more products.
  const productCounts = countOccurrences(products.map(({ genericName }) => genericName));
  const sortedProducts = sortByKeys(products, (product) => [
    ...getGroupKeys(product),
    -(productCounts.get(product.genericName) ?? 0),
    ...getProductKeys(product),
  ]);
  return mapInBatches(sortedProducts, (product, index) => buildRow(product, releaseMonth, index));
}
