import type { Garden } from './types/garden';
import type { Plant } from './types/plant';

function findOldestIncompletePlant(garden: Garden): Plant | undefined {
  return garden.plants.find(({ plant }) => plant.status !== 'complete')?.plant;
}

export function canAddPlant(garden: Garden): boolean {
  return garden.settings.isPro || !findOldestIncompletePlant(garden);
}

/** Without Pro, every incomplete plant except the oldest is read-only. */
export function isPlantReadOnly(garden: Garden, plant: Plant): boolean {
  if (garden.settings.isPro || plant.status === 'complete') return false;
  return plant.id !== findOldestIncompletePlant(garden)?.id;
}

function countIncompletePlants(garden: Garden): number {
  return garden.plants.filter(({ plant }) => plant.status !== 'complete').length;
}

/** True when the change adds or reopens a plant while the free limit is already reached. */
export function exceedsFreeLimit(previousGarden: Garden, nextGarden: Garden): boolean {
  return (
    !canAddPlant(previousGarden) &&
    countIncompletePlants(nextGarden) > countIncompletePlants(previousGarden)
  );
}
