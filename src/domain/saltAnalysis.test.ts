import { buildDish } from '@test/support/builders';
import { compareMorningsBySalt, listSaltiestDishes } from './saltAnalysis';

function buildDays(saltG, systolicValues) {
  return systolicValues.map((systolic) => ({
    saltG,
    nextMorningPressure: { systolic, diastolic: 80, pulse: null },
  }));
}

describe('compareMorningsBySalt', () => {
  it('averages each group once both have 5 pairs', () => {
    const days = [
      ...buildDays(5, [126, 128, 130, 132, 139]),
      ...buildDays(8, [135, 136, 137, 138, 139]),
    ];

    const comparison = compareMorningsBySalt(days, 6);

    expect(comparison).toMatchObject({
      withinTarget: { pairCount: 5, meanPressure: { systolic: 131 } },
      overTarget: { pairCount: 5, meanPressure: { systolic: 137 } },
    });
  });

  it('gives only the counts while one group has 4 pairs', () => {
    const days = [
      ...buildDays(5, [126, 128, 130, 132, 139]),
      ...buildDays(8, [135, 136, 137, 138]),
    ];

    const comparison = compareMorningsBySalt(days, 6);

    expect(comparison).toMatchObject({
      withinTarget: { pairCount: 5, meanPressure: null },
      overTarget: { pairCount: 4, meanPressure: null },
    });
  });

  it('counts salt that is shown as the target as within it', () => {
    const comparison = compareMorningsBySalt(buildDays(6.04, [130]), 6);

    expect(comparison.withinTarget.pairCount).toBe(1);
  });
});

describe('listSaltiestDishes', () => {
  it('returns the 5 dishes with the most salt per serving, in descending order', () => {
    const dishes = [2, 6, 1, 4, 5, 3, 3, 3].map((saltG) =>
      buildDish({ name: `Dish ${saltG}`, saltG }),
    );

    const saltiestDishes = listSaltiestDishes(dishes);

    expect(saltiestDishes.map((dish) => dish.meanSaltG)).toEqual([6, 5, 4, 3, 2]);
  });

  it('combines names that differ only in case', () => {
    const dishes = [buildDish({ name: 'ramen', saltG: 5 }), buildDish({ name: 'Ramen', saltG: 4 })];

    const saltiestDishes = listSaltiestDishes(dishes);

    expect(saltiestDishes).toEqual([
      { name: 'Ramen', servingCount: 2, meanSaltG: 4.5, totalSaltG: 9 },
    ]);
  });

  it('omits a dish without salt', () => {
    expect(listSaltiestDishes([buildDish({ saltG: 0 })])).toEqual([]);
  });
});
