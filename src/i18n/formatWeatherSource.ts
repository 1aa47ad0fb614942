import type { MergedWeather } from '../domain/types/weather';
import type { Display } from './DisplayContext';
import { formatDate, formatTime } from './formatDates';
import { translate } from './translate';

/** Returns a short label, such as "Typical" or "Entered". */
export function formatSourceLabel(weather: MergedWeather): string {
  return translate(
    weather.isLowTypical ? 'weather.partlyEntered' : `weather.sourceLabel.${weather.source}`
  );
}

/** Returns the source with its time, such as "Typical for May · updated 07:40". */
export function formatSourceLine(weather: MergedWeather, display: Display): string {
  const { date, time } = display.toLocalDateTime(weather.updatedAt);
  const source =
    weather.source === 'manual' && date !== display.today
      ? translate('weather.enteredEarlier', { date: formatDate(date, 'short') })
      : translate(`weather.source.${weather.source}`, {
          month: formatDate(weather.date, 'month'),
          time: formatTime(time, display.uses24HourClock),
        });
  return weather.isLowTypical ? translate('weather.withTypicalLow', { source }) : source;
}
