import type { LocalDate } from '../../domain/dates';
import type { DailyMove, Reason } from '../../domain/types/move';
import type { SqlConnection } from '../database';
import { type StoredRow, upsertRows } from '../writeRows';

type MoveRow = StoredRow<Omit<DailyMove, 'reason'>> & { reason: string };

function parseMoveRow(row: MoveRow): DailyMove {
  return {
    ...row,
    bringInTonight: Boolean(row.bringInTonight),
    paused: Boolean(row.paused),
    hasStressLog: Boolean(row.hasStressLog),
    reason: JSON.parse(row.reason) as Reason,
  };
}

/** Reads each plant's move on the date in the plant's dateColumn. */
export async function readMovesByPlantId(
  connection: SqlConnection,
  dateColumn: 'openDate' | 'unmarkedDate'
): Promise<Map<string, DailyMove>> {
  // CROSS JOIN fixes plants as the outer loop, so that past moves are not scanned.
  const rows = await connection.getAllAsync<MoveRow>(
    `SELECT daily_moves.* FROM plants CROSS JOIN daily_moves
     ON daily_moves.plantId = plants.id AND daily_moves.date = plants.${dateColumn}`,
    []
  );
  return new Map(rows.map((row) => [row.plantId, parseMoveRow(row)]));
}

/**
 * Reads the plant's latest non-zero minutes, limited to those of its latest done move. Damage that
 * is logged in the morning comes from that move, not from today's longer, pending one.
 */
export async function readRecoveryBaseMinutes(
  connection: SqlConnection,
  plantId: string
): Promise<number | null> {
  const moves = await connection.getAllAsync<Pick<DailyMove, 'minutesOutside' | 'outcome'>>(
    `SELECT minutesOutside, outcome FROM daily_moves
     WHERE plantId = ? AND minutesOutside > 0 ORDER BY date DESC`,
    [plantId]
  );
  if (moves.length === 0) return null;
  const latestDoneMove = moves.find(({ outcome }) => outcome === 'done');
  return Math.min(moves[0].minutesOutside, latestDoneMove?.minutesOutside ?? Infinity);
}

export function saveMoves(connection: SqlConnection, moves: DailyMove[]): Promise<void> {
  const rows = moves.map((move) => ({ ...move, reason: JSON.stringify(move.reason) }));
  return upsertRows(connection, 'daily_moves', rows);
}

export async function deleteMovesFromDate(
  connection: SqlConnection,
  plantId: string,
  firstDate: LocalDate
): Promise<void> {
  await connection.runAsync('DELETE FROM daily_moves WHERE plantId = ? AND date >= ?', [
    plantId,
    firstDate,
  ]);
}
