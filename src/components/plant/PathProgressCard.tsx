import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/dates';
import { calculateExposure } from '../../domain/paths';
import type { PlantState } from '../../domain/types/garden';
import { formatPathDay } from '../../i18n/describeMove';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatCalendarDate } from '../../i18n/formatDates';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { getExposureBadge } from '../move/moveBadges';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { PathProgressBar } from './PathProgressBar';

interface Props {
  state: PlantState;
  finishDate: LocalDate | null;
  isReadOnly: boolean;
}

export function PathProgressCard({ state, finishDate, isReadOnly }: Props): ReactElement {
  const { today } = useDisplay();
  const { plant } = state;
  const exposures = Array.from({ length: plant.pathLength }, (_, index) =>
    calculateExposure(plant, index + 1)
  );
  const bands = [...new Set(exposures)].map((exposure) => ({
    label: getExposureBadge(exposure, plant.moveType).label,
    widthPct: Math.floor(
      (100 * exposures.filter((other) => other === exposure).length) / plant.pathLength
    ),
  }));

  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading">{formatPathDay(plant)}</AppText>
        {!isReadOnly && (
          <AppText variant="caption" color="textSecondary">
            {finishDate
              ? translate('plan.finishDate', { date: formatCalendarDate(finishDate, today) })
              : translate('plan.finishUnknown')}
          </AppText>
        )}
      </View>
      <PathProgressBar state={state} />
      <View style={styles.bands}>
        {bands.map(({ label, widthPct }) => (
          <AppText
            key={label}
            maxFontSizeMultiplier={1.4}
            variant="caption"
            color="textSecondary"
            style={[styles.band, { minWidth: `${widthPct}%` }]}
          >
            {label}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bands: { flexDirection: 'row', flexWrap: 'wrap' },
  band: { paddingRight: spacing.sm },
});
