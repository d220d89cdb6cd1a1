import type { AppLifecycle, LifecycleState } from '../../src/platform/AppLifecycle';
import { createEmitter } from '../../src/platform/createEmitter';

export interface FakeLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { subscribe, emit } = createEmitter<LifecycleState>();
  return { subscribe, setState: emit };
}
