import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../storage/database';

const DATABASE_NAME = 'sunstep.db';

export function createDeviceSqlDriver(): SqlDriver {
  return {
    openConnection: () => openDatabaseAsync(DATABASE_NAME),
    deleteFile: () => deleteDatabaseAsync(DATABASE_NAME),
  };
}
