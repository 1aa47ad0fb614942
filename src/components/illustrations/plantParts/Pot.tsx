import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { plantColors } from '../palette';

export function Pot(): ReactElement {
  return (
    <>
      <Path d="M22 47h20l-2.1 11.6a3 3 0 0 1-3 2.4h-9.8a3 3 0 0 1-3-2.4Z" fill={plantColors.pot} />
      <Path d="M22 47h20l-.5 3h-19Z" fill={plantColors.potShadow} />
      <Rect x={19.5} y={42} width={25} height={6} rx={2.2} fill={plantColors.potRim} />
    </>
  );
}
