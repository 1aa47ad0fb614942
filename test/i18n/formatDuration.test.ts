import { formatDuration, formatSpokenDuration } from '../../src/i18n/formatDuration';

describe('formatDuration', () => {
  it.each([
    [0, 'full', '0 min'],
    [45, 'full', '45 min'],
    [120, 'full', '2 h'],
    [165, 'full', '2 h 45 min'],
    [165, 'compact', '2 h 45'],
  ] as const)('formats %i minutes in %s form as %s', (minutes, form, expected) => {
    expect(formatDuration(minutes, form)).toBe(expected);
  });
});

describe('formatSpokenDuration', () => {
  it.each([
    [0, '0 minutes'],
    [60, '1 hour'],
    [61, '1 hour 1 minute'],
    [165, '2 hours 45 minutes'],
  ])('formats %i minutes as %s', (minutes, expected) => {
    expect(formatSpokenDuration(minutes)).toBe(expected);
  });
});
