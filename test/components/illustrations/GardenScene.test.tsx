import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { GardenScene } from '../../../src/components/illustrations/GardenScene';
import { PottedPlant } from '../../../src/components/illustrations/PottedPlant';

describe('GardenScene', () => {
  it('renders the illustrations in order, including duplicates', () => {
    render(<GardenScene illustrations={['herb', 'fruiting', 'herb']} height={400} />);
    const plants = screen.UNSAFE_getAllByType(PottedPlant);
    expect(plants.map((plant) => plant.props.illustration)).toEqual(['herb', 'fruiting', 'herb']);
  });

  it('is hidden from screen readers', () => {
    render(<GardenScene illustrations={['seedling']} height={170} />);
    expect(isHiddenFromAccessibility(screen.root)).toBe(true);
  });
});
