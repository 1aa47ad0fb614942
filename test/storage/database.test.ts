import { createDatabase } from '../../src/storage/database';
import { insertRows } from '../../src/storage/writeRows';
import { createSqlJsDriver } from '../fakes/createSqlJsDriver';
import { countRows, queryRows } from '../support/readDatabase';

let database;

beforeEach(async () => {
  database = createDatabase(createSqlJsDriver());
  await queryRows(database, 'CREATE TABLE items (name TEXT NOT NULL)');
});

function insertNames(names) {
  return database.runTransaction(async (connection) => {
    for (const name of names) await insertRows(connection, 'items', [{ name }]);
  });
}

describe('runTransaction', () => {
  it('commits a transaction that overlaps one that fails', async () => {
    await Promise.allSettled([insertNames(['first', null]), insertNames(['second'])]);

    expect(await queryRows(database, 'SELECT name FROM items')).toEqual([{ name: 'second' }]);
  });

  it('rejects with the error of the task', async () => {
    await expect(insertNames([null])).rejects.toThrow('NOT NULL constraint failed');
  });

  it('rejects with the error of a full disk, after which SQLite rolls back by itself', async () => {
    await queryRows(database, 'PRAGMA max_page_count = 2');

    await expect(insertNames(['a'.repeat(100_000)])).rejects.toThrow('database or disk is full');
  });
});

it('inserts more values than SQLite binds in one statement', async () => {
  const rows = Array(33_000).fill({ name: 'item' });

  await database.runTransaction((connection) => insertRows(connection, 'items', rows));

  expect(await countRows(database)).toEqual({ items: 33_000 });
});
