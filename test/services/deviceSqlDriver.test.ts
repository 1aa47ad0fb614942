import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createDeviceSqlDriver } from '../../src/services/deviceSqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

it('opens sunstep.db with the default options', async () => {
  await createDeviceSqlDriver().openConnection();

  expect(openDatabaseAsync.mock.calls).toEqual([['sunstep.db']]);
});

it('deletes sunstep.db', async () => {
  await createDeviceSqlDriver().deleteFile();

  expect(deleteDatabaseAsync.mock.calls).toEqual([['sunstep.db']]);
});
