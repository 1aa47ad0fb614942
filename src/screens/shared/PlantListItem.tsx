import { memo, type ReactElement } from 'react';
import { PlantCard } from '../../components/plant/PlantCard';
import { usePlanner } from '../../hooks/usePlanner';
import { useIsReadOnly, usePlantState } from '../../hooks/usePlantState';
import { selectForecastStatus } from '../../store/selectors';
import { useAppNavigation } from '../routes';
import { useMoveCommands } from './useMoveCommands';
import { useMoveNotice } from './useMoveNotice';

interface Props {
  plantId: string;
}

/** Subscribes to one plant, so that a change to another plant does not render this card. */
export const PlantListItem = memo(function PlantListItem({ plantId }: Props): ReactElement {
  const navigation = useAppNavigation();
  const state = usePlantState(plantId);
  const isReadOnly = useIsReadOnly(state.plant);
  const forecastStatus = usePlanner(selectForecastStatus);
  const notice = useMoveNotice(state);
  const { markDone, undoOutcome } = useMoveCommands();

  return (
    <PlantCard
      state={state}
      forecastStatus={forecastStatus}
      isReadOnly={isReadOnly}
      notice={notice}
      onOpen={() => navigation.navigate('PlantDetail', { plantId })}
      onDoneChange={(isDone) => (isDone ? markDone([state]) : undoOutcome([state]))}
    />
  );
});
