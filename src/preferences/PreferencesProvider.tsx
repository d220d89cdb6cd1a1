import type { Language } from '@sorrel/domain';
import { useMemo, type PropsWithChildren } from 'react';
import { DEVICE_STORAGE_NAMES } from '../constants/storageNames';
import { createRequiredContext } from '../dependencies/createRequiredContext';
import { useDeviceStorage } from '../offline/useDeviceStorage';
import { useStoredValue } from '../offline/useStoredValue';

export interface Preferences {
  appearance: 'dark' | 'light' | 'system';
  /** Null follows the phone's language. */
  language: Language | null;
}

interface PreferencesState extends Preferences {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const DEFAULT_PREFERENCES: Preferences = { appearance: 'dark', language: null };

const [PreferencesContext, usePreferences] = createRequiredContext<PreferencesState>('PreferencesProvider');
export { usePreferences };

/** Provides the settings of this device, which also apply before sign-in. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const [storedPreferences, storePreferences] = useStoredValue<Preferences>(
    useDeviceStorage(),
    DEVICE_STORAGE_NAMES.preferences,
  );

  const state = useMemo<PreferencesState>(() => {
    const preferences = { ...DEFAULT_PREFERENCES, ...storedPreferences };
    return { ...preferences, updatePreferences: (changes) => storePreferences({ ...preferences, ...changes }) };
  }, [storedPreferences, storePreferences]);

  if (storedPreferences === undefined) return null;
  return <PreferencesContext value={state}>{children}</PreferencesContext>;
}
