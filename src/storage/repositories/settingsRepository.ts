import type { Settings } from '../../domain/types/settings';
import type { SqlConnection } from '../database';
import { type StoredRow, upsertRows } from '../writeRows';

type SettingsRow = StoredRow<Omit<Settings, 'place'>> & { distanceKm: number | null } & (
    { placeName: string; lat: number; lon: number } | { placeName: null; lat: null; lon: null }
  );

/** Resolves to null before the first save. */
export async function readSettings(connection: SqlConnection): Promise<Settings | null> {
  const [row] = await connection.getAllAsync<SettingsRow>('SELECT * FROM settings', []);
  if (!row) return null;

  const { placeName, lat, lon, distanceKm } = row;
  return {
    units: row.units,
    locationMode: row.locationMode,
    place: placeName === null ? null : { placeName, latitude: lat, longitude: lon, distanceKm },
    putOutTime: row.putOutTime,
    bringInTime: row.bringInTime,
    frostAlerts: Boolean(row.frostAlerts),
    heatAlerts: Boolean(row.heatAlerts),
    reminders: Boolean(row.reminders),
    isPro: Boolean(row.isPro),
    purchaseRef: row.purchaseRef,
  };
}

export function saveSettings(
  connection: SqlConnection,
  { place, ...columns }: Settings
): Promise<void> {
  const row = {
    id: 1,
    ...columns,
    placeName: place?.placeName ?? null,
    lat: place?.latitude ?? null,
    lon: place?.longitude ?? null,
    distanceKm: place?.distanceKm ?? null,
  };
  return upsertRows(connection, 'settings', [row]);
}
