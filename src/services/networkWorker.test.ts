import { AxiosError } from 'axios';
import { AppState } from 'react-native';
import { setDependencies } from '@/platform/dependencies';
import { useNetworkStore } from '@/stores/network.store';
import { useSessionStore } from '@/stores/session.store';
import { startNetworkWorker, type NetworkWorker } from './networkWorker';

const task = jest.fn();
const recordError = jest.fn();
let worker: NetworkWorker;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  recordError.mockReset();
  task.mockReset().mockRejectedValue(new AxiosError('Network Error'));
  setDependencies({ crashReporter: { recordError } });
  useSessionStore.setState({ token: 'token' });
  useNetworkStore.setState({ isOnline: true });
});

afterEach(() => worker.stopWorker());

async function runWorker(durationMs = 0) {
  worker = startNetworkWorker(task);
  await jest.advanceTimersByTimeAsync(durationMs);
}

it('doubles the retry delay from 2 seconds up to 5 minutes', async () => {
  const runSeconds = [];
  task.mockImplementation(async () => {
    runSeconds.push(Date.now() / 1000);
    throw new AxiosError('Network Error');
  });

  await runWorker(1_200_000);

  expect(runSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

it('resets the retry delay after a success', async () => {
  await runWorker(60_000);
  task.mockResolvedValueOnce(undefined);
  await worker.runTask();
  await worker.runTask();
  task.mockClear();

  await jest.advanceTimersByTimeAsync(2000);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs on reconnect, and not while offline', async () => {
  useNetworkStore.setState({ isOnline: false });
  await runWorker(60_000);

  useNetworkStore.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs when the app returns to the foreground', async () => {
  await runWorker();
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  onAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(task).toHaveBeenCalledTimes(2);
});

it('does not run without a token', async () => {
  useSessionStore.setState({ token: null });

  await runWorker(60_000);

  expect(task).not.toHaveBeenCalled();
});

it('does not retry after it is stopped', async () => {
  await runWorker();

  worker.stopWorker();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(task).toHaveBeenCalledTimes(1);
});

it('reports only errors that are not failed requests', async () => {
  const error = new TypeError('page is undefined');
  task.mockRejectedValueOnce(error);

  await runWorker(60_000);

  expect(recordError.mock.calls).toEqual([[error]]);
});
