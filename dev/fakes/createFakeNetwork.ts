import { createEmitter } from '../../src/platform/createEmitter';
import type { NetworkMonitor } from '../../src/platform/NetworkMonitor';

export interface FakeNetwork extends NetworkMonitor {
  /** Changes the reported state only. Requests still reach the server. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = true;

  return {
    subscribe(onChange) {
      onChange(isCurrentlyOnline);
      return changes.subscribe(onChange);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}
