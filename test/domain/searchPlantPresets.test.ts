import plantPresets from '../../src/domain/plantPresets.json';
import { findPlantPreset, searchPlantPresets } from '../../src/domain/searchPlantPresets';

const searchNames = (query) => searchPlantPresets(query).map((preset) => preset.name);

describe('searchPlantPresets', () => {
  it.each(['', '   '])('returns the first 12 presets for the blank query %j', (query) => {
    expect(searchPlantPresets(query)).toEqual(plantPresets.slice(0, 12));
  });

  it('returns at most 12 presets', () => {
    expect(searchPlantPresets('c')).toHaveLength(12);
  });

  it.each([
    ['tom', 'Tomato'],
    ['  SNAKE   pl ', 'Snake plant'],
    ['egg plant', 'Aubergine'],
    ['zucc', 'Courgette'],
    ['jalapeno', 'Chilli'],
    ['bâsil', 'Basil'],
    ['tomatoe', 'Tomato'],
    ['tomatoes', 'Tomato'],
    ['chillies', 'Chilli'],
    ['berry', 'Strawberry'],
    ["Tomato 'Gardener's Delight'", 'Tomato'],
    ['Peppers (tray 2)', 'Pepper'],
  ])('ranks first for %j the preset %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('ranks an exact match above a more popular prefix match', () => {
    expect(searchNames('rose').slice(0, 2)).toEqual(['Rose', 'Rosemary']);
  });

  it('orders equal matches by popularity', () => {
    expect(searchNames('toma')).toEqual(['Tomato', 'Tomatillo']);
  });

  it('ranks the longest embedded name first', () => {
    expect(searchNames('my thai basil 2')).toEqual(['Thai basil', 'Basil']);
  });

  it('returns a preset once when several of its terms match', () => {
    expect(searchNames('cherry tomato')).toEqual(['Tomato']);
  });

  it.each(['tmt', 'xyzzy', 'my peanut', '.*', '番茄'])('returns no preset for %j', (query) => {
    expect(searchPlantPresets(query)).toEqual([]);
  });
});

describe('findPlantPreset', () => {
  it.each([
    [' TOMATO ', 'Tomato'],
    ['tomatoes', 'Tomato'],
    ['avocados', 'Avocado'],
    ['chillies', 'Chilli'],
    ['strawberries', 'Strawberry'],
    ['radishes', 'Radish'],
    ['sweetpeas', 'Sweet pea'],
    ['sweet corn', 'Sweetcorn'],
    ['cilantro', 'Coriander'],
    ['Jalapeños', 'Chilli'],
    ['mother in law’s tongue', 'Snake plant'],
  ])('resolves %j to %s', (name, expectedName) => {
    expect(findPlantPreset(name)?.name).toBe(expectedName);
  });

  it.each(['', 'tom', 'ros', 'tomatoe', 'Tomato 2', 'Desert rose', 'Malabar spinach', 'mint 番茄'])(
    'returns null for %j',
    (name) => {
      expect(findPlantPreset(name)).toBeNull();
    }
  );
});
