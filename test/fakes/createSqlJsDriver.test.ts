import { createSqlJsDriver } from './createSqlJsDriver';

const SELECT_ROWS = 'SELECT * FROM item';
const EXPECTED_ROWS = [{ name: 'トマト 🍅', is_active: 1 }];

async function openPopulatedDatabase() {
  const driver = createSqlJsDriver();
  const connection = await driver.openConnection();
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON'
  );
  await connection.execAsync('CREATE TABLE item (name TEXT NOT NULL, is_active INTEGER)');
  await connection.runAsync('INSERT INTO item VALUES (?, ?)', ['トマト 🍅', true]);
  return { driver, connection };
}

beforeEach(() => jest.useFakeTimers());

it('keeps rows after close and reopen', async () => {
  const { driver, connection } = await openPopulatedDatabase();
  await connection.closeAsync();

  const reopened = await driver.openConnection();

  expect(await reopened.getAllAsync(SELECT_ROWS, [])).toEqual(EXPECTED_ROWS);
});

it('resets foreign_keys on reopen', async () => {
  const { driver } = await openPopulatedDatabase();

  const reopened = await driver.openConnection();

  expect(await reopened.getAllAsync('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 0 }]);
});

it('discards an uncommitted transaction on reopen', async () => {
  const { driver, connection } = await openPopulatedDatabase();
  await connection.execAsync('BEGIN; DELETE FROM item');

  const reopened = await driver.openConnection();

  expect(await reopened.getAllAsync(SELECT_ROWS, [])).toEqual(EXPECTED_ROWS);
});

it('opens the bytes that another driver exported', async () => {
  const { driver } = await openPopulatedDatabase();

  const copy = await createSqlJsDriver(driver.exportBytes()).openConnection();

  expect(await copy.getAllAsync(SELECT_ROWS, [])).toEqual(EXPECTED_ROWS);
});

it.each(['foreign_keys', 'secure_delete'])('keeps %s enabled after an export', async (name) => {
  const { driver, connection } = await openPopulatedDatabase();

  driver.exportBytes();

  expect(await connection.getAllAsync(`PRAGMA ${name}`, [])).toEqual([{ [name]: 1 }]);
});

it('opens an empty database after deleteFile', async () => {
  const { driver, connection } = await openPopulatedDatabase();
  await connection.closeAsync();
  await driver.deleteFile();

  const reopened = await driver.openConnection();

  await expect(reopened.getAllAsync(SELECT_ROWS, [])).rejects.toThrow('no such table');
});

it('rejects deleteFile while a connection is open', async () => {
  const { driver } = await openPopulatedDatabase();

  await expect(driver.deleteFile()).rejects.toThrow('a connection is open');
});

it('logs statements in execution order', async () => {
  const driver = createSqlJsDriver();
  const connection = await driver.openConnection();

  await connection.execAsync('BEGIN');
  await connection.getAllAsync('SELECT ?', [1]);

  expect(driver.executedStatements).toEqual(['BEGIN', 'SELECT ?']);
});
