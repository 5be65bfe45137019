import fc from 'fast-check';
import { zDish } from '@/api/generated/zod.gen';
import { buildDish } from '@test/support/builders';
import { applyDishValues, buildFoodDish, listPortionScales, scaleDish } from './dishes';

const SOY_SAUCE = {
  code: '41420300',
  name: 'Soy sauce',
  nutrientsPer100g: {
    sodiumMg: 5000,
    saltG: 12.7,
    potassiumMg: 400,
    energyKcal: 50,
    proteinG: 8,
    fatG: 0,
    carbG: 5,
  },
  portions: [
    { description: '1 tablespoon', grams: 16 },
    { description: '1 cup', grams: 255 },
  ],
};

describe('scaleDish', () => {
  it('scales the weight and the nutrients from the current portion', () => {
    const dish = buildDish({ portionScale: 0.5, grams: 100, saltG: 1.2, potassiumMg: 200 });

    const scaledDish = scaleDish(dish, 1.5);

    expect(scaledDish).toMatchObject({
      portionScale: 1.5,
      grams: 300,
      saltG: 3.6,
      potassiumMg: 600,
    });
  });

  it('leaves a missing nutrient missing', () => {
    expect(scaleDish(buildDish({ potassiumMg: null }), 2).potassiumMg).toBeNull();
  });

  it('restores the original salt after any sequence of portions', () => {
    const saltValues = fc.integer({ min: 0, max: 20_000 }).map((saltMg) => saltMg / 1000);
    const scaleSequences = fc.array(fc.constantFrom(0.5, 0.75, 1.5, 2));

    const property = fc.property(saltValues, scaleSequences, (saltG, scales) => {
      expect([...scales, 1].reduce(scaleDish, buildDish({ saltG })).saltG).toBe(saltG);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('listPortionScales', () => {
  it('omits a scale that would exceed 20 g of salt', () => {
    expect(listPortionScales(buildDish({ saltG: 12 }))).toEqual([0.5, 0.75, 1, 1.5]);
  });
});

describe('buildFoodDish', () => {
  it('multiplies the table values by the grams of the typical portion', () => {
    const dish = buildFoodDish(SOY_SAUCE);

    expect(dish).toMatchObject({ grams: 16, saltG: 2.032, potassiumMg: 64, clamped: false });
  });

  it('clamps and flags a portion above the valid range', () => {
    const dish = buildFoodDish(SOY_SAUCE, SOY_SAUCE.portions[1]);

    expect(zDish.parse(dish)).toMatchObject({ saltG: 20, clamped: true });
  });
});

describe('applyDishValues', () => {
  it('marks a dish with a typed amount as edited and no longer clamped', () => {
    const dish = buildDish({ saltG: 20, source: 'model', clamped: true });

    const editedDish = applyDishValues(dish, { ...dish, saltG: 3 });

    expect(editedDish).toMatchObject({ saltG: 3, edited: true, clamped: false });
  });

  it('keeps the exact amounts when only the name changes', () => {
    const dish = buildDish({ saltG: 2.032, source: 'foodTable' });

    const renamedDish = applyDishValues(dish, { ...dish, name: 'Tamari', saltG: 2.03 });

    expect(renamedDish).toEqual({ ...dish, name: 'Tamari' });
  });
});
