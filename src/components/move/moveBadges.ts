import type { PlantState } from '../../domain/types/garden';
import type { DailyMove, Exposure } from '../../domain/types/move';
import type { MoveType } from '../../domain/types/plant';
import type { ForecastStatus } from '../../domain/types/weather';
import { translate } from '../../i18n/translate';
import type { BadgeProps } from '../ui/Badge';

const EXPOSURE_STYLES: Record<Exposure, Omit<BadgeProps, 'label'>> = {
  sun: { icon: 'sunny', tone: 'sun' },
  partial: { icon: 'partly-sunny', tone: 'partial' },
  shade: { icon: 'umbrella', tone: 'shade' },
  indoors: { icon: 'home', tone: 'neutral' },
};

export function getExposureBadge(exposure: Exposure, moveType: MoveType): BadgeProps {
  const isWindowSun = moveType === 'windowChange' && exposure === 'sun';
  return {
    ...EXPOSURE_STYLES[exposure],
    label: translate(`exposure.${isWindowSun ? 'window' : exposure}`),
  };
}

export function getBringInBadge({ bringInTonight }: DailyMove): BadgeProps {
  return bringInTonight
    ? { icon: 'moon', tone: 'cold', label: translate('move.bringInYes') }
    : { icon: 'moon-outline', tone: 'neutral', label: translate('move.bringInNo') };
}

export function getPausedBadge({ reason }: DailyMove): BadgeProps {
  return {
    icon: 'pause',
    tone: reason.code === 'heat' ? 'danger' : 'cold',
    label: translate('move.paused'),
  };
}

/** Returns the badge of a move that does not happen today, or null. */
export function getHoldBadge(move: DailyMove | null): BadgeProps | null {
  if (move?.paused) return getPausedBadge(move);
  if (move?.outcome !== 'skipped') return null;
  return { icon: 'play-skip-forward', tone: 'neutral', label: translate('move.skipped') };
}

export function getAdviceBadges(move: DailyMove, moveType: MoveType): BadgeProps[] {
  return [getExposureBadge(move.exposure, moveType), getBringInBadge(move)];
}

/** Returns every badge of the current move, with any hold badge first. */
export function getMoveBadges(
  { plant, move }: PlantState,
  forecastStatus: ForecastStatus,
  isReadOnly: boolean
): BadgeProps[] {
  if (!move || forecastStatus === 'loading') return [];

  const holdBadge = getHoldBadge(move);
  const badges = holdBadge ? [holdBadge] : [];
  if (isReadOnly) {
    badges.push({ icon: 'lock-closed', tone: 'neutral', label: translate('move.readOnly') });
  }
  if (plant.status === 'complete') {
    badges.push({ icon: 'ribbon', tone: 'primary', label: translate('move.complete') });
  }
  return [...badges, ...getAdviceBadges(move, plant.moveType)];
}
