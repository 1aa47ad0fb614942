import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/launch/CrashBoundary';
import { ToastHost } from './src/components/ui/ToastHost';
import { PlannerContext } from './src/hooks/usePlanner';
import { LaunchGate } from './src/navigation/LaunchGate';
import type { Services } from './src/services/types';
import { createPlannerStore } from './src/store/createPlannerStore';

interface Props {
  services: Services;
  /** Rendered over the screens, with access to the store. */
  children?: ReactNode;
}

export function App({ services, children }: Props): ReactElement {
  const [store] = useState(() => createPlannerStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlannerContext value={store}>
            <CrashBoundary>
              <LaunchGate />
              {children}
            </CrashBoundary>
          </PlannerContext>
          <ToastHost />
          <StatusBar style="auto" />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
