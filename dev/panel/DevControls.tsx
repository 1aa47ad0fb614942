import { type ReactElement, useState } from 'react';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { ScrollScreen } from '../../src/components/ui/ScrollScreen';
import { Section } from '../../src/components/ui/Section';
import { useActions, usePlanner } from '../../src/hooks/usePlanner';
import type { DevEnvironment } from '../createDevEnvironment';
import {
  DATABASE_FAULT_OPTIONS,
  FORECAST_OPTIONS,
  LOCATION_OPTIONS,
  PURCHASE_OUTCOME_OPTIONS,
  SERVICE_FAULT_OPTIONS,
} from '../devSettings';
import { SAMPLE_GARDENS, type SampleGarden } from '../sampleGardens';
import { ButtonGroup } from './ButtonGroup';
import { ClockControls } from './ClockControls';
import { NotificationControls } from './NotificationControls';
import { OptionGroup } from './OptionGroup';

export interface DevControlsProps {
  environment: DevEnvironment;
  onLoadSample(garden: SampleGarden): void;
  onClose(): void;
}

export function DevControls({
  environment,
  onLoadSample,
  onClose,
}: DevControlsProps): ReactElement {
  const { settingsStore } = environment;
  const { refreshForecast, restorePurchase, launchApp } = useActions();
  const isRefreshing = usePlanner((state) => state.refreshStatus === 'refreshing');
  const [shouldCrash, setShouldCrash] = useState(false);
  if (shouldCrash) throw new Error('Render error requested from the dev panel');

  /** Overlapping calls share one request, which may have read the previous settings. */
  async function refreshWithCurrentSettings(): Promise<void> {
    if (isRefreshing) await refreshForecast();
    await refreshForecast();
  }

  function lapsePro(): void {
    settingsStore.setState({ purchaseRef: null, purchaseOutcome: 'success' });
    void restorePurchase();
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Dev panel" exitKind="close" onExit={onClose} />}>
      <ButtonGroup
        actions={[
          { label: 'Refresh', onPress: refreshWithCurrentSettings },
          { label: 'Relaunch', onPress: launchApp },
          { label: 'Lapse Pro', onPress: lapsePro },
          { label: 'Crash', onPress: () => setShouldCrash(true) },
        ]}
      />
      <Section title="Replace all data with">
        <ButtonGroup
          actions={Object.entries(SAMPLE_GARDENS).map(([label, garden]) => ({
            label,
            onPress: () => onLoadSample(garden),
          }))}
        />
      </Section>
      <OptionGroup
        title="Forecast"
        settingsStore={settingsStore}
        field="forecast"
        options={FORECAST_OPTIONS}
        onChanged={refreshWithCurrentSettings}
      />
      <ClockControls {...environment} />
      <OptionGroup
        title="Forecast fault"
        settingsStore={settingsStore}
        field="forecastFault"
        options={SERVICE_FAULT_OPTIONS}
      />
      <OptionGroup
        title="Search fault"
        settingsStore={settingsStore}
        field="searchFault"
        options={SERVICE_FAULT_OPTIONS}
      />
      <OptionGroup
        title="Database fault"
        settingsStore={settingsStore}
        field="databaseFault"
        options={DATABASE_FAULT_OPTIONS}
      />
      <OptionGroup
        title="Location"
        settingsStore={settingsStore}
        field="location"
        options={LOCATION_OPTIONS}
      />
      <OptionGroup
        title="Purchase outcome"
        settingsStore={settingsStore}
        field="purchaseOutcome"
        options={PURCHASE_OUTCOME_OPTIONS}
      />
      <NotificationControls environment={environment} onClose={onClose} />
    </ScrollScreen>
  );
}
