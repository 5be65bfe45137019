export class FakeSpeechRecognizer {}
