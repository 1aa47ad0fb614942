import type { DailyMove } from '../domain/types/move';
import type { MoveType } from '../domain/types/plant';
import type { Units } from '../domain/types/settings';
import { formatDate } from './formatDates';
import { formatDegrees, formatTemperature, formatWind } from './formatUnits';
import { translate } from './translate';

function formatBrightEffect(move: DailyMove, moveType: MoveType): string {
  if (moveType === 'windowChange') return translate('reason.brightEffect.window');
  const isShadedStart = move.exposure === 'shade' && moveType !== 'bringIn';
  return translate(isShadedStart ? 'reason.brightEffect.shade' : 'reason.brightEffect.outside');
}

/** Returns the reason line, in 120 characters at most. */
export function formatReason(move: DailyMove, moveType: MoveType, units: Units): string {
  const { reason } = move;
  const variant = 'isTypical' in reason && reason.isTypical ? 'typical' : 'actual';

  if ('temperatureC' in reason) {
    return translate(`reason.${reason.code}.${variant}`, {
      temperature: formatTemperature(reason.temperatureC, units),
      degrees: formatDegrees(reason.temperatureC, units),
      month: formatDate(move.date, 'month'),
    });
  }
  switch (reason.code) {
    case 'bright':
      return translate(`reason.${reason.isClear ? 'clear' : 'strongSun'}.${variant}`, {
        uvIndex: Math.round(reason.uvIndex),
        effect: formatBrightEffect(move, moveType),
      });
    case 'overcast':
      return translate(`reason.overcast.${variant}`);
    case 'wind':
      return translate(`reason.wind.${variant}`, { wind: formatWind(reason.windKmh, units) });
    case 'recovery':
      return translate(move.minutesOutside === 0 ? 'reason.recoveryRest' : 'reason.recovery');
    default:
      return translate(`reason.${reason.code}`);
  }
}
