import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { LaunchSplash } from '../src/components/launch/LaunchSplash';
import { DateTimePickerContext } from '../src/components/ui/DateTimePickerContext';
import { NativeDateTimePicker } from '../src/components/ui/NativeDateTimePicker';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import type { DevEnvironment } from './createDevEnvironment';
import { loadSampleGarden } from './loadSampleGarden';
import { DevPanel } from './panel/DevPanel';
import type { SampleGarden } from './sampleGardens';

const DATE_TIME_CONTROLS = {
  DateTimePicker: Platform.OS === 'web' ? BrowserDateTimePicker : NativeDateTimePicker,
};

interface Props {
  environment: DevEnvironment;
}

export function DevApp({ environment }: Props): ReactElement {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void environment.loadSettings().then(() => setIsReady(true));
  }, [environment]);

  // The app is unmounted meanwhile, so that only one store writes to the database.
  async function handleLoadSample(garden: SampleGarden): Promise<void> {
    setIsReady(false);
    await loadSampleGarden(environment.services, environment.settingsStore, garden);
    setIsReady(true);
  }

  if (!isReady) return <LaunchSplash />;
  return (
    <DateTimePickerContext value={DATE_TIME_CONTROLS}>
      <App services={environment.services}>
        <DevPanel environment={environment} onLoadSample={handleLoadSample} />
      </App>
    </DateTimePickerContext>
  );
}
