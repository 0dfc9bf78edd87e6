import { readSignInCode } from '@/utils/sign-in/sign-in-code';

test.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '1', '12', '1'],
  ['a code with a space', '123 456', '', '123456'],
  ['a code within a sentence', '482713 is your Housewarm code', '', '482713'],
  ['Arabic-Indic digits', '١٢٣٤٥٦', '', '123456'],
  ['a code pasted after other digits', '12482713', '12', '482713'],
  ['a seventh digit', '1234567', '123456', '123456'],
])('reads %s', (_, text, previousCode, expectedCode) => {
  expect(readSignInCode(text, previousCode)).toBe(expectedCode);
});
