import { useEffect, useRef, useState } from 'react';
import { hasLockTimeoutElapsed, readClocks, type ClockReading } from '../auth/lockTimeout';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import { usePreferences } from '../preferences/PreferencesProvider';
import { useDeviceSetting } from './useDeviceSetting';

/** `undecided` lasts while the app is away, and at launch until the device has reported whether it has a lock. */
type AppLockStatus = 'unlocked' | 'undecided' | 'locked';

export function useAppLockSetting() {
  const { lock } = useDependencies().device;
  const { userId } = useSession();
  const { appLockOptOutUserId, updatePreferences } = usePreferences();
  // A failed check must not disable the lock.
  const isAvailable = useDeviceSetting('isLockAvailable', () => lock.isAvailable().catch(() => true)).data;

  return {
    /** Undefined until the device has answered. */
    isAvailable,
    isEnabled: isAvailable !== false && appLockOptOutUserId !== userId,
    setEnabled: (isEnabled: boolean) => updatePreferences({ appLockOptOutUserId: isEnabled ? null : userId }),
  };
}

/** Locks a restored session at launch, and any session after an absence. Call `unlockApp` after authenticating. */
export function useAppLock(): { status: AppLockStatus; unlockApp(): void } {
  const { clock, device } = useDependencies();
  const { isAvailable, isEnabled } = useAppLockSetting();
  const [requiresAuthentication, setRequiresAuthentication] = useState(useSession().isRestored);
  const [isAway, setIsAway] = useState(false);
  const absenceStart = useRef<ClockReading | null>(null);

  useEffect(
    () =>
      device.lifecycle.subscribe((state) => {
        const now = readClocks(clock);
        if (state === 'active') {
          if (absenceStart.current && hasLockTimeoutElapsed(absenceStart.current, now)) setRequiresAuthentication(true);
          absenceStart.current = null;
        } else {
          absenceStart.current ??= now;
        }
        setIsAway(state !== 'active');
      }),
    [clock, device],
  );

  // Otherwise turning the lock on would lock the app for a launch or an absence that preceded it.
  if (!isEnabled && requiresAuthentication) setRequiresAuthentication(false);

  function getStatus(): AppLockStatus {
    if (!isEnabled) return 'unlocked';
    if (requiresAuthentication) return isAvailable ? 'locked' : 'undecided';
    return isAway ? 'undecided' : 'unlocked';
  }

  function unlockApp() {
    // The system prompt takes the app out of the foreground, and the time spent in it is not an absence.
    absenceStart.current &&= readClocks(clock);
    setRequiresAuthentication(false);
  }

  return { status: getStatus(), unlockApp };
}
