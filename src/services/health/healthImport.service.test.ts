import { AppState } from 'react-native';
import { useHealthImportStore } from '@/stores/health.store';
import { getRecords, saveRecords } from '@/stores/record.store';
import { useSyncHistoryStore } from '@/stores/sync.store';
import { buildProfile } from '@test/support/builders';
import { NOW, startConnectedApp } from '@test/support/healthTestApp';
import { startTestApp } from '@test/support/testApp';
import { getProfile } from '../profile.service';
import { requestSync } from '../sync/sync.service';
import { connectHealthData, disconnectHealthData, importHealthData } from './healthImport.service';

const listReadings = () => getRecords('bpReading').listAll();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function enterForeground() {
  AppState.currentState = 'active';
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
}

/** Runs `onRead` while the next read of pressure changes is in flight. */
function interceptPressureRead(source, onRead) {
  jest.spyOn(source, 'readPressureChanges').mockImplementationOnce(async (cursor, onPage) => {
    await onRead();
    return source.readPressureChanges(cursor, onPage);
  });
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

describe('automatic imports', () => {
  it('imports at launch without a prompt', async () => {
    const { healthSource, restartApp } = await startConnectedApp();
    const requestAccess = jest.spyOn(healthSource, 'requestAccess');
    healthSource.writePressure();

    restartApp();
    await flushPromises();

    expect(listReadings()).toHaveLength(1);
    expect(requestAccess).not.toHaveBeenCalled();
  });

  it('imports on a return to the foreground', async () => {
    const { healthSource } = await startConnectedApp();
    healthSource.writePressure();

    enterForeground();
    await flushPromises();

    expect(listReadings()).toHaveLength(1);
  });

  it('does not call the platform in a headless launch', async () => {
    const { healthSource, restartApp } = await startConnectedApp();
    const getAccess = jest.spyOn(healthSource, 'getAccess');
    AppState.currentState = 'background';

    restartApp();
    await flushPromises();

    expect(getAccess).not.toHaveBeenCalled();
  });

  it('waits for the first restore', async () => {
    const { healthSource } = await startConnectedApp();
    useSyncHistoryStore.setState({ lastSyncedAt: null });
    healthSource.writePressure();

    const resultBeforeRestore = await importHealthData();
    await requestSync();
    await flushPromises();

    expect(resultBeforeRestore).toBeNull();
    expect(listReadings()).toHaveLength(1);
  });

  it('imports nothing for an account that connected only on another phone', async () => {
    const profile = buildProfile({ healthLinked: true });
    const { healthSource } = await startTestApp({ now: NOW, profile });
    healthSource.writePressure();

    await importHealthData();

    expect(listReadings()).toEqual([]);
  });
});

describe('importHealthData', () => {
  it('works offline', async () => {
    const { healthSource, networkMonitor } = await startConnectedApp();
    networkMonitor.setOnline(false);
    healthSource.writePressure();

    await importHealthData();

    expect(listReadings()).toHaveLength(1);
  });

  it('does not read a denied type', async () => {
    const { healthSource } = await startConnectedApp();
    const readPressureChanges = jest.spyOn(healthSource, 'readPressureChanges');
    healthSource.permissions.bloodPressure = 'denied';
    healthSource.writeWeight();

    const result = await importHealthData();

    expect(result).toMatchObject({ status: 'partlyGranted', counts: { weights: 1 } });
    expect(readPressureChanges).not.toHaveBeenCalled();
  });

  it('imports the other types when one fails', async () => {
    const { healthSource } = await startConnectedApp();
    jest.spyOn(healthSource, 'readPressureChanges').mockRejectedValue(new Error('not authorized'));
    healthSource.writeWeight();

    const result = await importHealthData();

    expect(result).toMatchObject({ status: 'failed', counts: { weights: 1 } });
  });

  it('reports what an import in flight finds', async () => {
    const { healthSource } = await startConnectedApp();
    let secondImport;
    interceptPressureRead(healthSource, () => void (secondImport = importHealthData()));
    healthSource.writePressure();

    await importHealthData();

    expect((await secondImport).counts.readings).toBe(1);
  });

  it('keeps the last result when a later import finds nothing', async () => {
    const { healthSource } = await startConnectedApp();
    healthSource.writePressure();
    await importHealthData();

    await importHealthData();

    expect(useHealthImportStore.getState().lastImport.counts.readings).toBe(1);
  });

  it('writes nothing to an account that opens while the import is in flight', async () => {
    const { healthSource, signIn } = await startConnectedApp();
    interceptPressureRead(healthSource, () => signIn('other@example.com'));
    healthSource.writePressure();

    const result = await importHealthData();

    expect(result).toBeNull();
    expect(listReadings()).toEqual([]);
    expect(useHealthImportStore.getState().checkpoints).toEqual({});
  });
});

describe('connectHealthData', () => {
  it('marks the profile as linked', async () => {
    await startTestApp({ now: NOW });

    await connectHealthData();

    expect(getProfile().healthLinked).toBe(true);
  });

  it('marks a profile that is saved after the connection', async () => {
    await startTestApp({ now: NOW, profile: null });

    await connectHealthData();
    saveRecords('profile', [buildProfile({ healthLinked: false })]);

    expect(getProfile().healthLinked).toBe(true);
  });

  it.each(['notInstalled', 'updateRequired', 'unsupported'])(
    'returns %s without a prompt',
    async (availability) => {
      const { healthSource } = await startTestApp({ now: NOW });
      const requestAccess = jest.spyOn(healthSource, 'requestAccess');
      healthSource.availability = availability;

      const { status } = await connectHealthData();

      expect(status).toBe(availability);
      expect(requestAccess).not.toHaveBeenCalled();
    },
  );

  it('does not connect an account that opens while the prompt is showing', async () => {
    const { healthSource, signIn } = await startTestApp({ now: NOW });
    jest.spyOn(healthSource, 'requestAccess').mockImplementation(() => signIn('other@example.com'));

    await connectHealthData();

    expect(useHealthImportStore.getState().isEnabled).toBe(false);
  });
});

describe('disconnectHealthData', () => {
  it('keeps imported records and stops the import in flight', async () => {
    const { healthSource } = await startConnectedApp();
    healthSource.writePressure({ systolic: 128 });
    await importHealthData();
    healthSource.writePressure({ systolic: 140 });
    interceptPressureRead(healthSource, disconnectHealthData);

    await importHealthData();

    expect(listReadings()).toMatchObject([{ systolic: 128 }]);
  });

  it('allows connecting again', async () => {
    const { healthSource } = await startConnectedApp();
    disconnectHealthData();
    healthSource.writePressure();

    const { counts } = await connectHealthData();

    expect(counts.readings).toBe(1);
  });
});
