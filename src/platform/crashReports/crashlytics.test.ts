import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { startCrashlytics } from './crashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const ERROR = new RangeError('systolic 300 is out of range');

/** Returns the global handler that the library installs when its instance is created. */
function mockLibrary({ isCrashlyticsCollectionEnabled }) {
  const libraryHandler = jest.fn();
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(libraryHandler);
    return { isCrashlyticsCollectionEnabled };
  });
  return libraryHandler;
}

it('redacts a handled error', () => {
  mockLibrary({ isCrashlyticsCollectionEnabled: true });

  startCrashlytics().recordError(ERROR);

  expect(recordError).toHaveBeenLastCalledWith(expect.anything(), new Error('RangeError'));
});

it('redacts an uncaught error before the library sees it', () => {
  const libraryHandler = mockLibrary({ isCrashlyticsCollectionEnabled: true });
  startCrashlytics();

  ErrorUtils.getGlobalHandler()(ERROR, true);

  expect(libraryHandler.mock.calls).toEqual([[new Error('RangeError'), true]]);
});

it('keeps the message of an uncaught error when collection is off', () => {
  const libraryHandler = mockLibrary({ isCrashlyticsCollectionEnabled: false });
  startCrashlytics();

  ErrorUtils.getGlobalHandler()(ERROR, true);

  expect(libraryHandler).toHaveBeenCalledWith(ERROR, true);
});
