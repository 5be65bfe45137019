import { buildReading } from '@test/support/builders';
import { selectCountedReadings } from './countedReadings';
import type { BpReading } from './records';

function buildTyped(time: string, overrides: Partial<BpReading> = {}) {
  return buildReading({ measuredAt: `2027-01-08T${time}:00Z`, ...overrides });
}

function buildImported(time: string, overrides: Partial<BpReading> = {}) {
  return buildTyped(time, { source: 'health', sourceName: 'App A', ...overrides });
}

it('keeps the typed reading when an import has equal pressures within 5 minutes', () => {
  const typed = buildTyped('07:05');

  expect(selectCountedReadings([buildImported('07:00'), typed])).toEqual([typed]);
});

it('counts a reading from two partner apps once', () => {
  const first = buildImported('07:00');
  const second = buildImported('07:00', { sourceName: 'App B' });

  expect(selectCountedReadings([first, second])).toEqual([first]);
});

it.each([
  ['are 6 minutes apart', buildImported('07:00'), buildTyped('07:06')],
  ['differ in pressure', buildTyped('07:01'), buildImported('07:02', { systolic: 130 })],
  ['come from one app', buildImported('07:00'), buildImported('07:02')],
  ['were typed and spoken', buildTyped('07:00'), buildTyped('07:02', { source: 'voice' })],
])('counts both readings when they %s', (_condition, first, second) => {
  expect(selectCountedReadings([first, second])).toEqual([first, second]);
});

it('matches a typed reading with only one of two equal imports', () => {
  const readings = [buildImported('07:00'), buildTyped('07:01'), buildImported('07:02')];

  expect(selectCountedReadings(readings)).toHaveLength(2);
});

it('omits a hidden reading', () => {
  expect(selectCountedReadings([buildImported('07:00', { hidden: true })])).toEqual([]);
});
