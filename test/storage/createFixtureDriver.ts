import { readFileSync } from 'node:fs';
import { createSqlJsDriver } from '../fakes/createSqlJsDriver';

/** Returns a driver whose file was written at schemaVersion. */
export async function createFixtureDriver(schemaVersion: number) {
  const fixturePath = require.resolve(`./fixtures/schema-${schemaVersion}.sql`);
  const driver = createSqlJsDriver();
  const connection = await driver.openConnection();
  await connection.execAsync(readFileSync(fixturePath, 'utf8'));
  await connection.closeAsync();
  return driver;
}
