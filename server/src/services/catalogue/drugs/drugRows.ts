import type { CatalogueRow } from '../catalogue.js';
import { formatTsvector, splitWords } from '../searchWords.js';
import { sortByKeys } from '../sortByKeys.js';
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
  UNT: 'iu',
});

function listLabelTerms({ record, ingredients }: DrugProduct): string[] {
  const abbreviations = LABEL_ABBREVIATIONS.filter(([term]) => record.FULL_NAME.includes(term));
  const microgramStrengths = ingredients
    .filter(({ amount, unit }) => unit === 'MG' && amount <= 1)
    .map(({ amount }) => `${(amount * 1000).toFixed(3)} mcg`);
  return [...abbreviations.map(([, abbreviation]) => abbreviation), ...microgramStrengths];
}

function buildRow(product: DrugProduct, releaseMonth: string): Omit<DrugRow, 'sort_order'> {
  const { record, brandName, genericName, strength, form } = product;
  const names = [
    brandName ?? '',
    ...genericName.split(' / '),
    ...record.DISPLAY_NAME_SYNONYM.split(';'),
  ].map(splitWords);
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
    search_words: formatTsvector([...names.flat(), ...splitWords(details.join(' '))]),
    name_words: formatTsvector(names.flat()),
    leading_words: formatTsvector(names.flatMap((words) => words.slice(0, 1))),
  };
}

function getSortKeys(product: DrugProduct): (string | number | boolean)[] {
  const { record, ingredients, brandName, genericName, form } = product;
  return [
    ingredients.length > 1,
    record.ROUTE !== 'Oral Pill',
    !/Oral|Chewable|Sublingual/.test(record.ROUTE),
    !ANTIHYPERTENSIVE_STEM.test(genericName),
    brandName !== null,
    !record.RXN_DOSE_FORM.endsWith('Tablet'),
    genericName,
    brandName ?? '',
    form.length,
    form,
    ...ingredients.map(({ amount }) => amount),
  ];
}

/** `releaseMonth` is YYYY-MM. */
export async function buildDrugRows(
  records: AsyncIterable<RxTermsRecord> | Iterable<RxTermsRecord>,
  releaseMonth: string,
): Promise<DrugRow[]> {
  const entries = [];
  for await (const record of records) {
    const product = parseDrugProduct(record);
    entries.push({ row: buildRow(product, releaseMonth), sortKeys: getSortKeys(product) });
  }
  return sortByKeys(entries, ({ sortKeys }) => sortKeys).map(({ row }, index) => ({
    ...row,
    sort_order: index,
  }));
}
