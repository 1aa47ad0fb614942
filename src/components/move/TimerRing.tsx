import type { ReactElement } from 'react';
import { MINUTE_MS } from '../../domain/dates';
import type { ExposureTimer } from '../../domain/exposureTimer';
import type { Illustration } from '../../domain/types/plant';
import { formatDuration } from '../../i18n/formatDuration';
import { translate } from '../../i18n/translate';
import { MoveRing } from './MoveRing';
import { useRemainingMinutes } from './useRemainingMinutes';

// Draws a dot on the ring as soon as the timer starts.
const MIN_PROGRESS = 0.001;

interface Props {
  timer: ExposureTimer;
  illustration: Illustration;
}

export function TimerRing({ timer, illustration }: Props): ReactElement {
  const totalMinutes = (timer.endsAt - timer.startedAt) / MINUTE_MS;
  const remainingMinutes = Math.min(useRemainingMinutes(timer.endsAt), totalMinutes);

  if (remainingMinutes <= 0) {
    return (
      <MoveRing
        illustration={illustration}
        progress={1}
        headline={translate('timer.timeIsUp')}
        caption={translate('timer.elapsedOver', {
          duration: formatDuration(Math.abs(remainingMinutes)),
        })}
        isOverdue
      />
    );
  }
  return (
    <MoveRing
      illustration={illustration}
      progress={Math.max(1 - remainingMinutes / totalMinutes, MIN_PROGRESS)}
      headline={formatDuration(remainingMinutes)}
      caption={translate('timer.remaining', { duration: formatDuration(totalMinutes) })}
    />
  );
}
