import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { isBroughtInByMargin } from '../../domain/calculateDailyMove';
import { endsOutdoors } from '../../domain/paths';
import type { PlantState } from '../../domain/types/garden';
import type { Plant } from '../../domain/types/plant';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { useIsReadOnly } from '../../hooks/usePlantState';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatNightLow } from '../../i18n/formatNotification';
import { translate } from '../../i18n/translate';
import { selectForecastStatus, selectTodayConditions } from '../../store/selectors';
import { useAppNavigation } from '../routes';
import { SeasonNotice } from './SeasonNotice';

function FinishBringInNotice({ plant }: { plant: Plant }): ReactElement {
  const { completePlant } = useActions();
  const isReadOnly = useIsReadOnly(plant);
  const action = {
    label: translate('detail.completeConfirm'),
    onPress: () => completePlant(plant.id),
  };
  return (
    <Banner
      tone="sun"
      icon="home-outline"
      message={translate('season.finishBringIn')}
      actions={isReadOnly ? [] : [action]}
    />
  );
}

/** Returns the follow-up to a move that missing or typical weather decided, or null. */
export function useMoveNotice({ plant, move }: PlantState): ReactElement | null {
  const navigation = useAppNavigation();
  const { refreshForecast } = useActions();
  const { units } = useDisplay();
  const weather = usePlanner(useShallow(selectTodayConditions));
  const forecastStatus = usePlanner(selectForecastStatus);
  if (!move || forecastStatus === 'loading') return null;

  if (!weather) {
    return (
      <Button
        variant="secondary"
        isSmall
        icon="refresh"
        label={translate('common.retry')}
        onPress={refreshForecast}
      />
    );
  }

  const hasTypicalTemperatureReason = 'temperatureC' in move.reason && move.reason.isTypical;
  if (move.paused && hasTypicalTemperatureReason) {
    if (endsOutdoors(plant.moveType)) return <SeasonNotice plant={plant} />;
    // A bringIn path that stays paused all winter would send the plant into full sun in spring.
    if (move.reason.code !== 'heat') return <FinishBringInNotice plant={plant} />;
  }
  if (!isBroughtInByMargin(plant, weather)) return null;

  const action = {
    label: translate('coldNight.enterLow'),
    onPress: (): void => navigation.navigate('EnterWeather'),
  };
  // A night reason already says how low the nights can drop.
  if (hasTypicalTemperatureReason)
    return <Button variant="secondary" isSmall icon="thermometer-outline" {...action} />;
  return (
    <Banner
      tone="cold"
      icon="moon-outline"
      message={`${formatNightLow(weather, units)}.`}
      actions={[action]}
    />
  );
}
