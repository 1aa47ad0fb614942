import { createDatabase } from '../../src/storage/database';
import { prepareDatabase } from '../../src/storage/prepareDatabase';
import { createFailingSqlDriver } from '../fakes/createFailingSqlDriver';
import { createSqlJsDriver } from '../fakes/createSqlJsDriver';
import { launchStore } from '../support/launchStore';
import { countRows, queryRows, readTables } from '../support/readDatabase';
import { createFixtureDriver } from './createFixtureDriver';

const readSchema = (database) => queryRows(database, 'SELECT sql FROM sqlite_schema ORDER BY name');

describe('prepareDatabase', () => {
  it.each([
    ['user_version', 1],
    ['foreign_keys', 1],
    ['secure_delete', 1],
  ])('sets %s to %i', async (pragma, expectedValue) => {
    const database = createDatabase(createSqlJsDriver());

    await prepareDatabase(database);

    expect(await queryRows(database, `PRAGMA ${pragma}`)).toEqual([{ [pragma]: expectedValue }]);
  });

  it.each(['CREATE TABLE', 'user_version =', 'COMMIT'])(
    'rolls back a migration that fails at %s',
    async (failingSql) => {
      const driver = createFailingSqlDriver();
      const database = createDatabase(driver);
      driver.failWrite((sql) => sql.includes(failingSql));

      await expect(prepareDatabase(database)).rejects.toThrow('SQLITE_IOERR');

      expect(await readSchema(database)).toEqual([]);
      expect(await queryRows(database, 'PRAGMA user_version')).toEqual([{ user_version: 0 }]);
    }
  );
});

describe('a database of schema 1', () => {
  let app;

  beforeEach(async () => {
    app = await launchStore({
      sqlDriver: await createFixtureDriver(1),
      place: null,
      forecastFault: 'unreachable',
      purchaseOutcome: 'unreachable',
    });
  });

  it('has rows in every table', async () => {
    const database = createDatabase(await createFixtureDriver(1));

    expect(Object.keys(await countRows(database))).toEqual(Object.keys(await readTables(database)));
  });

  it('keeps every row', async () => {
    const originalTables = await readTables(createDatabase(await createFixtureDriver(1)));

    expect(await readTables(app.services.database)).toMatchObject(originalTables);
  });

  it('ends with the schema of a new installation', async () => {
    const { services } = await launchStore();

    expect(await readSchema(app.services.database)).toEqual(await readSchema(services.database));
  });

  it('keeps the settings and the Pro unlock', () => {
    expect(app.getGarden().settings).toEqual({
      units: 'fahrenheit',
      locationMode: 'device',
      place: { placeName: 'Portland, Oregon', latitude: 45.52, longitude: -122.68, distanceKm: 6 },
      putOutTime: '08:30',
      bringInTime: '19:00',
      frostAlerts: true,
      heatAlerts: false,
      reminders: true,
      isPro: true,
      purchaseRef: 'purchase-1',
    });
  });

  it('keeps each plant with its moves', () => {
    expect(app.getGarden().plants).toMatchObject([
      {
        plant: { name: "Tomato 'Gardener's Delight'", currentDay: 4, isColdDamaged: true },
        move: { minutesOutside: 180, timerStartedAt: Date.parse('2027-05-11T07:00:00-07:00') },
        unmarkedMove: { date: '2027-05-10', outcome: 'pending' },
      },
      { plant: { name: 'バジル', status: 'complete', toleranceOffset: -1 }, move: null },
    ]);
  });

  it('keeps the cached and the entered weather', () => {
    expect(app.getGarden().weatherByDate).toMatchObject({
      '2027-05-11': { source: 'forecast', lowC: 13 },
      '2027-05-12': { source: 'manual', lowC: -1.5, isStorm: true },
    });
  });

  it('keeps the history', async () => {
    expect(await app.actions.readHistory('tomato')).toMatchObject({
      leafLogs: [{ condition: 'coldDamaged', note: 'Purple edges' }],
      notes: [{ text: 'Potted on 🌱' }],
      stageEvents: [{ kind: 'advanced' }, { kind: 'started' }],
    });
  });
});
