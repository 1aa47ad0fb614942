import { type ReactElement, type ReactNode, useId } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import type { SceneColors } from '../palette';

interface Props {
  colors: SceneColors;
  hillsHeight: DimensionValue;
  /** Drawn in front of the sky and behind the hills. */
  children?: ReactNode;
}

/** The sky and the hills, stretched to fill the parent. */
export function Backdrop({ colors, hillsHeight, children }: Props): ReactElement {
  const gradientId = useId();
  const [topColor, bottomColor] = colors.sky;
  const [farColor, middleColor, nearColor] = colors.hills;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      {children}
      <View style={[styles.hills, { height: hillsHeight }]}>
        <Svg width="100%" height="100%" viewBox="0 68 358 68" preserveAspectRatio="none">
          <Path d="M0 110C107.4 122 214.8 64 358 88V136H0Z" fill={farColor} />
          <Path d="M0 112C89.5 92 196.9 126 358 102V136H0Z" fill={middleColor} />
          <Path d="M0 128C125.3 132 232.7 104 358 120V136H0Z" fill={nearColor} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  hills: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
