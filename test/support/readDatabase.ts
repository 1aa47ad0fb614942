import type { Database, SqlValue } from '../../src/storage/database';

type Row = Record<string, SqlValue>;

export function queryRows(database: Database, sql: string) {
  return database.runExclusive((connection) => connection.getAllAsync<Row>(sql, []));
}

/** Returns every row, by table name. */
export async function readTables(database: Database) {
  const tables = await queryRows(database, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rowsByTable: Record<string, Row[]> = {};
  for (const { name } of tables) {
    rowsByTable[String(name)] = await queryRows(database, `SELECT * FROM ${name} ORDER BY rowid`);
  }
  return rowsByTable;
}

/** Returns the row count of each table that has rows. */
export async function countRows(database: Database) {
  return Object.fromEntries(
    Object.entries(await readTables(database))
      .filter(([, rows]) => rows.length > 0)
      .map(([name, rows]) => [name, rows.length])
  );
}
