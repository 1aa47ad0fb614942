import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Svg } from 'react-native-svg';
import type { Illustration } from '../../domain/types/plant';
import { calculateGardenLayout, GARDEN_WIDTH } from './calculateGardenLayout';
import { PLANT_VIEW_BOX_SIZE, PottedPlant } from './PottedPlant';
import { Backdrop } from './scenery/Backdrop';
import { Weather, WEATHER_HEIGHT, WEATHER_WIDTH } from './scenery/Weather';
import { useSceneColors } from './useSceneColors';

interface Props {
  illustrations: readonly Illustration[];
  height: number;
}

/** The `height` at which the sun and the cloud have a scale of 1. */
const WEATHER_REFERENCE_HEIGHT = 225;
const MAX_WEATHER_SCALE = 1.6;
const WEATHER_CENTER_Y_RATIO = 0.32;

/** A row of potted plants under a clear sky, as wide as its parent. */
export function GardenScene({ illustrations, height }: Props): ReactElement {
  const colors = useSceneColors('clear');
  const plantFrames = calculateGardenLayout(illustrations.length, height);
  return (
    <View aria-hidden style={[styles.container, { height }]}>
      <Backdrop colors={colors} hillsHeight="29%" />
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${GARDEN_WIDTH} ${height}`}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <G transform={buildWeatherTransform(height)}>
          <Weather scene="clear" />
        </G>
        {plantFrames.map(({ x, y, size }, index) => (
          <G key={index} transform={`translate(${x} ${y}) scale(${size / PLANT_VIEW_BOX_SIZE})`}>
            <PottedPlant illustration={illustrations[index]} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

function buildWeatherTransform(height: number): string {
  const scale = Math.min(height / WEATHER_REFERENCE_HEIGHT, MAX_WEATHER_SCALE);
  const x = GARDEN_WIDTH - WEATHER_WIDTH * scale;
  const y = height * WEATHER_CENTER_Y_RATIO - (WEATHER_HEIGHT * scale) / 2;
  return `translate(${x} ${y}) scale(${scale})`;
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', pointerEvents: 'none' },
});
