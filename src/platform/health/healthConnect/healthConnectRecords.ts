import { secondsInMinute } from 'date-fns/constants';
import { BloodPressureMeasurementLocation, type RecordResult } from 'react-native-health-connect';
import type { Arm } from '@/api/generated/types.gen';
import type { HealthSample, PressureSample, WeightSample } from '@/domain/health/samples';
import { getAppName } from './appNames';

const ARM_BY_LOCATION: Record<number, Arm> = {
  [BloodPressureMeasurementLocation.LEFT_WRIST]: 'left',
  [BloodPressureMeasurementLocation.LEFT_UPPER_ARM]: 'left',
  [BloodPressureMeasurementLocation.RIGHT_WRIST]: 'right',
  [BloodPressureMeasurementLocation.RIGHT_UPPER_ARM]: 'right',
};

/** `metadata` is optional only for writing: a record that was read always has it. */
function convertRecord({
  time,
  zoneOffset,
  metadata,
}: RecordResult<'BloodPressure' | 'Weight'>): HealthSample {
  const { id = '', dataOrigin = '' } = metadata ?? {};
  return {
    externalId: id,
    measuredAt: new Date(time),
    utcOffsetMinutes: zoneOffset ? Math.round(zoneOffset.totalSeconds / secondsInMinute) : null,
    sourceId: dataOrigin,
    sourceName: getAppName(dataOrigin),
  };
}

export function convertPressureRecord(record: RecordResult<'BloodPressure'>): PressureSample {
  return {
    ...convertRecord(record),
    systolic: record.systolic.inMillimetersOfMercury,
    diastolic: record.diastolic.inMillimetersOfMercury,
    arm: ARM_BY_LOCATION[record.measurementLocation] ?? null,
  };
}

export function convertWeightRecord(record: RecordResult<'Weight'>): WeightSample {
  return { ...convertRecord(record), kg: record.weight.inKilograms };
}
