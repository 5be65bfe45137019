import { buildDoseLog } from '@test/support/builders';
import { buildPrescriptions } from '@test/support/medications';
import { computeAdherence } from './adherence';

const RANGE = { start: '2027-01-08', end: '2027-01-12' };
const NOW = new Date('2027-01-12T09:00:00Z');

it('divides taken doses by taken, skipped and missed ones, and omits a pending dose', () => {
  const logs = [
    buildDoseLog({ medicationId: 'A', date: '2027-01-08' }),
    buildDoseLog({ medicationId: 'A', date: '2027-01-09', state: 'skipped' }),
  ];

  const { overall } = computeAdherence(RANGE, { ...buildPrescriptions({ A: {} }), logs }, NOW);

  expect(overall).toEqual({
    takenCount: 1,
    skippedCount: 1,
    missedCount: 2,
    dueCount: 4,
    ratio: 0.25,
  });
});

it('gives each medication its own ratio', () => {
  const records = {
    ...buildPrescriptions({ A: {}, B: {} }),
    logs: [buildDoseLog({ medicationId: 'B' })],
  };

  const { byMedication } = computeAdherence(RANGE, records, NOW);

  expect(byMedication).toMatchObject([
    { medication: { name: 'A' }, ratio: 0 },
    { medication: { name: 'B' }, ratio: 0.25 },
  ]);
});

it('has a null ratio when only as-needed doses were taken', () => {
  const records = buildPrescriptions({ A: { frequency: 'asNeeded', timings: ['asNeeded'] } });
  const logs = [buildDoseLog({ medicationId: 'A', timing: 'asNeeded', reminderTime: null })];

  expect(computeAdherence(RANGE, { ...records, logs }, NOW).overall.ratio).toBeNull();
});

it('counts a dose from before the medication was added only once it is logged', () => {
  const records = buildPrescriptions({ A: { savedAt: NOW.toISOString() } });
  const logs = [buildDoseLog({ medicationId: 'A' })];

  const { overall } = computeAdherence(RANGE, { ...records, logs }, NOW);

  expect(overall).toMatchObject({ takenCount: 1, dueCount: 1 });
});
