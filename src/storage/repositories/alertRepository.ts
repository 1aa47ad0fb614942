import type { Instant } from '../../domain/dates';
import type { SqlConnection } from '../database';
import { insertRows } from '../writeRows';

/** An alert that was scheduled or sent. It counts as sent once dueAt has passed. */
export type AlertRecord = { id: string; dueAt: Instant };

export function readAlertRecords(connection: SqlConnection): Promise<AlertRecord[]> {
  return connection.getAllAsync<AlertRecord>('SELECT id, dueAt FROM alerts', []);
}

export async function replaceAlertRecords(
  connection: SqlConnection,
  records: AlertRecord[]
): Promise<void> {
  await connection.runAsync('DELETE FROM alerts', []);
  await insertRows(connection, 'alerts', records);
}
