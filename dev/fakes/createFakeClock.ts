import type { Clock, Instant } from '@sorrel/domain';

export interface FakeClock extends Clock {
  advanceBy(durationMs: number): void;
}

/** Returns a clock that stays at `start` until it is advanced. */
export function createFakeClock(start: Instant = Date.now()): FakeClock {
  let now = start;
  return {
    getNow: () => now,
    advanceBy(durationMs) {
      now += durationMs;
    },
  };
}
