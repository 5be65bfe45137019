import type { ComponentType } from 'react';
import type { CrashReporter } from './crashReports/crashReporter';
import type { DateTimePickerProps } from './dateTimePicker';
import type { HealthSource } from './health/healthSource';
import type { OpenStorage } from './keyValueStorage';
import type { NetworkMonitor } from './networkMonitor';
import type { BackgroundScheduler } from './notifications/backgroundScheduler';
import type { Notifier } from './notifications/notifier';
import type { PhotoStore } from './photos/photoStore';
import type { SecretStore } from './secretStore';
import type { FileSharer } from './sharing/fileSharer';
import type { ReportExporter } from './sharing/reportExporter';
import type { SpeechRecognizer } from './speech/speechRecognizer';

/** What an entry point passes to the app: its addresses, and all that cannot run everywhere. */
export interface Dependencies {
  apiUrl: string;
  redirectUri: string;
  openStorage: OpenStorage;
  secretStore: SecretStore;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  backgroundScheduler: BackgroundScheduler;
  healthSource: HealthSource;
  speechRecognizer: SpeechRecognizer;
  photoStore: PhotoStore;
  fileSharer: FileSharer;
  reportExporter: ReportExporter;
  crashReporter: CrashReporter;
  /** Presents itself when it mounts. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

// Held at module scope because background tasks run services without a React tree.
let currentDependencies: Dependencies | undefined;

export function setDependencies(dependencies: Dependencies): void {
  currentDependencies = dependencies;
}

export function getDependencies(): Dependencies {
  if (!currentDependencies) throw new Error('getDependencies was called before setDependencies');
  return currentDependencies;
}

export function reportError(error: unknown): void {
  getDependencies().crashReporter.recordError(error);
}
