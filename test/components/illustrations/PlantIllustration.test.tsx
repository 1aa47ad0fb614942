import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { PlantIllustration } from '../../../src/components/illustrations/PlantIllustration';
import { ILLUSTRATIONS } from '../../../src/domain/types/plant';

describe('PlantIllustration', () => {
  it('renders a distinct drawing for each illustration', () => {
    const drawings = ILLUSTRATIONS.map((illustration) =>
      JSON.stringify(render(<PlantIllustration illustration={illustration} size={44} />).toJSON())
    );
    expect(new Set(drawings).size).toBe(12);
  });

  it('is hidden from screen readers', () => {
    render(<PlantIllustration illustration="herb" size={44} />);
    expect(isHiddenFromAccessibility(screen.root)).toBe(true);
  });
});
