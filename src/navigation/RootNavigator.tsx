import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { type ReactElement, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePlanner, useServices } from '../hooks/usePlanner';
import { AddPlantScreen } from '../screens/AddPlantScreen';
import { CompletedPlantsScreen } from '../screens/CompletedPlantsScreen';
import { EditPlantScreen } from '../screens/EditPlantScreen';
import { EnterWeatherScreen } from '../screens/EnterWeatherScreen';
import { GuidanceScreen } from '../screens/GuidanceScreen';
import { LeafLogScreen } from '../screens/LeafLogScreen';
import { LocationScreen } from '../screens/LocationScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlaceSearchScreen } from '../screens/PlaceSearchScreen';
import { PlantDetailScreen } from '../screens/PlantDetailScreen';
import { PlantHistoryScreen } from '../screens/PlantHistoryScreen';
import type { RouteParams } from '../screens/routes';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { selectIsOnboarded } from '../store/selectors';
import { useTheme } from '../theme/useTheme';

const Stack = createStackNavigator<RouteParams>();

const STATE_AFTER_ONBOARDING = { routes: [{ name: 'Today' }, { name: 'AddPlant' }] };

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const { notificationScheduler } = useServices();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = usePlanner(selectIsOnboarded);
  const [hasShownOnboarding, setHasShownOnboarding] = useState(false);
  if (!isOnboarded && !hasShownOnboarding) setHasShownOnboarding(true);

  useEffect(() => {
    if (!isOnboarded) return undefined;
    return notificationScheduler.addTapListener(() => {
      if (navigationRef.isReady()) navigationRef.dispatch(StackActions.popTo('Today'));
    });
  }, [isOnboarded, navigationRef, notificationScheduler]);

  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'none' : undefined,
  };

  return (
    <NavigationContainer
      // The key resets the navigation state when onboarding ends or begins again.
      key={String(isOnboarded)}
      ref={navigationRef}
      theme={theme}
      initialState={isOnboarded && hasShownOnboarding ? STATE_AFTER_ONBOARDING : undefined}
    >
      {isOnboarded ? (
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Today" component={TodayScreen} />
          <Stack.Screen name="AddPlant" component={AddPlantScreen} />
          <Stack.Screen name="EditPlant" component={EditPlantScreen} />
          <Stack.Screen name="PlantDetail" component={PlantDetailScreen} />
          <Stack.Screen name="CompletedPlants" component={CompletedPlantsScreen} />
          <Stack.Screen name="LeafLog" component={LeafLogScreen} />
          <Stack.Screen name="Note" component={NoteScreen} />
          <Stack.Screen name="PlantHistory" component={PlantHistoryScreen} />
          <Stack.Screen name="EnterWeather" component={EnterWeatherScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
          <Stack.Screen name="Guidance" component={GuidanceScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Navigator>
      ) : (
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Location" component={LocationScreen} />
          <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
