import { createContext, use } from 'react';

/** Returns a context and a hook that reads it. The hook throws outside `providerName`. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`This hook must be called inside ${providerName}`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
