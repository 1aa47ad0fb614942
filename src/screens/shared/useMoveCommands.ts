import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { hideToast, showSuccessToast } from '../../components/ui/toasts';
import { listPlantIds } from '../../domain/plantLists';
import type { PlantState } from '../../domain/types/garden';
import { useActions } from '../../hooks/usePlanner';
import { translate, type TranslationKey } from '../../i18n/translate';

type MoveCommand = (states: PlantState[]) => Promise<void>;

interface MoveCommands {
  markDone: MoveCommand;
  skipDay: MoveCommand;
  undoOutcome: MoveCommand;
  putOut: MoveCommand;
}

function describePlants(key: TranslationKey, states: PlantState[]): string {
  return translate(key, { count: states.length, name: states[0].plant.name });
}

/** The daily actions with their feedback: a haptic, and a toast that offers one undo. */
export function useMoveCommands(): MoveCommands {
  const { setOutcome, startTimers, cancelTimers } = useActions();

  async function undoOutcome(states: PlantState[]): Promise<void> {
    hideToast();
    await setOutcome(listPlantIds(states), 'pending');
  }

  async function markDone(states: PlantState[]): Promise<void> {
    if (!(await setOutcome(listPlantIds(states), 'done'))) return;
    showSuccessToast(describePlants('today.markedDone', states), () => undoOutcome(states));
    await impactAsync(ImpactFeedbackStyle.Light);
  }

  async function skipDay(states: PlantState[]): Promise<void> {
    if (!(await setOutcome(listPlantIds(states), 'skipped'))) return;
    showSuccessToast(describePlants('detail.skipped', states), () => undoOutcome(states));
  }

  async function putOut(states: PlantState[]): Promise<void> {
    const plantIds = listPlantIds(states);
    if (!(await startTimers(plantIds))) return;
    showSuccessToast(describePlants('today.timersStarted', states), () => cancelTimers(plantIds));
  }

  return { markDone, skipDay, undoOutcome, putOut };
}
