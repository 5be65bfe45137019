import {
  ExpoSpeechRecognitionModule as SpeechModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { locale } from '@/i18n/locale';
import type { RecognitionRequest, SpeechFailure, SpeechRecognizer } from './speechRecognizer';

/** The parser reads English. Both platforms recognize these accents; a tag like `en-DE` fails. */
const ENGLISH_LOCALES = ['en-AU', 'en-CA', 'en-GB', 'en-IE', 'en-IN', 'en-NZ', 'en-SG', 'en-ZA'];

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: ENGLISH_LOCALES.includes(locale) ? locale : 'en-US',
  interimResults: true,
  maxAlternatives: 5,
  contextualStrings: ['over', 'pulse'],
  // Android's default dictation model is worse at short numbers.
  androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
};

/** Null marks an error that only ends the utterance: what was heard until then is still used. */
const FAILURES: Record<ExpoSpeechRecognitionErrorCode, SpeechFailure | null> = {
  aborted: null,
  interrupted: null,
  'no-speech': null,
  'speech-timeout': null,
  'not-allowed': 'denied',
  network: 'offline',
  'audio-capture': 'unavailable',
  'bad-grammar': 'unavailable',
  busy: 'unavailable',
  client: 'unavailable',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
  unknown: 'unavailable',
};

async function requestAccess(): Promise<SpeechFailure | null> {
  if (!SpeechModule.isRecognitionAvailable()) return 'unavailable';
  const { granted, restricted } = await SpeechModule.requestPermissionsAsync();
  if (granted) return null;
  // The app's page in the phone's settings cannot lift a Screen Time or MDM restriction.
  return restricted ? 'unavailable' : 'denied';
}

async function recognizeSpeech({
  signal,
  onTranscripts,
}: RecognitionRequest): Promise<SpeechFailure | null> {
  const abortRecognition = (): void => SpeechModule.abort();
  let subscriptions: { remove: () => void }[] = [];
  let failure: SpeechFailure | null = null;

  signal.addEventListener('abort', abortRecognition);
  try {
    return await new Promise((resolve) => {
      subscriptions = [
        SpeechModule.addListener('result', ({ results }) =>
          onTranscripts(results.map(({ transcript }) => transcript)),
        ),
        SpeechModule.addListener('error', ({ error }) => {
          failure = FAILURES[error];
        }),
        // `end` is the last event, also after an error.
        SpeechModule.addListener('end', () => resolve(failure)),
      ];
      SpeechModule.start(RECOGNITION_OPTIONS);
    });
  } finally {
    signal.removeEventListener('abort', abortRecognition);
    for (const subscription of subscriptions) subscription.remove();
  }
}

export const nativeSpeechRecognizer: SpeechRecognizer = {
  requestAccess,
  recognizeSpeech,
  stopRecognition: () => SpeechModule.stop(),
};
