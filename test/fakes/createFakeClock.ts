import { createClock } from '../../src/services/createClock';
import type { Clock } from '../../src/services/types';

export interface FakeClock extends Clock {
  setNow(isoInstant: string): void;
  advanceBy(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

/** Requires an offset, so that no test depends on the time zone of the Node process. */
function parseInstant(isoInstant: string) {
  if (!/(Z|[+-]\d\d:\d\d)$/.test(isoInstant)) {
    throw new RangeError(`isoInstant must end with Z or a UTC offset, got ${isoInstant}`);
  }
  return Date.parse(isoInstant);
}

/** The time changes only through setNow and advanceBy. Jest's fake timers do not affect it. */
export function createFakeClock(isoInstant: string, timeZone: string): FakeClock {
  let now = parseInstant(isoInstant);
  let currentTimeZone = timeZone;

  return {
    ...createClock({ getNow: () => now, getTimeZone: () => currentTimeZone }),
    setNow: (nextIsoInstant) => {
      now = parseInstant(nextIsoInstant);
    },
    advanceBy: (durationMs) => {
      now += durationMs;
    },
    setTimeZone: (nextTimeZone) => {
      currentTimeZone = nextTimeZone;
    },
  };
}
