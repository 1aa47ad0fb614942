import { ENTER_WEATHER_STATES } from './enterWeather';
import { HISTORY_STATES } from './history';
import { LAUNCH_STATES } from './launch';
import { ONBOARDING_STATES } from './onboarding';
import { PAYWALL_STATES } from './paywall';
import { PLACE_SEARCH_STATES } from './placeSearch';
import { PLANT_DETAIL_STATES } from './plantDetail';
import { PLANT_FORM_STATES } from './plantForm';
import type { ScreenState } from './screenState';
import { SETTINGS_STATES } from './settings';
import { TODAY_STATES } from './today';

/** Each state gets screenshots and an accessibility test. */
export const SCREEN_STATES: ScreenState[] = [
  ...LAUNCH_STATES,
  ...ONBOARDING_STATES,
  ...PLACE_SEARCH_STATES,
  ...TODAY_STATES,
  ...PLANT_FORM_STATES,
  ...PLANT_DETAIL_STATES,
  ...HISTORY_STATES,
  ...ENTER_WEATHER_STATES,
  ...SETTINGS_STATES,
  ...PAYWALL_STATES,
];
