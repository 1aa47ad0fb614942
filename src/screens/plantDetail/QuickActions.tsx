import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '../../components/ui/ActionTile';
import { isMarkable } from '../../domain/moveOutcome';
import { isArchived } from '../../domain/plantStatus';
import type { PlantState } from '../../domain/types/garden';
import { usePlanner } from '../../hooks/usePlanner';
import { translate } from '../../i18n/translate';
import { selectIsPro } from '../../store/selectors';
import { spacing } from '../../theme/metrics';
import { useAppNavigation } from '../routes';
import { useMoveCommands } from '../shared/useMoveCommands';

interface Props {
  state: PlantState;
}

export function QuickActions({ state }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { skipDay } = useMoveCommands();
  const isPro = usePlanner(selectIsPro);

  function openProScreen(route: 'LeafLog' | 'Note'): void {
    if (isPro) navigation.navigate(route, { plantId: state.plant.id });
    else navigation.navigate('Paywall');
  }

  return (
    <View style={styles.row}>
      {state.plant.status !== 'complete' && (
        <ActionTile
          icon="play-skip-forward-outline"
          label={translate('detail.skip')}
          isDisabled={!isMarkable(state.move)}
          onPress={() => skipDay([state])}
        />
      )}
      {!isArchived(state) && (
        <ActionTile
          icon="leaf-outline"
          label={translate('detail.logLeaves')}
          onPress={() => openProScreen('LeafLog')}
        />
      )}
      <ActionTile
        icon="document-text-outline"
        label={translate('detail.addNote')}
        onPress={() => openProScreen('Note')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
