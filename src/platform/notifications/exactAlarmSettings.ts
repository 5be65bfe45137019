import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { reportError } from '../dependencies';

const ANDROID_12_API_LEVEL = 31;

/** Without this setting, Android can deliver a reminder an hour late. The app cannot read it. */
export function hasExactAlarmSetting(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

/** Opens this app's "Alarms & reminders" page. */
export function openExactAlarmSettings(): void {
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  }).catch(reportError);
}
