import type { Language } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { saveProfileChanges } from '../api/profile';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useIsOnline } from '../offline/connectivity';
import { usePreferences } from '../preferences/PreferencesProvider';
import { useProfile } from './profile';

const UPLOAD_RETRY_COUNT = 3;

/** Returns a function that applies a language at once and marks it for `useProfileLanguage` to upload. */
export function useLanguageSetter(): (language: Language | null) => Promise<void> {
  const { userId } = useSession();
  const { updatePreferences } = usePreferences();
  return (language) => updatePreferences({ language, unsyncedLanguageUserId: userId });
}

/** Writes `language` to the profile while `isEnabled` is true. Returns true once the server has accepted it. */
function useLanguageUpload(language: Language | null, isEnabled: boolean): boolean {
  const { backend, device } = useDependencies();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const { mutate, isSuccess, variables } = useMutation({
    scope: { id: 'profileLanguage' },
    retry: UPLOAD_RETRY_COUNT,
    mutationFn: (nextLanguage: Language | null) => saveProfileChanges(backend, userId, { language: nextLanguage }),
  });

  useEffect(() => {
    if (!isEnabled || !isOnline) return;
    mutate(language);
    return device.lifecycle.subscribe((state) => {
      if (state === 'active') mutate(language);
    });
  }, [device, isEnabled, isOnline, language, mutate]);

  return isSuccess && variables === language;
}

/**
 * Keeps the device's language equal to the profile's. A choice made on this device takes precedence until it is
 * uploaded and the listener has delivered it, so an older snapshot never reverts it. Otherwise the profile does.
 */
export function useProfileLanguage(): void {
  const { userId } = useSession();
  const { language, unsyncedLanguageUserId, updatePreferences } = usePreferences();
  const profile = useProfile().data;
  const isUnsynced = unsyncedLanguageUserId === userId;
  const isUploaded = useLanguageUpload(language, isUnsynced);

  useEffect(() => {
    if (profile === undefined) return;
    const profileLanguage = profile?.language ?? null;
    const isChoiceConfirmed = isUnsynced && isUploaded && profileLanguage === language;
    const isChangedElsewhere = !isUnsynced && profileLanguage !== language;
    if (isChoiceConfirmed || isChangedElsewhere) {
      // After a failed write, the next launch repeats this synchronization.
      updatePreferences({ language: profileLanguage, unsyncedLanguageUserId: null }).catch(console.warn);
    }
  }, [isUnsynced, isUploaded, language, profile, updatePreferences]);
}
