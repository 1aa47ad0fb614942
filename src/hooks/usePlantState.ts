import { useState } from 'react';
import { isPlantReadOnly } from '../domain/freeLimit';
import type { PlantState } from '../domain/types/garden';
import type { Plant } from '../domain/types/plant';
import { selectPlantState } from '../store/selectors';
import { usePlanner } from './usePlanner';

/** After the plant is deleted, returns its last state, so that its screens can animate out. */
export function usePlantState(plantId: string): PlantState {
  const currentState = usePlanner((state) => selectPlantState(state, plantId));
  const [lastState, setLastState] = useState(currentState);
  if (currentState && currentState !== lastState) setLastState(currentState);

  const plantState = currentState ?? lastState;
  if (!plantState) throw new Error(`No plant has the id ${plantId}`);
  return plantState;
}

export function useIsReadOnly(plant: Plant): boolean {
  return usePlanner(({ garden }) => isPlantReadOnly(garden, plant));
}
