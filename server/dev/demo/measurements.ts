import { addMinutes, clamp, differenceInMinutes } from 'date-fns';
import type { Change, RecordData } from '../../src/schemas/sync.schema.js';
import { getLocalTime, getUtcOffsetMinutes, sampleTime, type DemoDay } from './days.js';
import { LOSARTAN_START_DAY_OFFSET } from './medications.js';
import { sampleBoolean, sampleItem, sampleNumber, sampleUuid } from './random.js';

export const FINAL_WEIGHT_KG = 71.4;
export const SALT_TARGET_G = 6;

const SYSTOLIC_MMHG_PER_SALT_G = 2.1;
const IRREGULAR_PULSE_DAY_OFFSET = -5;
const NOTES = ['Slept badly', 'Slight headache', 'After a short walk', 'Felt rested', 'Busy day'];

type ReadingData = RecordData<'bpReading'>;

function generateReading(
  seed: string,
  time: Date,
  meanSystolic: number,
  overrides: Partial<ReadingData> = {},
): Change {
  const data: ReadingData = {
    measuredAt: time.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(time),
    systolic: Math.round(meanSystolic + sampleNumber(`${seed}/systolic`, -3, 3)),
    diastolic: Math.round(meanSystolic / 2 + sampleNumber(`${seed}/diastolic`, 15, 19)),
    pulse: Math.round(sampleNumber(`${seed}/pulse`, 65, 75)),
    irregularPulse: false,
    arm: 'left',
    note: sampleBoolean(`${seed}/hasNote`, 0.07) ? sampleItem(`${seed}/note`, NOTES) : null,
    source: sampleBoolean(`${seed}/voice`, 0.15) ? 'voice' : 'manual',
    sourceName: null,
    externalId: null,
    hidden: false,
    ...overrides,
  };
  return { type: 'bpReading', id: sampleUuid(seed), updatedAt: data.measuredAt, data };
}

function generateMorningReadings(day: DemoDay, meanSystolic: number): Change[] {
  const seed = `${day.date}/morningReading`;
  const time = sampleTime(day, '06:35', 20);
  if (day.dayOffset === IRREGULAR_PULSE_DAY_OFFSET) {
    const overrides = { irregularPulse: true, pulse: 81, note: 'Felt a flutter on waking' };
    return [generateReading(seed, time, meanSystolic, overrides)];
  }
  if (day.dayOffset < 0 && sampleBoolean(`${seed}/gap`, 0.06)) return [];

  const first = generateReading(seed, time, meanSystolic);
  if (!sampleBoolean(`${seed}/hasSecond`, 0.25)) return [first];
  return [first, generateReading(`${seed}/second`, addMinutes(time, 2), meanSystolic - 3)];
}

function generateEveningReadings(day: DemoDay, meanSystolic: number): Change[] {
  const seed = `${day.date}/eveningReading`;
  if (sampleBoolean(`${seed}/gap`, 0.12)) return [];

  const time = sampleTime(day, '21:00', 45);
  if (!sampleBoolean(`${seed}/imported`, 0.25)) return [generateReading(seed, time, meanSystolic)];
  return [
    generateReading(seed, time, meanSystolic, {
      source: 'health',
      sourceName: 'Home monitor',
      externalId: sampleUuid(seed),
      irregularPulse: null,
      arm: null,
      note: null,
    }),
  ];
}

/** Morning pressure follows the previous day's salt. Losartan lowers both readings over a week. */
export function generateReadings(day: DemoDay, previousSaltG: number): Change[] {
  const losartanDayCount = Math.max(0, day.dayOffset - LOSARTAN_START_DAY_OFFSET);
  const baseline = 139 - 3 * day.progress - 0.7 * Math.min(7, losartanDayCount);
  const saltEffect = SYSTOLIC_MMHG_PER_SALT_G * (previousSaltG - SALT_TARGET_G);
  return [
    ...generateMorningReadings(day, baseline + saltEffect),
    ...generateEveningReadings(day, baseline - 6),
  ];
}

export function generateWeightEntries(day: DemoDay): Change[] {
  const seed = `${day.date}/weight`;
  const isReferenceDay = day.dayOffset === 0;
  if (!isReferenceDay && sampleBoolean(`${seed}/gap`, 0.2)) return [];

  const time = sampleTime(day, '06:20', 10);
  const noiseKg = isReferenceDay ? 0 : sampleNumber(`${seed}/noise`, -0.2, 0.2);
  const kg = FINAL_WEIGHT_KG + 2.6 * (1 - day.progress) + noiseKg;
  const data: RecordData<'weightEntry'> = {
    measuredAt: time.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(time),
    kg: Number(kg.toFixed(1)),
    source: 'manual',
    sourceName: null,
    externalId: null,
    hidden: false,
  };
  return [{ type: 'weightEntry', id: sampleUuid(seed), updatedAt: data.measuredAt, data }];
}

/** Steps accumulate evenly through the waking hours, so the current day has a partial count. */
export function generateStepDay(day: DemoDay, now: Date): Change {
  const start = getLocalTime(day, '06:00');
  const end = getLocalTime(day, '20:00');
  const time = clamp(now, { start, end });
  const elapsedFraction = differenceInMinutes(time, start) / differenceInMinutes(end, start);
  const dailySteps = sampleNumber(`${day.date}/steps`, 3200, 8200) + 1400 * day.progress;
  return {
    type: 'stepDay',
    id: day.date,
    updatedAt: time.toISOString(),
    data: { date: day.date, steps: Math.round(dailySteps * elapsedFraction), source: 'health' },
  };
}
