import { EventEmitter } from 'node:events';
import { nativeSpeechRecognizer } from './nativeSpeechRecognizer';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    isRecognitionAvailable: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addListener: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
  },
}));

const speechModule = jest.requireMock('expo-speech-recognition').ExpoSpeechRecognitionModule;
const events = new EventEmitter();

beforeEach(() => {
  jest.clearAllMocks();
  events.removeAllListeners();
  speechModule.isRecognitionAvailable.mockReturnValue(true);
  speechModule.addListener.mockImplementation((name: string, listener: () => void) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  });
});

function startRecognition() {
  const controller = new AbortController();
  const onTranscripts = jest.fn();
  const result = nativeSpeechRecognizer.recognizeSpeech({
    signal: controller.signal,
    onTranscripts,
  });
  return { controller, onTranscripts, result };
}

describe('requestAccess', () => {
  it.each([
    [{ granted: true }, null],
    [{ granted: false }, 'denied'],
    [{ granted: false, restricted: true }, 'unavailable'],
  ])('maps the permission response %j to %s', async (response, expected) => {
    speechModule.requestPermissionsAsync.mockResolvedValue(response);

    expect(await nativeSpeechRecognizer.requestAccess()).toBe(expected);
  });

  it('returns unavailable without a prompt when the phone has no recognizer', async () => {
    speechModule.isRecognitionAvailable.mockReturnValue(false);

    expect(await nativeSpeechRecognizer.requestAccess()).toBe('unavailable');
    expect(speechModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('recognizeSpeech', () => {
  it('requests interim results and alternatives in English', () => {
    startRecognition();

    expect(speechModule.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-US', interimResults: true, maxAlternatives: 5 }),
    );
  });

  it('reports every alternative of a result', () => {
    const { onTranscripts } = startRecognition();

    events.emit('result', {
      isFinal: false,
      results: [{ transcript: '1:30' }, { transcript: '130' }],
    });

    expect(onTranscripts).toHaveBeenCalledWith(['1:30', '130']);
  });

  it.each([
    ['no-speech', null],
    ['interrupted', null],
    ['not-allowed', 'denied'],
    ['network', 'offline'],
    ['service-not-allowed', 'unavailable'],
  ])('maps the error %s to %s', async (error, expected) => {
    const { result } = startRecognition();

    events.emit('error', { error, message: '' });
    events.emit('end');

    expect(await result).toBe(expected);
  });

  it('aborts the recognizer when the signal aborts', () => {
    const { controller } = startRecognition();

    controller.abort();

    expect(speechModule.abort).toHaveBeenCalledTimes(1);
  });

  it('removes its listeners after the end event', async () => {
    const { result } = startRecognition();

    events.emit('end');
    await result;

    expect(events.eventNames()).toEqual([]);
  });
});
