import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A LocalDate in date mode and a LocalTime in time mode. */
  value: string;
  label: string;
  /** Applies on Android. The iOS control reads the system setting itself. */
  uses24HourClock: boolean;
  onChange(value: string): void;
  /** Called when the Android dialog ends. The iOS control stays until it is unmounted. */
  onClose(): void;
}

type PickerMode = DateTimePickerProps['mode'];

/** Both sides use UTC, because Date on Hermes keeps the time zone in which the app launched. */
const PICKER_TIME_ZONE = 'UTC';

/** Not the epoch: iOS treats timestamp 0 as an unset value and shows the current time. */
const TIME_MODE_DATE = '2000-01-01';

function parseValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `${TIME_MODE_DATE}T${value}:00Z`);
}

function formatValue(mode: PickerMode, date: Date): string {
  const isoText = date.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

/** Uses the wheel in both modes, because the calendar would highlight the UTC date as today. */
function IosInlinePicker({ mode, value, label, onChange }: DateTimePickerProps): ReactElement {
  const { isDark } = useTheme();

  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
      style={styles.picker}
      themeVariant={isDark ? 'dark' : 'light'}
      timeZoneName={PICKER_TIME_ZONE}
      value={parseValue(mode, value)}
    />
  );
}

function AndroidDialogPicker({ onChange, onClose, ...options }: DateTimePickerProps): null {
  // Only the initial options apply, because a second open() call resets the user's selection.
  const [{ mode, value, uses24HourClock }] = useState(options);
  const reportResult = useEffectEvent((date: Date | null) => {
    if (date) onChange(formatValue(mode, date));
    onClose();
  });

  useEffect(() => {
    let isOpen = true;

    function handleResult(date: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(date);
    }

    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: uses24HourClock,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => handleResult(date),
      onDismiss: () => handleResult(null),
      onError: () => handleResult(null),
    });

    return () => {
      if (isOpen) DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  }, [mode, value, uses24HourClock]);

  return null;
}

/** Mount only while the picker is open. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDialogPicker {...props} />
  ) : (
    <IosInlinePicker {...props} />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
