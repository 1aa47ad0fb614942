import type { ComponentType, ReactElement } from 'react';
import type { Illustration } from '../../domain/types/plant';
import { Pot } from './plantParts/Pot';
import { BroadleafPlant } from './plants/BroadleafPlant';
import { FlowerPlant } from './plants/FlowerPlant';
import { FoliagePlant } from './plants/FoliagePlant';
import { FruitingPlant } from './plants/FruitingPlant';
import { HerbPlant } from './plants/HerbPlant';
import { LeafyPlant } from './plants/LeafyPlant';
import { PepperPlant } from './plants/PepperPlant';
import { SeedlingPlant } from './plants/SeedlingPlant';
import { SpikePlant } from './plants/SpikePlant';
import { SucculentPlant } from './plants/SucculentPlant';
import { TreePlant } from './plants/TreePlant';
import { VinePlant } from './plants/VinePlant';

interface Props {
  illustration: Illustration;
}

/** The side of the square in which every plant is drawn. */
export const PLANT_VIEW_BOX_SIZE = 64;

const PLANT_COMPONENTS: Record<Illustration, ComponentType> = {
  seedling: SeedlingPlant,
  fruiting: FruitingPlant,
  pepper: PepperPlant,
  leafy: LeafyPlant,
  vine: VinePlant,
  herb: HerbPlant,
  flower: FlowerPlant,
  spike: SpikePlant,
  foliage: FoliagePlant,
  broadleaf: BroadleafPlant,
  succulent: SucculentPlant,
  tree: TreePlant,
};

export function PottedPlant({ illustration }: Props): ReactElement {
  const PlantComponent = PLANT_COMPONENTS[illustration];
  return (
    <>
      <PlantComponent />
      <Pot />
    </>
  );
}
