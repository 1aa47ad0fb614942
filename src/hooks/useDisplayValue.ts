import { useShallow } from 'zustand/react/shallow';
import type { Display } from '../i18n/DisplayContext';
import { usePlanner, useServices } from './usePlanner';

/** Returns the value for DisplayContext. */
export function useDisplayValue(): Display {
  const { getNow, toLocalDateTime } = useServices().clock;
  return usePlanner(
    useShallow(({ garden, timeZone, uses24HourClock }) => ({
      today: garden.today,
      units: garden.settings.units,
      timeZone,
      uses24HourClock,
      getNow,
      toLocalDateTime,
    }))
  );
}
