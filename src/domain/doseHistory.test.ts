import { buildDoseLog } from '@test/support/builders';
import { buildPrescriptions } from '@test/support/medications';
import { listDoseHistory } from './doseHistory';

const NOW = new Date('2027-01-09T09:00:00Z');

it('includes a missed dose that has no stored log', () => {
  const history = listDoseHistory(buildPrescriptions({ A: {} }), NOW);

  expect(history).toMatchObject([{ date: '2027-01-08', state: 'missed' }]);
});

it('omits a stored missed log whose dose is no longer scheduled', () => {
  const records = buildPrescriptions({ A: { stopped: true } });
  const logs = [buildDoseLog({ medicationId: 'A', state: 'missed' })];

  expect(listDoseHistory({ ...records, logs }, NOW)).toEqual([]);
});
