import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { useColorScheme, View } from 'react-native';
import { LinearGradient } from 'react-native-svg';
import { Landscape } from '../../../src/components/illustrations/Landscape';
import { Backdrop } from '../../../src/components/illustrations/scenery/Backdrop';
import { Sun } from '../../../src/components/illustrations/scenery/Sun';

describe('Landscape', () => {
  it.each([
    ['clear', 1],
    ['mixed', 1],
    ['heat', 1],
    ['overcast', 0],
    ['storm', 0],
    ['frost', 0],
  ])('renders the %s scene with a sun count of %i', (scene, expectedSunCount) => {
    render(<Landscape scene={scene} />);
    expect(screen.UNSAFE_queryAllByType(Sun)).toHaveLength(expectedSunCount);
  });

  it.each([
    ['light', ['#C5DBF3', '#F0F5FB']],
    ['dark', ['#14263C', '#28496A']],
  ])('uses the sky of the %s theme', (colorScheme, expectedSky) => {
    jest.mocked(useColorScheme).mockReturnValueOnce(colorScheme);
    render(<Landscape scene="frost" />);
    expect(screen.UNSAFE_getByType(Backdrop).props.colors.sky).toEqual(expectedSky);
  });

  it('gives each instance its own gradient id', () => {
    render(
      <View>
        <Landscape scene="clear" />
        <Landscape scene="clear" />
      </View>
    );
    const [firstGradient, secondGradient] = screen.UNSAFE_getAllByType(LinearGradient);
    expect(firstGradient.props.id).not.toBe(secondGradient.props.id);
  });

  it('is hidden from screen readers', () => {
    render(<Landscape scene="clear" />);
    expect(isHiddenFromAccessibility(screen.root)).toBe(true);
  });
});
