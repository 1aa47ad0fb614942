import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import type { Scene } from './scene';
import { Backdrop } from './scenery/Backdrop';
import { Weather, WEATHER_HEIGHT, WEATHER_WIDTH } from './scenery/Weather';
import { useSceneColors } from './useSceneColors';

export type { Scene };

interface Props {
  scene: Scene;
}

/** The width, from the left edge, that shows only sky and hills and is safe for `colors.text`. */
const TEXT_AREA_WIDTH = 215;

/** Fills its parent. The weather keeps its aspect ratio and shrinks to fit beside the text area. */
export const Landscape = memo(function Landscape({ scene }: Props): ReactElement {
  const colors = useSceneColors(scene);
  return (
    <Backdrop colors={colors} hillsHeight="50%">
      <View style={styles.weather}>
        <Svg
          width="100%"
          height={WEATHER_HEIGHT}
          viewBox={`0 0 ${WEATHER_WIDTH} ${WEATHER_HEIGHT}`}
          preserveAspectRatio="xMaxYMid meet"
        >
          <Weather scene={scene} />
        </Svg>
      </View>
    </Backdrop>
  );
});

const styles = StyleSheet.create({
  weather: { position: 'absolute', top: 0, right: 0, left: TEXT_AREA_WIDTH },
});
