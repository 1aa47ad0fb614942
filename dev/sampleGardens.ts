import type { LeafCondition } from '../src/domain/types/history';
import type { PlantDetails } from '../src/domain/types/plant';

export interface SamplePlant {
  presetName: string;
  addedDaysAgo: number;
  overrides?: Partial<PlantDetails>;
  leafLogs?: { daysAgo: number; condition: LeafCondition; note: string }[];
  notes?: { daysAgo: number; text: string }[];
}

export interface SampleGarden {
  isPro: boolean;
  plants: SamplePlant[];
  /** The one date on which a frost replaces the typical weather. */
  frostDaysAgo?: number;
}

const MIXED_PLANTS: SamplePlant[] = [
  { presetName: 'Lettuce', addedDaysAgo: 13 },
  {
    presetName: 'Tomato',
    addedDaysAgo: 6,
    leafLogs: [{ daysAgo: 2, condition: 'healthy', note: 'Stems feel sturdier.' }],
    notes: [{ daysAgo: 2, text: 'Sungold, sown 20 March. Goes in the bed by the fence.' }],
  },
  {
    presetName: 'Zinnia',
    addedDaysAgo: 4,
    leafLogs: [{ daysAgo: 2, condition: 'scorched', note: 'Two leaves have brown edges.' }],
  },
  { presetName: 'Snake plant', addedDaysAgo: 2 },
  {
    presetName: 'Lemon',
    addedDaysAgo: 2,
    overrides: { moveType: 'newArrival', origin: 'shipped' },
  },
  { presetName: 'Basil', addedDaysAgo: 0 },
];

const PLANT_WITH_LONG_HISTORY: SamplePlant = {
  presetName: 'Tomato',
  addedDaysAgo: 6,
  leafLogs: [
    { daysAgo: 6, condition: 'wilted', note: 'Drooped by noon, fine after watering.' },
    { daysAgo: 5, condition: 'coldDamaged', note: 'Left too close to the porch door.' },
    { daysAgo: 4, condition: 'pale', note: '' },
    { daysAgo: 4, condition: 'scorched', note: 'Two leaves have brown edges.' },
    { daysAgo: 1, condition: 'healthy', note: 'New growth is a deep green.' },
  ],
  notes: [
    { daysAgo: 6, text: 'Sungold, sown 20 March.' },
    { daysAgo: 4, text: 'Moved to the north side of the shed.' },
    { daysAgo: 3, text: 'Fed at half strength.' },
    { daysAgo: 1, text: 'Roots show at the drain holes. Pot it on if the bed is not ready soon.' },
    { daysAgo: 0, text: 'First flower buds.' },
  ],
};

/** Cycles through plants, and numbers the names from the second cycle on. */
function repeatPlants(plants: SamplePlant[], plantCount: number): SamplePlant[] {
  return Array.from({ length: plantCount }, (_, index) => {
    const plant = plants[index % plants.length];
    const copyNumber = Math.floor(index / plants.length) + 1;
    const name = copyNumber === 1 ? plant.presetName : `${plant.presetName} ${copyNumber}`;
    return { ...plant, overrides: { ...plant.overrides, name } };
  });
}

const NEW_TOMATO: SamplePlant = { presetName: 'Tomato', addedDaysAgo: 0 };

/** Each key is the label of a button in the dev panel. */
export const SAMPLE_GARDENS = {
  'Sample garden': { isPro: true, plants: MIXED_PLANTS, frostDaysAgo: 5 },
  'No plants': { isPro: false, plants: [] },
  'One plant': { isPro: false, plants: [{ presetName: 'Tomato', addedDaysAgo: 3 }] },
  'Last day': { isPro: false, plants: [{ presetName: 'Tomato', addedDaysAgo: 9 }] },
  'New to Pro': { isPro: true, plants: [NEW_TOMATO, { presetName: 'Basil', addedDaysAgo: 0 }] },
  'Long history': { isPro: true, plants: [PLANT_WITH_LONG_HISTORY], frostDaysAgo: 5 },
  '12 plants': { isPro: true, plants: repeatPlants([NEW_TOMATO], 12) },
  '200 plants': { isPro: true, plants: repeatPlants(MIXED_PLANTS, 200), frostDaysAgo: 5 },
} satisfies Record<string, SampleGarden>;

export type SampleGardenName = keyof typeof SAMPLE_GARDENS;
