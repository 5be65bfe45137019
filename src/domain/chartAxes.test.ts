import fc from 'fast-check';
import { QUANTITIES } from './chart';
import { computeValueAxis, listDateTickIndexes, spreadPositions } from './chartAxes';

function buildPanel(quantity, values, target = null) {
  return { quantity, series: [{ values, target }] };
}

describe('computeValueAxis', () => {
  it.each([
    ['pressure', [78, null, 146], [60, 80, 100, 120, 140, 160]],
    ['pressure', [84, 260], [50, 100, 150, 200, 250, 300]],
    ['pulse', [70, 70], [65, 70, 75]],
    ['weight', [71.4], [70, 71, 72]],
    ['salt', [4.2, 9.3], [0, 2, 4, 6, 8, 10]],
    ['salt', [0], [0, 1]],
    ['steps', [6420, 11_300], [0, 3000, 6000, 9000, 12_000]],
  ])('gives %s values %j the ticks %j', (quantity, values, expected) => {
    const axis = computeValueAxis(buildPanel(quantity, values), 5);

    expect(axis.ticks).toEqual(expected);
  });

  it('includes a target that is above every value', () => {
    const axis = computeValueAxis(buildPanel('salt', [1.5], 6), 5);

    expect(axis.max).toBe(6);
  });

  it('holds any values in at most maxSectionCount sections', () => {
    const property = fc.property(
      fc.constantFrom(...Object.keys(QUANTITIES)),
      fc.array(fc.double({ min: 25, max: 200_000, noNaN: true }), { minLength: 1 }),
      fc.integer({ min: 2, max: 20 }),
      (quantity, values, maxSectionCount) => {
        const { min, max, ticks } = computeValueAxis(buildPanel(quantity, values), maxSectionCount);

        expect(values.filter((value) => value < min || value > max)).toEqual([]);
        expect(ticks.length - 1).toBeLessThanOrEqual(maxSectionCount);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('listDateTickIndexes', () => {
  it.each([
    [1, 0.2, [0]],
    [7, 0.8, [0, 1, 2, 3, 4, 5, 6]],
    [30, 5.5, [1, 8, 15, 22, 29]],
    [90, 25, [5, 33, 61, 89]],
  ])(
    'spaces the ticks of %i days at least %d apart, ending on the last date',
    (dayCount, minStep, expected) => {
      expect(listDateTickIndexes(dayCount, minStep)).toEqual(expected);
    },
  );
});

describe('spreadPositions', () => {
  it('keeps positions that are far enough apart', () => {
    expect(spreadPositions([10, 50], 20, 100)).toEqual([10, 50]);
  });

  it('moves a position that is too close to the previous one', () => {
    expect(spreadPositions([10, 12], 20, 100)).toEqual([10, 30]);
  });

  it('moves earlier positions back at the end of the range', () => {
    expect(spreadPositions([96, 98], 20, 100)).toEqual([80, 100]);
  });

  it('narrows the gap when the positions do not fit', () => {
    expect(spreadPositions([0, 0, 0, 0], 20, 40)).toEqual([0, 10, 20, 30]);
  });
});
