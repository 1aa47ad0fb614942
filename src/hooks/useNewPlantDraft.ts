import { useState } from 'react';
import {
  containsPresetName,
  findPlantPreset,
  searchPlantPresets,
} from '../domain/searchPlantPresets';
import { suggestPlantTraits } from '../domain/suggestPlantTraits';
import type { PlantDetails, PlantPreset } from '../domain/types/plant';
import { usePlanner } from './usePlanner';
import { useSavedPlace } from './useSavedPlace';

interface NewPlantDraft {
  details: PlantDetails;
  preset: PlantPreset | null;
  suggestedPresets: PlantPreset[];
  hasChanges: boolean;
  changeName(name: string): void;
  changeFields(changes: Partial<PlantDetails>): void;
  selectPreset(preset: PlantPreset): void;
}

/** Fields that the gardener changed override the preset, which overrides the cautious defaults. */
export function useNewPlantDraft(): NewPlantDraft {
  const today = usePlanner((state) => state.garden.today);
  const { latitude } = useSavedPlace();
  const [name, setName] = useState('');
  // The query is not replaced by a tapped preset, so that the suggestions stay in position.
  const [query, setQuery] = useState('');
  const [tappedPreset, setTappedPreset] = useState<PlantPreset | null>(null);
  const [overrides, setOverrides] = useState<Partial<PlantDetails>>({});

  const tappedPresetInName =
    tappedPreset && containsPresetName(name, tappedPreset) ? tappedPreset : null;
  const preset = findPlantPreset(name) ?? tappedPresetInName;
  // An unknown name gets cautious traits, but a nickname must not reverse the tapped preset's move.
  const { moveType, origin } = suggestPlantTraits(preset ?? tappedPreset, today, latitude);

  function changeName(nextName: string): void {
    setName(nextName);
    setQuery(nextName);
  }

  function selectPreset(nextPreset: PlantPreset): void {
    // A typed alias or variety, such as "Tomato 'Sungold'", is kept.
    const namesOtherPreset = (findPlantPreset(name) ?? nextPreset).name !== nextPreset.name;
    if (namesOtherPreset || !containsPresetName(name, nextPreset)) setName(nextPreset.name);
    setTappedPreset(nextPreset);
    setOverrides(({ startDate }) => (startDate ? { startDate } : {}));
  }

  return {
    details: {
      ...suggestPlantTraits(preset, today, latitude),
      moveType,
      origin,
      startDate: today,
      ...overrides,
      name,
    },
    preset,
    suggestedPresets: searchPlantPresets(query),
    hasChanges: name !== '' || Object.keys(overrides).length > 0,
    changeName,
    changeFields: (changes) => setOverrides((previous) => ({ ...previous, ...changes })),
    selectPreset,
  };
}
