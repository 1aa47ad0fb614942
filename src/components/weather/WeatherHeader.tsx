import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MergedWeather } from '../../domain/types/weather';
import { classifySky } from '../../domain/weatherForm';
import { FROST_LOW_C, hasTypicalLow, HEAT_HIGH_C } from '../../domain/weatherRules';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatDegrees, formatWind } from '../../i18n/formatUnits';
import { formatSourceLine } from '../../i18n/formatWeatherSource';
import { translate } from '../../i18n/translate';
import { spacing, wrappingItem } from '../../theme/metrics';
import { Landscape, type Scene } from '../illustrations/Landscape';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Spinner } from '../ui/Spinner';
import { Touchable } from '../ui/Touchable';

// From this font scale the text is too wide to sit beside the sun, so it moves below it.
const LARGE_FONT_SCALE = 1.3;

interface Props {
  placeName: string;
  weather: MergedWeather | undefined;
  isLoading: boolean;
  onEnterWeather(): void;
}

function selectScene(weather: MergedWeather | undefined): Scene {
  if (!weather) return 'overcast';
  if (weather.lowC <= FROST_LOW_C) return 'frost';
  return weather.highC >= HEAT_HIGH_C ? 'heat' : classifySky(weather);
}

function WeatherValues({ weather }: { weather: MergedWeather }): ReactElement {
  const { units } = useDisplay();
  const high = formatDegrees(weather.highC, units);
  const low = translate(hasTypicalLow(weather) ? 'weather.typicalLow' : 'weather.actualLow', {
    degrees: formatDegrees(weather.lowC, units),
  });
  const details = translate('weather.details', {
    wind: formatWind(weather.maxWindKmh, units),
    cloudPct: Math.round(weather.cloudPct),
    uvIndex: Math.round(weather.uvIndexMax),
  });

  return (
    <View accessible role="group" aria-label={translate('weather.summary', { high, low, details })}>
      <View style={styles.temperatures}>
        <AppText variant="display" maxFontSizeMultiplier={1.5}>
          {high}
        </AppText>
        <AppText variant="heading">{low}</AppText>
      </View>
      <AppText variant="caption">{details}</AppText>
    </View>
  );
}

export function WeatherHeader({
  placeName,
  weather,
  isLoading,
  onEnterWeather,
}: Props): ReactElement {
  const display = useDisplay();
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const isEntered = weather?.source === 'manual';
  const missingText = translate(isLoading ? 'move.loading' : 'weather.missing');

  return (
    <Card>
      <View style={[styles.scene, hasLargeText && styles.sceneWithLargeText]}>
        <Landscape scene={selectScene(weather)} />
        <View style={!hasLargeText && styles.place}>
          <IconLine icon="location" color="text" variant="label" text={placeName} />
        </View>
        {weather ? (
          <WeatherValues weather={weather} />
        ) : (
          <AppText aria-hidden variant="display">
            –°
          </AppText>
        )}
      </View>
      <View style={styles.footer}>
        {isLoading && <Spinner />}
        <AppText variant="caption" color="textSecondary" style={styles.source}>
          {weather ? formatSourceLine(weather, display) : missingText}
        </AppText>
        <Touchable
          aria-label={translate(isEntered ? 'weather.changeLabel' : 'weather.enter')}
          onPress={onEnterWeather}
          style={styles.link}
        >
          <AppText variant="label" color="primary">
            {translate(isEntered ? 'weather.change' : 'weather.enter')}
          </AppText>
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scene: {
    minHeight: 136,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  sceneWithLargeText: { paddingTop: 96 },
  place: { maxWidth: 210 },
  temperatures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  source: { ...wrappingItem, flexBasis: 140, paddingVertical: spacing.sm },
  link: { justifyContent: 'center' },
});
