import { randomUUID } from 'expo-crypto';
import { endAftercare } from '../../domain/aftercare';
import {
  completePlantEarly,
  createPlant,
  editPlant,
  restartPlant,
} from '../../domain/plantLifecycle';
import { normalizeText } from '../../domain/textInput';
import type { PlantDetails } from '../../domain/types/plant';
import type { ActionContext } from '../createActionContext';
import { deduplicateCalls } from '../deduplicateCalls';

export interface PlantActions {
  /** reachedDay is the path day of a plant whose startDate is in the past. It defaults to 1. */
  addPlant(details: PlantDetails, reachedDay?: number): Promise<boolean>;
  editPlant(plantId: string, details: PlantDetails): Promise<boolean>;
  deletePlant(plantId: string): Promise<boolean>;
  restartPlant(plantId: string): Promise<boolean>;
  completePlant(plantId: string): Promise<boolean>;
  endAftercare(plantId: string): Promise<boolean>;
}

function normalizeDetails(details: PlantDetails): PlantDetails {
  const { illustration, lightTolerance, origin, frostSensitivity, moveType, startDate } = details;
  const name = normalizeText(details.name);
  return { name, illustration, lightTolerance, origin, frostSensitivity, moveType, startDate };
}

export function createPlantActions(context: ActionContext): PlantActions {
  const { runAction, runPlantAction, commitUpdate } = context;

  function addPlant(details: PlantDetails, reachedDay = 1): Promise<boolean> {
    return runAction((garden, now) => {
      const options = { id: randomUUID(), reachedDay, today: garden.today, now };
      const { state, history } = createPlant(normalizeDetails(details), options);
      return commitUpdate({ garden: { ...garden, plants: [...garden.plants, state] }, history });
    });
  }

  function deletePlant(plantId: string): Promise<boolean> {
    return runAction((garden) => {
      const plants = garden.plants.filter(({ plant }) => plant.id !== plantId);
      return commitUpdate({ garden: { ...garden, plants }, history: [] });
    });
  }

  return {
    addPlant: deduplicateCalls(addPlant),
    editPlant: deduplicateCalls((plantId, details) =>
      runPlantAction([plantId], (state, { today }) =>
        editPlant(state, normalizeDetails(details), today)
      )
    ),
    deletePlant,
    restartPlant: deduplicateCalls((plantId) =>
      runPlantAction([plantId], (state, { today }) => restartPlant(state, today))
    ),
    completePlant: (plantId) => runPlantAction([plantId], completePlantEarly),
    endAftercare: (plantId) => runPlantAction([plantId], endAftercare),
  };
}
