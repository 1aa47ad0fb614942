import { createSqlJsDriver, type SqlJsDriver } from './createSqlJsDriver';

export interface FailingSqlDriver extends SqlJsDriver {
  /** Rejects the first write that matches. writeIndex counts from 0 at this call. */
  failWrite(isMatch: (sql: string, writeIndex: number) => boolean): void;
}

/** Real SQLite that can reject one write. Each execAsync and runAsync call counts as a write. */
export function createFailingSqlDriver(): FailingSqlDriver {
  const driver = createSqlJsDriver();
  let isFailingWrite = null;
  let writeIndex = 0;

  function wrapWrite(runWrite) {
    return async (sql, parameters) => {
      if (isFailingWrite?.(sql, writeIndex++)) {
        isFailingWrite = null;
        throw new Error('SQLITE_IOERR: disk I/O error');
      }
      return runWrite(sql, parameters);
    };
  }

  return {
    ...driver,
    openConnection: async () => {
      const connection = await driver.openConnection();
      const { execAsync, runAsync } = connection;
      return { ...connection, execAsync: wrapWrite(execAsync), runAsync: wrapWrite(runAsync) };
    },
    failWrite: (isMatch) => {
      isFailingWrite = isMatch;
      writeIndex = 0;
    },
  };
}
