import { calculateExposure } from '../../src/domain/paths';
import { buildPlant } from '../support/builders';

describe('calculateExposure', () => {
  it.each([
    ['setOut', 'high', 'shade shade partial partial partial sun sun sun sun sun'],
    ['setOut', 'medium', 'shade shade partial partial partial sun sun sun sun sun'],
    ['setOut', 'low', 'shade shade shade shade shade partial partial partial partial partial'],
    ['newArrival', 'high', 'shade shade partial partial sun sun sun'],
    ['bringIn', 'high', 'sun sun sun sun sun partial partial partial shade shade'],
    ['bringIn', 'low', 'partial partial partial partial partial shade shade shade shade shade'],
    ['windowChange', 'low', 'sun sun sun sun sun sun sun'],
  ] as const)(
    'follows the bands of %s at %s light tolerance',
    (moveType, lightTolerance, expected) => {
      const plant = buildPlant({ moveType, lightTolerance });
      const exposures = Array.from({ length: plant.pathLength }, (_, index) =>
        calculateExposure(plant, index + 1)
      );
      expect(exposures.join(' ')).toBe(expected);
    }
  );
});
