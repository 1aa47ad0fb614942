import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTimer } from '../../domain/exposureTimer';
import type { PlantState } from '../../domain/types/garden';
import type { ForecastStatus } from '../../domain/types/weather';
import { describeMove } from '../../i18n/describeMove';
import { useDisplay } from '../../i18n/DisplayContext';
import { spacing } from '../../theme/metrics';
import { PlantAvatar } from '../plant/PlantAvatar';
import { AppText } from '../ui/AppText';
import { BadgeList } from '../ui/BadgeList';
import { Card } from '../ui/Card';
import { getMoveBadges } from './moveBadges';
import { MoveRing } from './MoveRing';
import { TimerLine } from './TimerLine';
import { TimerRing } from './TimerRing';

interface Props {
  state: PlantState;
  forecastStatus: ForecastStatus;
  isReadOnly: boolean;
  /** The buttons for the move. */
  children: ReactNode;
}

export function MoveSummary({ state, forecastStatus, isReadOnly, children }: Props): ReactElement {
  const { plant, move } = state;
  const { headline, qualifier, explanation } = describeMove(state, forecastStatus, useDisplay());
  const timer = getTimer(move);

  function renderHeadline(): ReactElement {
    if (timer) return <TimerRing timer={timer} illustration={plant.illustration} />;
    if (qualifier) {
      const progress = move?.outcome === 'done' ? 1 : 0;
      return (
        <MoveRing
          illustration={plant.illustration}
          progress={progress}
          headline={headline}
          caption={qualifier}
        />
      );
    }
    return (
      <View style={styles.plainHeadline}>
        <PlantAvatar illustration={plant.illustration} size={128} />
        <AppText variant="value" isCentered>
          {headline}
        </AppText>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {renderHeadline()}
      <BadgeList badges={getMoveBadges(state, forecastStatus, isReadOnly)} isCentered />
      <View style={styles.explanation}>
        {timer && <TimerLine timer={timer} moveType={plant.moveType} variant="heading" />}
        <AppText color="textSecondary" isCentered>
          {explanation}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, paddingTop: 20 },
  plainHeadline: { alignItems: 'center', gap: spacing.md },
  explanation: { alignItems: 'center', gap: spacing.xs },
});
