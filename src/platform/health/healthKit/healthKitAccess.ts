import {
  AuthorizationRequestStatus,
  getEarliestAuthorizedSampleDates,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  requestAuthorization,
  type QuantityTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import { getIosIdForVendorAsync } from 'expo-application';
import {
  HEALTH_DATA_TYPES,
  type HealthAccess,
  type HealthDataType,
  type ReadPermission,
} from '@/domain/health/access';
import { toLocalDate } from '@/domain/localDate';

/** HealthKit rejects a request for the blood pressure correlation; it takes the two quantities. */
const IDENTIFIERS: Record<HealthDataType, QuantityTypeIdentifier[]> = {
  bloodPressure: [
    'HKQuantityTypeIdentifierBloodPressureSystolic',
    'HKQuantityTypeIdentifierBloodPressureDiastolic',
  ],
  heartRate: ['HKQuantityTypeIdentifierHeartRate'],
  weight: ['HKQuantityTypeIdentifierBodyMass'],
  steps: ['HKQuantityTypeIdentifierStepCount'],
};

async function hasReadableSample(identifier: QuantityTypeIdentifier): Promise<boolean> {
  // One failing type must not block the others.
  const samples = await queryQuantitySamples(identifier, { limit: 1 }).catch(() => []);
  return samples.length > 0;
}

/** HealthKit hides read permissions, so a readable sample is the only proof of a grant. */
async function getPermission(type: HealthDataType): Promise<ReadPermission> {
  const toRead = IDENTIFIERS[type];
  // A query for a type that the permission sheet has not shown can crash.
  const requestStatus = await getRequestStatusForAuthorization({ toRead });
  if (requestStatus !== AuthorizationRequestStatus.unnecessary) return 'denied';

  const results = await Promise.all(toRead.map(hasReadableSample));
  return results.every(Boolean) ? 'granted' : 'unknown';
}

/**
 * Covers the history limit of iOS 27, and the device: a backup can restore an anchor onto a phone
 * whose health store did not issue it.
 */
async function getScope(grantedTypes: HealthDataType[]): Promise<string> {
  const identifiers = grantedTypes.flatMap((type) => IDENTIFIERS[type]);
  const earliestDates = await getEarliestAuthorizedSampleDates(identifiers);
  const grants = identifiers.map((identifier) => {
    const earliestDate = earliestDates[identifier];
    return earliestDate ? `${identifier}:${toLocalDate(earliestDate)}` : identifier;
  });
  return [await getIosIdForVendorAsync(), ...grants].join();
}

export async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return { availability: 'unsupported' };
  const permissions = {
    bloodPressure: await getPermission('bloodPressure'),
    heartRate: await getPermission('heartRate'),
    weight: await getPermission('weight'),
    steps: await getPermission('steps'),
  };
  const grantedTypes = HEALTH_DATA_TYPES.filter((type) => permissions[type] === 'granted');
  return { availability: 'available', permissions, scope: await getScope(grantedTypes) };
}

export async function requestAccess(): Promise<void> {
  await requestAuthorization({ toRead: Object.values(IDENTIFIERS).flat() });
}
