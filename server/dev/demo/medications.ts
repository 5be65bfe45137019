import { addMinutes } from 'date-fns';
import type { Change, RecordData } from '../../src/schemas/sync.schema.js';
import { getLocalTime, getUtcOffsetMinutes, sampleTime, type DemoDay } from './days.js';
import { sampleBoolean, sampleItem, sampleUuid } from './random.js';

export const LOSARTAN_START_DAY_OFFSET = -18;

const ADHERENCE = 0.95;
const MISSED_AFTER_MINUTES = 181;
const ONE_TABLET = { dose: 1, unit: 'tablet' };

type DoseLogData = RecordData<'doseLog'>;
type Reminder = [timing: Exclude<DoseLogData['timing'], 'asNeeded'>, clockTime: string];

export interface Prescription {
  medication: RecordData<'medication'>;
  /** Empty for an as-needed medication. */
  reminders: Reminder[];
  startDayOffset?: number;
  stopDayOffset?: number;
}

export const PRESCRIPTIONS: Prescription[] = [
  {
    medication: { name: 'Amlodipine 5 mg', brandName: 'Norvasc', drugCode: '212549' },
    reminders: [['morning', '08:00']],
  },
  {
    medication: { name: 'Losartan 50 mg', brandName: 'Cozaar', drugCode: '979494' },
    reminders: [['noon', '13:00']],
    startDayOffset: LOSARTAN_START_DAY_OFFSET,
  },
  {
    medication: { name: 'Acetaminophen 500 mg', brandName: null, drugCode: '198440' },
    reminders: [],
  },
  {
    medication: { name: 'Lisinopril 10 mg', brandName: null, drugCode: '314076' },
    reminders: [['morning', '08:00']],
    stopDayOffset: LOSARTAN_START_DAY_OFFSET,
  },
];

function buildSchedule(
  medicationId: string,
  reminders: Reminder[],
  day: DemoDay,
  status: { startDate: string; stopped: boolean },
): Change {
  const savedAt = getLocalTime(day, '06:00');
  const isAsNeeded = reminders.length === 0;
  return {
    type: 'medicationSchedule',
    id: `${medicationId}_${day.date}`,
    updatedAt: savedAt.toISOString(),
    data: {
      medicationId,
      effectiveDate: day.date,
      savedAt: savedAt.toISOString(),
      utcOffsetMinutes: getUtcOffsetMinutes(savedAt),
      frequency: isAsNeeded ? 'asNeeded' : 'daily',
      timings: isAsNeeded ? ['asNeeded'] : reminders.map(([timing]) => timing),
      reminderTimes: Object.fromEntries(reminders),
      ...status,
      ...ONE_TABLET,
    },
  };
}

function generateScheduledDose(
  medicationId: string,
  [timing, reminderTime]: Reminder,
  day: DemoDay,
): Change {
  const id = `${medicationId}_${day.date}_${timing}`;
  const scheduledFor = getLocalTime(day, reminderTime);
  const state = sampleBoolean(`${id}/taken`, ADHERENCE)
    ? 'taken'
    : sampleItem(`${id}/state`, ['missed', 'skipped'] as const);
  const updatedAt =
    state === 'missed'
      ? addMinutes(scheduledFor, MISSED_AFTER_MINUTES)
      : sampleTime(day, reminderTime, 20);
  const data: DoseLogData = {
    medicationId,
    date: day.date,
    timing,
    reminderTime,
    scheduledFor: scheduledFor.toISOString(),
    state,
    loggedAt: state === 'missed' ? null : updatedAt.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(scheduledFor),
    ...ONE_TABLET,
  };
  return { type: 'doseLog', id, updatedAt: updatedAt.toISOString(), data };
}

function generateAsNeededDoses(medicationId: string, day: DemoDay): Change[] {
  const seed = `${day.date}/${medicationId}`;
  if (!sampleBoolean(`${seed}/taken`, 0.08)) return [];

  const loggedAt = sampleTime(day, '14:00', 300);
  const data: DoseLogData = {
    medicationId,
    date: day.date,
    timing: 'asNeeded',
    reminderTime: null,
    scheduledFor: null,
    state: 'taken',
    loggedAt: loggedAt.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(loggedAt),
    ...ONE_TABLET,
  };
  return [{ type: 'doseLog', id: sampleUuid(seed), updatedAt: loggedAt.toISOString(), data }];
}

/** Generates a medication with its schedules and dose logs. */
export function generateMedicationHistory(prescription: Prescription, days: DemoDay[]): Change[] {
  const {
    medication,
    reminders,
    startDayOffset = -Infinity,
    stopDayOffset = Infinity,
  } = prescription;
  const activeDays = days.filter(
    ({ dayOffset }) => dayOffset >= startDayOffset && dayOffset < stopDayOffset,
  );
  const [startDay] = activeDays;
  if (!startDay) return [];

  const id = sampleUuid(medication.name);
  const startDate = startDay.date;
  const schedule = buildSchedule(id, reminders, startDay, { startDate, stopped: false });
  const stopDay = days.find((day) => day.dayOffset === stopDayOffset);
  const doseLogs = activeDays.flatMap((day) =>
    reminders.length === 0
      ? generateAsNeededDoses(id, day)
      : reminders.map((reminder) => generateScheduledDose(id, reminder, day)),
  );
  return [
    { type: 'medication', id, updatedAt: schedule.updatedAt, data: medication },
    schedule,
    ...(stopDay ? [buildSchedule(id, reminders, stopDay, { startDate, stopped: true })] : []),
    ...doseLogs,
  ];
}
