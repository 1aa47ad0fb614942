import type { SqlConnection, SqlValue } from './database';

/** Entity as SQLite returns it, with booleans as 0 and 1. */
export type StoredRow<Entity> = {
  [Column in keyof Entity]: Entity[Column] extends boolean ? number : Entity[Column];
};

/** The keys are column names. All rows of one call have the same keys. */
type Row = Record<string, SqlValue>;

// Keeps the widest table below SQLite's limit of 32,766 bound parameters.
const MAX_ROWS_PER_STATEMENT = 500;

async function writeRows(
  connection: SqlConnection,
  table: string,
  rows: Row[],
  conflictClause: string
): Promise<void> {
  for (let index = 0; index < rows.length; index += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + MAX_ROWS_PER_STATEMENT);
    const columns = Object.keys(batch[0]);
    const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
    const placeholders = batch.map(() => rowPlaceholders).join(', ');
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${placeholders} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column]))
    );
  }
}

export function insertRows(connection: SqlConnection, table: string, rows: Row[]): Promise<void> {
  return writeRows(connection, table, rows, '');
}

/** Inserts rows, and updates those whose id exists. */
export function upsertRows(connection: SqlConnection, table: string, rows: Row[]): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
  return writeRows(connection, table, rows, conflictClause);
}
