import type { Language } from '@sorrel/domain';
import { useCallback, useMemo, useRef, type PropsWithChildren } from 'react';
import { DEVICE_STORAGE_NAMES } from '../constants/storageNames';
import { createRequiredContext } from '../dependencies/createRequiredContext';
import { useDeviceStorage } from '../offline/useDeviceStorage';
import { useStoredValue } from '../offline/useStoredValue';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

export interface Preferences {
  appearance: (typeof APPEARANCES)[number];
  /** Null follows the phone's language. */
  language: Language | null;
  /** The user who chose `language` on this device, until their profile has the same value. */
  unsyncedLanguageUserId: string | null;
  /** The user who turned the app lock off. It stays on for anyone else who signs in on this device. */
  appLockOptOutUserId: string | null;
}

interface PreferencesState extends Preferences {
  /** Applies `changes` at once, and rejects when they cannot be stored. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'dark',
  language: null,
  unsyncedLanguageUserId: null,
  appLockOptOutUserId: null,
};

const [PreferencesContext, usePreferences] = createRequiredContext<PreferencesState>('PreferencesProvider');
export { usePreferences };

/** Provides the settings of this device, which also apply before sign-in. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const [storedPreferences, storePreferences] = useStoredValue<Partial<Preferences>>(
    useDeviceStorage(),
    DEVICE_STORAGE_NAMES.preferences,
  );
  // Every change since launch, so that a call from an earlier render reverts none of the later ones.
  const accumulatedChanges = useRef<Partial<Preferences>>({});

  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) => {
      accumulatedChanges.current = { ...accumulatedChanges.current, ...changes };
      return storePreferences({ ...storedPreferences, ...accumulatedChanges.current });
    },
    [storedPreferences, storePreferences],
  );
  const state = useMemo(
    () => ({ ...DEFAULT_PREFERENCES, ...storedPreferences, updatePreferences }),
    [storedPreferences, updatePreferences],
  );

  if (storedPreferences === undefined) return null;
  return <PreferencesContext value={state}>{children}</PreferencesContext>;
}
