/** `inactive` means visible without input focus: the app switcher, a system dialog or an incoming call. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Calls `onChange` after each state change. Returns the unsubscribe function. */
  subscribe(onChange: (state: LifecycleState) => void): () => void;
}
