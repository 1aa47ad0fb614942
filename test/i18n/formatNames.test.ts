import { formatNames } from '../../src/i18n/formatNames';

describe('formatNames', () => {
  it.each([
    [[], ''],
    [['Tomato'], 'Tomato'],
    [['Tomato', 'Basil'], 'Tomato and Basil'],
    [['Tomato', 'Basil', 'Mint'], 'Tomato, Basil and Mint'],
    [['%{count}', 'Basil', 'Mint', 'Kale', 'Dill'], '%{count}, Basil, Mint and 2 more'],
    [['%{lastName}', '%{names}'], '%{lastName} and %{names}'],
  ])('formats %j as %j', (names, expected) => {
    expect(formatNames(names)).toBe(expected);
  });
});
