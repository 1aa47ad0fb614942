import type { Instant, LocalDate } from '../dates';

export const LIGHT_TOLERANCES = ['low', 'medium', 'high'] as const;
export const ORIGINS = ['growLight', 'windowsill', 'greenhouse', 'shipped', 'outdoors'] as const;
export const FROST_SENSITIVITIES = ['tender', 'halfHardy', 'hardy'] as const;
export const MOVE_TYPES = ['setOut', 'bringIn', 'newArrival', 'windowChange'] as const;
export const ILLUSTRATIONS = [
  'seedling',
  'fruiting',
  'pepper',
  'leafy',
  'vine',
  'herb',
  'flower',
  'spike',
  'foliage',
  'broadleaf',
  'succulent',
  'tree',
] as const;

export type LightTolerance = (typeof LIGHT_TOLERANCES)[number];
export type Origin = (typeof ORIGINS)[number];
export type FrostSensitivity = (typeof FROST_SENSITIVITIES)[number];
export type MoveType = (typeof MOVE_TYPES)[number];
export type Illustration = (typeof ILLUSTRATIONS)[number];
export type PlantStatus = 'active' | 'paused' | 'complete';

/** The fields that the gardener edits. */
export interface PlantDetails {
  name: string;
  illustration: Illustration;
  lightTolerance: LightTolerance;
  origin: Origin;
  frostSensitivity: FrostSensitivity;
  moveType: MoveType;
  startDate: LocalDate;
}

export interface Plant extends PlantDetails {
  id: string;
  currentDay: number;
  pathLength: number;
  status: PlantStatus;
  toleranceOffset: number;
  heldDayCount: number;
  healthyLogCount: number;
  recoveryCapMinutes: number | null;
  isColdDamaged: boolean;
  coldDamageDate: LocalDate | null;
  /** The first unprocessed date. It is later than today only after the clock moved back. */
  openDate: LocalDate;
  completedDate: LocalDate | null;
  /** The last date of the cold-night warnings that follow completion. */
  aftercareEndDate: LocalDate | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export type PlantKind = 'vegetable' | 'herb' | 'flower' | 'patio' | 'houseplant';

export interface PlantPreset {
  name: string;
  aliases: string[];
  kind: PlantKind;
  lightTolerance: LightTolerance;
  frostSensitivity: FrostSensitivity;
  illustration: Illustration;
}
