import * as fc from 'fast-check';
import { MINUTE_MS } from '../../src/domain/dates';
import { createClock } from '../../src/services/createClock';

function createClockInZone(timeZone) {
  return createClock({ getNow: () => 0, getTimeZone: () => timeZone });
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['Pacific/Honolulu', '2027-11-22', '18:00', '2027-11-23T04:00:00Z'],
  ['Australia/Melbourne', '2027-10-04', '00:30', '2027-10-03T13:30:00Z'],
  ['Asia/Kathmandu', '2027-05-11', '00:00', '2027-05-10T18:15:00Z'],
  ['Pacific/Kiritimati', '2028-01-01', '00:00', '2027-12-31T10:00:00Z'],
  ['America/Los_Angeles', '2027-03-14', '09:00', '2027-03-14T16:00:00Z'],
  ['America/Los_Angeles', '2027-11-07', '09:00', '2027-11-07T17:00:00Z'],
])('%s on %s at %s', (timeZone, date, time, isoInstant) => {
  const clock = createClockInZone(timeZone);

  it('converts to the instant', () => {
    expect(clock.toInstant({ date, time })).toBe(Date.parse(isoInstant));
  });

  it('converts from the instant', () => {
    expect(clock.toLocalDateTime(Date.parse(isoInstant))).toEqual({ date, time });
  });
});

it.each([
  ['America/Los_Angeles', '2027-11-07', '01:30', '2027-11-07T08:30:00Z'],
  ['Europe/London', '2027-10-31', '01:30', '2027-10-31T00:30:00Z'],
  ['Pacific/Auckland', '2027-04-04', '02:30', '2027-04-03T13:30:00Z'],
])('resolves a repeated time in %s to its first instant', (timeZone, date, time, expected) => {
  expect(createClockInZone(timeZone).toInstant({ date, time })).toBe(Date.parse(expected));
});

it.each([
  ['America/Los_Angeles', '2027-03-14', '02:30', '03:30'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15', '02:45'],
  ['America/Santiago', '2027-09-05', '00:00', '01:00'],
])('moves a skipped time in %s forward by the gap', (timeZone, date, time, expectedTime) => {
  const clock = createClockInZone(timeZone);

  const instant = clock.toInstant({ date, time });

  expect(clock.toLocalDateTime(instant)).toEqual({ date, time: expectedTime });
});

it('keeps the last millisecond of a date on that date', () => {
  const instant = Date.parse('2027-05-11T23:59:59.999+01:00');

  const localDateTime = createClockInZone('Europe/London').toLocalDateTime(instant);

  expect(localDateTime).toEqual({ date: '2027-05-11', time: '23:59' });
});

it('reads hour 24 as the first hour of the same date', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => '05/11/2027, 24:30' });

  expect(createClockInZone('UTC').toLocalDateTime(0)).toEqual({
    date: '2027-05-11',
    time: '00:30',
  });
});

it('uses the new time zone after a change', () => {
  const getTimeZone = jest.fn(() => 'Europe/London');
  const clock = createClock({ getNow: () => Date.parse('2027-05-11T00:00:00Z'), getTimeZone });
  clock.toLocalDateTime(clock.getNow());

  getTimeZone.mockReturnValue('America/Chicago');

  expect(clock.toLocalDateTime(clock.getNow())).toEqual({ date: '2027-05-10', time: '19:00' });
});

it('constructs one formatter for repeated conversions', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  const clock = createClockInZone('Europe/London');

  clock.toInstant(clock.toLocalDateTime(0));

  expect(constructorSpy).toHaveBeenCalledTimes(1);
});

it('round-trips local times in any time zone', () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const minutesOfYear = fc.nat(365 * 24 * 60);

  fc.assert(
    fc.property(timeZones, minutesOfYear, (timeZone, minuteOfYear) => {
      const clock = createClockInZone(timeZone);
      const localDateTime = clock.toLocalDateTime(Date.UTC(2027, 0) + minuteOfYear * MINUTE_MS);

      expect(clock.toLocalDateTime(clock.toInstant(localDateTime))).toEqual(localDateTime);
    }),
    { seed: 1, numRuns: 300 }
  );
});
