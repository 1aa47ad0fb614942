import type { Instant } from './dates';
import type { Garden, GardenUpdate, PlantState, PlantUpdate } from './types/garden';
import type { HistoryChange } from './types/history';

/** Applies updatePlant to each plant. Unchanged plants, and an unchanged list, keep their identity. */
export function updatePlants(
  garden: Garden,
  now: Instant,
  updatePlant: (state: PlantState) => PlantUpdate
): GardenUpdate {
  const history: HistoryChange[] = [];
  const plants = garden.plants.map((previousState) => {
    const { state, history: plantHistory } = updatePlant(previousState);
    history.push(...plantHistory);
    if (state.plant === previousState.plant) return state;
    return { ...state, plant: { ...state.plant, updatedAt: now } };
  });
  const isChanged = plants.some((state, index) => state !== garden.plants[index]);
  return { garden: isChanged ? { ...garden, plants } : garden, history };
}
