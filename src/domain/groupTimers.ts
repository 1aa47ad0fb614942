import { type Instant, MINUTE_MS } from './dates';
import { getTimer } from './exposureTimer';
import type { PlantState } from './types/garden';

const GROUP_WINDOW_MS = 5 * MINUTE_MS;

export interface TimerGroup {
  /** The earliest endsAt in the group. */
  dueAt: Instant;
  plantNames: string[];
}

/** Groups the timers that end within 5 minutes of each other. Each group is one notification. */
export function groupTimers(states: PlantState[]): TimerGroup[] {
  const timers = states
    .flatMap(({ plant, move, unmarkedMove }) => {
      // unmarkedMove holds a timer that was started before midnight.
      const timer = getTimer(move) ?? getTimer(unmarkedMove);
      return timer ? [{ name: plant.name, endsAt: timer.endsAt }] : [];
    })
    .sort((first, second) => first.endsAt - second.endsAt);

  const groups: TimerGroup[] = [];
  for (const { name, endsAt } of timers) {
    const lastGroup = groups.at(-1);
    if (lastGroup && endsAt - lastGroup.dueAt < GROUP_WINDOW_MS) lastGroup.plantNames.push(name);
    else groups.push({ dueAt: endsAt, plantNames: [name] });
  }
  return groups;
}
