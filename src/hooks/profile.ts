import type { User } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { buildProfileQuery, saveProfileChanges, type ProfileChanges } from '../api/profile';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useCachedQuery } from '../offline/cache/useCachedQuery';

/** Returns the user's own document, which is the same in every practice. The data is null when there is none. */
export function useProfile() {
  const { cache, userId } = useSession();
  return useCachedQuery(cache, buildProfileQuery(userId));
}

/** Prefers the profile's name, because the membership's copy follows it only after a trigger has run. */
export function useDisplayName(): string {
  const { membership } = usePractice();
  return useProfile().data?.displayName ?? membership.displayName;
}

/** Returns a mutation that saves profile fields in call order. The language is saved by `useProfileLanguage`. */
export function useProfileUpdate() {
  const { backend } = useDependencies();
  const { cache, userId } = useSession();

  return useMutation({
    scope: { id: 'profile' },
    mutationFn: (changes: Omit<ProfileChanges, 'language'>) => saveProfileChanges(backend, userId, changes),
    async onSuccess(_result, changes) {
      const { key } = buildProfileQuery(userId);
      const profile = await cache.restore<User | null>(key);
      if (!profile) return;
      const notificationSettings = { ...profile.notificationSettings, ...changes.notificationSettings };
      cache.setData<User>(key, { ...profile, ...changes, notificationSettings });
    },
  });
}
