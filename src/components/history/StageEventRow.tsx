import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StageEvent, StageEventKind } from '../../domain/types/history';
import { formatStageEvent } from '../../i18n/formatStageEvent';
import { radius, spacing } from '../../theme/metrics';
import { type Tone, TONES } from '../../theme/tones';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { DateCaption } from './DateCaption';

const EVENT_MARKERS: Record<StageEventKind, { icon: IconName; tone: Tone }> = {
  started: { icon: 'flag', tone: 'primary' },
  advanced: { icon: 'arrow-up', tone: 'primary' },
  regressed: { icon: 'arrow-down', tone: 'sun' },
  paused: { icon: 'pause', tone: 'cold' },
  resumed: { icon: 'play', tone: 'primary' },
  skipped: { icon: 'play-skip-forward', tone: 'neutral' },
  restarted: { icon: 'refresh', tone: 'shade' },
  completed: { icon: 'ribbon', tone: 'sun' },
  toleranceChanged: { icon: 'options', tone: 'partial' },
};

interface Props {
  event: StageEvent;
  isFirst: boolean;
  isLast: boolean;
}

/** One entry of the timeline, joined to its neighbours by a line. */
export function StageEventRow({ event, isFirst, isLast }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone } = EVENT_MARKERS[event.kind];

  return (
    <View accessible style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <View style={styles.track}>
        <View style={[styles.line, isFirst && styles.hiddenLine]} />
        <View style={[styles.marker, { backgroundColor: colors[TONES[tone].background] }]}>
          <Icon name={icon} color={TONES[tone].foreground} size={16} />
        </View>
        <View style={[styles.line, isLast && styles.hiddenLine]} />
      </View>
      <View style={styles.content}>
        <AppText variant="label">{formatStageEvent(event)}</AppText>
        <DateCaption date={event.date} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  firstRow: { paddingTop: spacing.sm },
  lastRow: { paddingBottom: spacing.sm },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hiddenLine: { opacity: 0 },
  marker: { padding: spacing.sm, borderRadius: radius.full },
  content: { flex: 1, paddingVertical: spacing.sm },
}));
