import { translate } from './translate';

function splitMinutes(totalMinutes: number): { hours: number; minutes: number } {
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** Returns "45 min", "2 h" or "2 h 45 min". The compact form of the last is "2 h 45". */
export function formatDuration(totalMinutes: number, form: 'full' | 'compact' = 'full'): string {
  const values = splitMinutes(totalMinutes);
  if (values.hours === 0) return translate('format.minutes', values);
  if (values.minutes === 0) return translate('format.hours', values);
  return translate(
    form === 'full' ? 'format.hoursAndMinutes' : 'format.hoursAndMinutesCompact',
    values
  );
}

/** Returns text for screen readers, such as "2 hours 45 minutes". */
export function formatSpokenDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  const hoursText = translate('format.spokenHours', { count: hours });
  const minutesText = translate('format.spokenMinutes', { count: minutes });
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
