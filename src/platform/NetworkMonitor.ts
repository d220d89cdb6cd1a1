export interface NetworkMonitor {
  /** Calls `onChange` with the current state and after each change. Returns the unsubscribe function. */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
}
