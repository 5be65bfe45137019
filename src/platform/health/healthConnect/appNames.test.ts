import { getAppName } from './appNames';

it.each([
  ['jp.co.omron.healthcare.omron_connect', 'OMRON connect'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.withings.wiscale2', 'Withings'],
  ['com.coros.app', 'Coros'],
  ['jp.co.tanita.app', 'Tanita'],
  ['android', 'Android'],
])('names %s as %s', (packageName, expected) => {
  expect(getAppName(packageName)).toBe(expected);
});
