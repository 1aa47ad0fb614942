import { MINUTE_STEP } from './calculateMinutes';
import { addStageEvent } from './stageEvents';
import type { PlantState, PlantUpdate } from './types/garden';
import type { HistoryChange, LeafCondition, NewLeafLog } from './types/history';
import type { Plant } from './types/plant';

const MAX_TOLERANCE_OFFSET = 2;
const HEALTHY_LOG_STREAK = 3;
const RECOVERY_CAP_PCT = 90;

function isStressCondition(condition: LeafCondition): boolean {
  return condition === 'pale' || condition === 'scorched' || condition === 'wilted';
}

function applyHealthyLog(plant: Plant): Plant {
  const healthyLogCount = plant.healthyLogCount + 1;
  if (healthyLogCount < HEALTHY_LOG_STREAK) return { ...plant, healthyLogCount };
  const toleranceOffset = Math.min(plant.toleranceOffset + 1, MAX_TOLERANCE_OFFSET);
  return { ...plant, healthyLogCount: 0, toleranceOffset };
}

/** A new stress log never raises an existing cap. */
function calculateRecoveryCap(plant: Plant, baseMinutes: number | null): number | null {
  if (baseMinutes === null) return plant.recoveryCapMinutes;
  const stepCount = Math.floor((baseMinutes * RECOVERY_CAP_PCT) / (100 * MINUTE_STEP));
  return Math.min(stepCount * MINUTE_STEP, plant.recoveryCapMinutes ?? Infinity);
}

function applyCondition(
  plant: Plant,
  { condition, date }: NewLeafLog,
  baseMinutes: number | null
): Plant {
  if (condition === 'healthy') return applyHealthyLog(plant);
  if (condition === 'coldDamaged') {
    return { ...plant, healthyLogCount: 0, isColdDamaged: true, coldDamageDate: date };
  }
  return {
    ...plant,
    healthyLogCount: 0,
    toleranceOffset: Math.max(plant.toleranceOffset - 1, -MAX_TOLERANCE_OFFSET),
    recoveryCapMinutes: calculateRecoveryCap(plant, baseMinutes),
  };
}

/** The recovery cap is calculated from baseMinutes, which is null when no move had minutes. */
export function applyLeafLog(
  state: PlantState,
  leafLog: NewLeafLog,
  baseMinutes: number | null
): PlantUpdate {
  const plant = applyCondition(state.plant, leafLog, baseMinutes);
  const isStressLog = isStressCondition(leafLog.condition);
  const move = state.move && isStressLog ? { ...state.move, hasStressLog: true } : state.move;

  const history: HistoryChange[] = [{ type: 'addLeafLog', leafLog }];
  if (plant.toleranceOffset !== state.plant.toleranceOffset) {
    // The openDate of a completed plant no longer advances, so it can precede leafLog.date.
    const plantOnLogDate = { ...plant, openDate: leafLog.date };
    history.push(addStageEvent(plantOnLogDate, 'toleranceChanged', String(plant.toleranceOffset)));
  }
  return { state: { ...state, plant, move }, history };
}
