import type { FoodPortion } from '../../../schemas/catalogue.schema.js';

// FNDDS marks a generic variant with NFS (not further specified) or NS (not specified).
const NOT_SPECIFIED_CLAUSE = /,? NS as to (?:\w+(?:, \w+)+,? or [^,]+|[^,]+)/gi;
const NOT_FURTHER_SPECIFIED = /,? (?:or )?\(NFS\)|,? (?:or )?NFS\b/gi;
const TYPICAL_PORTION = 'Quantity not specified';
/** Measures meant for survey coders, not for a household. */
const SURVEY_MEASURE = /^Guideline amount|(?:cubic|surface|linear) inch|yields/i;
const DEFAULT_PORTION: FoodPortion = { description: '100 g', grams: 100 };

export function removeSurveyJargon(description: string): string {
  return description.replace(NOT_SPECIFIED_CLAUSE, '').replace(NOT_FURTHER_SPECIFIED, '').trim();
}

/** Returns at least one portion, the typical one first. */
export function listHouseholdPortions(surveyPortions: FoodPortion[]): FoodPortion[] {
  const weighedPortions = surveyPortions.filter(({ grams }) => grams > 0);
  const isTypical = ({ description }: FoodPortion): boolean =>
    description.startsWith(TYPICAL_PORTION);
  const portions = weighedPortions
    .filter((portion) => !isTypical(portion) && !SURVEY_MEASURE.test(portion.description))
    .map(({ description, grams }) => ({ description: removeSurveyJargon(description), grams }));

  const typicalGrams = weighedPortions.find(isTypical)?.grams;
  if (typicalGrams === undefined) return portions.length > 0 ? portions : [DEFAULT_PORTION];

  const typicalPortion = portions.find(({ grams }) => grams === typicalGrams) ?? {
    description: '1 typical serving',
    grams: typicalGrams,
  };
  return [
    typicalPortion,
    ...portions.filter(({ description }) => description !== typicalPortion.description),
  ];
}
