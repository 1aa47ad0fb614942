import { type ReactElement, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { NoPlantsCard } from '../components/plant/NoPlantsCard';
import { Card } from '../components/ui/Card';
import { LinkRow } from '../components/ui/LinkRow';
import { isInAftercare } from '../domain/aftercare';
import { canAddPlant } from '../domain/freeLimit';
import { useActions, usePlanner } from '../hooks/usePlanner';
import { useDisplay } from '../i18n/DisplayContext';
import { translate } from '../i18n/translate';
import { selectCompletedPlants, selectTodayPlants } from '../store/selectors';
import { useTheme } from '../theme/useTheme';
import type { ScreenProps } from './routes';
import { PlantList } from './shared/PlantList';
import { TodayHeader } from './today/TodayHeader';
import { TodayOverview } from './today/TodayOverview';

export function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactElement {
  const { colors } = useTheme();
  const { today } = useDisplay();
  const { refreshForecast } = useActions();
  const isAddAllowed = usePlanner((state) => canAddPlant(state.garden));
  const completedPlants = usePlanner(useShallow(selectCompletedPlants));
  const aftercareCount = completedPlants.filter((state) => isInAftercare(state, today)).length;
  const [isPulled, setIsPulled] = useState(false);

  async function handlePull(): Promise<void> {
    setIsPulled(true);
    await refreshForecast();
    setIsPulled(false);
  }

  function handleAddPlant(): void {
    if (isAddAllowed) navigation.navigate('AddPlant');
    else navigation.navigate('Paywall');
  }

  const completedLink = (
    <Card>
      <LinkRow
        icon="ribbon-outline"
        title={translate('today.completedPlants')}
        subtitle={
          aftercareCount > 0
            ? translate('today.watchedPlants', { count: aftercareCount })
            : undefined
        }
        onPress={() => navigation.navigate('CompletedPlants')}
      />
    </Card>
  );

  return (
    <>
      <TodayHeader
        onOpenSettings={() => navigation.navigate('Settings')}
        onAddPlant={handleAddPlant}
      />
      <PlantList
        selectPlants={selectTodayPlants}
        emptyState={
          <NoPlantsCard hasCompletedPlants={completedPlants.length > 0} onAdd={handleAddPlant} />
        }
        ListHeaderComponent={TodayOverview}
        ListFooterComponent={completedPlants.length > 0 ? completedLink : null}
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={handlePull}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </>
  );
}
