import type { PlantState } from '../domain/types/garden';
import type { Plant } from '../domain/types/plant';
import type { ForecastStatus } from '../domain/types/weather';
import type { Display } from './DisplayContext';
import { formatCalendarDate } from './formatDates';
import { formatDuration, formatSpokenDuration } from './formatDuration';
import { formatReason } from './formatReason';
import { translate } from './translate';

export interface MoveDescription {
  /** The duration, or the state that stands in its place. */
  headline: string;
  spokenHeadline: string;
  /** Follows a duration, such as "outside · done". Null when headline is not a duration. */
  qualifier: string | null;
  explanation: string;
}

function describeState(headline: string, explanation: string): MoveDescription {
  return { headline, spokenHeadline: headline, qualifier: null, explanation };
}

export function formatPathDay(plant: Plant): string {
  return translate('move.dayOfPath', { day: plant.currentDay, pathLength: plant.pathLength });
}

export function describeMove(
  { plant, move }: PlantState,
  forecastStatus: ForecastStatus,
  { today, units }: Display
): MoveDescription {
  if (!move) {
    const date = formatCalendarDate(plant.completedDate ?? plant.startDate, today);
    return plant.completedDate
      ? describeState(translate('move.complete'), translate('move.completedOn', { date }))
      : describeState(translate('move.startsOn', { date }), translate('move.startsLater'));
  }

  const explanation = formatReason(move, plant.moveType, units);
  if (move.reason.code === 'noForecast' && move.outcome !== 'done') {
    return forecastStatus === 'waiting' || forecastStatus === 'unavailable'
      ? describeState(translate(`move.${forecastStatus}`), explanation)
      : describeState(translate('move.loading'), translate('move.loadingMessage'));
  }

  const qualifiers = [
    translate(plant.moveType === 'windowChange' ? 'move.inBrightSpot' : 'move.outside'),
  ];
  if (move.outcome !== 'pending') qualifiers.push(translate(`move.outcome.${move.outcome}`));
  return {
    headline: formatDuration(move.minutesOutside),
    spokenHeadline: `${formatSpokenDuration(move.minutesOutside)} ${qualifiers.join(', ')}`,
    qualifier: qualifiers.join(' · '),
    explanation,
  };
}
