import type { Dish } from '../../schemas/meal.schema.js';
import type { RecordData, RecordType } from '../../schemas/sync.schema.js';

export type ColumnType =
  | 'boolean'
  | 'date'
  | 'float8'
  | 'integer'
  | 'jsonb'
  | 'text'
  | 'timestamptz'
  | 'timing'
  | 'timing[]';

/** The SQL type of each API field. A column is named after its field, in snake case. */
export type ColumnTypes<Field extends PropertyKey = string> = Record<Field, ColumnType>;

type RecordTables = {
  [Type in RecordType]: {
    tableName: string;
    columnTypes: ColumnTypes<Exclude<keyof RecordData<Type>, 'dishes'>>;
  };
};

const MEASUREMENT_COLUMN_TYPES = {
  measuredAt: 'timestamptz',
  utcOffsetMinutes: 'integer',
  source: 'text',
  sourceName: 'text',
  externalId: 'text',
  hidden: 'boolean',
} as const;

export const RECORD_TABLES: RecordTables = {
  profile: {
    tableName: 'profiles',
    columnTypes: {
      name: 'text',
      birthDate: 'date',
      sex: 'text',
      heightCm: 'float8',
      weightKg: 'float8',
      activityLevel: 'text',
      saltTargetG: 'float8',
      targetSystolic: 'integer',
      targetDiastolic: 'integer',
      disclaimerAcceptedAt: 'timestamptz',
      healthLinked: 'boolean',
      createdAt: 'timestamptz',
    },
  },
  bpReading: {
    tableName: 'bp_readings',
    columnTypes: {
      ...MEASUREMENT_COLUMN_TYPES,
      systolic: 'integer',
      diastolic: 'integer',
      pulse: 'integer',
      irregularPulse: 'boolean',
      arm: 'text',
      note: 'text',
    },
  },
  meal: {
    tableName: 'meals',
    columnTypes: {
      eatenAt: 'timestamptz',
      utcOffsetMinutes: 'integer',
      slot: 'text',
      hasPhoto: 'boolean',
    },
  },
  weightEntry: {
    tableName: 'weight_entries',
    columnTypes: { ...MEASUREMENT_COLUMN_TYPES, kg: 'float8' },
  },
  stepDay: {
    tableName: 'step_days',
    columnTypes: { date: 'date', steps: 'integer', source: 'text' },
  },
  medication: {
    tableName: 'medications',
    columnTypes: { name: 'text', brandName: 'text', drugCode: 'text' },
  },
  medicationSchedule: {
    tableName: 'medication_schedules',
    columnTypes: {
      medicationId: 'text',
      effectiveDate: 'date',
      startDate: 'date',
      savedAt: 'timestamptz',
      utcOffsetMinutes: 'integer',
      stopped: 'boolean',
      dose: 'float8',
      unit: 'text',
      frequency: 'text',
      timings: 'timing[]',
      reminderTimes: 'jsonb',
    },
  },
  doseLog: {
    tableName: 'dose_logs',
    columnTypes: {
      medicationId: 'text',
      date: 'date',
      timing: 'timing',
      reminderTime: 'text',
      scheduledFor: 'timestamptz',
      state: 'text',
      loggedAt: 'timestamptz',
      utcOffsetMinutes: 'integer',
      dose: 'float8',
      unit: 'text',
    },
  },
};

export const DISH_COLUMN_TYPES: ColumnTypes<keyof Dish> = {
  id: 'text',
  name: 'text',
  portion: 'text',
  portionScale: 'float8',
  grams: 'float8',
  saltG: 'float8',
  potassiumMg: 'float8',
  energyKcal: 'float8',
  proteinG: 'float8',
  fatG: 'float8',
  carbG: 'float8',
  source: 'text',
  foodName: 'text',
  edited: 'boolean',
  clamped: 'boolean',
};

export function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
