import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, useColorScheme } from 'react-native';
import { NativeDateTimePicker } from '../../../src/components/ui/NativeDateTimePicker';

const onChange = jest.fn();
const onClose = jest.fn();
const DEFAULT_PROPS = {
  mode: 'time',
  value: '09:00',
  label: 'Put out',
  uses24HourClock: true,
  onChange,
  onClose,
};
const CONVERSIONS = [
  ['date', '2027-03-14', new Date('2027-03-14T12:00:00Z')],
  ['time', '00:00', new Date('2000-01-01T00:00:00Z')],
  ['time', '23:45', new Date('2000-01-01T23:45:00Z')],
];

function buildPicker(props = {}) {
  return <NativeDateTimePicker {...DEFAULT_PROPS} {...props} />;
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  it.each(CONVERSIONS)('shows the %s %s on a wheel in UTC', (mode, value, date) => {
    render(buildPicker({ mode, value }));

    expect(screen.getByLabelText('Put out').props).toMatchObject({
      mode,
      date: date.getTime(),
      timeZoneName: 'UTC',
      displayIOS: 'spinner',
    });
  });

  it.each([
    ['date', '2027-05-11', '2027-12-31T12:00:00Z', '2027-12-31'],
    ['time', '09:00', '2000-01-01T18:05:00Z', '18:05'],
  ])('reports a changed %s and stays open', (mode, value, isoInstant, expectedValue) => {
    render(buildPicker({ mode, value }));

    fireEvent(screen.getByLabelText('Put out'), 'change', {
      nativeEvent: { timestamp: Date.parse(isoInstant), utcOffset: 0 },
    });

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
    expect(onClose).not.toHaveBeenCalled();
  });

  it.each(['dark', 'light'])('follows the %s theme', (colorScheme) => {
    useColorScheme.mockReturnValue(colorScheme);

    render(buildPicker());

    expect(screen.getByLabelText('Put out')).toHaveProp('themeVariant', colorScheme);
  });
});

describe('on Android', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
  const getDialogOptions = () => openDialog.mock.lastCall[0];
  let platformReplacement;

  beforeAll(() => {
    platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterAll(() => platformReplacement.restore());

  it('renders nothing', () => {
    expect(render(buildPicker()).toJSON()).toBeNull();
  });

  it.each(CONVERSIONS)('opens the dialog on the %s %s in UTC', (mode, value, date) => {
    render(buildPicker({ mode, value, uses24HourClock: false }));

    expect(getDialogOptions()).toEqual({
      mode,
      value: date,
      is24Hour: false,
      timeZoneName: 'UTC',
      onValueChange: expect.any(Function),
      onDismiss: expect.any(Function),
      onError: expect.any(Function),
    });
  });

  it('does not reopen the dialog when props change', () => {
    render(buildPicker());

    screen.rerender(buildPicker({ value: '10:00', onClose: jest.fn() }));

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it.each(CONVERSIONS)('reports the confirmed %s %s and closes', (mode, value, date) => {
    render(buildPicker({ mode, value }));

    getDialogOptions().onValueChange({}, date);

    expect(onChange.mock.calls).toEqual([[value]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('reports to the latest onChange', () => {
    render(buildPicker({ onChange: jest.fn() }));
    screen.rerender(buildPicker());

    getDialogOptions().onValueChange({}, new Date('2000-01-01T07:30:00Z'));

    expect(onChange.mock.calls).toEqual([['07:30']]);
  });

  it.each(['onDismiss', 'onError'])('closes without a change after %s', (callbackName) => {
    render(buildPicker());

    getDialogOptions()[callbackName]();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('dismisses an open dialog on unmount', () => {
    render(buildPicker()).unmount();

    expect(dismissDialog.mock.calls).toEqual([['time']]);
  });

  it('ignores a result that arrives after unmount', () => {
    render(buildPicker()).unmount();

    getDialogOptions().onDismiss();

    expect(onClose).not.toHaveBeenCalled();
  });
});
