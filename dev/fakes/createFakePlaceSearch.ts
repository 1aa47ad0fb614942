import type { PlaceSearch } from '../../src/services/types';
import { createBundledPlaceSearch } from '../../src/services/weather/bundledPlaceSearch';
import type { DevSettingsStore } from '../devSettings';
import { simulateRequest } from './simulateRequest';

export function createFakePlaceSearch(settingsStore: DevSettingsStore): PlaceSearch {
  const bundledSearch = createBundledPlaceSearch();

  return {
    searchPlaces: async (query) => {
      const { searchFault } = settingsStore.getState();
      await simulateRequest('PlaceSearch', searchFault);
      if (searchFault === 'refusing') throw new Error('PlaceSearch refused the request');
      return bundledSearch.searchPlaces(query);
    },
    findNearestPlace: (position) => bundledSearch.findNearestPlace(position),
  };
}
