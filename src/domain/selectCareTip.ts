import type { DailyMove } from './types/move';
import type { Origin, Plant } from './types/plant';
import type { Conditions } from './types/weather';
import { classifyWind } from './weatherForm';
import { isNightTooCold } from './weatherRules';

const EARLY_DAY_COUNT = 2;
const LATE_DAY_COUNT = 2;

export type CareTip =
  | `origin.${Origin}`
  | 'heat'
  | 'indoors'
  | 'shelter'
  | 'breeze'
  | 'pestCheck'
  | 'leafDrop'
  | 'quarantine'
  | 'windowGlass'
  | 'windowTurn'
  | 'transplant'
  | 'watering';

function selectBringInTip(plant: Plant, move: DailyMove): CareTip {
  return move.pathDay <= plant.pathLength / 2 ? 'pestCheck' : 'leafDrop';
}

/** Returns the most relevant tip: severe weather first, then move type, origin and stage. */
export function selectCareTip(
  plant: Plant,
  move: DailyMove,
  weather: Conditions | undefined
): CareTip {
  const isEarly = move.pathDay <= EARLY_DAY_COUNT;
  const isLate = move.pathDay > plant.pathLength - LATE_DAY_COUNT;
  const isOutside = move.minutesOutside > 0;
  const wind = weather ? classifyWind(weather) : 'calm';

  if (move.reason.code === 'heat') return 'heat';
  if (plant.moveType === 'windowChange') {
    if (!isEarly) return 'windowTurn';
    return plant.origin === 'shipped' ? 'quarantine' : 'windowGlass';
  }
  if (isOutside && wind === 'strong') return 'shelter';
  if (plant.moveType === 'bringIn') return selectBringInTip(plant, move);
  if (plant.moveType === 'newArrival' && isEarly) return 'quarantine';
  if (!isOutside) return 'indoors';
  if (isEarly) return `origin.${plant.origin}`;
  if (isLate && weather && !isNightTooCold(plant, weather)) return 'transplant';
  return wind === 'breezy' ? 'breeze' : 'watering';
}
