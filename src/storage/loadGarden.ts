import type { Garden } from '../domain/types/garden';
import type { Database } from './database';
import { readForecastCache } from './repositories/forecastRepository';
import { readPlantStates } from './repositories/plantRepository';
import { readSettings } from './repositories/settingsRepository';
import { readWeatherEntries } from './repositories/weatherEntryRepository';

/** Fills emptyGarden with the stored data. It reads no history, in a fixed number of queries. */
export function loadGarden(database: Database, emptyGarden: Garden): Promise<Garden> {
  return database.runExclusive(async (connection) => ({
    ...emptyGarden,
    settings: (await readSettings(connection)) ?? emptyGarden.settings,
    plants: await readPlantStates(connection),
    forecastDays: await readForecastCache(connection),
    weatherEntries: await readWeatherEntries(connection),
  }));
}
