import type { Reason } from '../../src/domain/types/move';
import { MOVE_TYPES } from '../../src/domain/types/plant';
import { formatReason } from '../../src/i18n/formatReason';
import { buildMove } from '../support/builders';

const TEMPERATURE_CODES = [
  'frost',
  'heat',
  'coldDay',
  'coldNight',
  'lastDayStayOut',
  'lastDayBringIn',
] as const;
const PLAIN_CODES = [
  'storm',
  'recovery',
  'lastDayIndoors',
  'lastDayWindow',
  'toleranceLowered',
  'toleranceRaised',
  'ordinaryStep',
  'noForecast',
] as const;

// Every reason, with the values that give the longest text.
const REASONS: Reason[] = [
  ...PLAIN_CODES.map((code) => ({ code })),
  ...[true, false].flatMap((isTypical): Reason[] => [
    ...TEMPERATURE_CODES.map((code) => ({ code, temperatureC: -60, isTypical })),
    { code: 'bright', uvIndex: 14, isClear: true, isTypical },
    { code: 'bright', uvIndex: 14, isClear: false, isTypical },
    { code: 'overcast', isTypical },
    { code: 'wind', windKmh: 180, isTypical },
  ]),
];

describe('formatReason', () => {
  it.each(REASONS)('formats %j as a complete line of at most 120 characters', (reason) => {
    const move = buildMove({ reason, date: '2027-09-14' });
    const lines = MOVE_TYPES.flatMap((moveType) => [
      formatReason(move, moveType, 'celsius'),
      formatReason(move, moveType, 'fahrenheit'),
    ]);
    for (const line of lines) {
      expect(line).toMatch(/^.{1,120}$/);
      expect(line).not.toMatch(/missing|undefined|NaN|%\{/);
    }
  });

  it('names a clear sky and its UV index', () => {
    const move = buildMove({
      reason: { code: 'bright', uvIndex: 8, isClear: true, isTypical: false },
    });
    expect(formatReason(move, 'setOut', 'celsius')).toBe('Clear and UV 8: shorter, shaded start.');
  });

  it.each([
    ['celsius', 'Nights here can drop to 7° in May'],
    ['fahrenheit', 'Nights here can drop to 45° in May'],
  ] as const)('explains a typical night in %s', (units, expected) => {
    const move = buildMove({ reason: { code: 'coldNight', temperatureC: 7, isTypical: true } });
    expect(formatReason(move, 'newArrival', units)).toContain(expected);
  });

  it.each([
    ['lastDayStayOut', 'can stay out'],
    ['lastDayBringIn', 'bring it in'],
  ] as const)('words %s as "%s"', (code, expected) => {
    const move = buildMove({ reason: { code, temperatureC: 12, isTypical: false } });
    expect(formatReason(move, 'setOut', 'celsius')).toContain(expected);
  });

  it('calls a recovery of 0 minutes a day of rest', () => {
    const move = buildMove({ reason: { code: 'recovery' }, minutesOutside: 0 });
    expect(formatReason(move, 'setOut', 'celsius')).toContain('a day of rest');
  });
});
