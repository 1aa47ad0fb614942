import { getCalendars } from 'expo-localization';
import { createDeviceClock } from '../../src/services/deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const resolvedOptionsSpy = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');

function setDeviceTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  resolvedOptionsSpy.mockReturnValue({ timeZone });
}

beforeEach(() => {
  jest.clearAllMocks();
  setDeviceTimeZone('Europe/London');
});

it('returns the system time', () => {
  const clock = createDeviceClock();
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_810_000_000_000);

  expect(clock.getNow()).toBe(1_810_000_000_000);
});

it('follows a time zone change while the app runs', () => {
  const clock = createDeviceClock();

  setDeviceTimeZone('America/Chicago');

  expect(clock.getTimeZone()).toBe('America/Chicago');
});

it('uses the name that Intl reports for the time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);
  resolvedOptionsSpy.mockReturnValue({ timeZone: 'Asia/Calcutta' });

  expect(createDeviceClock().getTimeZone()).toBe('Asia/Calcutta');
});

it('queries Intl once while the time zone is unchanged', () => {
  const clock = createDeviceClock();

  clock.getTimeZone();
  clock.getTimeZone();

  expect(resolvedOptionsSpy).toHaveBeenCalledTimes(1);
});
