import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PlanDay } from '../../domain/buildWeekPlan';
import type { DailyMove } from '../../domain/types/move';
import type { MoveType } from '../../domain/types/plant';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatDuration, formatSpokenDuration } from '../../i18n/formatDuration';
import { formatDegrees } from '../../i18n/formatUnits';
import { formatSourceLabel } from '../../i18n/formatWeatherSource';
import { translate } from '../../i18n/translate';
import { spacing, wrappingItem } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { getBringInBadge, getExposureBadge, getPausedBadge } from '../move/moveBadges';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { describeMissingMinutes, formatPlanDate } from './describePlanDay';

const DATE_COLUMN_WIDTH = 56;
const MIN_ADVICE_WIDTH = 92;

interface Props {
  day: PlanDay;
  moveType: MoveType;
}

function getRowBadge(move: DailyMove, moveType: MoveType): BadgeProps {
  if (move.paused) return getPausedBadge(move);
  return {
    ...getExposureBadge(move.exposure, moveType),
    label: translate(`plan.exposure.${move.exposure}`),
  };
}

function listSpokenMoveTexts(move: DailyMove, moveType: MoveType): string[] {
  return [
    getRowBadge(move, moveType).label,
    formatSpokenDuration(move.minutesOutside),
    getBringInBadge(move).label,
  ];
}

export function PlanRow({ day, moveType }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { today, units } = useDisplay();
  const { date, weather } = day;
  const move = weather ? day.move : null;
  const pathDayText = move && translate('move.day', { day: move.pathDay });
  const temperatureText =
    weather && `${formatDegrees(weather.highC, units)} / ${formatDegrees(weather.lowC, units)}`;
  const sourceText = weather && formatSourceLabel(weather);
  const spokenTexts = [
    formatPlanDate(date, today, 'weekday'),
    pathDayText,
    sourceText,
    temperatureText,
    describeMissingMinutes(day),
    ...(move ? listSpokenMoveTexts(move, moveType) : []),
  ];

  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenTexts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={{ minWidth: DATE_COLUMN_WIDTH * fontScale }}>
        <AppText variant="label">{formatPlanDate(date, today, 'weekdayAndDay')}</AppText>
        {move && (
          <AppText variant="caption" color="textSecondary">
            {pathDayText}
          </AppText>
        )}
      </View>
      {weather && (
        <View>
          <AppText variant="caption" style={styles.temperatures}>
            {temperatureText}
          </AppText>
          <AppText
            variant="caption"
            color={weather.source === 'manual' ? 'primary' : 'textSecondary'}
          >
            {sourceText}
          </AppText>
        </View>
      )}
      <View style={[styles.advice, { flexBasis: MIN_ADVICE_WIDTH * fontScale }]}>
        {move ? (
          <>
            <Badge {...getRowBadge(move, moveType)} />
            <View style={styles.duration}>
              <AppText variant="label" style={styles.minutes}>
                {formatDuration(move.minutesOutside, 'compact')}
              </AppText>
              <View style={styles.bringIn}>
                {move.bringInTonight && <Icon name="moon" color="cold" size={16} />}
              </View>
            </View>
          </>
        ) : (
          <AppText variant="label" color="textSecondary">
            {describeMissingMinutes(day)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  temperatures: { lineHeight: 21 },
  advice: {
    ...wrappingItem,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  duration: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  minutes: { minWidth: 50, textAlign: 'right' },
  bringIn: { width: 16 },
}));
