import { TOLERANCE_STEP_PCT } from '../domain/calculateMinutes';
import type { StageEvent } from '../domain/types/history';
import type { PauseCode } from '../domain/types/move';
import { translate } from './translate';

function formatToleranceOffset(toleranceOffset: number): string {
  if (toleranceOffset === 0) return translate('stageEvent.toleranceReset');
  const key = toleranceOffset < 0 ? 'stageEvent.toleranceLowered' : 'stageEvent.toleranceRaised';
  return translate(key, { percent: Math.abs(toleranceOffset) * TOLERANCE_STEP_PCT });
}

export function formatStageEvent({ kind, detail }: StageEvent): string {
  if (kind === 'paused') return translate(`stageEvent.paused.${detail as PauseCode}`);
  if (kind === 'toleranceChanged') return formatToleranceOffset(Number(detail));
  return translate(`stageEvent.${kind}`, { day: detail });
}
