import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { plantColors } from '../palette';

interface Props {
  path: string;
}

/** A translucent line, for leaf veins and the gloss on fruit. */
export function Highlight({ path }: Props): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={plantColors.highlight}
      strokeOpacity={0.32}
      strokeWidth={0.9}
      strokeLinecap="round"
    />
  );
}
