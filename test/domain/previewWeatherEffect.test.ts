import { previewWeatherEffect } from '../../src/domain/previewWeatherEffect';
import {
  buildCompletedPlantState,
  buildGarden,
  buildPlantState,
  buildWeatherEntry,
  NOW,
  TODAY,
} from '../support/builders';

describe('previewWeatherEffect', () => {
  it('groups the plants by the effect of an unsaved entry', () => {
    const plants = [
      buildPlantState(),
      buildPlantState({ name: 'Kale', frostSensitivity: 'hardy' }),
      buildPlantState({ name: 'Fern', moveType: 'windowChange' }),
      buildCompletedPlantState({ name: 'Basil' }),
    ];
    const entries = [buildWeatherEntry({ lowC: 1 })];
    expect(previewWeatherEffect(buildGarden({ plants }), entries, TODAY, NOW)).toEqual({
      paused: ['Tomato'],
      broughtIn: ['Kale'],
      covered: ['Basil'],
      unaffected: ['Fern'],
    });
  });

  it('advances only editable plants to a later date', () => {
    const plants = ['Tomato', 'Basil'].map((name) => buildPlantState({ name, currentDay: 9 }));
    expect(previewWeatherEffect(buildGarden({ plants }), [], '2027-05-15', NOW)).toMatchObject({
      unaffected: ['Tomato'],
      broughtIn: ['Basil'],
    });
  });

  it('lists no plant for a date that passed while the form was open', () => {
    const garden = buildGarden({ plants: [buildPlantState()] });
    expect(previewWeatherEffect(garden, [], '2027-05-13', NOW)).toEqual({
      paused: [],
      broughtIn: [],
      covered: [],
      unaffected: [],
    });
  });
});
