import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WeatherHeader } from '../../components/weather/WeatherHeader';
import { usePlanner } from '../../hooks/usePlanner';
import { useSavedPlace } from '../../hooks/useSavedPlace';
import {
  selectForecastStatus,
  selectHasRunningTimer,
  selectTodayWeather,
} from '../../store/selectors';
import { spacing } from '../../theme/metrics';
import { useAppNavigation } from '../routes';
import { ForecastBanner } from '../shared/ForecastBanner';
import { SilentTimerBanner } from '../shared/SilentTimerBanner';
import { BulkActions } from './BulkActions';
import { ColdNightBanner, OvernightBanner, UnmarkedMovesBanner } from './TodayBanners';

/** Everything above the plant cards. */
export function TodayOverview(): ReactElement {
  const navigation = useAppNavigation();
  const { placeName } = useSavedPlace();
  const weather = usePlanner(selectTodayWeather);
  const forecastStatus = usePlanner(selectForecastStatus);
  const hasRunningTimer = usePlanner(selectHasRunningTimer);

  return (
    <View style={styles.overview}>
      <WeatherHeader
        placeName={placeName}
        weather={weather}
        isLoading={forecastStatus === 'loading'}
        onEnterWeather={() => navigation.navigate('EnterWeather')}
      />
      <ForecastBanner />
      <OvernightBanner />
      <ColdNightBanner />
      <UnmarkedMovesBanner />
      <BulkActions />
      {hasRunningTimer && <SilentTimerBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
