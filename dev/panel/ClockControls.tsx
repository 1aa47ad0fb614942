import type { ReactElement } from 'react';
import { Section } from '../../src/components/ui/Section';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import { useActions } from '../../src/hooks/usePlanner';
import { useStore } from 'zustand';
import type { DevEnvironment } from '../createDevEnvironment';
import { moveClockBy } from '../moveClock';
import { ButtonGroup } from './ButtonGroup';

const STEPS_MS = {
  '−1 day': -DAY_MS,
  '−1 hour': -HOUR_MS,
  '+1 hour': HOUR_MS,
  '+2 hours': 2 * HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
  '+30 days': 30 * DAY_MS,
};

export function ClockControls({
  services: { clock },
  settingsStore,
}: DevEnvironment): ReactElement {
  const { handleForeground } = useActions();
  const clockOffsetMs = useStore(settingsStore, (settings) => settings.clockOffsetMs);
  const { date, time } = clock.toLocalDateTime(clock.getNow());

  function moveClock(durationMs: number): void {
    moveClockBy(settingsStore, durationMs);
    void handleForeground();
  }

  const steps = Object.entries({ ...STEPS_MS, 'Real time': -clockOffsetMs });
  return (
    <Section title={`Clock: ${date} ${time}`}>
      <ButtonGroup
        actions={steps.map(([label, durationMs]) => ({
          label,
          onPress: () => moveClock(durationMs),
        }))}
      />
    </Section>
  );
}
