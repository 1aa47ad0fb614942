import { useFonts } from 'expo-font';
import { type ReactElement, useEffect } from 'react';
import { LaunchSplash } from '../components/launch/LaunchSplash';
import { ICON_FONT_SOURCES } from '../components/ui/Icon';
import { showErrorToast } from '../components/ui/toasts';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useDisplayValue } from '../hooks/useDisplayValue';
import { usePlanner } from '../hooks/usePlanner';
import { DisplayContext } from '../i18n/DisplayContext';
import { translate } from '../i18n/translate';
import { LaunchErrorScreen } from '../screens/LaunchErrorScreen';
import { FONT_SOURCES } from '../theme/typography';
import { RootNavigator } from './RootNavigator';

/** Shows the splash until the fonts and the garden are loaded, and then the app or its error. */
export function LaunchGate(): ReactElement {
  useAppLifecycle();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCES });
  const launchStatus = usePlanner((state) => state.launchStatus);
  const failure = usePlanner((state) => state.failure);
  const display = useDisplayValue();

  useEffect(() => {
    if (failure) showErrorToast(translate(`failure.${failure.code}`));
  }, [failure]);

  if (fontError) throw fontError;
  if (!areFontsLoaded || launchStatus === 'loading') return <LaunchSplash />;
  if (launchStatus !== 'ready') return <LaunchErrorScreen launchStatus={launchStatus} />;
  return (
    <DisplayContext value={display}>
      <RootNavigator />
    </DisplayContext>
  );
}
