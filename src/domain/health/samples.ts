import type { Arm } from '@/api/generated/types.gen';
import type { LocalDate } from '../localDate';

/** A measurement as a partner app wrote it. Its values are not yet rounded or validated. */
export interface HealthSample {
  externalId: string;
  measuredAt: Date;
  /** Null when the partner app stored no time zone. */
  utcOffsetMinutes: number | null;
  /** The bundle identifier or package name of the partner app. */
  sourceId: string;
  sourceName: string;
}

export interface PressureSample extends HealthSample {
  systolic: number;
  diastolic: number;
  arm: Arm | null;
}

export interface WeightSample extends HealthSample {
  kg: number;
}

export interface HeartRateSample {
  measuredAt: Date;
  beatsPerMinute: number;
}

export interface StepTotal {
  date: LocalDate;
  steps: number;
}

export interface TimeInterval {
  start: Date;
  end: Date;
}
