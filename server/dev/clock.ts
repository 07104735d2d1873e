import type { Clock } from '../src/clock.ts';

export interface SettableClock extends Clock {
  /** Stops the clock at `time`. */
  set(time: Date | string): void;
  /** Moves the clock forward, whether it is running or stopped. */
  advance(milliseconds: number): void;
  /** Returns to the system time. */
  reset(): void;
}

export function createSettableClock(): SettableClock {
  let stoppedTime: number | null = null;
  let offset = 0;
  return {
    now: () => new Date((stoppedTime ?? Date.now()) + offset),
    set(time) {
      stoppedTime = new Date(time).getTime();
      offset = 0;
    },
    advance(milliseconds) {
      offset += milliseconds;
    },
    reset() {
      stoppedTime = null;
      offset = 0;
    },
  };
}
