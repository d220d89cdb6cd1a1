import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
  // Exported by the SDK's React Native build but absent from its public types.
  function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

interface TokenStorage {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export function createAuthPersistence(storage: TokenStorage): Persistence {
  return getReactNativePersistence({
    getItem: (name) => storage.read(name).catch(() => null),
    // At launch the SDK probes with a write and, if that fails on a full disk, ignores the stored user.
    setItem: (name, value) => storage.write(name, value).catch(console.warn),
    removeItem: (name) => storage.remove(name),
  });
}
