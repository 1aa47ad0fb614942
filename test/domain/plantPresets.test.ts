import plantPresets from '../../src/domain/plantPresets.json';
import { findPlantPreset } from '../../src/domain/searchPlantPresets';
import { FROST_SENSITIVITIES, ILLUSTRATIONS, LIGHT_TOLERANCES } from '../../src/domain/types/plant';

describe('plantPresets', () => {
  it('has at least 120 presets', () => {
    expect(plantPresets.length).toBeGreaterThanOrEqual(120);
  });

  it('starts with the most popular plants', () => {
    const names = plantPresets.slice(0, 4).map((preset) => preset.name);
    expect(names).toEqual(['Tomato', 'Basil', 'Zinnia', 'Lemon']);
  });

  it.each([
    ['kind', ['vegetable', 'herb', 'flower', 'patio', 'houseplant']],
    ['lightTolerance', LIGHT_TOLERANCES],
    ['frostSensitivity', FROST_SENSITIVITIES],
    ['illustration', ILLUSTRATIONS],
  ])('uses exactly the declared values of %s', (field, expectedValues) => {
    expect(new Set(plantPresets.map((preset) => preset[field]))).toEqual(new Set(expectedValues));
  });

  it('shares no name or alias between presets', () => {
    const sharedNames = plantPresets.flatMap((preset) =>
      [preset.name, ...preset.aliases].filter((name) => findPlantPreset(name) !== preset)
    );
    expect(sharedNames).toEqual([]);
  });

  it.each(['Tomato', 'Basil', 'Pepper', 'Chilli', 'Cucumber', 'Courgette', 'Aubergine', 'Bean'])(
    'classifies the warm-season crop %s as tender',
    (name) => {
      expect(findPlantPreset(name)?.frostSensitivity).toBe('tender');
    }
  );

  it('classifies no houseplant as hardy', () => {
    const houseplants = plantPresets.filter((preset) => preset.kind === 'houseplant');
    expect(houseplants.map((preset) => preset.frostSensitivity)).not.toContain('hardy');
  });
});
