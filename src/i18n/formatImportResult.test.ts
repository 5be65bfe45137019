import { formatImportResult } from './formatImportResult';

const NO_COUNTS = { readings: 0, weights: 0, stepDays: 0, deleted: 0, skipped: 0 };

it.each([
  ['connected', { readings: 2, stepDays: 7 }, 'Imported 2 readings, 7 days of steps'],
  ['connected', { readings: 1460, weights: 1 }, 'Imported 1,460 readings, 1 weight'],
  ['connected', { deleted: 2 }, 'Removed 2 records that were deleted in Apple Health'],
  ['connected', { skipped: 1 }, 'Skipped 1 record that was out of range'],
  ['connected', {}, 'Nothing new in Apple Health'],
  ['noData', {}, 'No data from Apple Health'],
  ['failed', { weights: 1 }, 'Imported 1 weight. The health import did not finish'],
])('formats the status %s with counts %j as "%s"', (status, counts, expected) => {
  const result = { status, counts: { ...NO_COUNTS, ...counts } };

  expect(formatImportResult(result, 'Apple Health')).toBe(expected);
});
