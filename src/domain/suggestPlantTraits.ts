import { getMonthNumber, type LocalDate } from './dates';
import type { MoveType, Origin, PlantDetails, PlantPreset } from './types/plant';

export type PlantTraits = Omit<PlantDetails, 'name' | 'startDate'>;

const TROPIC_LATITUDE = 23.5;
const NORTHERN_AUTUMN_MONTHS = [9, 10, 11];
const SOUTHERN_AUTUMN_MONTHS = [3, 4, 5];

const CAUTIOUS_TRAITS: PlantTraits = {
  illustration: 'seedling',
  lightTolerance: 'low',
  frostSensitivity: 'tender',
  moveType: 'setOut',
  origin: 'growLight',
};

function isAutumn(date: LocalDate, latitude: number): boolean {
  if (Math.abs(latitude) < TROPIC_LATITUDE) return false;
  const autumnMonths = latitude > 0 ? NORTHERN_AUTUMN_MONTHS : SOUTHERN_AUTUMN_MONTHS;
  return autumnMonths.includes(getMonthNumber(date));
}

function suggestMoveType(preset: PlantPreset, date: LocalDate, latitude: number): MoveType {
  if (preset.kind === 'houseplant') return 'windowChange';
  const overwintersIndoors =
    preset.kind === 'patio' || (preset.kind === 'herb' && preset.frostSensitivity !== 'hardy');
  return overwintersIndoors && isAutumn(date, latitude) ? 'bringIn' : 'setOut';
}

function suggestOrigin({ kind }: PlantPreset, moveType: MoveType): Origin {
  if (moveType === 'bringIn') return 'outdoors';
  return kind === 'houseplant' || kind === 'patio' ? 'windowsill' : 'growLight';
}

/** Returns the form values for preset, or the most cautious values when preset is null. */
export function suggestPlantTraits(
  preset: PlantPreset | null,
  date: LocalDate,
  latitude: number
): PlantTraits {
  if (!preset) return CAUTIOUS_TRAITS;
  const { illustration, lightTolerance, frostSensitivity } = preset;
  const moveType = suggestMoveType(preset, date, latitude);
  return {
    illustration,
    lightTolerance,
    frostSensitivity,
    moveType,
    origin: suggestOrigin(preset, moveType),
  };
}
