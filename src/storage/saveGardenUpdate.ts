import type { Instant } from '../domain/dates';
import type { Garden, GardenUpdate, PlantState } from '../domain/types/garden';
import type { HistoryChange, NewStageEvent } from '../domain/types/history';
import type { DailyMove } from '../domain/types/move';
import type { Database, SqlConnection } from './database';
import { replaceForecastCache } from './repositories/forecastRepository';
import { insertLeafLog } from './repositories/leafLogRepository';
import { deleteMovesFromDate, saveMoves } from './repositories/moveRepository';
import { deletePlant, savePlants } from './repositories/plantRepository';
import { saveSettings } from './repositories/settingsRepository';
import { deleteLatestStageEvent, insertStageEvents } from './repositories/stageEventRepository';
import { replaceWeatherEntries } from './repositories/weatherEntryRepository';

const STORED_FIELDS = ['settings', 'forecastDays', 'weatherEntries', 'plants'] as const;

/** True when stored moves from the plant's openDate onward no longer belong to its path. */
function hasDiscardedMoves(previous: PlantState, next: PlantState): boolean {
  if (next.plant.openDate < previous.plant.openDate) return true;
  return next.move === null && previous.move?.date === next.plant.openDate;
}

async function savePlantChanges(
  connection: SqlConnection,
  previousStates: PlantState[],
  nextStates: PlantState[]
): Promise<void> {
  const nextStatesById = new Map(nextStates.map((state) => [state.plant.id, state]));
  for (const previous of previousStates) {
    const next = nextStatesById.get(previous.plant.id);
    if (!next) {
      await deletePlant(connection, previous.plant.id);
    } else if (hasDiscardedMoves(previous, next)) {
      await deleteMovesFromDate(connection, next.plant.id, next.plant.openDate);
    }
  }

  const unchangedStates = new Set(previousStates);
  const changedStates = nextStates.filter((state) => !unchangedStates.has(state));
  const moves = changedStates
    .flatMap(({ move, unmarkedMove }) => [unmarkedMove, move])
    .filter((move) => move !== null);
  await savePlants(connection, changedStates);
  await saveMoves(connection, moves);
}

async function saveHistory(
  connection: SqlConnection,
  history: HistoryChange[],
  now: Instant
): Promise<void> {
  const events: NewStageEvent[] = [];
  const pastMoves: DailyMove[] = [];
  for (const change of history) {
    if (change.type === 'addEvent') events.push(change.event);
    if (change.type === 'savePastMove') pastMoves.push(change.move);
    if (change.type === 'removeEvent') await deleteLatestStageEvent(connection, change.key);
    if (change.type === 'addLeafLog') await insertLeafLog(connection, change.leafLog);
  }
  await insertStageEvents(connection, events, now);
  await saveMoves(connection, pastMoves);
}

/** Writes the difference between previous and update in one transaction. Objects compare by identity. */
export async function saveGardenUpdate(
  database: Database,
  previous: Garden,
  { garden, history }: GardenUpdate,
  now: Instant
): Promise<void> {
  const changedFields = STORED_FIELDS.filter((field) => garden[field] !== previous[field]);
  if (changedFields.length === 0 && history.length === 0) return;

  await database.runTransaction(async (connection) => {
    if (changedFields.includes('settings')) {
      await saveSettings(connection, garden.settings);
    }
    if (changedFields.includes('forecastDays')) {
      await replaceForecastCache(connection, garden.forecastDays);
    }
    if (changedFields.includes('weatherEntries')) {
      await replaceWeatherEntries(connection, garden.weatherEntries);
    }
    await savePlantChanges(connection, previous.plants, garden.plants);
    await saveHistory(connection, history, now);
  });
}
