import { nativeCrashReporter } from './nativeCrashReporter';

it('accepts an error in a build without the native module', () => {
  expect(() => nativeCrashReporter.recordError(new Error('failed'))).not.toThrow();
});
