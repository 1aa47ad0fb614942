import type { Instant } from '../../domain/dates';
import type { SqlConnection } from '../database';
import { upsertRows } from '../writeRows';

/** A recorded alert counts as sent once its dueAt has passed, since a closed app runs no code. */
export async function readSentAlertIds(
  connection: SqlConnection,
  earliestDueAt: Instant,
  now: Instant
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    'SELECT id FROM alerts WHERE dueAt BETWEEN ? AND ?',
    [earliestDueAt, now]
  );
  return rows.map((row) => row.id);
}

export function saveAlertRecord(
  connection: SqlConnection,
  id: string,
  dueAt: Instant
): Promise<void> {
  return upsertRows(connection, 'alerts', [{ id, dueAt }]);
}

export async function deleteAlertRecord(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM alerts WHERE id = ?', [id]);
}
