import type { ReactElement } from 'react';
import type { ExposureTimer } from '../../domain/exposureTimer';
import type { MoveType } from '../../domain/types/plant';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatTime } from '../../i18n/formatDates';
import { translate, type TranslationKey } from '../../i18n/translate';
import type { TextVariant } from '../../theme/typography';
import { IconLine } from '../ui/IconLine';
import { useRemainingMinutes } from './useRemainingMinutes';

interface Props {
  timer: ExposureTimer;
  moveType: MoveType;
  variant: TextVariant;
}

function selectTextKey({ timer, moveType }: Props, isOverdue: boolean): TranslationKey {
  if (timer.endsAt === timer.startedAt) return 'timer.interrupted';
  if (isOverdue) return 'timer.overdue';
  return moveType === 'windowChange' ? 'timer.returnAtWindow' : 'timer.returnAt';
}

export function TimerLine(props: Props): ReactElement {
  const { toLocalDateTime, uses24HourClock } = useDisplay();
  const isOverdue = useRemainingMinutes(props.timer.endsAt) <= 0;
  const time = formatTime(toLocalDateTime(props.timer.endsAt).time, uses24HourClock);
  return (
    <IconLine
      icon={isOverdue ? 'alarm' : 'timer-outline'}
      color={isOverdue ? 'danger' : 'primary'}
      variant={props.variant}
      text={translate(selectTextKey(props, isOverdue), { time })}
    />
  );
}
