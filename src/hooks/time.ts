import { getCalendarDate, type CalendarDate, type Instant } from '@sorrel/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { usePractice } from '../auth/PracticeContext';
import { useDependencies } from '../dependencies/DependenciesContext';

const POLL_INTERVAL_MS = 20_000;

/** Returns a value derived from the current time, and renders only when that value changes. */
export function useClockValue<Value extends string | boolean>(deriveValue: (now: Instant) => Value): Value {
  const { clock, device } = useDependencies();
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = device.lifecycle.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [device],
  );
  return useSyncExternalStore(subscribeToClock, () => deriveValue(clock.getNow()));
}

/** Returns today's date in the practice's time zone. */
export function useToday(): CalendarDate {
  const { timezone } = usePractice().practice;
  return useClockValue((now) => getCalendarDate(now, timezone));
}
