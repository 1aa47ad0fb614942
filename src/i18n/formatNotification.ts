import type { NotificationContent } from '../domain/planNotifications';
import type { ColdNight } from '../domain/summarizeColdNight';
import type { Units } from '../domain/types/settings';
import type { Conditions } from '../domain/types/weather';
import { getNightLowC, hasTypicalLow } from '../domain/weatherRules';
import { formatDate } from './formatDates';
import { formatNames } from './formatNames';
import { formatDegrees, formatTemperature } from './formatUnits';
import { translate } from './translate';

interface NotificationText {
  title: string;
  body: string;
}

/** Describes the night's low without presenting an average as a forecast. */
export function formatNightLow(weather: Conditions, units: Units): string {
  const lowC = getNightLowC(weather);
  return hasTypicalLow(weather)
    ? translate('coldNight.typicalLow', {
        degrees: formatDegrees(lowC, units),
        month: formatDate(weather.date, 'month'),
      })
    : translate('coldNight.actualLow', { temperature: formatTemperature(lowC, units) });
}

export function formatColdNight(
  { plantNames, aftercareNames, weather }: ColdNight,
  units: Units
): NotificationText {
  const lowText = formatNightLow(weather, units);
  const coverText = translate('coldNight.cover', {
    count: aftercareNames.length,
    names: formatNames(aftercareNames),
  });
  if (aftercareNames.length === plantNames.length) return { title: coverText, body: `${lowText}.` };

  const sentences = [formatNames(plantNames), lowText];
  if (aftercareNames.length > 0) sentences.push(coverText);
  return {
    title: translate('coldNight.bringIn', { count: plantNames.length }),
    body: `${sentences.join('. ')}.`,
  };
}

export function formatNotification(content: NotificationContent, units: Units): NotificationText {
  if (content.kind === 'frostAlert') return formatColdNight(content.coldNight, units);

  const plantNames = content.kind === 'openAppPrompt' ? [] : content.plantNames;
  return {
    title: translate(`notifications.${content.kind}.title`, { count: plantNames.length }),
    body: translate(`notifications.${content.kind}.body`, { names: formatNames(plantNames) }),
  };
}
