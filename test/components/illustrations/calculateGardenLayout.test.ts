import { calculateGardenLayout } from '../../../src/components/illustrations/calculateGardenLayout';

describe('calculateGardenLayout', () => {
  it('returns no frames for no plants', () => {
    expect(calculateGardenLayout(0, 200)).toEqual([]);
  });

  it('centres a single plant', () => {
    expect(calculateGardenLayout(1, 170)).toEqual([{ x: 127.5, y: 32, size: 135 }]);
  });

  it('makes the middle plant the largest', () => {
    expect(calculateGardenLayout(3, 400).map((frame) => frame.size)).toEqual([140, 200, 140]);
  });

  it.each([
    [1, 100],
    [3, 200],
    [3, 600],
    [5, 230],
    [5, 400],
  ])('fits %i plants inside 390 by %i', (plantCount, height) => {
    const overflowingFrames = calculateGardenLayout(plantCount, height).filter(
      ({ x, y, size }) => Math.round(x) < 0 || Math.round(x + size) > 390 || y < 0
    );
    expect(overflowingFrames).toEqual([]);
  });
});
