import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { performAction, pressButton } from './userActions';

// These functions send the events of the native wheel on iOS, and of the dialog on Android.

export async function selectOption(rowTitle: string, optionLabel: string) {
  const rowLabel = new RegExp(`^${rowTitle}: `);
  if (Platform.OS === 'ios') await pressButton(rowLabel);

  const picker = screen.getAllByLabelText(rowLabel).find(({ props }) => props.items);
  const index = picker.props.items.findIndex(({ label }) => label === optionLabel);
  if (index === -1) throw new RangeError(`Picker ${rowTitle} has no option ${optionLabel}`);

  const iosEvent = { newValue: picker.props.items[index].value, newIndex: index };
  await performAction(() =>
    Platform.OS === 'ios'
      ? fireEvent(picker, 'change', { nativeEvent: iosEvent })
      : fireEvent(picker, 'select', { nativeEvent: { position: index } })
  );
}

async function selectTimestamp(rowTitle: string, timestamp: number, androidModule) {
  const nativeEvent = { timestamp, utcOffset: 0 };
  androidModule.open.mockResolvedValue({ action: 'dateSetAction', ...nativeEvent });
  await pressButton(new RegExp(`^${rowTitle}: `));
  if (Platform.OS === 'ios') {
    await performAction(() =>
      fireEvent(screen.getByLabelText(rowTitle), 'change', { nativeEvent })
    );
  }
}

export function selectDate(rowTitle: string, date: string) {
  return selectTimestamp(rowTitle, Date.parse(`${date}T12:00Z`), NativeModules.RNCDatePicker);
}

export function selectTime(rowTitle: string, time: string) {
  return selectTimestamp(rowTitle, Date.parse(`2000-01-01T${time}Z`), NativeModules.RNCTimePicker);
}
