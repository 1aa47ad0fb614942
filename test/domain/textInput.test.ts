import {
  LEAF_NOTE_RULE,
  normalizeText,
  NOTE_RULE,
  PLANT_NAME_RULE,
  validateText,
} from '../../src/domain/textInput';

describe('normalizeText', () => {
  it.each(["Tomato 'Gardener's Delight'", '100% basil', '%{count}', '<b>Mint</b>', 'トマト'])(
    'keeps %s as typed',
    (text) => {
      expect(normalizeText(text)).toBe(text);
    }
  );

  it.each([
    [' Basil\n', 'Basil'],
    ['Jalapen\u0303o', 'Jalapeño'],
    ['Ba\0sil', 'Basil'],
  ])('stores %j as %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('validateText', () => {
  it.each([
    ['spaces only', 'empty', '   '],
    ['40 characters', null, 'a'.repeat(40)],
    ['41 characters', 'tooLong', 'a'.repeat(41)],
    ['an emoji as character 40', null, `${'a'.repeat(39)}🍅`],
    ['an emoji as character 41', 'tooLong', `${'a'.repeat(40)}🍅`],
  ])('gives a name with %s the error %s', (_description, expectedError, text) => {
    expect(validateText(text, PLANT_NAME_RULE)).toBe(expectedError);
  });

  it.each([
    ['leaf note', 0, null, LEAF_NOTE_RULE],
    ['leaf note', 280, null, LEAF_NOTE_RULE],
    ['leaf note', 281, 'tooLong', LEAF_NOTE_RULE],
    ['note', 0, 'empty', NOTE_RULE],
    ['note', 1000, null, NOTE_RULE],
    ['note', 1001, 'tooLong', NOTE_RULE],
  ])('gives a %s of %i characters the error %s', (_description, length, expectedError, rule) => {
    expect(validateText('a'.repeat(length), rule)).toBe(expectedError);
  });
});
