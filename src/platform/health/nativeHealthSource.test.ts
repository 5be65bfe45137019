import { Platform } from 'react-native';
import { nativeHealthSource } from './nativeHealthSource';

jest.mock('@kingstinct/react-native-healthkit', () => ({}));

it("resolves to the adapter of the bundle's platform", () => {
  const expected = Platform.select({ ios: 'appleHealth', android: 'healthConnect' });

  expect(nativeHealthSource.platform).toBe(expected);
});
