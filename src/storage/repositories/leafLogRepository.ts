import type { LeafLog, NewLeafLog } from '../../domain/types/history';
import type { SqlConnection } from '../database';
import { insertRows } from '../writeRows';

export function readLeafLogs(
  connection: SqlConnection,
  plantId: string,
  limit: number
): Promise<LeafLog[]> {
  return connection.getAllAsync<LeafLog>(
    'SELECT * FROM leaf_logs WHERE plantId = ? ORDER BY id DESC LIMIT ?',
    [plantId, limit]
  );
}

export function insertLeafLog(connection: SqlConnection, leafLog: NewLeafLog): Promise<void> {
  return insertRows(connection, 'leaf_logs', [leafLog]);
}
