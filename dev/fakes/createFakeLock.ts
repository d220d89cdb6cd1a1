import type { AuthenticationResult, DeviceLock } from '../../src/platform/DeviceLock';

export interface FakeLock extends DeviceLock {
  /** The text of each prompt shown so far. */
  promptTexts: string[];
  /** The default is false. */
  setAvailable(isAvailable: boolean): void;
  /** Sets the result of later prompts. The default is `success`. */
  setResult(result: AuthenticationResult): void;
}

export function createFakeLock(): FakeLock {
  const promptTexts: string[] = [];
  let isLockAvailable = false;
  let promptResult: AuthenticationResult = 'success';

  return {
    promptTexts,
    isAvailable: async () => isLockAvailable,
    async authenticate(promptText) {
      promptTexts.push(promptText);
      return promptResult;
    },
    setAvailable(isAvailable) {
      isLockAvailable = isAvailable;
    },
    setResult(result) {
      promptResult = result;
    },
  };
}
