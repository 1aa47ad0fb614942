import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { StyleSheet, View } from 'react-native';
import { PlantIllustration } from '../illustrations/PlantIllustration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  hasCompletedPlants: boolean;
  onAdd(): void;
}

export function NoPlantsCard({ hasCompletedPlants, onAdd }: Props): ReactElement {
  const variant = hasCompletedPlants ? 'allComplete' : 'empty';
  return (
    <Card>
      <View style={styles.plants}>
        <PlantIllustration illustration="herb" size={76} />
        <PlantIllustration illustration={hasCompletedPlants ? 'fruiting' : 'seedling'} size={116} />
        <PlantIllustration illustration="flower" size={76} />
      </View>
      <EmptyState
        title={translate(`today.${variant}Title`)}
        message={translate(`today.${variant}Message`)}
      >
        <Button icon="add" label={translate(`today.${variant}Action`)} onPress={onAdd} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  plants: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: spacing.xl,
  },
});
