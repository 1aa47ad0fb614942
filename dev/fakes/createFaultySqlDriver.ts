import type { SqlConnection, SqlDriver } from '../../src/storage/database';
import type { DevSettings, DevSettingsStore } from '../devSettings';
import { waitForDuration } from './simulateRequest';

const SLOW_COMMIT_MS = 2_000;

const WRITE_KEYWORD_PATTERN = /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP|VACUUM)\b/;

/** Wraps driver and injects the current databaseFault. Reads are never affected. */
export function createFaultySqlDriver(
  settingsStore: DevSettingsStore,
  driver: SqlDriver
): SqlDriver {
  function hasFault(fault: DevSettings['databaseFault']): boolean {
    return settingsStore.getState().databaseFault === fault;
  }

  function throwIfWriteFails(sql: string): void {
    if (hasFault('failingWrites') && WRITE_KEYWORD_PATTERN.test(sql)) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      execAsync: async (sql) => {
        throwIfWriteFails(sql);
        if (sql === 'COMMIT' && hasFault('slowWrites')) await waitForDuration(SLOW_COMMIT_MS);
        return connection.execAsync(sql);
      },
      runAsync: async (sql, parameters) => {
        throwIfWriteFails(sql);
        return connection.runAsync(sql, parameters);
      },
      getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
      closeAsync: () => connection.closeAsync(),
    };
  }

  return {
    openConnection: async () => {
      if (hasFault('failingOpen')) throw new Error('SQLITE_CANTOPEN: unable to open database file');
      return wrapConnection(await driver.openConnection());
    },
    deleteFile: async () => {
      if (hasFault('failingWrites')) throw new Error('Unable to delete the database file');
      return driver.deleteFile();
    },
  };
}
