import { createMMKV } from 'react-native-mmkv';
import type { Dependencies } from '@/platform/dependencies';
import { FakeHealthSource } from '@test/support/fakeHealthSource';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { browserFileSharer } from './standIns/browserFileSharer';
import { browserPhotoStore } from './standIns/browserPhotoStore';
import { browserReportExporter } from './standIns/browserReportExporter';
import { FakeBackgroundScheduler } from './standIns/fakeBackgroundScheduler';
import { FakeNotifier } from './standIns/fakeNotifier';
import { FakeSpeechRecognizer } from './standIns/fakeSpeechRecognizer';
import { createPlainSecretStore } from './standIns/plainSecretStore';
import { switchableNetworkMonitor } from './standIns/switchableNetwork';

/** The stand-ins that the developer menu controls. */
export const fakes = {
  notifier: new FakeNotifier(),
  backgroundScheduler: new FakeBackgroundScheduler(),
  healthSource: new FakeHealthSource(),
  speechRecognizer: new FakeSpeechRecognizer(),
};

/** The `apiUrl` query parameter of the page replaces `defaultApiUrl`. */
export function createPreviewDependencies(defaultApiUrl: string): Dependencies {
  return {
    ...fakes,
    apiUrl: new URLSearchParams(window.location.search).get('apiUrl') ?? defaultApiUrl,
    redirectUri: window.location.origin,
    openStorage: (name) => createMMKV({ id: name }),
    secretStore: createPlainSecretStore(createMMKV({ id: 'secrets' })),
    networkMonitor: switchableNetworkMonitor,
    photoStore: browserPhotoStore,
    fileSharer: browserFileSharer,
    reportExporter: browserReportExporter,
    crashReporter: { recordError: (error) => window.reportError(error) },
    DateTimePicker: BrowserDateTimePicker,
  };
}
