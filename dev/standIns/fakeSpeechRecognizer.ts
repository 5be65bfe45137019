import type {
  RecognitionRequest,
  SpeechFailure,
  SpeechRecognizer,
} from '@/platform/speech/speechRecognizer';

interface Recognition extends RecognitionRequest {
  resolve: (failure: SpeechFailure | null) => void;
}

/** Listens until a test or the developer menu supplies a transcript. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  accessFailure: SpeechFailure | null = null;
  private recognition: Recognition | null = null;
  private queuedTranscripts: string[] | null = null;

  get isListening(): boolean {
    return this.recognition !== null;
  }

  requestAccess(): Promise<SpeechFailure | null> {
    return Promise.resolve(this.accessFailure);
  }

  recognizeSpeech(request: RecognitionRequest): Promise<SpeechFailure | null> {
    return new Promise((resolve) => {
      this.recognition = { ...request, resolve };
      request.signal.addEventListener('abort', () => this.stopRecognition());
      if (this.queuedTranscripts) this.emitUtterance(this.queuedTranscripts);
    });
  }

  stopRecognition(failure: SpeechFailure | null = null): void {
    this.recognition?.resolve(failure);
    this.recognition = null;
  }

  emitInterimResult(transcripts: string[]): void {
    this.recognition?.onTranscripts(transcripts);
  }

  /** Completes the current recognition with `transcripts`, or the next one if none is running. */
  emitUtterance(transcripts: string[]): void {
    this.queuedTranscripts = this.isListening ? null : transcripts;
    this.emitInterimResult(transcripts);
    this.stopRecognition();
  }
}
