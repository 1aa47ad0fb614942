import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import type { Illustration } from '../../domain/types/plant';
import { PLANT_VIEW_BOX_SIZE, PottedPlant } from './PottedPlant';

interface Props {
  illustration: Illustration;
  size: number;
}

export const PlantIllustration = memo(function PlantIllustration({
  illustration,
  size,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${PLANT_VIEW_BOX_SIZE} ${PLANT_VIEW_BOX_SIZE}`}>
        <PottedPlant illustration={illustration} />
      </Svg>
    </View>
  );
});
