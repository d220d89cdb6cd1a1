import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Disables the automatic screen lock for `timeoutMs` from now, or until `releaseScreenWakeLock`. */
export function acquireScreenWakeLock(timeoutMs: number): void {
  if (releaseTimer === undefined) activateKeepAwake();
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(releaseScreenWakeLock, timeoutMs);
}

export function releaseScreenWakeLock(): void {
  clearTimeout(releaseTimer);
  releaseTimer = undefined;
  deactivateKeepAwake();
}
