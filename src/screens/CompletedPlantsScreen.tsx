import type { ReactElement } from 'react';
import { EmptyState } from '../components/ui/EmptyState';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { translate } from '../i18n/translate';
import { selectCompletedPlants } from '../store/selectors';
import type { ScreenProps } from './routes';
import { PlantList } from './shared/PlantList';

export function CompletedPlantsScreen({
  navigation,
}: ScreenProps<'CompletedPlants'>): ReactElement {
  return (
    <>
      <ScreenHeader title={translate('today.completedPlants')} onExit={navigation.goBack} />
      <PlantList
        selectPlants={selectCompletedPlants}
        emptyState={
          <EmptyState
            icon="ribbon-outline"
            title={translate('today.completedEmptyTitle')}
            message={translate('today.completedEmptyMessage')}
          />
        }
      />
    </>
  );
}
