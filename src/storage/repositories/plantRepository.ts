import type { LocalDate } from '../../domain/dates';
import type { PlantState } from '../../domain/types/garden';
import type { Plant } from '../../domain/types/plant';
import type { SqlConnection } from '../database';
import { type StoredRow, upsertRows } from '../writeRows';
import { readMovesByPlantId } from './moveRepository';

type PlantRow = StoredRow<Plant> & { sequence: number; unmarkedDate: LocalDate | null };

/** Reads every plant with its current moves in three queries, in creation order. */
export async function readPlantStates(connection: SqlConnection): Promise<PlantState[]> {
  const rows = await connection.getAllAsync<PlantRow>('SELECT * FROM plants ORDER BY sequence', []);
  const openMoves = await readMovesByPlantId(connection, 'openDate');
  const unmarkedMoves = await readMovesByPlantId(connection, 'unmarkedDate');

  return rows.map(({ sequence, unmarkedDate, ...columns }) => ({
    plant: { ...columns, isColdDamaged: Boolean(columns.isColdDamaged) },
    move: openMoves.get(columns.id) ?? null,
    unmarkedMove: unmarkedMoves.get(columns.id) ?? null,
  }));
}

export function savePlants(connection: SqlConnection, states: PlantState[]): Promise<void> {
  const rows = states.map(({ plant, unmarkedMove }) => ({
    ...plant,
    unmarkedDate: unmarkedMove?.date ?? null,
  }));
  return upsertRows(connection, 'plants', rows);
}

/** Foreign keys also delete the plant's moves, logs, notes and events. */
export async function deletePlant(connection: SqlConnection, plantId: string): Promise<void> {
  await connection.runAsync('DELETE FROM plants WHERE id = ?', [plantId]);
}
