import { emitError, emitPartialResult, emitResult, emitSpeechEnd, voiceModule } from './support/dictationModulesMock';
import { setPlatform } from './support/setPlatform';

const { nativeDictation } = require('../../src/platform/native/nativeDictation');

const handlers = { onPartial: jest.fn(), onSegment: jest.fn(), onError: jest.fn() };

const startDictation = () => nativeDictation.start('en-GB', handlers);
const listSegments = () => handlers.onSegment.mock.calls.flat();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => nativeDictation.stop());

describe('on Android', () => {
  beforeEach(() => {
    setPlatform('android');
    return startDictation();
  });

  async function speakSentence(partialText, finalText) {
    emitPartialResult(partialText);
    emitSpeechEnd();
    emitResult(finalText);
    await jest.runOnlyPendingTimersAsync();
  }

  test('delivers the final text of two sentences once each', async () => {
    await speakSentence('sleeps', 'Sleeps well.');
    await speakSentence('walks', 'Walks daily.');
    await nativeDictation.stop();

    expect(listSegments()).toEqual(['Sleeps well.', 'Walks daily.']);
  });

  test('restarts in the same language after a result', async () => {
    await speakSentence('sleeps', 'Sleeps well.');

    expect(voiceModule.startSpeech.mock.calls.map(([languageTag]) => languageTag)).toEqual(['en-GB', 'en-GB']);
  });

  test('reports changed, non-empty partial text', () => {
    ['', 'sleeps', 'sleeps', '', 'sleeps well'].forEach(emitPartialResult);

    expect(handlers.onPartial.mock.calls.flat()).toEqual(['sleeps', 'sleeps well']);
  });

  test('commits the partial text when the final result is empty', async () => {
    await speakSentence('sleeps well', '');

    expect(listSegments()).toEqual(['sleeps well']);
  });

  test('commits partial text once when a result arrives during stop', async () => {
    emitPartialResult('sleeps well');

    const pendingStop = nativeDictation.stop();
    emitResult('Sleeps well.');
    await pendingStop;

    expect(listSegments()).toEqual(['sleeps well']);
  });

  test('cancels a pending restart on stop', async () => {
    emitResult('Sleeps well.');

    await nativeDictation.stop();
    await jest.runOnlyPendingTimersAsync();

    expect(voiceModule.startSpeech).toHaveBeenCalledTimes(1);
  });

  test('receives events when started before the previous stop completes', async () => {
    await Promise.all([nativeDictation.stop(), startDictation()]);

    emitResult('Sleeps well.');

    expect(listSegments()).toEqual(['Sleeps well.']);
  });

  test('keeps listening through repeated speech timeouts', async () => {
    for (let timeoutCount = 0; timeoutCount < 10; timeoutCount += 1) {
      await jest.advanceTimersByTimeAsync(5_000);
      emitError({ code: '6', message: '6/No speech input' });
    }

    expect(voiceModule.startSpeech).toHaveBeenCalledTimes(10);
    expect(handlers.onError).not.toHaveBeenCalled();
  });

  test.each(['7', '8'])('stops after four immediate failures with code %s', async (code) => {
    for (let errorCount = 0; errorCount < 10; errorCount += 1) {
      emitError({ code });
      await jest.advanceTimersToNextTimerAsync();
    }

    expect(voiceModule.startSpeech).toHaveBeenCalledTimes(4);
    expect(handlers.onError.mock.calls).toEqual([['failed']]);
  });

  test.each([
    ['2', 'network'],
    ['9', 'permission_denied'],
    ['13', 'unavailable'],
  ])('commits partial text and reports code %s as %s', (code, expectedError) => {
    emitPartialResult('sleeps well');

    emitError({ code });

    expect(listSegments()).toEqual(['sleeps well']);
    expect(handlers.onError.mock.calls).toEqual([[expectedError]]);
  });

  test('reports a device with no recognizer as unavailable', async () => {
    voiceModule.isSpeechAvailable.mockImplementationOnce((callback) => callback(false, false));

    await startDictation();

    expect(handlers.onError.mock.calls).toEqual([['unavailable']]);
  });

  test('reports a rejected start as failed', async () => {
    voiceModule.startSpeech.mockImplementationOnce((_languageTag, _options, callback) => callback('Bind failed'));

    await startDictation();

    expect(handlers.onError.mock.calls).toEqual([['failed']]);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    setPlatform('ios');
    return startDictation();
  });

  function emitTranscription(text) {
    emitResult(text);
    emitPartialResult(text);
  }

  test.each([
    [
      'accumulates text',
      ['Sleeps well'],
      ['Sleeps well walks', 'Sleeps well walks daily'],
      ['Sleeps well walks daily'],
    ],
    ['resets its text', ['Sleeps', 'Sleeps well'], ['Walks', 'Walks daily'], ['Sleeps well', 'Walks daily']],
    ['resets to the same first word', ['Patient ok'], ['Patient', 'Patient walks'], ['Patient ok', 'Patient walks']],
    ['resets to longer text', ['No'], ['Allergies'], ['No', 'Allergies']],
    ['corrects a word', ['Wait is stable now'], ['Weight is stable now.'], ['Weight is stable now.']],
  ])(
    'delivers each utterance once when the recognizer %s after a pause',
    async (_description, textsBeforePause, textsAfterPause, expectedSegments) => {
      textsBeforePause.forEach(emitTranscription);
      jest.advanceTimersByTime(2_000);
      textsAfterPause.forEach(emitTranscription);
      await nativeDictation.stop();

      expect(listSegments()).toEqual(expectedSegments);
    },
  );

  test('treats a complete rewrite with no pause as a correction', async () => {
    ['Met for men', 'Metformin'].forEach(emitTranscription);
    await nativeDictation.stop();

    expect(listSegments()).toEqual(['Metformin']);
  });

  test.each([
    ['a final result', emitSpeechEnd],
    ['a no-speech error', () => emitError({ code: 'recognition_fail', message: '1110/No speech detected' })],
  ])('commits the text and restarts after %s', async (_description, endRecognition) => {
    emitTranscription('Sleeps well');

    endRecognition();
    await jest.runOnlyPendingTimersAsync();

    expect(listSegments()).toEqual(['Sleeps well']);
    expect(voiceModule.startSpeech).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['User denied access to speech recognition', 'permission_denied'],
    ['Speech recognition is not available now', 'unavailable'],
    ['201/Siri and Dictation are disabled', 'unavailable'],
  ])('reports "%s" as %s', (message, expectedError) => {
    emitError({ message });

    expect(handlers.onError.mock.calls).toEqual([[expectedError]]);
  });
});
