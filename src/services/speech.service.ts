import { AppState } from 'react-native';
import type { PressureValues } from '@/domain/bloodPressure';
import { selectSpokenReading } from '@/domain/speech';
import { getDependencies, reportError } from '@/platform/dependencies';
import type { SpeechFailure } from '@/platform/speech/speechRecognizer';

/** In a noisy room, the recognizer never detects the end of the utterance. */
const LISTENING_TIMEOUT_MS = 20_000;

type ListeningFailure = SpeechFailure | 'notUnderstood';

export type ListeningResult =
  | { status: 'recognized'; values: PressureValues }
  | { status: 'failed'; failure: ListeningFailure }
  | { status: 'cancelled' };

type TranscriptListener = (transcript: string) => void;

let activeController: AbortController | undefined;

/** Turns the microphone off and uses what was heard. */
export function finishListening(): void {
  getDependencies().speechRecognizer.stopRecognition();
}

/** Turns the microphone off, if it is on, and discards what was heard. */
export function cancelListening(): void {
  activeController?.abort();
}

async function recognizeReading(
  signal: AbortSignal,
  onTranscript: TranscriptListener,
): Promise<ListeningResult> {
  let latestTranscripts: string[] = [];

  function storeTranscripts(transcripts: string[]): void {
    // A final result can be empty although the interim results were not.
    if (!transcripts[0]?.trim()) return;
    latestTranscripts = transcripts;
    onTranscript(transcripts[0]);
  }

  const timer = setTimeout(finishListening, LISTENING_TIMEOUT_MS);
  // Subscribed only now, because the permission prompt also takes the app out of the foreground.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') cancelListening();
  });
  try {
    onTranscript('');
    const failure = await getDependencies().speechRecognizer.recognizeSpeech({
      signal,
      onTranscripts: storeTranscripts,
    });
    if (signal.aborted) return { status: 'cancelled' };
    const values = selectSpokenReading(latestTranscripts);
    if (values) return { status: 'recognized', values };
    return { status: 'failed', failure: failure ?? 'notUnderstood' };
  } finally {
    clearTimeout(timer);
    subscription.remove();
  }
}

/** Listens for one reading. `onTranscript` first receives '', when the microphone turns on. */
export async function listenForReading(onTranscript: TranscriptListener): Promise<ListeningResult> {
  cancelListening();
  activeController = new AbortController();
  const { signal } = activeController;
  try {
    const failure = await getDependencies().speechRecognizer.requestAccess();
    if (signal.aborted) return { status: 'cancelled' };
    return failure ? { status: 'failed', failure } : await recognizeReading(signal, onTranscript);
  } catch (error) {
    reportError(error);
    return { status: 'failed', failure: 'unavailable' };
  }
}
