import type { Database, SqlConnection } from './database';
import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
  }
}

async function runMigrations(connection: SqlConnection, version: number): Promise<void> {
  for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Configures the connection and migrates the schema. A newer schema is rejected unmodified. */
export async function prepareDatabase(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.runExclusive((connection) =>
    connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', [])
  );
  if (version > MIGRATIONS.length) throw new NewerSchemaError(version);

  // These pragmas have no effect inside a transaction.
  await database.runExclusive((connection) =>
    connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON'
    )
  );
  if (version < MIGRATIONS.length) {
    await database.runTransaction((connection) => runMigrations(connection, version));
  }
}

/** Drops every table and creates an empty schema, in one transaction. */
export function resetDatabase(database: Database): Promise<void> {
  return database.runTransaction(async (connection) => {
    // Reverse creation order drops each table before the tables that it references.
    const tables = await connection.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC",
      []
    );
    for (const { name } of tables) await connection.execAsync(`DROP TABLE "${name}"`);
    await runMigrations(connection, 0);
  });
}

/** Rewrites the file and empties the write-ahead log, so that deleted content is unreadable. */
export function purgeDeletedContent(database: Database): Promise<void> {
  return database.runExclusive((connection) =>
    connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')
  );
}
