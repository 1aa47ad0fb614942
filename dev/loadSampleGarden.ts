import { listDates, type LocalDate } from '../src/domain/dates';
import { findPlantPreset } from '../src/domain/searchPlantPresets';
import { suggestPlantTraits } from '../src/domain/suggestPlantTraits';
import type { PlantDetails } from '../src/domain/types/plant';
import type { Services } from '../src/services/types';
import { createPlannerStore, type PlannerStore } from '../src/store/createPlannerStore';
import { getToday } from '../src/store/getToday';
import { selectMarkablePlants } from '../src/store/selectors';
import { DEFAULT_DEV_SETTINGS, type DevSettingsStore } from './devSettings';
import { moveClockTo } from './moveClock';

/** The history covers 28 April to 11 May, which becomes today. */
const DAY_COUNT = 14;
const FROST_DAY_INDEX = 8;
const LOG_DAY_INDEX = 11;

const SAMPLE_PLANTS: { name: string; dayIndex: number; overrides?: Partial<PlantDetails> }[] = [
  { name: 'Lettuce', dayIndex: 0 },
  { name: 'Tomato', dayIndex: 7 },
  { name: 'Zinnia', dayIndex: 9 },
  { name: 'Snake plant', dayIndex: 11 },
  { name: 'Lemon', dayIndex: 11, overrides: { moveType: 'newArrival', origin: 'shipped' } },
  { name: 'Basil', dayIndex: 13 },
];

export const SAMPLE_PLANT_COUNT = SAMPLE_PLANTS.length;

interface SampleDay {
  date: LocalDate;
  dayIndex: number;
  latitude: number;
}

/** Repeats SAMPLE_PLANTS with numbered names when plantCount exceeds their number. */
async function addPlantsOfDay(
  store: PlannerStore,
  day: SampleDay,
  plantCount: number
): Promise<void> {
  for (let index = 0; index < plantCount; index += 1) {
    const { name, dayIndex, overrides } = SAMPLE_PLANTS[index % SAMPLE_PLANT_COUNT];
    if (dayIndex !== day.dayIndex) continue;
    const copyNumber = Math.floor(index / SAMPLE_PLANT_COUNT) + 1;
    await store.actions.addPlant({
      ...suggestPlantTraits(findPlantPreset(name), day.date, day.latitude),
      ...overrides,
      name: copyNumber === 1 ? name : `${name} ${copyNumber}`,
      startDate: day.date,
    });
  }
}

async function addLogsAndNotes({ getState, actions }: PlannerStore): Promise<void> {
  const [, tomatoId, zinniaId] = getState().garden.plants.map(({ plant }) => plant.id);
  await actions.addLeafLog(tomatoId, 'healthy', 'Stems feel sturdier.');
  await actions.addNote(tomatoId, 'Sungold, sown 20 March. Goes in the bed by the fence.');
  await actions.addLeafLog(zinniaId, 'scorched', 'Two leaves have brown edges.');
}

/** Replaces all data with a Pro garden in spring, by running two weeks of real actions. */
export async function loadSampleGarden(
  services: Services,
  settingsStore: DevSettingsStore,
  plantCount: number
): Promise<void> {
  settingsStore.setState({ ...DEFAULT_DEV_SETTINGS, notificationPermission: 'granted' });
  const dates = listDates(`${getToday(services.clock).slice(0, 4)}-04-28`, DAY_COUNT);
  const [place] = await services.placeSearch.searchPlaces('Portland, Oregon');
  const store = createPlannerStore(services);
  const { actions } = store;
  await actions.deleteAllData();
  await actions.launchApp();
  await actions.selectPlace(place, null);
  await actions.purchasePro();

  for (const [dayIndex, date] of dates.entries()) {
    moveClockTo(settingsStore, services.clock, { date, time: '07:40' });
    settingsStore.setState({ forecast: dayIndex === FROST_DAY_INDEX ? 'frost' : 'table' });
    await actions.refreshForecast();
    await addPlantsOfDay(store, { date, dayIndex, latitude: place.latitude }, plantCount);
    if (dayIndex === LOG_DAY_INDEX) await addLogsAndNotes(store);
    if (dayIndex < DAY_COUNT - 1) {
      const plantIds = selectMarkablePlants(store.getState()).map(({ plant }) => plant.id);
      await actions.setOutcome(plantIds, 'done');
    }
  }
  await actions.syncNotifications();
}
