import { cancelTimer, startTimer } from '../../domain/exposureTimer';
import { setOutcome } from '../../domain/moveOutcome';
import type { Outcome } from '../../domain/types/move';
import { confirmUnmarkedMove, dismissUnmarkedMove } from '../../domain/unmarkedMove';
import type { ActionContext } from '../createActionContext';
import type { NotificationActions } from './notificationActions';

/** Each action leaves a plant unchanged when it does not apply to that plant's move. */
export interface MoveActions {
  setOutcome(plantIds: string[], outcome: Outcome): Promise<boolean>;
  /** Also requests notification permission if it was never requested. */
  startTimers(plantIds: string[]): Promise<boolean>;
  cancelTimers(plantIds: string[]): Promise<boolean>;
  answerUnmarkedMoves(plantIds: string[], wasDone: boolean): Promise<boolean>;
}

export function createMoveActions(
  { store, runPlantAction }: ActionContext,
  { requestNotificationPermission }: NotificationActions
): MoveActions {
  async function startTimers(plantIds: string[]): Promise<boolean> {
    const isSaved = await runPlantAction(plantIds, (state, _garden, now) => startTimer(state, now));
    if (isSaved && store.getState().notificationPermission === 'undetermined') {
      void requestNotificationPermission();
    }
    return isSaved;
  }

  return {
    setOutcome: (plantIds, outcome) =>
      runPlantAction(plantIds, (state) => setOutcome(state, outcome)),
    startTimers,
    cancelTimers: (plantIds) => runPlantAction(plantIds, cancelTimer),
    answerUnmarkedMoves: (plantIds, wasDone) =>
      runPlantAction(plantIds, wasDone ? confirmUnmarkedMove : dismissUnmarkedMove),
  };
}
