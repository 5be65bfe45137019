export type SpeechFailure = 'denied' | 'unavailable' | 'offline';

export interface RecognitionRequest {
  /** Aborting it turns the microphone off at once. */
  signal: AbortSignal;
  /** Receives the alternatives for all that was said so far, the most likely first. */
  onTranscripts: (transcripts: string[]) => void;
}

export interface SpeechRecognizer {
  /** Prompts for permission if needed. Resolves to null when recognition can start. */
  requestAccess(): Promise<SpeechFailure | null>;
  /** Listens for one utterance. Resolves when it ends: to null, unless recognition failed. */
  recognizeSpeech(request: RecognitionRequest): Promise<SpeechFailure | null>;
  /** Ends the utterance early. Its last transcripts still arrive. */
  stopRecognition(): void;
}
