import type { WeatherEntry } from '../../domain/types/weather';
import type { SqlConnection } from '../database';
import { insertRows, type StoredRow } from '../writeRows';

export async function readWeatherEntries(connection: SqlConnection): Promise<WeatherEntry[]> {
  const rows = await connection.getAllAsync<StoredRow<WeatherEntry>>(
    'SELECT * FROM weather_entries ORDER BY rowid',
    []
  );
  return rows.map((row) => ({
    ...row,
    isStorm: Boolean(row.isStorm),
    isLowConfirmed: Boolean(row.isLowConfirmed),
    isHighConfirmed: Boolean(row.isHighConfirmed),
  }));
}

export async function replaceWeatherEntries(
  connection: SqlConnection,
  entries: WeatherEntry[]
): Promise<void> {
  const rows = entries.map((entry) => ({ ...entry }));
  await connection.runAsync('DELETE FROM weather_entries', []);
  await insertRows(connection, 'weather_entries', rows);
}
