import { round } from 'es-toolkit/math';
import { lowerCase } from 'es-toolkit/string';
import { listDoseHistory } from '@/domain/doseHistory';
import { getRecordedDateTime } from '@/domain/localTime';
import { computeNutrientTotals, OPTIONAL_NUTRIENTS } from '@/domain/nutrition';
import type { MedicationSchedule, RecordType, StoredRecord } from '@/domain/records';
import { i18n } from '@/i18n';
import type { settings } from '@/i18n/en/settings';
import type { CsvCell } from './csv';

export type RecordsByType = { [Type in RecordType]: StoredRecord<Type>[] };

type ColumnName = keyof typeof settings.export.columns;
type Value = CsvCell | boolean;
/** Rows of cells, the header first, by file name. */
type Tables = Record<string, CsvCell[][]>;

const MAX_FRACTION_DIGITS = 4;
const TIME_COLUMNS = ['date', 'time', 'utcOffset'] as const;
const SOURCE_COLUMNS = ['source', 'sourceName', 'hidden'] as const;
const NUTRIENT_COLUMNS = ['saltG', ...OPTIONAL_NUTRIENTS] as const;

function formatCell(value: Value): CsvCell {
  if (typeof value === 'boolean')
    return i18n.t(value ? 'settings.export.yes' : 'settings.export.no');
  return typeof value === 'number' ? round(value, MAX_FRACTION_DIGITS) : value;
}

function buildTable<Column extends ColumnName>(
  columns: Column[],
  rows: Record<NoInfer<Column>, Value>[],
): CsvCell[][] {
  const header = columns.map((column: ColumnName) => i18n.t(`settings.export.columns.${column}`));
  return [header, ...rows.map((row) => columns.map((column) => formatCell(row[column])))];
}

/** Starts with "UTC" because a spreadsheet reads a leading sign as a formula. */
function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.trunc(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function buildTimeCells(
  instant: string,
  offsetMinutes: number,
): Record<(typeof TIME_COLUMNS)[number], string> {
  return {
    ...getRecordedDateTime(instant, offsetMinutes),
    utcOffset: formatUtcOffset(offsetMinutes),
  };
}

function formatTimings({ timings, reminderTimes }: MedicationSchedule): string {
  return timings
    .flatMap((timing) => (timing === 'asNeeded' ? [] : `${timing} ${reminderTimes[timing]}`))
    .join(', ');
}

function buildMeasurementTables({ bpReading, weightEntry, stepDay }: RecordsByType): Tables {
  return {
    'blood-pressure.csv': buildTable(
      [
        ...TIME_COLUMNS,
        'systolic',
        'diastolic',
        'pulse',
        'irregularPulse',
        'arm',
        'note',
        ...SOURCE_COLUMNS,
      ],
      bpReading.map((reading) => ({
        ...reading,
        ...buildTimeCells(reading.measuredAt, reading.utcOffsetMinutes),
      })),
    ),
    'weight.csv': buildTable(
      [...TIME_COLUMNS, 'weightKg', ...SOURCE_COLUMNS],
      weightEntry.map((entry) => ({
        ...entry,
        ...buildTimeCells(entry.measuredAt, entry.utcOffsetMinutes),
        weightKg: entry.kg,
      })),
    ),
    'steps.csv': buildTable(['date', 'steps'], stepDay),
  };
}

function buildMealTables(records: RecordsByType): Tables {
  const meals = records.meal.map((meal) => ({
    ...meal,
    ...buildTimeCells(meal.eatenAt, meal.utcOffsetMinutes),
  }));
  return {
    'meals.csv': buildTable(
      [...TIME_COLUMNS, 'slot', 'dishes', ...NUTRIENT_COLUMNS],
      meals.map((meal) => ({
        ...meal,
        ...computeNutrientTotals(meal.dishes),
        dishes: meal.dishes.map(({ name }) => name).join(' / '),
      })),
    ),
    'dishes.csv': buildTable(
      [...TIME_COLUMNS, 'slot', 'name', 'portion', 'portionScale', 'grams', ...NUTRIENT_COLUMNS],
      meals.flatMap((meal) => meal.dishes.map((dish) => ({ ...meal, ...dish }))),
    ),
  };
}

function buildMedicationTables(
  { medication, medicationSchedule, doseLog }: RecordsByType,
  now: Date,
): Tables {
  const records = { medications: medication, schedules: medicationSchedule, logs: doseLog };
  const namesById = new Map(medication.map(({ id, name }) => [id, name]));
  return {
    'medications.csv': buildTable(['name', 'brandName', 'drugCode'], medication),
    'medication-schedules.csv': buildTable(
      [
        'medication',
        'effectiveDate',
        'startDate',
        'stopped',
        'dose',
        'unit',
        'frequency',
        'timings',
      ],
      medicationSchedule.map((schedule) => ({
        ...schedule,
        medication: namesById.get(schedule.medicationId) ?? null,
        frequency: lowerCase(schedule.frequency),
        timings: formatTimings(schedule),
      })),
    ),
    'doses.csv': buildTable(
      [
        'date',
        'medication',
        'timing',
        'reminderTime',
        'dose',
        'unit',
        'state',
        'loggedAt',
        'utcOffset',
      ],
      listDoseHistory(records, now).map((log) => {
        const logged =
          log.loggedAt === null ? null : getRecordedDateTime(log.loggedAt, log.utcOffsetMinutes);
        return {
          ...log,
          medication: namesById.get(log.medicationId) ?? null,
          timing: lowerCase(log.timing),
          loggedAt: logged && `${logged.date} ${logged.time}`,
          utcOffset: formatUtcOffset(log.utcOffsetMinutes),
        };
      }),
    ),
  };
}

export function buildExportTables(records: RecordsByType, now: Date): Tables {
  return {
    'profile.csv': buildTable(
      [
        'name',
        'birthDate',
        'sex',
        'heightCm',
        'activityLevel',
        'saltTargetG',
        'targetSystolic',
        'targetDiastolic',
      ],
      records.profile,
    ),
    ...buildMeasurementTables(records),
    ...buildMealTables(records),
    ...buildMedicationTables(records, now),
  };
}
