import { createTestEnvironment } from '../../support/createTestEnvironment';

async function createDatabaseWithFault(databaseFault) {
  const { services, devSettings } = createTestEnvironment();
  await services.database.runExclusive((connection) =>
    connection.execAsync('CREATE TABLE item (id)')
  );
  devSettings.setState({ databaseFault });
  return services.database;
}

const insertRow = (connection) => connection.runAsync('INSERT INTO item VALUES (?)', [1]);
const selectRows = (connection) => connection.getAllAsync('SELECT * FROM item', []);

beforeEach(() => jest.useFakeTimers());

it('writes when there is no fault', async () => {
  const database = await createDatabaseWithFault('none');

  await database.runTransaction(insertRow);

  expect(await database.runExclusive(selectRows)).toEqual([{ id: 1 }]);
});

describe('failingWrites', () => {
  let database;

  beforeEach(async () => {
    database = await createDatabaseWithFault('failingWrites');
  });

  it('rejects a write', async () => {
    await expect(database.runTransaction(insertRow)).rejects.toThrow('SQLITE_FULL');
  });

  it('rejects a schema change', async () => {
    const dropTable = (connection) => connection.execAsync('DROP TABLE item');

    await expect(database.runTransaction(dropTable)).rejects.toThrow('SQLITE_FULL');
  });

  it('rejects deleteFile', async () => {
    await expect(database.deleteFile()).rejects.toThrow('Unable to delete');
  });

  it('allows a read', async () => {
    expect(await database.runExclusive(selectRows)).toEqual([]);
  });
});

it('delays a transaction by 2 seconds under slowWrites', async () => {
  const database = await createDatabaseWithFault('slowWrites');
  const startedAt = Date.now();

  const durationMs = database.runTransaction(insertRow).then(() => Date.now() - startedAt);
  await jest.runAllTimersAsync();

  expect(await durationMs).toBe(2_000);
});

it('rejects the first task under failingOpen', async () => {
  const { database } = createTestEnvironment({ databaseFault: 'failingOpen' }).services;

  await expect(database.runExclusive(selectRows)).rejects.toThrow('SQLITE_CANTOPEN');
});
