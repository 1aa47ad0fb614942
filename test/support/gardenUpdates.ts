import { addCalendarDays } from '../../src/domain/dates';
import { setOutcome } from '../../src/domain/moveOutcome';
import { processElapsedDays } from '../../src/domain/processElapsedDays';
import { recalculateGarden } from '../../src/domain/recalculateGarden';
import type { GardenUpdate, PlantState, PlantUpdate } from '../../src/domain/types/garden';
import type { HistoryChange, NewStageEvent } from '../../src/domain/types/history';
import type { Outcome } from '../../src/domain/types/move';
import type { Plant } from '../../src/domain/types/plant';
import type { WeatherEntry } from '../../src/domain/types/weather';
import { updatePlants } from '../../src/domain/updatePlants';
import { buildGarden, buildPlantState, buildWeatherEntry, NOW } from './builders';

// These functions chain domain updates as the store does, and accumulate their history.

function chainUpdate(previous: GardenUpdate, next: GardenUpdate): GardenUpdate {
  const { garden, history } = recalculateGarden(next.garden, NOW);
  return { garden, history: [...previous.history, ...next.history, ...history] };
}

/** Returns a garden with one plant, and mild weather on the dates that entries do not cover. */
export function buildGardenUpdate(
  plant: Partial<Plant> = {},
  entries: Partial<WeatherEntry>[] = []
): GardenUpdate {
  const weatherEntries = entries.map(buildWeatherEntry);
  return { garden: buildGarden({ plants: [buildPlantState(plant)], weatherEntries }), history: [] };
}

export function applyAction(
  update: GardenUpdate,
  action: (state: PlantState) => PlantUpdate
): GardenUpdate {
  return chainUpdate(update, updatePlants(update.garden, NOW, action));
}

export function markMoves(update: GardenUpdate, outcome: Outcome): GardenUpdate {
  return applyAction(update, (state) => setOutcome(state, outcome));
}

/** Moves the date by dayCount in one step. The forecast cache is neither refreshed nor expired. */
export function advanceDate(update: GardenUpdate, dayCount = 1): GardenUpdate {
  const today = addCalendarDays(update.garden.today, dayCount);
  return chainUpdate(update, processElapsedDays(update.garden, today, NOW));
}

export function getFirstState({ garden }: GardenUpdate): PlantState {
  return garden.plants[0];
}

/** Returns the stage events that remain after history is applied, as "date kind detail". */
export function listEvents({ history }: { history: HistoryChange[] }): string[] {
  const events: NewStageEvent[] = [];
  for (const change of history) {
    if (change.type === 'addEvent') events.push(change.event);
    if (change.type !== 'removeEvent') continue;
    const { date, kind } = change.key;
    const index = events.findLastIndex((event) => event.date === date && event.kind === kind);
    if (index !== -1) events.splice(index, 1);
  }
  return events.map(({ date, kind, detail }) => `${date} ${kind} ${detail}`);
}
