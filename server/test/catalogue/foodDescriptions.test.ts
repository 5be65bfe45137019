import { expect, it } from 'vitest';
import { formatFoodName } from '../../src/services/catalogue/foods/foodDescriptions.js';

it.each([
  ['Milk, NFS', 'Milk'],
  ['Meat loaf dinner, NFS, frozen meal', 'Meat loaf dinner, frozen meal'],
  ['Bread, white or NFS', 'Bread, white'],
  ['Broccoli, NS as to form, cooked', 'Broccoli, cooked'],
  ['Pork bacon, NS as to fresh, smoked or cured, cooked', 'Pork bacon, cooked'],
  ['Cream, NS as to light, heavy, or half and half', 'Cream'],
  ['Chicken, NS as to part, baked, broiled, or roasted', 'Chicken, baked, broiled, or roasted'],
  ['Meat with gravy, NS as to type of meat,', 'Meat with gravy'],
  ['Rice, white, cooked, as ingredient', 'Rice, white, cooked, unsalted'],
])('formats "%s" as "%s"', (description, expected) => {
  const name = formatFoodName(description);

  expect(name).toBe(expected);
});
