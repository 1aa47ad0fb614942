import type { PlantState } from './types/garden';

export function listPlantIds(states: PlantState[]): string[] {
  return states.map(({ plant }) => plant.id);
}

export function listPlantNames(states: PlantState[]): string[] {
  return states.map(({ plant }) => plant.name);
}
