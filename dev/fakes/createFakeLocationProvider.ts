import type { Position } from '../../src/domain/types/weather';
import { type LocationProvider, SERVICE_TIMEOUT_MS } from '../../src/services/types';
import type { DevSettingsStore } from '../devSettings';
import { waitForDuration } from './simulateRequest';

/** 6 km from Portland, Oregon. */
const NEARBY_POSITION: Position = { latitude: 45.47, longitude: -122.65 };

/** In Nunavut, over 200 km from any bundled place. */
const REMOTE_POSITION: Position = { latitude: 65.5, longitude: -102 };

export function createFakeLocationProvider(settingsStore: DevSettingsStore): LocationProvider {
  return {
    getPosition: async () => {
      switch (settingsStore.getState().location) {
        case 'device':
        case 'nearby':
          return { status: 'found', position: NEARBY_POSITION };
        case 'remote':
          return { status: 'found', position: REMOTE_POSITION };
        case 'denied':
          return { status: 'denied' };
        case 'timeout':
          await waitForDuration(SERVICE_TIMEOUT_MS);
          return { status: 'unavailable' };
      }
    },
  };
}
