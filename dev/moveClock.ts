import type { LocalDateTime } from '../src/domain/dates';
import type { Clock } from '../src/services/types';
import type { DevSettingsStore } from './devSettings';

export function moveClockBy(settingsStore: DevSettingsStore, durationMs: number): void {
  settingsStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
}

export function moveClockTo(
  settingsStore: DevSettingsStore,
  clock: Clock,
  target: LocalDateTime
): void {
  moveClockBy(settingsStore, clock.toInstant(target) - clock.getNow());
}
