import { AppState, type AppStateStatus } from 'react-native';
import { startTestApp } from '@test/support/testApp';
import { cancelListening, finishListening, listenForReading } from './speech.service';

const RECOGNIZED = { status: 'recognized', values: { systolic: 140, diastolic: 90, pulse: null } };

let app: Awaited<ReturnType<typeof startTestApp>>;

beforeEach(async () => {
  app = await startTestApp({ now: '2027-01-09T09:00:00Z' });
});

/** Resolves once the microphone is on. */
async function startListening() {
  const onTranscript = jest.fn();
  const result = listenForReading(onTranscript);
  await jest.advanceTimersByTimeAsync(0);
  return { result, onTranscript };
}

/** Calls the listener that was added last. */
function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

it('reports the most likely transcript while it listens', async () => {
  const { onTranscript } = await startListening();

  app.speechRecognizer.emitInterimResult(['one forty', '1:40']);

  expect(onTranscript).toHaveBeenLastCalledWith('one forty');
});

it('uses the last interim result when the final result is empty', async () => {
  const { result } = await startListening();

  app.speechRecognizer.emitInterimResult(['140 over 90']);
  app.speechRecognizer.emitUtterance(['']);

  expect(await result).toEqual(RECOGNIZED);
});

it('uses a complete interim result when recognition then fails', async () => {
  const { result } = await startListening();

  app.speechRecognizer.emitInterimResult(['140 over 90']);
  app.speechRecognizer.stopRecognition('offline');

  expect(await result).toEqual(RECOGNIZED);
});

it('fails with notUnderstood after silence', async () => {
  const { result } = await startListening();

  finishListening();

  expect(await result).toEqual({ status: 'failed', failure: 'notUnderstood' });
});

it.each(['denied', 'unavailable'] as const)('fails when access is %s', async (failure) => {
  app.speechRecognizer.accessFailure = failure;

  expect(await listenForReading(jest.fn())).toEqual({ status: 'failed', failure });
});

it('fails with unavailable when the recognizer throws', async () => {
  jest.spyOn(app.speechRecognizer, 'recognizeSpeech').mockRejectedValue(new Error('no service'));

  expect(await listenForReading(jest.fn())).toEqual({ status: 'failed', failure: 'unavailable' });
});

it('turns the microphone off after 20 seconds', async () => {
  await startListening();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(app.speechRecognizer.isListening).toBe(false);
});

it('cancels when the app leaves the foreground', async () => {
  const { result } = await startListening();

  emitAppState('background');

  expect(await result).toEqual({ status: 'cancelled' });
});

it('does not turn the microphone on when cancelled during the permission prompt', async () => {
  const result = listenForReading(jest.fn());

  cancelListening();
  await result;

  expect(app.speechRecognizer.isListening).toBe(false);
});
