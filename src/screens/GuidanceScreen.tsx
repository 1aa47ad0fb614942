import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Banner } from '../components/ui/Banner';
import { Card } from '../components/ui/Card';
import { IconLine } from '../components/ui/IconLine';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import { FROST_LOW_C, HEAT_HIGH_C } from '../domain/weatherRules';
import { useDisplay } from '../i18n/DisplayContext';
import { formatTemperature } from '../i18n/formatUnits';
import { translate } from '../i18n/translate';
import { spacing } from '../theme/metrics';
import type { ScreenProps } from './routes';

const TOPICS = [
  { id: 'typical', icon: 'partly-sunny-outline' },
  { id: 'margin', icon: 'moon-outline' },
  { id: 'path', icon: 'footsteps-outline' },
  { id: 'pauses', icon: 'pause-circle-outline' },
  { id: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function GuidanceScreen({ navigation }: ScreenProps<'Guidance'>): ReactElement {
  const { units } = useDisplay();
  const thresholds = {
    frostLow: formatTemperature(FROST_LOW_C, units),
    heatHigh: formatTemperature(HEAT_HIGH_C, units),
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title={translate('settings.guidance')} onExit={navigation.goBack} />}
    >
      <Banner tone="primary" icon="leaf-outline" title={translate('common.disclaimer')} />
      {TOPICS.map(({ id, icon }) => (
        <Card key={id} style={styles.topic}>
          <IconLine
            icon={icon}
            color="primary"
            variant="heading"
            text={translate(`guidance.${id}.title`)}
          />
          <AppText color="textSecondary">{translate(`guidance.${id}.message`, thresholds)}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.xs, padding: spacing.lg },
});
