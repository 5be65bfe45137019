import { intersection } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { omit, pick } from 'es-toolkit/object';
import fc from 'fast-check';
import { isResolved, listDoses } from '@/domain/doses';
import { listDates, shiftDate, toLocalDate } from '@/domain/localDate';
import { SCHEDULED_TIMINGS } from '@/domain/schedules';
import { getMedicationRecords } from '@/stores/medicationRecords';
import { getRecords } from '@/stores/record.store';
import type { FakeNotifier } from '@dev/standIns/fakeNotifier';
import {
  buildMedicationValues,
  getPrescription,
  listStoredDoses,
  startAppWithMedications,
  waitForPendingWork,
} from '@test/support/medicationApp';
import { setTimeZone, TIME_ZONES } from '@test/support/timeZone';
import { logDoses, snoozeDoses, undoDoseLogs } from '../dose.service';
import {
  addMedication,
  editMedication,
  restartMedication,
  stopMedication,
} from '../medication.service';

const NAMES = ['A', 'B', 'C'];
/** Each is shortly before a DST change in one of the time zones. */
const START_INSTANTS = [
  '2027-03-12T05:00Z',
  '2027-03-26T22:00Z',
  '2027-04-02T11:00Z',
  '2027-09-03T02:00Z',
  '2027-10-29T17:00Z',
];

const timeArbitrary = fc.constantFrom(
  '00:00',
  '00:30',
  '02:30',
  '03:59',
  '04:00',
  '08:00',
  '08:15',
  '19:00',
  '23:30',
);
const regimenArbitrary = fc.record({
  dose: fc.constantFrom(0.5, 1, 2),
  frequency: fc.constantFrom('daily', 'everyOtherDay', 'weekly'),
  timings: fc.subarray([...SCHEDULED_TIMINGS], { minLength: 1 }),
  times: fc.record({
    waking: timeArbitrary,
    morning: timeArbitrary,
    noon: timeArbitrary,
    evening: timeArbitrary,
    bedtime: timeArbitrary,
  }),
  startDayOffset: fc.integer({ min: -7, max: 2 }),
});
const stepArbitrary = fc.record({
  elapsedMinutes: fc.integer({ min: 0, max: 1500 }),
  newTimeZone: fc.option(fc.constantFrom(...TIME_ZONES), { freq: 2 }),
  action: fc.constantFrom('edit', 'stop', 'restart', 'taken', 'skipped', 'snooze', 'undo'),
  name: fc.constantFrom(...NAMES),
  regimen: regimenArbitrary,
});
const historyArbitrary = fc.record({
  timeZone: fc.constantFrom(...TIME_ZONES),
  startInstant: fc.constantFrom(...START_INSTANTS),
  regimens: fc.record({ A: regimenArbitrary, B: regimenArbitrary, C: regimenArbitrary }),
  steps: fc.array(stepArbitrary, { minLength: 6, maxLength: 10 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type StepCheck = (runStep: () => Promise<void>, notifier: FakeNotifier) => Promise<void>;

function getDate(dayOffset: number) {
  return shiftDate(toLocalDate(new Date()), dayOffset);
}

function buildValues(name: string, { times, startDayOffset, ...regimen }: Step['regimen']) {
  return buildMedicationValues(name, {
    ...regimen,
    reminderTimes: pick(times, regimen.timings),
    startDate: getDate(startDayOffset),
  });
}

function applyAction({ action, name, regimen }: Step) {
  const doseIds = listStoredDoses(getDate(0))
    .filter(({ medication }) => medication.name === name)
    .map(({ id }) => id);
  const actions = {
    edit: () => editMedication(getPrescription(name), buildValues(name, regimen)),
    stop: () => stopMedication(getPrescription(name)),
    restart: () => restartMedication(getPrescription(name), buildValues(name, regimen)),
    taken: () => logDoses(doseIds, 'taken'),
    skipped: () => logDoses(doseIds, 'skipped'),
    snooze: () => snoozeDoses(doseIds),
    undo: () => undoDoseLogs(doseIds),
  };
  actions[action]();
}

/** Runs random histories of edits, taps and time zones, with `checkStep` around each action. */
function checkEveryStep(checkStep: StepCheck) {
  const property = fc.asyncProperty(
    historyArbitrary,
    async ({ timeZone, startInstant, regimens, steps }) => {
      setTimeZone(timeZone);
      const { notifier, networkMonitor } = await startAppWithMedications(startInstant, {});
      networkMonitor.setOnline(false);
      for (const [name, regimen] of Object.entries(regimens))
        addMedication(buildValues(name, regimen));
      await waitForPendingWork();

      for (const step of steps) {
        jest.setSystemTime(Date.now() + step.elapsedMinutes * 60_000);
        notifier.deliverUntil(new Date());
        if (step.newTimeZone) setTimeZone(step.newTimeZone);
        await checkStep(async () => {
          applyAction(step);
          await waitForPendingWork();
        }, notifier);
      }
    },
  );
  return fc.assert(property, { seed: 20270109, numRuns: 20 });
}

function listDosesBetween(startDayOffset: number, endDayOffset: number) {
  const range = { start: getDate(startDayOffset), end: getDate(endDayOffset) };
  return listDoses(listDates(range), getMedicationRecords(range), new Date());
}

it('never has more than 64 pending notifications, even during an update', () =>
  checkEveryStep(async (runStep, notifier) => {
    const pendingCounts = [notifier.scheduled.length];
    const unsubscribe = notifier.store.subscribe(({ scheduled }) =>
      pendingCounts.push(scheduled.length),
    );

    await runStep();
    unsubscribe();

    expect(Math.max(...pendingCounts)).toBeLessThanOrEqual(64);
  }));

it('ends with a renewal while any medication is active', () =>
  checkEveryStep(async (runStep, notifier) => {
    await runStep();

    const isAnyActive = NAMES.some((name) => !getPrescription(name).schedule.stopped);
    expect(notifier.scheduled.at(-1)?.data.kind).toBe(isAnyActive ? 'renewal' : undefined);
  }));

it('never has two doses for one medication, date and timing', () =>
  checkEveryStep(async (runStep) => {
    await runStep();

    const keys = listDosesBetween(-20, 7).map(
      ({ medication, date, timing }) => `${medication.name} ${date} ${timing}`,
    );
    expect(keys).toEqual([...new Set(keys)]);
  }));

it('has one dose for each timing on each dose date of a later fortnight', () =>
  checkEveryStep(async (runStep) => {
    const dateCounts = { daily: 14, everyOtherDay: 7, weekly: 2, asNeeded: 0 };

    await runStep();

    const schedules = NAMES.map((name) => getPrescription(name).schedule).filter(
      ({ stopped }) => !stopped,
    );
    const expectedCount = sumBy(
      schedules,
      ({ frequency, timings }) => dateCounts[frequency] * timings.length,
    );
    expect(listDosesBetween(4, 17)).toHaveLength(expectedCount);
  }));

it('has no pending notification for a taken or skipped dose', () =>
  checkEveryStep(async (runStep, notifier) => {
    await runStep();

    const loggedIds = getRecords('doseLog')
      .listAll()
      .filter(isResolved)
      .map(({ id }) => id);
    const alertingIds = notifier.scheduled.flatMap(({ data }) => data.doseIds);
    expect(intersection(loggedIds, alertingIds)).toEqual([]);
  }));

it('changes no dose of an earlier date', () =>
  checkEveryStep(async (runStep) => {
    // The sweep may add the log of a dose that was already missed.
    const listEarlierDoses = () => listDosesBetween(-20, -1).map((dose) => omit(dose, ['log']));
    const expectedDoses = listEarlierDoses();

    await runStep();

    expect(listEarlierDoses()).toEqual(expectedDoses);
  }));
