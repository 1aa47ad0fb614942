import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Note, PlantHistory } from '../domain/types/history';
import type { LocationFailure } from '../hooks/useDeviceLocation';

export type RouteParams = {
  Welcome: undefined;
  Location: undefined;
  PlaceSearch: { locationFailure: LocationFailure } | undefined;
  Today: undefined;
  AddPlant: undefined;
  EditPlant: { plantId: string };
  PlantDetail: { plantId: string };
  CompletedPlants: undefined;
  LeafLog: { plantId: string };
  Note: { plantId: string; note?: Note };
  PlantHistory: { plantId: string; list: keyof PlantHistory };
  EnterWeather: undefined;
  Settings: undefined;
  Guidance: undefined;
  Paywall: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> = StackScreenProps<RouteParams, Route>;

export function useAppNavigation(): StackNavigationProp<RouteParams> {
  return useNavigation<StackNavigationProp<RouteParams>>();
}
