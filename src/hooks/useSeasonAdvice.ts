import { findSeasonAdvice, type SeasonAdvice, type SeasonTraits } from '../domain/findSeasonAdvice';
import { usePlanner, usePlannerStore } from './usePlanner';
import { useSavedPlace } from './useSavedPlace';

export function useSeasonAdvice(traits: SeasonTraits): SeasonAdvice {
  const { typicalYearCache } = usePlannerStore();
  const savedPlace = useSavedPlace();
  const today = usePlanner((state) => state.garden.today);
  return findSeasonAdvice(traits, typicalYearCache.getTypicalYear(savedPlace, today));
}
