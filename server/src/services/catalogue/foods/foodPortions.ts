import type { FoodPortion } from '../../../schemas/catalogue.schema.js';
import { removeSurveyJargon } from './foodDescriptions.js';

const TYPICAL_PORTION = /^Quantity not specified/;
/** Measures meant for survey coders, not for a household. */
const SURVEY_MEASURE = /^Guideline amount|(?:cubic|surface|linear) inch|yields/i;
const DIVISIBLE_MEASURE = /^1 (cup|tablespoon|teaspoon|slice|piece)(?=,|$)/;
const DEFAULT_PORTION: FoodPortion = { description: '100 g', grams: 100 };

const MULTIPLES = Object.entries({
  '1/4': 1 / 4,
  '1/3': 1 / 3,
  '1/2': 1 / 2,
  '2/3': 2 / 3,
  '3/4': 3 / 4,
  '1 1/2': 1.5,
  '2': 2,
  '3': 3,
  '4': 4,
});
const MULTIPLE_TOLERANCE = 0.02;

function formatPortion({ description, grams }: FoodPortion): FoodPortion {
  return { description: removeSurveyJargon(description).replace(/\bFO\b/, 'fl oz'), grams };
}

/** Describes `grams` as one of `portions` or a simple multiple of one, such as "3/4 cup". */
function describeWeight(grams: number, portions: FoodPortion[]): string {
  const equalPortion = portions.find((portion) => portion.grams === grams);
  if (equalPortion) return equalPortion.description;

  for (const portion of portions.filter(({ description }) => DIVISIBLE_MEASURE.test(description))) {
    for (const [label, factor] of MULTIPLES) {
      if (Math.abs((portion.grams * factor) / grams - 1) > MULTIPLE_TOLERANCE) continue;
      return portion.description.replace(DIVISIBLE_MEASURE, `${label} $1${factor > 1 ? 's' : ''}`);
    }
  }
  return '1 typical serving';
}

/** Returns at least one portion, the typical one first, each with a different description. */
export function listHouseholdPortions(surveyPortions: FoodPortion[]): FoodPortion[] {
  const weighedPortions = surveyPortions.filter(({ grams }) => grams > 0);
  const portions = weighedPortions
    .filter(
      ({ description }) => !TYPICAL_PORTION.test(description) && !SURVEY_MEASURE.test(description),
    )
    .map(formatPortion);

  const grams = weighedPortions.find(({ description }) => TYPICAL_PORTION.test(description))?.grams;
  if (grams) portions.unshift({ description: describeWeight(grams, portions), grams });
  if (portions.length === 0) return [DEFAULT_PORTION];

  const descriptions = portions.map(({ description }) => description);
  return portions.filter(({ description }, index) => descriptions.indexOf(description) === index);
}
