import type { ReactElement } from 'react';
import { Banner } from '../../components/ui/Banner';
import { summarizeColdNight } from '../../domain/summarizeColdNight';
import type { PlantState } from '../../domain/types/garden';
import type { Plant } from '../../domain/types/plant';
import { BRING_IN_THRESHOLDS_C } from '../../domain/weatherRules';
import { useActions, usePlanner, useServices } from '../../hooks/usePlanner';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatCalendarDate } from '../../i18n/formatDates';
import { formatColdNight } from '../../i18n/formatNotification';
import { formatTemperature } from '../../i18n/formatUnits';
import { translate } from '../../i18n/translate';
import { selectTodayWeather } from '../../store/selectors';
import { useAppNavigation } from '../routes';
import { SilentTimerBanner } from '../shared/SilentTimerBanner';

export function ReadOnlyBanner(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="sun"
      icon="lock-closed-outline"
      title={translate('detail.readOnlyTitle')}
      message={translate('detail.readOnlyMessage')}
      actions={[
        { label: translate('paywall.open'), onPress: () => navigation.navigate('Paywall') },
      ]}
    />
  );
}

/** Says why the timer's notification may not come, or may come late. */
export function TimerBanner(): ReactElement | null {
  const { openExactAlarmSettings } = useActions();
  const { hasExactAlarmSetting } = useServices().systemSettings;
  const permission = usePlanner((state) => state.notificationPermission);
  if (permission !== 'granted') return <SilentTimerBanner />;
  if (!hasExactAlarmSetting) return null;
  return (
    <Banner
      tone="primary"
      icon="alarm-outline"
      message={translate('timer.inexactMessage')}
      actions={[{ label: translate('timer.inexactAction'), onPress: openExactAlarmSettings }]}
    />
  );
}

/** Warns about a cold night for a plant that is outdoors without a move. */
export function CoverBanner({ state }: { state: PlantState }): ReactElement | null {
  const { units } = useDisplay();
  const coldNight = summarizeColdNight([state], usePlanner(selectTodayWeather));
  if (state.move || !coldNight) return null;

  const { title, body } = formatColdNight(coldNight, units);
  return <Banner tone="cold" icon="snow" title={title} message={body} />;
}

export function AftercareBanner({ plant }: { plant: Plant }): ReactElement | null {
  const { endAftercare } = useActions();
  const { today, units } = useDisplay();
  const { id, aftercareEndDate, frostSensitivity } = plant;
  if (aftercareEndDate === null || aftercareEndDate < today) return null;

  const date = formatCalendarDate(aftercareEndDate, today);
  const temperature = formatTemperature(BRING_IN_THRESHOLDS_C[frostSensitivity], units);
  return (
    <Banner
      tone="primary"
      icon="moon-outline"
      title={translate('completion.aftercareTitle', { date })}
      message={translate('completion.aftercareMessage', { temperature })}
      actions={[{ label: translate('completion.endAftercare'), onPress: () => endAftercare(id) }]}
    />
  );
}
