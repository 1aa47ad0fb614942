import type { LocalDate } from './dates';
import type { Garden } from './types/garden';
import type { Units } from './types/settings';

export function createEmptyGarden(today: LocalDate, units: Units): Garden {
  return {
    today,
    settings: {
      units,
      locationMode: 'manual',
      place: null,
      putOutTime: '09:00',
      bringInTime: '18:00',
      frostAlerts: false,
      heatAlerts: false,
      reminders: false,
      isPro: false,
      purchaseRef: null,
    },
    plants: [],
    forecastDays: [],
    weatherEntries: [],
    weatherByDate: {},
  };
}
