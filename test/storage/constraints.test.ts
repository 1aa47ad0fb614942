import { createDatabase } from '../../src/storage/database';
import { prepareDatabase } from '../../src/storage/prepareDatabase';
import { queryRows } from '../support/readDatabase';
import { createFixtureDriver } from './createFixtureDriver';

async function runStatement(sql) {
  const database = createDatabase(await createFixtureDriver(1));
  await prepareDatabase(database);
  await queryRows(database, sql);
}

describe('the schema', () => {
  it.each([
    ['settings', 'id = 2'],
    ['settings', "units = 'kelvin'"],
    ['settings', 'lat = 91'],
    ['settings', 'lon = NULL'],
    ['settings', "putOutTime = '9:00'"],
    ['settings', "putOutTime = '24:00'"],
    ['settings', "bringInTime = '25:00'"],
    ['plants', "name = ''"],
    ['plants', "name = printf('%.41c', 'a')"],
    ['plants', 'currentDay = 0'],
    ['plants', 'currentDay = pathLength + 1'],
    ['plants', 'toleranceOffset = 3'],
    ['plants', 'toleranceOffset = -3'],
    ['plants', 'heldDayCount = 3'],
    ['plants', "moveType = 'repot'"],
    ['plants', "frostSensitivity = 'unknown'"],
    ['plants', "startDate = '11/05/2027'"],
    ['plants', "openDate = '11/05/2027'"],
    ['plants', "status = 'complete', completedDate = NULL"],
    ['forecast_days', 'lowC = highC + 1'],
    ['forecast_days', 'cloudPct = 101'],
    ['weather_entries', 'lowC = -61'],
    ['weather_entries', 'highC = 61'],
    ['weather_entries', 'lowC = highC + 1'],
    ['daily_moves', 'minutesOutside = -15'],
    ['daily_moves', "outcome = 'missed'"],
    ['daily_moves', "reason = 'not JSON'"],
    ['leaf_logs', "condition = 'spotted'"],
    ['leaf_logs', "note = printf('%.281c', 'a')"],
    ['notes', "text = ''"],
    ['notes', "text = printf('%.1001c', 'a')"],
    ['stage_events', "kind = 'watered'"],
  ])('rejects %s with %s', async (table, assignment) => {
    await expect(runStatement(`UPDATE ${table} SET ${assignment}`)).rejects.toThrow('CHECK');
  });

  it.each(['daily_moves', 'leaf_logs', 'notes', 'stage_events'])(
    'rejects %s of a plant that does not exist',
    async (table) => {
      const sql = `UPDATE ${table} SET plantId = 'missing' WHERE rowid = 1`;

      await expect(runStatement(sql)).rejects.toThrow('FOREIGN KEY');
    }
  );

  it('rejects two moves for one plant and date', async () => {
    const sql = "UPDATE daily_moves SET date = '2027-05-11'";

    await expect(runStatement(sql)).rejects.toThrow('UNIQUE');
  });

  it('rejects a value of the wrong type', async () => {
    await expect(runStatement('UPDATE plants SET currentDay = 1.5')).rejects.toThrow('REAL value');
  });
});
