// An AsyncStorage key is a prefix followed by a name. Keys are not encrypted, so they contain only ids.
// Renaming a prefix or a name requires a migration of what earlier releases stored.

/** The prefix of values that remain after sign-out. */
export const DEVICE_PREFIX = 'sorrel/device/';

/** The prefix of values that belong to `userId` and are deleted at sign-out. */
export function buildUserPrefix(userId: string): string {
  return `sorrel/user/${userId}/`;
}

export const DEVICE_STORAGE_NAMES = {
  account: 'account',
  preferences: 'preferences',
  pushRegistration: 'pushRegistration',
} as const;

/** A name that ends in a slash is followed by an id. */
export const USER_STORAGE_NAMES = {
  activePracticeId: 'activePracticeId',
  cacheIndex: 'cacheIndex',
  cacheEntry: 'cache/',
  outboxItem: 'outbox/',
  unsentText: 'unsentText/',
} as const;
