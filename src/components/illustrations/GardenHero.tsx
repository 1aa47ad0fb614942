import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Illustration } from '../../domain/types/plant';
import { GardenScene } from './GardenScene';

const MIN_HEIGHT = 170;
const MAX_HEIGHT = 560;

interface Props {
  illustrations: Illustration[];
  /** The window height to leave for the content under the scene, at a font scale of 1. */
  reservedHeight: number;
}

export function GardenHero({ illustrations, reservedHeight }: Props): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const sceneHeight = Math.min(
    Math.max(height - reservedHeight * fontScale, MIN_HEIGHT),
    MAX_HEIGHT
  );
  return <GardenScene illustrations={illustrations} height={sceneHeight} />;
}
