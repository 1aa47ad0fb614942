import { addCalendarDays, type LocalDate } from '../src/domain/dates';
import { listPlantIds } from '../src/domain/plantLists';
import { findPlantPreset } from '../src/domain/searchPlantPresets';
import { suggestPlantTraits } from '../src/domain/suggestPlantTraits';
import type { PlantDetails } from '../src/domain/types/plant';
import type { Services } from '../src/services/types';
import { createPlannerStore, type PlannerStore } from '../src/store/createPlannerStore';
import { getToday } from '../src/store/getToday';
import { selectMarkablePlants } from '../src/store/selectors';
import { DEFAULT_DEV_SETTINGS, type DevSettingsStore } from './devSettings';
import { moveClockTo } from './moveClock';
import type { SampleGarden, SamplePlant } from './sampleGardens';

function buildDetails(sample: SamplePlant, startDate: LocalDate, latitude: number): PlantDetails {
  const traits = suggestPlantTraits(findPlantPreset(sample.presetName), startDate, latitude);
  return { ...traits, name: sample.presetName, startDate, ...sample.overrides };
}

async function addLogsAndNotes(
  { getState, actions }: PlannerStore,
  { presetName, overrides, leafLogs = [], notes = [] }: SamplePlant,
  daysAgo: number
): Promise<void> {
  const name = overrides?.name ?? presetName;
  const plantId = getState().garden.plants.find(({ plant }) => plant.name === name)?.plant.id;
  if (plantId === undefined) return;
  for (const leafLog of leafLogs.filter((entry) => entry.daysAgo === daysAgo)) {
    await actions.addLeafLog(plantId, leafLog.condition, leafLog.note);
  }
  for (const note of notes.filter((entry) => entry.daysAgo === daysAgo)) {
    await actions.addNote(plantId, note.text);
  }
}

/** Replaces all data by running each day's real actions, and leaves the clock at 11 May, 07:40. */
export async function loadSampleGarden(
  services: Services,
  settingsStore: DevSettingsStore,
  { isPro, plants, frostDaysAgo }: SampleGarden
): Promise<void> {
  settingsStore.setState({ ...DEFAULT_DEV_SETTINGS, notificationPermission: 'granted' });
  const lastDate = `${getToday(services.clock).slice(0, 4)}-05-11`;
  const [place] = await services.placeSearch.searchPlaces('Portland, Oregon');
  const store = createPlannerStore(services);
  const { actions } = store;
  await actions.deleteAllData();
  await actions.launchApp();
  await actions.selectPlace(place, null);
  if (isPro) await actions.purchasePro();

  const maxDaysAgo = Math.max(0, ...plants.map((plant) => plant.addedDaysAgo));
  for (let daysAgo = maxDaysAgo; daysAgo >= 0; daysAgo -= 1) {
    const date = addCalendarDays(lastDate, -daysAgo);
    moveClockTo(settingsStore, services.clock, { date, time: '07:40' });
    settingsStore.setState({ forecast: daysAgo === frostDaysAgo ? 'frost' : 'table' });
    await actions.refreshForecast();
    for (const plant of plants) {
      if (plant.addedDaysAgo === daysAgo) {
        await actions.addPlant(buildDetails(plant, date, place.latitude));
      }
      await addLogsAndNotes(store, plant, daysAgo);
    }
    if (daysAgo > 0) {
      const plantIds = listPlantIds(selectMarkablePlants(store.getState()));
      await actions.setOutcome(plantIds, 'done');
    }
  }
  await actions.syncNotifications();
}
