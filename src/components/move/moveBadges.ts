import type { PlantState } from '../../domain/types/garden';
import type { DailyMove, Exposure } from '../../domain/types/move';
import type { MoveType } from '../../domain/types/plant';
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

/** Returns the exposure and bring-in badges. */
export function getMoveBadges({ plant, move }: PlantState): BadgeProps[] {
  return move ? [getExposureBadge(move.exposure, plant.moveType), getBringInBadge(move)] : [];
}

export function getStatusBadges({ plant, move }: PlantState, isReadOnly: boolean): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (move?.paused) badges.push(getPausedBadge(move));
  if (isReadOnly)
    badges.push({ icon: 'lock-closed', tone: 'neutral', label: translate('move.readOnly') });
  if (move && plant.status === 'complete') {
    badges.push({ icon: 'ribbon', tone: 'primary', label: translate('move.complete') });
  }
  return badges;
}
