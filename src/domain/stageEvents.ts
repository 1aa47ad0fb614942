import type { HistoryChange, StageEventKind } from './types/history';
import type { Plant } from './types/plant';

/** Returns the change that records an event on plant.openDate. */
export function addStageEvent(
  plant: Plant,
  kind: StageEventKind,
  detail: string = String(plant.currentDay)
): HistoryChange {
  return { type: 'addEvent', event: { plantId: plant.id, date: plant.openDate, kind, detail } };
}

/** Returns the change that deletes the latest event of this kind on plant.openDate, if any. */
export function removeStageEvent(plant: Plant, kind: StageEventKind): HistoryChange {
  return { type: 'removeEvent', key: { plantId: plant.id, date: plant.openDate, kind } };
}
