import type { ReactElement } from 'react';
import { Banner } from '../../components/ui/Banner';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatTime } from '../../i18n/formatDates';
import { translate } from '../../i18n/translate';
import { selectForecastStatus, selectTodayWeather } from '../../store/selectors';

/** Shown after a failed refresh. */
export function ForecastBanner(): ReactElement | null {
  const { refreshForecast } = useActions();
  const { today, toLocalDateTime, uses24HourClock } = useDisplay();
  const status = usePlanner(selectForecastStatus);
  const weather = usePlanner(selectTodayWeather);
  if (status === 'ready' || status === 'loading') return null;

  if (!weather) {
    const message = translate(
      status === 'waiting' ? 'weather.waitingMessage' : 'weather.unavailableMessage'
    );
    return (
      <Banner
        tone="danger"
        icon="cloud-offline-outline"
        title={translate('weather.failedTitle')}
        message={message}
      />
    );
  }

  const { date, time } = toLocalDateTime(weather.updatedAt);
  return (
    <Banner
      tone="sun"
      icon="cloud-offline-outline"
      title={translate(date < today ? 'weather.cachedTitleYesterday' : 'weather.cachedTitle', {
        time: formatTime(time, uses24HourClock),
      })}
      message={translate('weather.cachedMessage')}
      actions={[{ label: translate('common.retry'), onPress: refreshForecast }]}
    />
  );
}
