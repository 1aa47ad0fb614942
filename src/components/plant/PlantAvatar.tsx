import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Illustration } from '../../domain/types/plant';
import { createStylesHook } from '../../theme/useTheme';
import { PlantIllustration } from '../illustrations/PlantIllustration';

interface Props {
  illustration: Illustration;
  size: number;
}

export function PlantAvatar({ illustration, size }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <PlantIllustration illustration={illustration} size={size * 0.85} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primarySurface },
}));
