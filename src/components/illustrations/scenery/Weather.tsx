import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { skyColors } from '../palette';
import type { Scene } from '../scene';
import { useSceneColors } from '../useSceneColors';
import { Cloud } from './Cloud';
import { Snowflake } from './Snowflake';
import { Sun } from './Sun';

interface Props {
  scene: Scene;
}

/** The size of the box in which every scene's weather is drawn. */
export const WEATHER_WIDTH = 143;
export const WEATHER_HEIGHT = 100;

const STAR_POSITIONS = [
  { x: 12, y: 22 },
  { x: 52, y: 18 },
  { x: 121, y: 22 },
  { x: 48, y: 74 },
  { x: 127, y: 76 },
];

export function Weather({ scene }: Props): ReactElement {
  const [frontColor, backColor] = useSceneColors(scene).weather;
  switch (scene) {
    case 'clear':
      return (
        <>
          <Sun x={81} y={50} />
          <Cloud x={0} y={46} scale={0.85} color={frontColor} />
        </>
      );
    case 'mixed':
      return (
        <>
          <Sun x={92} y={45} />
          <Cloud x={8} y={22} scale={0.62} color={backColor} />
          <Cloud x={30} y={43} scale={1.15} color={frontColor} />
        </>
      );
    case 'overcast':
      return (
        <>
          <Cloud x={70} y={22} scale={1.05} color={backColor} />
          <Cloud x={6} y={26} scale={0.62} color={backColor} />
          <Cloud x={30} y={36} scale={1.25} color={frontColor} />
        </>
      );
    case 'heat':
      return (
        <>
          <Sun x={86} y={48} color={skyColors.hotSun} />
          <G fill="none" strokeWidth={3} strokeLinecap="round">
            <Path d="M14 44q4-4 8 0t8 0 8 0M20 68q4-4 8 0t8 0 8 0" stroke={backColor} />
            <Path d="M8 56q4 4 8 0t8 0 8 0 8 0 8 0" stroke={frontColor} />
          </G>
        </>
      );
    case 'storm':
      return (
        <>
          <Cloud x={76} y={16} scale={0.95} color={backColor} />
          <Cloud x={8} y={22} scale={0.6} color={backColor} />
          <Path
            d="M42 63l-4 9M55 63l-7 16M94 63l-6 13M108 58l-4 9M121 53l-7 16"
            stroke={frontColor}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
          <Cloud x={32} y={19} scale={1.25} color={frontColor} />
          <Path
            d="M72 44 61 65h9l-4 16 17-23h-9l6-14Z"
            fill={skyColors.lightning}
            stroke={skyColors.lightning}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </>
      );
    case 'frost':
      return (
        <>
          <Path d="M83 26a22 22 0 1 0 20 31 18 18 0 0 1-20-31Z" fill={frontColor} />
          {STAR_POSITIONS.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={1.5} fill={backColor} />
          ))}
          <Snowflake x={30} y={48} scale={1} color={backColor} />
          <Snowflake x={120} y={46} scale={0.7} color={backColor} />
        </>
      );
  }
}
