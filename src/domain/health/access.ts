export const HEALTH_DATA_TYPES = ['bloodPressure', 'heartRate', 'weight', 'steps'] as const;

export type HealthDataType = (typeof HEALTH_DATA_TYPES)[number];

/** On iOS a denied type looks like a type without samples; both are `unknown`. */
export type ReadPermission = 'granted' | 'denied' | 'unknown';

export interface AvailableAccess {
  availability: 'available';
  permissions: Record<HealthDataType, ReadPermission>;
  /** Identifies what can be read. When it changes, older samples may have become readable. */
  scope: string;
}

export interface UnavailableAccess {
  availability: 'unsupported' | 'notInstalled' | 'updateRequired';
}

export type HealthAccess = AvailableAccess | UnavailableAccess;

export type ConnectionStatus =
  | UnavailableAccess['availability']
  | 'disconnected'
  | 'failed'
  | 'denied'
  | 'noData'
  | 'partlyGranted'
  | 'connected';

interface ConnectionState {
  /** Null until the platform has answered. */
  access: HealthAccess | null;
  isEnabled: boolean;
  hasFailed: boolean;
}

export function getConnectionStatus({
  access,
  isEnabled,
  hasFailed,
}: ConnectionState): ConnectionStatus {
  if (access && access.availability !== 'available') return access.availability;
  if (!isEnabled) return 'disconnected';
  if (hasFailed) return 'failed';
  if (!access) return 'connected';

  const permissions = Object.values(access.permissions);
  if (!permissions.includes('granted'))
    return permissions.includes('unknown') ? 'noData' : 'denied';
  return permissions.includes('denied') ? 'partlyGranted' : 'connected';
}
