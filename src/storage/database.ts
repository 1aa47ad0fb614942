import { Mutex } from 'async-mutex';

export type SqlValue = string | number | boolean | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. Booleans bind as 0 and 1. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqlDriver {
  openConnection(): Promise<SqlConnection>;
  deleteFile(): Promise<void>;
}

type SqlTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** Serializes all access, because overlapping transactions on one connection roll each other back. */
export interface Database {
  /** Runs task outside a transaction. */
  runExclusive<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Commits when task resolves and rolls back when it rejects. */
  runTransaction(task: SqlTask<void>): Promise<void>;
  /** Deletes the database file. The next task opens an empty database. */
  deleteFile(): Promise<void>;
}

export function createDatabase(driver: SqlDriver): Database {
  const mutex = new Mutex();
  let openConnection: SqlConnection | null = null;

  function runExclusive<Result>(task: SqlTask<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      openConnection ??= await driver.openConnection();
      return task(openConnection);
    });
  }

  function runTransaction(task: SqlTask<void>): Promise<void> {
    return runExclusive(async (connection) => {
      await connection.execAsync('BEGIN');
      try {
        await task(connection);
        await connection.execAsync('COMMIT');
      } catch (error) {
        // SQLite rolls back by itself on a full disk. SAVEPOINT keeps ROLLBACK valid in that case.
        await connection.execAsync('SAVEPOINT before_rollback; ROLLBACK');
        throw error;
      }
    });
  }

  function deleteFile(): Promise<void> {
    return mutex.runExclusive(async () => {
      await openConnection?.closeAsync();
      openConnection = null;
      await driver.deleteFile();
    });
  }

  return { runExclusive, runTransaction, deleteFile };
}
