import { formatStageEvent } from '../../src/i18n/formatStageEvent';
import { NOW, TODAY } from '../support/builders';

describe('formatStageEvent', () => {
  it.each([
    ['advanced', '5', 'Advanced to day 5'],
    ['regressed', '3', 'Dropped back to day 3 after 3 missed days'],
    ['paused', 'frost', 'Paused for frost'],
    ['toleranceChanged', '-2', 'Moves set 20% shorter than standard'],
    ['toleranceChanged', '0', 'Moves back to their standard length'],
    ['toleranceChanged', '1', 'Moves set 10% longer than standard'],
  ] as const)('formats %s with detail %s', (kind, detail, expected) => {
    const event = { id: 1, plantId: 'tomato', date: TODAY, at: NOW, kind, detail };
    expect(formatStageEvent(event)).toBe(expected);
  });
});
