import { Platform } from 'react-native';
import { AndroidDateTimePicker } from '@/components/pickers/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/components/pickers/IosDateTimePicker';
import { nativeCrashReporter } from '@/platform/crashReports/nativeCrashReporter';
import type { Dependencies } from '@/platform/dependencies';
import { createEncryptedStorageOpener } from '@/platform/encryptedStorage';
import { nativeHealthSource } from '@/platform/health/nativeHealthSource';
import { nativeNetworkMonitor } from '@/platform/networkMonitor';
import { nativeBackgroundScheduler } from '@/platform/notifications/nativeBackgroundScheduler';
import { nativeNotifier } from '@/platform/notifications/nativeNotifier';
import { nativePhotoStore } from '@/platform/photos/nativePhotoStore';
import { nativeSecretStore } from '@/platform/secretStore';
import { nativeFileSharer } from '@/platform/sharing/nativeFileSharer';
import { nativeReportExporter } from '@/platform/sharing/nativeReportExporter';
import { nativeSpeechRecognizer } from '@/platform/speech/nativeSpeechRecognizer';

export function createNativeDependencies(apiUrl: string): Dependencies {
  return {
    apiUrl,
    redirectUri: 'saltline://sign-in',
    openStorage: createEncryptedStorageOpener(nativeSecretStore),
    secretStore: nativeSecretStore,
    networkMonitor: nativeNetworkMonitor,
    notifier: nativeNotifier,
    backgroundScheduler: nativeBackgroundScheduler,
    healthSource: nativeHealthSource,
    speechRecognizer: nativeSpeechRecognizer,
    photoStore: nativePhotoStore,
    fileSharer: nativeFileSharer,
    reportExporter: nativeReportExporter,
    crashReporter: nativeCrashReporter,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
