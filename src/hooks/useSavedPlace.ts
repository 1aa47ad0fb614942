import type { SavedPlace } from '../domain/types/settings';
import { usePlanner } from './usePlanner';

/** For screens that exist only after onboarding. */
export function useSavedPlace(): SavedPlace {
  const place = usePlanner((state) => state.garden.settings.place);
  if (!place) throw new Error('settings.place is null after onboarding');
  return place;
}
