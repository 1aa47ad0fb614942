import { isPlantReadOnly } from '../domain/freeLimit';
import type { Garden } from '../domain/types/garden';
import type { RefusalCode } from './plannerState';

/** An action that the rules do not allow. Nothing was written. */
export class RefusalError extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(`Action refused with code ${code}`);
    this.code = code;
  }
}

export function assertPro(garden: Garden): void {
  if (!garden.settings.isPro) throw new RefusalError('proRequired');
}

export function assertPlantsEditable(garden: Garden, plantIds: Set<string>): void {
  const states = garden.plants.filter(({ plant }) => plantIds.has(plant.id));
  if (states.length < plantIds.size) throw new RefusalError('plantMissing');
  if (states.some(({ plant }) => isPlantReadOnly(garden, plant))) {
    throw new RefusalError('readOnly');
  }
}
