import { MINUTE_MS } from '@sorrel/domain';

import { emitError, emitPartialResult, emitResult, keepAwakeModule, voiceModule } from './support/dictationModulesMock';
import { setPlatform } from './support/setPlatform';

const { nativeDictation } = require('../../src/platform/native/nativeDictation');

function startDictation() {
  return nativeDictation.start('en-GB', { onPartial: jest.fn(), onSegment: jest.fn(), onError: jest.fn() });
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('android');
  return startDictation();
});

afterEach(() => nativeDictation.stop());

describe('the screen stays awake', () => {
  test('from the start of dictation', () => {
    expect(keepAwakeModule.isActive).toBe(true);
  });

  test('between two recognitions', () => {
    emitResult('Sleeps well.');

    expect(keepAwakeModule.isActive).toBe(true);
  });

  test('when dictation starts before the previous stop completes', async () => {
    await Promise.all([nativeDictation.stop(), startDictation()]);

    expect(keepAwakeModule.isActive).toBe(true);
  });

  test('for as long as speech is recognized', () => {
    jest.advanceTimersByTime(4 * MINUTE_MS);
    emitPartialResult('sleeps');
    jest.advanceTimersByTime(4 * MINUTE_MS);

    expect(keepAwakeModule.isActive).toBe(true);
  });

  test('when speech resumes after the silence timeout', () => {
    jest.advanceTimersByTime(5 * MINUTE_MS);

    emitPartialResult('sleeps');

    expect(keepAwakeModule.isActive).toBe(true);
  });
});

describe('the screen can lock again', () => {
  test('after a stop', async () => {
    await nativeDictation.stop();

    expect(keepAwakeModule.isActive).toBe(false);
  });

  test('after a stop during the start', async () => {
    await Promise.all([startDictation(), nativeDictation.stop()]);

    expect(keepAwakeModule.isActive).toBe(false);
  });

  test('when a result arrives during the stop', async () => {
    const pendingStop = nativeDictation.stop();
    emitResult('Sleeps well.');
    await pendingStop;

    expect(keepAwakeModule.isActive).toBe(false);
  });

  test.each([
    ['the device has no recognizer', 'isSpeechAvailable', false],
    ['the recognizer fails to start', 'startSpeech', 'Bind failed'],
  ])('when %s', async (_description, methodName, callbackValue) => {
    voiceModule[methodName].mockImplementationOnce((...parameters) => parameters.at(-1)(callbackValue));

    await startDictation();

    expect(keepAwakeModule.isActive).toBe(false);
  });

  test('after a network error', () => {
    emitError({ code: '2' });

    expect(keepAwakeModule.isActive).toBe(false);
  });

  test('after four consecutive failures', async () => {
    for (let errorCount = 0; errorCount < 4; errorCount += 1) {
      await jest.advanceTimersByTimeAsync(1_000);
      emitError({ code: '8' });
    }

    expect(keepAwakeModule.isActive).toBe(false);
  });

  test('after five minutes without speech', () => {
    jest.advanceTimersByTime(5 * MINUTE_MS);

    expect(keepAwakeModule.isActive).toBe(false);
  });
});
