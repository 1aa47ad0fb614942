import { getCalendars } from 'expo-localization';
import { createClock } from './createClock';
import type { Clock } from './types';

/** Hermes on iOS accepts an alias such as Asia/Kolkata only after Intl itself has reported it. */
function resolveIntlTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createDeviceClock(): Clock {
  let systemTimeZone = getCalendars()[0].timeZone;
  let intlTimeZone = resolveIntlTimeZone();

  /** Constructing a formatter is slow, so Intl is queried only when the system value changes. */
  function getTimeZone(): string {
    const { timeZone } = getCalendars()[0];
    if (timeZone !== systemTimeZone) {
      systemTimeZone = timeZone;
      intlTimeZone = resolveIntlTimeZone();
    }
    return intlTimeZone;
  }

  return createClock({ getNow: () => Date.now(), getTimeZone });
}
