import { expect, it } from 'vitest';
import { listHouseholdPortions } from '../../src/services/catalogue/foods/foodPortions.js';

it.each([
  [160, '1 cup'],
  [120, '3/4 cup'],
  [320, '2 cups'],
  [95, '1 typical serving'],
])('describes a typical portion of %d g as "%s" when a cup is 160 g', (grams, description) => {
  const surveyPortions = [
    { description: '1 cup, NFS', grams: 160 },
    { description: 'Quantity not specified', grams },
  ];

  const portions = listHouseholdPortions(surveyPortions);

  expect(portions[0]).toEqual({ description, grams });
});

it('moves the typical portion to the front', () => {
  const surveyPortions = [
    { description: '1 cup', grams: 135 },
    { description: '1 egg', grams: 50 },
    { description: 'Quantity not specified', grams: 50 },
  ];

  const portions = listHouseholdPortions(surveyPortions);

  expect(portions.map(({ description }) => description)).toEqual(['1 egg', '1 cup']);
});

it('returns 100 g when no portion is a household measure with a weight', () => {
  const surveyPortions = [
    { description: '1 cubic inch', grams: 17 },
    { description: 'Quantity not specified', grams: 0 },
  ];

  const portions = listHouseholdPortions(surveyPortions);

  expect(portions).toEqual([{ description: '100 g', grams: 100 }]);
});
