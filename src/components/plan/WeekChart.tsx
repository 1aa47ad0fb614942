import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Rect, Svg, Text as SvgText } from 'react-native-svg';
import type { PlanDay } from '../../domain/buildWeekPlan';
import type { DailyMove } from '../../domain/types/move';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatDuration, formatSpokenDuration } from '../../i18n/formatDuration';
import { translate } from '../../i18n/translate';
import type { ColorName } from '../../theme/colors';
import { textVariants } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';
import { describeMissingMinutes, formatPlanDate } from './describePlanDay';

const MAX_BAR_HEIGHT = 108;
const MIN_BAR_HEIGHT = 6;
const LABEL_HEIGHT = 22;
const BAR_WIDTH_RATIO = 0.68;

interface Props {
  days: PlanDay[];
}

function getMinutes({ move }: PlanDay): number {
  return move?.minutesOutside ?? 0;
}

function getBarColor(move: DailyMove | null): ColorName {
  if (move?.paused) return move.reason.code === 'heat' ? 'danger' : 'cold';
  return !move || move.exposure === 'indoors' ? 'border' : `${move.exposure}Chart`;
}

function formatBarValue(day: PlanDay): string {
  const missingText = describeMissingMinutes(day);
  if (missingText === null) return formatDuration(getMinutes(day), 'compact');
  return day.move?.paused ? missingText : '–';
}

export function WeekChart({ days }: Props): ReactElement {
  const { colors } = useTheme();
  const { today } = useDisplay();
  const { isCompact } = useLayout();
  const maxMinutes = Math.max(...days.map(getMinutes), 1);
  const barHeights = days.map((day) =>
    Math.max((MAX_BAR_HEIGHT * getMinutes(day)) / maxMinutes, MIN_BAR_HEIGHT)
  );
  const baselineY = LABEL_HEIGHT + Math.max(...barHeights);
  const columnPct = 100 / days.length;
  const textProps = {
    fontFamily: textVariants.badge.fontFamily,
    fontSize: isCompact ? 10.5 : 12,
    textAnchor: 'middle',
  } as const;
  const spokenDays = days.map((day) => {
    const value = describeMissingMinutes(day) ?? formatSpokenDuration(getMinutes(day));
    return `${formatPlanDate(day.date, today, 'weekday')}: ${value}`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={translate('plan.chart', { days: spokenDays.join(', ') })}
    >
      <Svg width="100%" height={baselineY + LABEL_HEIGHT}>
        {days.map((day, index) => {
          const centerPct = (index + 0.5) * columnPct;
          const topY = baselineY - barHeights[index];
          return (
            <G key={day.date}>
              <SvgText {...textProps} x={`${centerPct}%`} y={topY - 6} fill={colors.text}>
                {formatBarValue(day)}
              </SvgText>
              <Rect
                x={`${centerPct - (columnPct * BAR_WIDTH_RATIO) / 2}%`}
                y={topY}
                width={`${columnPct * BAR_WIDTH_RATIO}%`}
                height={barHeights[index]}
                rx={Math.min(barHeights[index] / 2, 9)}
                fill={colors[getBarColor(day.move)]}
              />
              <SvgText
                {...textProps}
                x={`${centerPct}%`}
                y={baselineY + 17}
                fill={day.date === today ? colors.primary : colors.textSecondary}
              >
                {formatPlanDate(day.date, today, 'shortWeekday')}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
