import { useMemo } from 'react';
import {
  buildTypicalYear,
  findSeasonAdvice,
  type SeasonAdvice,
  type SeasonTraits,
} from '../domain/findSeasonAdvice';
import { usePlanner, useServices } from './usePlanner';
import { useSavedPlace } from './useSavedPlace';

export function useSeasonAdvice(traits: SeasonTraits): SeasonAdvice {
  const { placeSearch } = useServices();
  const savedPlace = useSavedPlace();
  const today = usePlanner((state) => state.garden.today);
  const typicalYear = useMemo(
    () => buildTypicalYear(placeSearch.findNearestPlace(savedPlace).place, today),
    [placeSearch, savedPlace, today]
  );
  return findSeasonAdvice(traits, typicalYear);
}
