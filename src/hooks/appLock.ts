import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { hasLockTimeoutElapsed, readClocks, type ClockReading } from '../auth/lockTimeout';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import { usePreferences } from '../preferences/PreferencesProvider';

/** `undecided` lasts while the app is not `active`, and at launch until the device has reported whether it has a lock. */
type AppLockStatus = 'unlocked' | 'undecided' | 'locked';

export const AppCoveredContext = createContext(false);

/** True while the app lock covers the screens. They stay mounted and focused, but the user cannot see them. */
export function useIsAppCovered(): boolean {
  return useContext(AppCoveredContext);
}

/** Checks again on each return to the foreground, because the user sets a passcode outside the app. */
function useIsLockAvailable(): boolean | undefined {
  const { lifecycle, lock } = useDependencies().device;
  const [isAvailable, setIsAvailable] = useState<boolean>();

  useEffect(() => {
    // A failed check must not disable the lock.
    const checkAvailability = () => void lock.isAvailable().then(setIsAvailable, () => setIsAvailable(true));
    checkAvailability();
    return lifecycle.subscribe((state) => {
      if (state === 'active') checkAvailability();
    });
  }, [lifecycle, lock]);

  return isAvailable;
}

export function useAppLockSetting() {
  const { userId } = useSession();
  const { appLockOptOutUserId, updatePreferences } = usePreferences();
  const isAvailable = useIsLockAvailable();

  return {
    /** Undefined until the device has answered. */
    isAvailable,
    isEnabled: isAvailable !== false && appLockOptOutUserId !== userId,
    setEnabled: (isEnabled: boolean) => updatePreferences({ appLockOptOutUserId: isEnabled ? null : userId }),
  };
}

/** Locks a restored session at launch, and any session after the timeout. Call `unlockApp` after authenticating. */
export function useAppLock(): { status: AppLockStatus; unlockApp(): void } {
  const { clock, device } = useDependencies();
  const { isAvailable, isEnabled } = useAppLockSetting();
  const [requiresAuthentication, setRequiresAuthentication] = useState(useSession().isRestored);
  const [isInactive, setIsInactive] = useState(false);
  const inactiveSince = useRef<ClockReading | null>(null);

  useEffect(
    () =>
      device.lifecycle.subscribe((state) => {
        const now = readClocks(clock);
        if (state === 'active') {
          if (inactiveSince.current && hasLockTimeoutElapsed(inactiveSince.current, now))
            setRequiresAuthentication(true);
          inactiveSince.current = null;
        } else {
          inactiveSince.current ??= now;
        }
        setIsInactive(state !== 'active');
      }),
    [clock, device],
  );

  // Otherwise turning the lock on would lock the app for a launch or a timeout that preceded it.
  if (!isEnabled && requiresAuthentication) setRequiresAuthentication(false);

  function getStatus(): AppLockStatus {
    if (!isEnabled) return 'unlocked';
    if (requiresAuthentication) return isAvailable ? 'locked' : 'undecided';
    return isInactive ? 'undecided' : 'unlocked';
  }

  function unlockApp() {
    // The system prompt takes the app out of the foreground, and the time spent in it does not count.
    inactiveSince.current &&= readClocks(clock);
    setRequiresAuthentication(false);
  }

  return { status: getStatus(), unlockApp };
}
