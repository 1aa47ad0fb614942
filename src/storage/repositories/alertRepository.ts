import type { Instant } from '../../domain/dates';
import type { SqlConnection } from '../database';
import { upsertRows } from '../writeRows';

/** A recorded alert counts as sent once its dueAt has passed, since a closed app runs no code. */
export interface AlertRecord {
  id: string;
  dueAt: Instant;
}

export function readAlertRecords(
  connection: SqlConnection,
  earliestDueAt: Instant
): Promise<AlertRecord[]> {
  return connection.getAllAsync<AlertRecord>('SELECT * FROM alerts WHERE dueAt >= ?', [
    earliestDueAt,
  ]);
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
