export interface Emitter<Value> {
  emit(value: Value): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (value: Value) => void): () => void;
}

/** With `isBuffered`, values emitted while there is no listener are delivered to the next listener. */
export function createEmitter<Value>({ isBuffered = false } = {}): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];

  return {
    emit(value) {
      if (isBuffered && listeners.size === 0) bufferedValues.push(value);
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      for (const value of bufferedValues.splice(0)) listener(value);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
