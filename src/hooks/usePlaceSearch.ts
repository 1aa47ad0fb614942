import { useCallback } from 'react';
import type { LabelledPlace } from '../domain/types/weather';
import { withTimeout } from '../services/withTimeout';
import { useServices } from './usePlanner';
import { type Request, useRequest } from './useRequest';

export interface SearchResult {
  query: string;
  places: LabelledPlace[];
}

/** The value is null for an empty query. */
export function usePlaceSearch(query: string): Request<SearchResult | null> {
  const { placeSearch } = useServices();
  const sendRequest = useCallback(async () => {
    if (query === '') return null;
    return { query, places: await withTimeout(placeSearch.searchPlaces(query)) };
  }, [placeSearch, query]);
  return useRequest(sendRequest);
}
