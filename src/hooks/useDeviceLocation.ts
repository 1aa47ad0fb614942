import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { NearestPlace } from '../domain/types/weather';
import { useActions, useServices } from './usePlanner';

const MAX_UNCONFIRMED_DISTANCE_KM = 150;

export type LocationFailure = 'denied' | 'unavailable';

interface DeviceLocation {
  isLocating: boolean;
  locateDevice(): Promise<void>;
  /** nearestPlace is set while a place beyond 150 km awaits confirmation. */
  distantPlacePrompt: {
    nearestPlace: NearestPlace | null;
    onConfirm(nearestPlace: NearestPlace): void;
    onClose(): void;
  };
}

/** Saves the bundled place nearest to the device. */
export function useDeviceLocation(onFailure: (failure: LocationFailure) => void): DeviceLocation {
  const { locationProvider, placeSearch } = useServices();
  const navigation = useNavigation();
  const { selectPlace } = useActions();
  const [isLocating, setIsLocating] = useState(false);
  const [distantPlace, setDistantPlace] = useState<NearestPlace | null>(null);

  function savePlace({ place, distanceKm }: NearestPlace): Promise<boolean> {
    return selectPlace(place, Math.round(distanceKm));
  }

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const result = await locationProvider.getPosition();
    setIsLocating(false);
    // A late result must not replace a place that was chosen on another screen.
    if (!navigation.isFocused()) return;
    if (result.status !== 'found') return onFailure(result.status);

    const nearestPlace = placeSearch.findNearestPlace(result.position);
    if (nearestPlace.distanceKm > MAX_UNCONFIRMED_DISTANCE_KM) setDistantPlace(nearestPlace);
    else await savePlace(nearestPlace);
  }

  return {
    isLocating,
    locateDevice,
    distantPlacePrompt: {
      nearestPlace: distantPlace,
      onConfirm: savePlace,
      onClose: () => setDistantPlace(null),
    },
  };
}
