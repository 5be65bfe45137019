import { mapValues } from 'es-toolkit/object';
import { openURL } from 'expo-linking';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
  type RecordType,
} from 'react-native-health-connect';
import type { HealthAccess, HealthDataType } from '@/domain/health/access';

const STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RECORD_TYPES: Record<HealthDataType, RecordType> = {
  bloodPressure: 'BloodPressure',
  heartRate: 'HeartRate',
  weight: 'Weight',
  steps: 'Steps',
};

export async function getAccess(): Promise<HealthAccess> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE) return { availability: 'notInstalled' };
  if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) return { availability: 'updateRequired' };

  // Each process needs its own client; a repeated call is harmless.
  await initialize();
  const grantedTypes = (await getGrantedPermissions())
    .filter(({ accessType }) => accessType === 'read')
    .map(({ recordType }) => recordType);
  return {
    availability: 'available',
    permissions: mapValues(RECORD_TYPES, (type) =>
      grantedTypes.includes(type) ? 'granted' : 'denied',
    ),
    scope: grantedTypes.sort().join(),
  };
}

export async function requestAccess(): Promise<void> {
  const readPermissions = Object.values(RECORD_TYPES).map((recordType): Permission => ({
    accessType: 'read',
    recordType,
  }));
  // Without the history permission, reading starts 30 days before the first grant.
  await requestPermission([
    ...readPermissions,
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
}

export async function openSettings(): Promise<void> {
  // The settings intent crashes the app when no activity handles it.
  if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
  else await openURL(STORE_URL);
}
