import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { plantColors } from '../palette';
import { LeafPair } from '../plantParts/LeafPair';
import { Stem } from '../plantParts/Stem';

interface StalkProps {
  /** Degrees clockwise from vertical. */
  angle: number;
  length: number;
  color: string;
}

const BUD_PAIR_PATH = 'q-3.8 0-3.6-4q3 0 3.6 2.4q.6-2.4 3.6-2.4q.2 4-3.6 4Z';
const BUD_TIP_PATH = 'M0 0q3.6 3 0 5.6q-3.6-2.6 0-5.6Z';
const FLOWER_HEAD_PATH = BUD_TIP_PATH + [8, 12, 16].map((y) => `M0 ${y}${BUD_PAIR_PATH}`).join('');

export function SpikePlant(): ReactElement {
  return (
    <>
      <Stalk angle={-33} length={37} color={plantColors.budDark} />
      <Stalk angle={33} length={37} color={plantColors.budDark} />
      <Stalk angle={-16} length={41} color={plantColors.budLight} />
      <Stalk angle={16} length={41} color={plantColors.budLight} />
      <Stalk angle={0} length={44} color={plantColors.budDark} />
      <LeafPair y={44} angle={66} length={20} width={4} color={plantColors.leafDark} />
      <LeafPair y={44} angle={42} length={18} width={4} color={plantColors.leafMedium} />
      <LeafPair y={44} angle={14} length={15} width={3.6} color={plantColors.leafLight} />
    </>
  );
}

function Stalk({ angle, length, color }: StalkProps): ReactElement {
  return (
    <G transform={`translate(32 46) rotate(${angle}) translate(0 ${-length})`}>
      <Stem path={`M0 5V${length}`} width={1.2} color={plantColors.leafMedium} />
      <Path d={FLOWER_HEAD_PATH} fill={color} />
    </G>
  );
}
