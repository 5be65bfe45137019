import { groupBy } from 'es-toolkit/array';
import type { Dish } from '@/api/generated/types.gen';
import {
  computeMeanPressure,
  getReadingPeriod,
  type DayPeriod,
  type PressureValues,
} from './bloodPressure';
import { selectCountedReadings } from './countedReadings';
import { listDates, shiftDate, type DateRange, type LocalDate } from './localDate';
import { getRecordedDateTime } from './localTime';
import { computeNutrientTotals } from './nutrition';
import type { BpReading, Meal, StepDay, WeightEntry } from './records';

/** Each list is in ascending time order. */
export interface DailyRecords {
  /** Includes the date after the range, which holds the last night and the next morning. */
  readings: BpReading[];
  meals: Meal[];
  weightEntries: WeightEntry[];
  stepDays: StepDay[];
}

/** One date's values, unrounded. A value that was not recorded is null. */
export interface DaySummary {
  date: LocalDate;
  /** The counted readings from 04:00 until 03:59 on the next date. */
  readings: BpReading[];
  meanPressure: Record<DayPeriod | 'all', PressureValues | null>;
  /** The first morning reading of the next date. */
  nextMorningPressure: PressureValues | null;
  dishes: Dish[];
  saltG: number | null;
  potassiumMg: number | null;
  /** The last weight of the date. */
  weightKg: number | null;
  steps: number | null;
}

function selectPeriod(readings: BpReading[], period: DayPeriod): BpReading[] {
  return readings.filter((reading) => getReadingPeriod(reading).period === period);
}

function averageReadings(readings: BpReading[]): PressureValues | null {
  return readings.length > 0 ? computeMeanPressure(readings) : null;
}

/** Returns a summary for every date of `range`, in ascending order. */
export function summarizeDays(records: DailyRecords, range: DateRange): DaySummary[] {
  const readingsByDate = groupBy(
    selectCountedReadings(records.readings),
    (reading) => getReadingPeriod(reading).date,
  );
  const mealsByDate = groupBy(
    records.meals,
    (meal) => getRecordedDateTime(meal.eatenAt, meal.utcOffsetMinutes).date,
  );
  const weightsByDate = groupBy(
    records.weightEntries.filter((entry) => !entry.hidden),
    (entry) => getRecordedDateTime(entry.measuredAt, entry.utcOffsetMinutes).date,
  );
  const stepsByDate = new Map(records.stepDays.map(({ date, steps }) => [date, steps]));

  return listDates(range).map((date) => {
    const readings = readingsByDate[date] ?? [];
    const nextDateReadings = readingsByDate[shiftDate(date, 1)] ?? [];
    const dishes = (mealsByDate[date] ?? []).flatMap((meal) => meal.dishes);
    const { saltG, potassiumMg } = computeNutrientTotals(dishes);
    return {
      date,
      readings,
      meanPressure: {
        all: averageReadings(readings),
        morning: averageReadings(selectPeriod(readings, 'morning')),
        daytime: averageReadings(selectPeriod(readings, 'daytime')),
        evening: averageReadings(selectPeriod(readings, 'evening')),
      },
      nextMorningPressure: selectPeriod(nextDateReadings, 'morning')[0] ?? null,
      dishes,
      saltG: dishes.length > 0 ? saltG : null,
      potassiumMg,
      weightKg: weightsByDate[date]?.at(-1)?.kg ?? null,
      steps: stepsByDate.get(date) ?? null,
    };
  });
}
