import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import type { SqlConnection, SqlDriver } from '../../src/storage/database';

export interface SqlJsDriver extends SqlDriver {
  /** Returns the content of the database file. Call it outside a transaction. */
  exportBytes(): Uint8Array;
  executedStatements: string[];
}

const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

// Synchronous instantiation needs no event loop turn, so it also completes under fake timers.
const sqlJsPromise = initSqlJs({
  instantiateWasm: (imports, onInstantiated) => {
    const wasmBytes = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
    onInstantiated(new WebAssembly.Instance(new WebAssembly.Module(wasmBytes), imports));
  },
});

/** Real SQLite in memory. Opening again without closing models a relaunch of the app. */
export function createSqlJsDriver(initialBytes?: Uint8Array): SqlJsDriver {
  const executedStatements: string[] = [];
  let fileBytes = initialBytes;
  let openDatabase = null;

  function closeDatabase() {
    // Discards an open transaction. SAVEPOINT makes ROLLBACK valid when there is none.
    openDatabase.exec('SAVEPOINT before_close; ROLLBACK');
    fileBytes = openDatabase.export();
    openDatabase.close();
    openDatabase = null;
  }

  function executeStatement(sql, parameters) {
    executedStatements.push(sql);
    const statement = openDatabase.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const connection: SqlConnection = {
    execAsync: async (sql) => {
      executedStatements.push(sql);
      openDatabase.exec(sql);
    },
    runAsync: async (sql, parameters) => executeStatement(sql, parameters),
    getAllAsync: async (sql, parameters) => executeStatement(sql, parameters),
    closeAsync: async () => closeDatabase(),
  };

  async function openConnection() {
    const { Database } = await sqlJsPromise;
    if (openDatabase) closeDatabase();
    // sql.js writes into the array that it receives, so it gets a copy.
    openDatabase = new Database(fileBytes && Uint8Array.from(fileBytes));
    return connection;
  }

  /** Rejects in the same two cases as deleteDatabaseAsync of expo-sqlite. */
  async function deleteFile() {
    if (openDatabase) throw new Error('Cannot delete the database file: a connection is open');
    if (!fileBytes) throw new Error('Cannot delete the database file: it does not exist');
    fileBytes = undefined;
  }

  function exportBytes() {
    if (!openDatabase) return fileBytes ?? new Uint8Array();
    // export() reopens the connection, which resets its pragmas.
    const restoreStatements = CONNECTION_PRAGMAS.map((name) => {
      const [[value]] = openDatabase.exec(`PRAGMA ${name}`)[0].values;
      return `PRAGMA ${name} = ${value}`;
    });
    const bytes = openDatabase.export();
    openDatabase.exec(restoreStatements.join(';'));
    return bytes;
  }

  return { openConnection, deleteFile, exportBytes, executedStatements };
}
