import { calculateDailyMove } from '../../src/domain/calculateDailyMove';
import { createEmptyGarden } from '../../src/domain/createEmptyGarden';
import { type Instant, listDates, type LocalDate } from '../../src/domain/dates';
import { PATHS, PLAN_DAY_COUNT } from '../../src/domain/paths';
import { recalculateGarden } from '../../src/domain/recalculateGarden';
import type { Garden, PlantState } from '../../src/domain/types/garden';
import type { DailyMove } from '../../src/domain/types/move';
import type { Plant, PlantDetails } from '../../src/domain/types/plant';
import type { SavedPlace, Settings } from '../../src/domain/types/settings';
import type {
  ForecastDay,
  MergedWeather,
  WeatherByDate,
  WeatherEntry,
  WeatherValues,
} from '../../src/domain/types/weather';

export const TODAY: LocalDate = '2027-05-14';
export const NOW: Instant = Date.parse('2027-05-14T08:00:00Z');

const POSITION = { latitude: 51.51, longitude: -0.13 };
export const SAVED_PLACE: SavedPlace = {
  ...POSITION,
  placeName: 'London, United Kingdom',
  distanceKm: null,
};

/** Triggers no modifier, pause or bring-in threshold, even with the margin on a typical low. */
const MILD_VALUES: WeatherValues = {
  highC: 20,
  lowC: 15,
  maxWindKmh: 10,
  cloudPct: 50,
  uvIndexMax: 4,
  sunshineSec: 25_000,
};

export function buildPlantDetails(overrides: Partial<PlantDetails> = {}): PlantDetails {
  return {
    name: 'Tomato',
    illustration: 'fruiting',
    lightTolerance: 'high',
    origin: 'growLight',
    frostSensitivity: 'tender',
    moveType: 'setOut',
    startDate: TODAY,
    ...overrides,
  };
}

/** id defaults to the lower-case name, and pathLength follows moveType. */
export function buildPlant(overrides: Partial<Plant> = {}): Plant {
  const details = buildPlantDetails(overrides);
  return {
    id: details.name.toLowerCase(),
    currentDay: 1,
    pathLength: PATHS[details.moveType].length,
    status: 'active',
    toleranceOffset: 0,
    heldDayCount: 0,
    healthyLogCount: 0,
    recoveryCapMinutes: null,
    isColdDamaged: false,
    coldDamageDate: null,
    openDate: TODAY,
    completedDate: null,
    aftercareEndDate: null,
    createdAt: NOW,
    updatedAt: NOW,
    ...details,
  };
}

export function buildWeather(overrides: Partial<MergedWeather> = {}): MergedWeather {
  return {
    ...MILD_VALUES,
    date: TODAY,
    source: 'forecast',
    forecastId: null,
    updatedAt: NOW,
    ...overrides,
  };
}

/** Returns 7 dates from TODAY. overridesByIndex[0] applies to TODAY, and so on. */
export function buildWeatherByDate(overridesByIndex: Partial<MergedWeather>[] = []): WeatherByDate {
  return Object.fromEntries(
    listDates(TODAY, PLAN_DAY_COUNT).map((date, index) => [
      date,
      buildWeather({ date, ...overridesByIndex[index] }),
    ])
  );
}

/** Returns 7 equal cache rows, from overrides.date or TODAY. */
export function buildForecastDays(overrides: Partial<ForecastDay> = {}): ForecastDay[] {
  return listDates(overrides.date ?? TODAY, PLAN_DAY_COUNT).map((date) => ({
    ...MILD_VALUES,
    ...POSITION,
    id: `${POSITION.latitude},${POSITION.longitude}:${date}`,
    source: 'forecast',
    fetchedAt: NOW,
    ...overrides,
    date,
  }));
}

export function buildWeatherEntry(overrides: Partial<WeatherEntry> = {}): WeatherEntry {
  return {
    ...MILD_VALUES,
    ...POSITION,
    date: TODAY,
    isStorm: false,
    isLowConfirmed: true,
    isHighConfirmed: true,
    enteredAt: NOW,
    ...overrides,
  };
}

/** Returns the pending move of plant in mild weather. */
export function buildMove(
  overrides: Partial<DailyMove> = {},
  plant: Plant = buildPlant()
): DailyMove {
  return {
    ...calculateDailyMove(plant, buildWeather()),
    id: `${plant.id}:${plant.openDate}`,
    plantId: plant.id,
    date: plant.openDate,
    pathDay: plant.currentDay,
    forecastId: null,
    outcome: 'pending',
    hasStressLog: false,
    timerStartedAt: null,
    ...overrides,
  };
}

/** A moveOverrides of null gives a state without a move. */
export function buildPlantState(
  plantOverrides: Partial<Plant> = {},
  moveOverrides: Partial<DailyMove> | null = {}
): PlantState {
  const plant = buildPlant(plantOverrides);
  return { plant, move: moveOverrides && buildMove(moveOverrides, plant), unmarkedMove: null };
}

/** Returns a plant that was completed on the date before TODAY and is in aftercare. */
export function buildCompletedPlantState(overrides: Partial<Plant> = {}): PlantState {
  return buildPlantState(
    {
      startDate: '2027-05-04',
      currentDay: 10,
      status: 'complete',
      completedDate: '2027-05-13',
      aftercareEndDate: '2027-05-27',
      ...overrides,
    },
    null
  );
}

interface GardenOverrides extends Partial<Omit<Garden, 'settings' | 'weatherByDate'>> {
  settings?: Partial<Settings>;
}

/** Returns a free garden with a place and a mild forecast. Weather and moves are derived at NOW. */
export function buildGarden({ settings, ...overrides }: GardenOverrides = {}): Garden {
  const emptyGarden = createEmptyGarden(TODAY, 'celsius');
  const garden: Garden = {
    ...emptyGarden,
    settings: { ...emptyGarden.settings, place: SAVED_PLACE, ...settings },
    forecastDays: buildForecastDays({ date: overrides.today }),
    ...overrides,
  };
  return recalculateGarden(garden, NOW).garden;
}
