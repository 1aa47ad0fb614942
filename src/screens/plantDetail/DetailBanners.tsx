import type { ReactElement } from 'react';
import { Banner } from '../../components/ui/Banner';
import { summarizeColdNight } from '../../domain/summarizeColdNight';
import type { PlantState } from '../../domain/types/garden';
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

export function AftercareBanners({ state }: { state: PlantState }): ReactElement | null {
  const { endAftercare } = useActions();
  const { today, units } = useDisplay();
  const weather = usePlanner(selectTodayWeather);
  const { id, aftercareEndDate, frostSensitivity } = state.plant;
  if (aftercareEndDate === null || aftercareEndDate < today) return null;

  const coldNight = state.move ? null : summarizeColdNight([state], weather);
  const warning = coldNight && formatColdNight(coldNight, units);
  const temperature = formatTemperature(BRING_IN_THRESHOLDS_C[frostSensitivity], units);
  return (
    <>
      {warning && <Banner tone="cold" icon="snow" title={warning.title} message={warning.body} />}
      <Banner
        tone="primary"
        icon="moon-outline"
        title={translate('completion.aftercareTitle', {
          date: formatCalendarDate(aftercareEndDate, today),
        })}
        message={translate('completion.aftercareMessage', { temperature })}
        actions={[{ label: translate('completion.endAftercare'), onPress: () => endAftercare(id) }]}
      />
    </>
  );
}
