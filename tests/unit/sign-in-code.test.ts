import { readSignInCode } from '@/utils/sign-in/sign-in-code';

test.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '1', '12', '1'],
  ['a code with a space', '123 456', '', '123456'],
  ['a code within a sentence', '482713 is your Housewarm code', '', '482713'],
  ['Arabic-Indic digits', '١٢٣٤٥٦', '', '123456'],
  ['a code pasted after other digits', '12482713', '12', '482713'],
  ['a notification', '9:41 AM 012345 is your code', '', '012345'],
  [
    'a notification pasted after other digits',
    '123459:41 AM 012345 is your code',
    '12345',
    '012345',
  ],
  ['a code that replaces its own first digits', '012345 is your code', '01', '012345'],
  ['nothing from a seventh digit', '1234567', '123456', undefined],
  ['nothing from text without a code', 'Jan 9, 2027 9:41', '', undefined],
  ['nothing from two codes', '012345 482713', '', undefined],
])('reads %s', (_, text, previousCode, expectedCode) => {
  expect(readSignInCode(text, previousCode)).toBe(expectedCode);
});
