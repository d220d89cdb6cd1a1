import { MINUTE_MS, type Clock, type Instant } from '@sorrel/domain';

// A React Native global that its type definitions omit.
declare const performance: { now(): number };

export const LOCK_TIMEOUT_MINUTES = 5;

export interface ClockReading {
  wallTime: Instant;
  monotonicMs: number;
}

export function readClocks(clock: Clock): ClockReading {
  return { wallTime: clock.getNow(), monotonicMs: performance.now() };
}

/**
 * True when either clock has advanced by the timeout from `start` to `end`, or the wall clock has moved backwards.
 * Neither suffices alone: the user can set the wall clock, and the monotonic clock can pause while the device sleeps.
 */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallTime - start.wallTime;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MINUTES * MINUTE_MS;
}
