import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { plantColors } from '../palette';
import { Fruit } from '../plantParts/Fruit';
import { Highlight } from '../plantParts/Highlight';
import { Stem } from '../plantParts/Stem';

/** Ordered from back to front. `angles` are degrees clockwise from vertical. */
const ROSETTE_LAYERS = [
  { angles: [-72, -37, 0, 37, 72], scale: 1.3, color: plantColors.succulentDark },
  { angles: [-56, -19, 19, 56], scale: 1.04, color: plantColors.succulentMedium },
  { angles: [-42, 42, 0], scale: 0.7, color: plantColors.succulentLight },
];

export function SucculentPlant(): ReactElement {
  return (
    <>
      <Stem
        path="M35 32C39 22 35 8 46 8M39.5 11 36 7.5M38 16Q41 13 44 15.5"
        width={1.3}
        color={plantColors.succulentMedium}
      />
      <Fruit x={46} y={8} radius={2.8} color={plantColors.petal} />
      <Fruit x={35.6} y={7} radius={2.3} color={plantColors.petal} />
      <Fruit x={44.5} y={16} radius={2.1} color={plantColors.petal} />
      {ROSETTE_LAYERS.flatMap(({ angles, scale, color }) =>
        angles.map((angle) => (
          <G
            key={`${scale} ${angle}`}
            transform={`translate(32 43) rotate(${angle}) scale(${scale})`}
          >
            <Path d="M0 0C-5-5-7.5-14 0-20C7.5-14 5-5 0 0Z" fill={color} />
            <Path
              d="M0-20Q-1.3-19-2.1-17.9Q0-18.6 2.1-17.9Q1.3-19 0-20Z"
              fill={plantColors.petal}
            />
            <Highlight path="M0-9V-15" />
          </G>
        ))
      )}
    </>
  );
}
