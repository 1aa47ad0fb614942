import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTimer } from '../../domain/exposureTimer';
import { isMarkable } from '../../domain/moveOutcome';
import type { PlantState } from '../../domain/types/garden';
import type { ForecastStatus } from '../../domain/types/weather';
import { describeMove, formatPathDay } from '../../i18n/describeMove';
import { useDisplay } from '../../i18n/DisplayContext';
import { translate } from '../../i18n/translate';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { DoneButton } from '../move/DoneButton';
import { getHoldBadge, getMoveBadges } from '../move/moveBadges';
import { TimerLine } from '../move/TimerLine';
import { AppText } from '../ui/AppText';
import { BadgeList } from '../ui/BadgeList';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { PathProgressBar } from './PathProgressBar';
import { PlantAvatar } from './PlantAvatar';

const NO_BREAK_SPACE = '\u00A0';

interface Props {
  state: PlantState;
  forecastStatus: ForecastStatus;
  isReadOnly: boolean;
  onOpen(): void;
  onDoneChange(isDone: boolean): void;
  /** Shown under the move, outside the card's own touch target. */
  notice: ReactNode;
}

export function PlantCard({
  state,
  forecastStatus,
  isReadOnly,
  onOpen,
  onDoneChange,
  notice,
}: Props): ReactElement {
  const { plant, move } = state;
  const { isCompact } = useLayout();
  const description = describeMove(state, forecastStatus, useDisplay());
  const timer = getTimer(move);
  const isDone = move?.outcome === 'done';
  const hasDoneButton = !isReadOnly && (isDone || isMarkable(move));

  const badges = getMoveBadges(state, forecastStatus, isReadOnly);
  const headerBadges = getHoldBadge(move) && !isCompact ? badges.slice(0, 1) : [];
  const moveTypeText = translate(`moveType.${plant.moveType}.label`);
  const pathDayText = formatPathDay(plant);
  const spokenText = [
    plant.name,
    moveTypeText,
    pathDayText,
    description.spokenHeadline,
    ...badges.map(({ label }) => label),
    description.explanation,
  ].join(', ');

  return (
    <Card style={styles.card}>
      <Touchable aria-label={spokenText} onPress={onOpen} style={styles.body}>
        <View style={[styles.header, hasDoneButton && styles.headerBesideButton]}>
          <PlantAvatar illustration={plant.illustration} size={isCompact ? 44 : 52} />
          <View style={styles.identity}>
            <AppText variant="heading">{plant.name}</AppText>
            <AppText variant="caption" color="textSecondary" style={styles.path}>
              {[moveTypeText, pathDayText.replaceAll(' ', NO_BREAK_SPACE)].join(
                isCompact ? '\n' : ' · '
              )}
            </AppText>
            <PathProgressBar state={state} />
          </View>
          <BadgeList badges={headerBadges} />
        </View>
        <View>
          <View style={styles.headline}>
            <AppText variant="value">{description.headline}</AppText>
            {description.qualifier !== null && (
              <AppText variant="caption" color="textSecondary">
                {description.qualifier}
              </AppText>
            )}
          </View>
          <AppText color="textSecondary">{description.explanation}</AppText>
        </View>
        <BadgeList badges={badges.slice(headerBadges.length)} />
      </Touchable>
      {hasDoneButton && (
        <View style={styles.doneButton}>
          <DoneButton plantName={plant.name} isDone={isDone} onChange={onDoneChange} />
        </View>
      )}
      {(timer || notice) && (
        <View style={styles.footer}>
          {timer && <TimerLine timer={timer} moveType={plant.moveType} variant="label" />}
          {notice}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headerBesideButton: { paddingRight: MIN_TOUCH_SIZE + spacing.md },
  identity: { flex: 1 },
  path: { marginBottom: spacing.xs },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  doneButton: { position: 'absolute', top: 20, right: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
