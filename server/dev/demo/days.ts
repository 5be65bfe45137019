import {
  addMinutes,
  differenceInCalendarDays,
  eachDayOfInterval,
  formatISO,
  subDays,
} from 'date-fns';
import { sampleNumber } from './random.js';

const TREND_DAY_COUNT = 90;

export interface DemoPeriod {
  /** Number of days up to and including that of `referenceTime`. */
  dayCount: number;
  /** When the trends end. It is fixed for an account, so that later runs only append records. */
  referenceTime: Date;
  now: Date;
}

export interface DemoDay {
  /** Local date as yyyy-MM-dd. */
  date: string;
  /** Days after the reference day; negative before it. */
  dayOffset: number;
  /** Position in the falling salt and weight trends, from 0 to 1. */
  progress: number;
}

export function listDays({ dayCount, referenceTime, now }: DemoPeriod): DemoDay[] {
  const start = subDays(referenceTime, dayCount - 1);
  return eachDayOfInterval({ start, end: now }).map((day) => {
    const dayOffset = differenceInCalendarDays(day, referenceTime);
    const progress = Math.min(1, Math.max(0, 1 + dayOffset / TREND_DAY_COUNT));
    return { date: formatISO(day, { representation: 'date' }), dayOffset, progress };
  });
}

/** Returns `clockTime` (HH:mm) on `day` in the machine's time zone. */
export function getLocalTime(day: DemoDay, clockTime: string): Date {
  return new Date(`${day.date}T${clockTime}`);
}

/** Returns a time at most `maxDelayMinutes` after `clockTime` on `day`. */
export function sampleTime(day: DemoDay, clockTime: string, maxDelayMinutes: number): Date {
  const delayMinutes = sampleNumber(`${day.date}/${clockTime}/delay`, 0, maxDelayMinutes);
  return addMinutes(getLocalTime(day, clockTime), delayMinutes);
}

export function getUtcOffsetMinutes(time: Date): number {
  return 0 - time.getTimezoneOffset();
}
