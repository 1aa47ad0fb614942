import type { ReactElement } from 'react';
import { MoveSummary } from '../../components/move/MoveSummary';
import { CompletionCard } from '../../components/plant/CompletionCard';
import { Button } from '../../components/ui/Button';
import { useDoubleTapGuard } from '../../components/ui/useDoubleTapGuard';
import { canStartTimer, getTimer } from '../../domain/exposureTimer';
import { isMarkable } from '../../domain/moveOutcome';
import type { PlantState } from '../../domain/types/garden';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { translate } from '../../i18n/translate';
import { selectForecastStatus } from '../../store/selectors';
import { useMoveCommands } from '../shared/useMoveCommands';
import { useMoveNotice } from '../shared/useMoveNotice';

interface Props {
  state: PlantState;
  isReadOnly: boolean;
}

export function TodayMoveSection({ state, isReadOnly }: Props): ReactElement {
  const { plant, move } = state;
  const { cancelTimers } = useActions();
  const { putOut, markDone, undoOutcome } = useMoveCommands();
  const forecastStatus = usePlanner(selectForecastStatus);
  const notice = useMoveNotice(state);
  const guardTap = useDoubleTapGuard();
  const canPutOut = canStartTimer(move);

  const buttons = !isReadOnly && move && (
    <>
      {canPutOut && (
        <Button
          icon="timer-outline"
          label={translate(plant.moveType === 'windowChange' ? 'timer.startWindow' : 'timer.start')}
          onPress={() => guardTap(() => putOut([state]))}
        />
      )}
      {isMarkable(move) && (
        <Button
          icon="checkmark"
          variant={canPutOut ? 'secondary' : 'primary'}
          label={translate('detail.done')}
          onPress={() => guardTap(() => markDone([state]))}
        />
      )}
      {getTimer(move) && (
        <Button
          variant="text"
          label={translate('timer.cancel')}
          onPress={() => guardTap(() => cancelTimers([plant.id]))}
        />
      )}
      {move.outcome !== 'pending' && (
        <Button
          icon="arrow-undo-outline"
          variant="secondary"
          label={translate(move.outcome === 'done' ? 'detail.undoDone' : 'detail.undoSkip')}
          onPress={() => guardTap(() => undoOutcome([state]))}
        />
      )}
    </>
  );

  if (plant.completedDate) {
    return (
      <CompletionCard state={state} completedDate={plant.completedDate}>
        {notice}
        {buttons}
      </CompletionCard>
    );
  }
  return (
    <MoveSummary state={state} forecastStatus={forecastStatus} isReadOnly={isReadOnly}>
      {notice}
      {buttons}
    </MoveSummary>
  );
}
