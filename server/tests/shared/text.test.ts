import { expect, test } from 'vitest';

import { normalizeMultilineText, normalizeSingleLineText } from '../../src/shared/text';

test.each(['Zoë', '美咲', 'Nguyễn', 'علی\u200cرضا', 'D’Arcy', '👩\u200d🍳'])(
  'keeps %s unchanged',
  (name) => {
    expect(normalizeSingleLineText(name)).toBe(name);
  },
);

test.each([
  ['composes accents', 'Zoe\u0308', 'Zoë'],
  ['collapses white space', ' Mary\u00a0\tJane\n', 'Mary Jane'],
  ['removes invisible characters', '\ufeffMa\u00ad\u202eya\0\u009b', 'Maya'],
  ['empties text that draws nothing', '\u3164\u200d \u2800\ufe0f', ''],
])('%s', (_description, text, expectedText) => {
  expect(normalizeSingleLineText(text)).toBe(expectedText);
});

test('converts every line break to a line feed', () => {
  expect(normalizeMultilineText('a\r\nb\rc\vd\u2028e\r\n')).toBe('a\nb\nc\nd\ne');
});
