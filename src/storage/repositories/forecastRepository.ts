import type { ForecastDay } from '../../domain/types/weather';
import type { SqlConnection } from '../database';
import { upsertRows } from '../writeRows';

export async function readForecastCache(connection: SqlConnection): Promise<ForecastDay[]> {
  const rows = await connection.getAllAsync<ForecastDay & { isCached: number }>(
    'SELECT * FROM forecast_days WHERE isCached = 1 ORDER BY date',
    []
  );
  return rows.map(({ isCached, ...day }) => day);
}

/** Earlier rows leave the cache but stay in the table, because past moves reference them. */
export async function replaceForecastCache(
  connection: SqlConnection,
  days: ForecastDay[]
): Promise<void> {
  const rows = days.map((day) => ({ ...day, isCached: true }));
  await connection.runAsync('UPDATE forecast_days SET isCached = 0 WHERE isCached = 1', []);
  await upsertRows(connection, 'forecast_days', rows);
}
