import { createElement } from 'react';
import { View } from 'react-native';
import { client } from '@/api/generated/client.gen';
import type { Profile } from '@/domain/records';
import type { Dependencies } from '@/platform/dependencies';
import { closeAccount } from '@/services/account/accountLifecycle';
import { startSession } from '@/services/account/session.service';
import { startApp } from '@/services/startup';
import { requestSync } from '@/services/sync/sync.service';
import { buildChange } from '@/stores/database/changes';
import { FakeBackgroundScheduler } from '@dev/standIns/fakeBackgroundScheduler';
import { FakeNotifier } from '@dev/standIns/fakeNotifier';
import { FakeSpeechRecognizer } from '@dev/standIns/fakeSpeechRecognizer';
import { createPlainSecretStore } from '@dev/standIns/plainSecretStore';
import { buildProfile } from './builders';
import { FakeHealthSource } from './fakeHealthSource';
import { FakeNetworkMonitor } from './fakeNetworkMonitor';
import { FakePhotoStore } from './fakePhotoStore';
import { FakeReportExporter } from './fakeReportExporter';
import { InMemoryServer } from './inMemoryServer';
import { createMemoryStorage } from './memoryStorage';

afterEach(() => {
  closeAccount();
  jest.useRealTimers();
});

/** Starts the app's services on fakes, signed out. */
export function createTestApp() {
  const server = new InMemoryServer();
  const beforeStorageWrite = jest.fn();
  const storage = createMemoryStorage(beforeStorageWrite);
  const dependencies = {
    apiUrl: 'http://localhost',
    redirectUri: 'saltline://sign-in',
    openStorage: storage.openStorage,
    secretStore: createPlainSecretStore(createMemoryStorage().openStorage('secrets')),
    networkMonitor: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    healthSource: new FakeHealthSource(),
    speechRecognizer: new FakeSpeechRecognizer(),
    photoStore: new FakePhotoStore(),
    fileSharer: { shareFile: jest.fn(), deleteSharedFiles: jest.fn() },
    reportExporter: new FakeReportExporter(),
    crashReporter: { recordError: jest.fn() },
    DateTimePicker: (props) => createElement(View, { testID: 'date-time-picker', ...props }),
  } satisfies Dependencies;

  /** Starts the app again from what is stored, as after the process was killed. */
  function restartApp() {
    closeAccount();
    startApp(dependencies);
  }

  /** With a null `profile`, the server's copy of the profile is left as it is. */
  async function signIn(email = 'patient@example.com', profile: Profile | null = buildProfile()) {
    const session = server.createSession(email);
    if (profile) session.store.pushChanges([buildChange('profile', profile, profile.createdAt)]);
    await startSession(session.account, session.token);
    await requestSync();
    return session;
  }

  client.setConfig({ adapter: server.handleRequest });
  restartApp();
  return { ...dependencies, server, storage, beforeStorageWrite, restartApp, signIn };
}

/** Starts the app's services on fakes, signed in with a profile. `now` installs fake timers. */
export async function startTestApp({
  now,
  profile,
}: { now?: string; profile?: Profile | null } = {}) {
  if (now) jest.useFakeTimers({ now: new Date(now) });
  const app = createTestApp();
  return { ...app, session: await app.signIn(undefined, profile) };
}
