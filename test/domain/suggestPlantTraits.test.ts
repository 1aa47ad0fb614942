import { findPlantPreset } from '../../src/domain/searchPlantPresets';
import { suggestPlantTraits } from '../../src/domain/suggestPlantTraits';
import { TODAY } from '../support/builders';

const LATITUDES = { London: 51.51, Melbourne: -37.81, Singapore: 1.35 };

describe('suggestPlantTraits', () => {
  it.each([
    ['Basil', 'London', '2027-05-14', 'setOut'],
    ['Basil', 'London', '2027-10-04', 'bringIn'],
    ['Basil', 'Melbourne', '2027-10-04', 'setOut'],
    ['Basil', 'Melbourne', '2027-04-10', 'bringIn'],
    ['Basil', 'Singapore', '2027-10-04', 'setOut'],
    ['Kale', 'London', '2027-10-04', 'setOut'],
    ['Monstera', 'London', '2027-05-14', 'windowChange'],
  ] as const)('for %s in %s on %s suggests %s', (name, placeName, date, expectedMoveType) => {
    const traits = suggestPlantTraits(findPlantPreset(name), date, LATITUDES[placeName]);
    expect(traits.moveType).toBe(expectedMoveType);
  });

  it('copies the traits of the preset', () => {
    expect(suggestPlantTraits(findPlantPreset('Tomato'), TODAY, LATITUDES.London)).toMatchObject({
      lightTolerance: 'high',
      frostSensitivity: 'tender',
      illustration: 'fruiting',
    });
  });

  it('is cautious without a preset', () => {
    expect(suggestPlantTraits(null, TODAY, LATITUDES.London)).toMatchObject({
      lightTolerance: 'low',
      frostSensitivity: 'tender',
    });
  });
});
