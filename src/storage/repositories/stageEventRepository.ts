import type { Instant } from '../../domain/dates';
import type { NewStageEvent, StageEvent, StageEventKey } from '../../domain/types/history';
import type { SqlConnection } from '../database';
import { insertRows } from '../writeRows';

export function readStageEvents(
  connection: SqlConnection,
  plantId: string,
  limit: number
): Promise<StageEvent[]> {
  return connection.getAllAsync<StageEvent>(
    'SELECT * FROM stage_events WHERE plantId = ? ORDER BY date DESC, id DESC LIMIT ?',
    [plantId, limit]
  );
}

export function insertStageEvents(
  connection: SqlConnection,
  events: NewStageEvent[],
  at: Instant
): Promise<void> {
  const rows = events.map((event) => ({ ...event, at }));
  return insertRows(connection, 'stage_events', rows);
}

export async function deleteLatestStageEvent(
  connection: SqlConnection,
  { plantId, date, kind }: StageEventKey
): Promise<void> {
  await connection.runAsync(
    `DELETE FROM stage_events
     WHERE id = (SELECT max(id) FROM stage_events WHERE plantId = ? AND date = ? AND kind = ?)`,
    [plantId, date, kind]
  );
}
