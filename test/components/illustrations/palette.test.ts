import { darkSceneColors, lightSceneColors } from '../../../src/components/illustrations/palette';
import { darkColors, lightColors } from '../../../src/theme/colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightSceneColors, lightColors.text],
  ['dark', darkSceneColors, darkColors.text],
])('%s scene colours', (_, sceneColors, textColor) => {
  it.each(Object.keys(sceneColors))('give text a contrast of 4.5:1 in the %s scene', (scene) => {
    const { sky, hills } = sceneColors[scene];
    const ratios = [...sky, ...hills].map((color) => calculateContrastRatio(textColor, color));
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
