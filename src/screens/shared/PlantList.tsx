import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { listPlantIds } from '../../domain/plantLists';
import type { PlantState } from '../../domain/types/garden';
import { usePlanner } from '../../hooks/usePlanner';
import type { PlannerState } from '../../store/plannerState';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { PlantListItem } from './PlantListItem';

const CELL_PADDING = spacing.md / 2;
const TOAST_CLEARANCE = 80;

interface Props extends Pick<
  FlatListProps<string>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'refreshControl'
> {
  selectPlants(state: PlannerState): PlantState[];
  emptyState: ReactElement;
}

/** A virtualized list of plant cards, in two columns on a wide screen. */
export function PlantList({ selectPlants, emptyState, ...listProps }: Props): ReactElement {
  const plantIds = usePlanner(useShallow((state) => listPlantIds(selectPlants(state))));
  const { columnCount } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <FlatList
      {...listProps}
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={plantIds}
      keyExtractor={(plantId) => plantId}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <PlantListItem plantId={item} />
        </View>
      )}
      initialNumToRender={5}
      windowSize={7}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponentStyle={styles.cell}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + TOAST_CLEARANCE }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
