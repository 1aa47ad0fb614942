import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/ui/Button';
import { usePlanner } from '../../hooks/usePlanner';
import { translate } from '../../i18n/translate';
import {
  selectHasSeveralMoves,
  selectMarkablePlants,
  selectPlantsToPutOut,
} from '../../store/selectors';
import { spacing } from '../../theme/metrics';
import { useMoveCommands } from '../shared/useMoveCommands';

/** The buttons stay, disabled, once they have been used, so that the cards do not shift. */
export function BulkActions(): ReactElement | null {
  const { putOut, markDone } = useMoveCommands();
  const hasSeveralMoves = usePlanner(selectHasSeveralMoves);
  const plantsToPutOut = usePlanner(useShallow(selectPlantsToPutOut));
  const markablePlants = usePlanner(useShallow(selectMarkablePlants));
  if (!hasSeveralMoves) return null;

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        isSmall
        icon="timer-outline"
        label={translate('today.putAllOut')}
        isDisabled={plantsToPutOut.length === 0}
        onPress={() => putOut(plantsToPutOut)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        isSmall
        icon="checkmark-done"
        label={translate('today.markAllDone')}
        isDisabled={markablePlants.length === 0}
        onPress={() => markDone(markablePlants)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
