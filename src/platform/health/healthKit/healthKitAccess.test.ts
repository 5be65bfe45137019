import * as HealthKit from '@kingstinct/react-native-healthkit';
import { getIosIdForVendorAsync } from 'expo-application';
import { getAccess, requestAccess } from './healthKitAccess';

jest.mock('expo-application', () => ({ getIosIdForVendorAsync: jest.fn() }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getEarliestAuthorizedSampleDates: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const { shouldRequest, unnecessary } = HealthKit.AuthorizationRequestStatus;
const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';

beforeEach(() => {
  jest.clearAllMocks();
  getIosIdForVendorAsync.mockResolvedValue('phone-1');
  HealthKit.isHealthDataAvailable.mockReturnValue(true);
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(unnecessary);
  HealthKit.getEarliestAuthorizedSampleDates.mockResolvedValue({});
  HealthKit.queryQuantitySamples.mockResolvedValue([{ uuid: 'A1' }]);
});

it('requests read access to the five quantity types and not to the correlation', async () => {
  await requestAccess();

  expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierBloodPressureSystolic',
      'HKQuantityTypeIdentifierBloodPressureDiastolic',
      'HKQuantityTypeIdentifierHeartRate',
      'HKQuantityTypeIdentifierBodyMass',
      'HKQuantityTypeIdentifierStepCount',
    ],
  });
});

it('reports a device without HealthKit as unsupported', async () => {
  HealthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await getAccess()).toEqual({ availability: 'unsupported' });
});

it('runs no query before the permission sheet has been shown', async () => {
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);

  await getAccess();

  expect(HealthKit.queryQuantitySamples).not.toHaveBeenCalled();
});

it('reports only blood pressure as denied when the sheet omitted it', async () => {
  HealthKit.getRequestStatusForAuthorization.mockImplementation(async ({ toRead }) =>
    toRead.includes(SYSTOLIC) ? shouldRequest : unnecessary,
  );

  const { permissions } = await getAccess();

  expect(permissions).toMatchObject({ bloodPressure: 'denied', steps: 'granted' });
});

it('reports a type without a readable sample as unknown', async () => {
  HealthKit.queryQuantitySamples.mockResolvedValueOnce([]);

  const { permissions } = await getAccess();

  expect(permissions).toMatchObject({ bloodPressure: 'unknown', steps: 'granted' });
});

it('reports a type whose query fails as unknown', async () => {
  HealthKit.queryQuantitySamples.mockRejectedValueOnce(new Error('Authorization not determined'));

  const { permissions } = await getAccess();

  expect(permissions).toMatchObject({ bloodPressure: 'unknown', steps: 'granted' });
});

it('changes the scope when the user removes a history limit', async () => {
  HealthKit.getEarliestAuthorizedSampleDates.mockResolvedValueOnce({
    [SYSTOLIC]: new Date('2026-12-09T09:00:00Z'),
  });
  const limitedAccess = await getAccess();

  const fullAccess = await getAccess();

  expect(fullAccess.scope).not.toBe(limitedAccess.scope);
});

it('changes the scope on another phone', async () => {
  const firstAccess = await getAccess();
  getIosIdForVendorAsync.mockResolvedValue('phone-2');

  const secondAccess = await getAccess();

  expect(secondAccess.scope).not.toBe(firstAccess.scope);
});
