import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import type { Illustration } from '../../domain/types/plant';
import { useTheme } from '../../theme/useTheme';
import { PlantIllustration } from '../illustrations/PlantIllustration';
import { AppText } from '../ui/AppText';

const SIZE = 208;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface Props {
  illustration: Illustration;
  /** The filled fraction of the ring, from 0 to 1. */
  progress: number;
  headline: string;
  caption: string;
  isOverdue?: boolean;
}

export function MoveRing({
  illustration,
  progress,
  headline,
  caption,
  isOverdue,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.primarySurface} />
        {progress > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={isOverdue ? colors.danger : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <PlantIllustration illustration={illustration} size={72} />
      <AppText variant="title" color={isOverdue ? 'danger' : 'text'} maxFontSizeMultiplier={1.15}>
        {headline}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', paddingTop: 28 },
  caption: { maxWidth: 124 },
});
