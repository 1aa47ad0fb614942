import { useTheme } from '../../theme/useTheme';
import { darkSceneColors, lightSceneColors, type SceneColors } from './palette';
import type { Scene } from './scene';

export function useSceneColors(scene: Scene): SceneColors {
  return useTheme().isDark ? darkSceneColors[scene] : lightSceneColors[scene];
}
