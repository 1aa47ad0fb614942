import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanDay } from '../../domain/buildWeekPlan';
import type { MoveType } from '../../domain/types/plant';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { PlanRow } from './PlanRow';
import { WeekChart } from './WeekChart';

interface Props {
  days: PlanDay[];
  moveType: MoveType;
}

export function WeekPlanCard({ days, moveType }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <WeekChart days={days} />
      <View role="list" aria-label={translate('plan.title')} style={styles.rows}>
        {days.map((day) => (
          <PlanRow key={day.date} day={day} moveType={moveType} />
        ))}
      </View>
      <IconLine icon="moon" color="textSecondary" text={translate('plan.bringInLegend')} />
      <IconLine icon="checkmark-circle" color="textSecondary" text={translate('plan.assumption')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg },
  rows: { marginTop: spacing.xs },
});
