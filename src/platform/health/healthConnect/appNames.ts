import { capitalize } from 'es-toolkit/string';

/** Apps whose name does not follow from their publisher's domain. */
const APP_NAMES: Record<string, string> = {
  'com.google.android.apps.fitness': 'Google Fit',
  'com.google.android.apps.healthdata': 'Health Connect',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.omronhealthcare.omronconnect': 'OMRON connect',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.xiaomi.hm.health': 'Zepp Life',
  'com.xiaomi.wearable': 'Mi Fitness',
  'jp.co.omron.healthcare.omron_connect': 'OMRON connect',
};

/** Captures the publisher in a reversed domain, as in `com.withings.app` or `jp.co.tanita.app`. */
const PUBLISHER_PATTERN = /^\w+\.(?:com?\.)?(\w+)/;

/** Health Connect reports only package names, and its library cannot look up an app's label. */
export function getAppName(packageName: string): string {
  return (
    APP_NAMES[packageName] ?? capitalize(PUBLISHER_PATTERN.exec(packageName)?.[1] ?? packageName)
  );
}
