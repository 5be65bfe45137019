import { getRecords, saveRecords } from '@/stores/record.store';
import { buildProfile, buildWeightEntry } from '@test/support/builders';
import { startTestApp } from '@test/support/testApp';
import { getCurrentWeightKg, saveProfile } from './profile.service';

beforeEach(() =>
  startTestApp({ now: '2027-01-09T09:00:00Z', profile: buildProfile({ weightKg: 71.4 }) }),
);

it('records a weight entry when the profile weight changes', () => {
  saveProfile(buildProfile({ weightKg: 70.2 }));

  expect(getRecords('weightEntry').listAll()).toMatchObject([
    { kg: 70.2, measuredAt: '2027-01-09T09:00:00.000Z' },
  ]);
});

it('records no weight entry when the shown weight is saved unchanged', () => {
  saveRecords('weightEntry', [buildWeightEntry({ kg: 69.8532 })]);

  saveProfile(buildProfile({ weightKg: 69.9 }));

  expect(getRecords('weightEntry').listAll()).toHaveLength(1);
});

it('returns the latest visible entry as the current weight', () => {
  saveRecords('weightEntry', [
    buildWeightEntry({ kg: 72, measuredAt: '2026-11-01T07:00:00.000Z' }),
    buildWeightEntry({ kg: 70, measuredAt: '2026-12-01T07:00:00.000Z' }),
    buildWeightEntry({ kg: 95, measuredAt: '2027-01-02T07:00:00.000Z', hidden: true }),
  ]);

  expect(getCurrentWeightKg()).toBe(70);
});
