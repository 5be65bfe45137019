import { openURL } from 'expo-linking';
import * as HealthConnect from 'react-native-health-connect';
import { getAccess, openSettings, requestAccess } from './healthConnectAccess';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect');

const { SDK_AVAILABLE, SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
  HealthConnect.SdkAvailabilityStatus;

const buildReadPermission = (recordType) => ({ accessType: 'read', recordType });

beforeEach(() => {
  jest.clearAllMocks();
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);
});

describe('getAccess', () => {
  it.each([
    [SDK_UNAVAILABLE, 'notInstalled'],
    [SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED, 'updateRequired'],
  ])('reports SDK status %d as %s without creating a client', async (sdkStatus, availability) => {
    HealthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await getAccess()).toEqual({ availability });
    expect(HealthConnect.initialize).not.toHaveBeenCalled();
  });

  it('creates the client before it reads permissions', async () => {
    await getAccess();

    expect(HealthConnect.initialize.mock.invocationCallOrder[0]).toBeLessThan(
      HealthConnect.getGrantedPermissions.mock.invocationCallOrder[0],
    );
  });

  it('reports each type without a read permission as denied', async () => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([
      buildReadPermission('BloodPressure'),
      buildReadPermission('Steps'),
      { accessType: 'write', recordType: 'Weight' },
    ]);

    const { permissions } = await getAccess();

    expect(permissions).toEqual({
      bloodPressure: 'granted',
      heartRate: 'denied',
      weight: 'denied',
      steps: 'granted',
    });
  });

  it('changes the scope when a permission is granted', async () => {
    const firstAccess = await getAccess();
    HealthConnect.getGrantedPermissions.mockResolvedValue([buildReadPermission('HeartRate')]);

    const secondAccess = await getAccess();

    expect(secondAccess.scope).not.toBe(firstAccess.scope);
  });
});

describe('requestAccess', () => {
  it('requests read access to the four types and to their history', async () => {
    await requestAccess();

    expect(HealthConnect.requestPermission).toHaveBeenCalledWith(
      ['BloodPressure', 'HeartRate', 'Weight', 'Steps', 'ReadHealthDataHistory'].map(
        buildReadPermission,
      ),
    );
  });
});

describe('openSettings', () => {
  it('opens Health Connect when it is available', async () => {
    await openSettings();

    expect(HealthConnect.openHealthConnectSettings).toHaveBeenCalled();
  });

  it('opens the store page when Health Connect needs an update', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);

    await openSettings();

    expect(openURL).toHaveBeenCalledWith(
      expect.stringContaining('id=com.google.android.apps.healthdata'),
    );
    expect(HealthConnect.openHealthConnectSettings).not.toHaveBeenCalled();
  });
});
