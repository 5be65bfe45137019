import type {
  BpReadingData,
  DoseLogData,
  MealData,
  MedicationData,
  MedicationScheduleData,
  ProfileData,
  StepDayData,
  WeightEntryData,
} from '@/api/generated/types.gen';

export interface RecordDataByType {
  profile: ProfileData;
  bpReading: BpReadingData;
  meal: MealData;
  weightEntry: WeightEntryData;
  stepDay: StepDayData;
  medication: MedicationData;
  medicationSchedule: MedicationScheduleData;
  doseLog: DoseLogData;
}

export type RecordType = keyof RecordDataByType;
export type StoredRecord<Type extends RecordType> = RecordDataByType[Type] & { id: string };

export interface RecordKey {
  type: RecordType;
  id: string;
}

export type Profile = StoredRecord<'profile'>;
export type BpReading = StoredRecord<'bpReading'>;
export type Meal = StoredRecord<'meal'>;
export type WeightEntry = StoredRecord<'weightEntry'>;
export type StepDay = StoredRecord<'stepDay'>;
export type Medication = StoredRecord<'medication'>;
export type MedicationSchedule = StoredRecord<'medicationSchedule'>;
export type DoseLog = StoredRecord<'doseLog'>;
