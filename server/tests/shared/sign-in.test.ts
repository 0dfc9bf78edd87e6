import { expect, test } from 'vitest';

import { normalizeSignInCode } from '../../src/shared/sign-in';

test.each([
  '012 345',
  '012-345',
  '012–345',
  '01 23 45',
  '012345.',
  '\u202a012345\u202c\n',
  '０１２３４５',
  '٠١٢٣٤٥',
  '۰۱۲۳۴۵',
  '9:41 AM 012345 is your code',
  '1/9/2027 21:41 012345 is your code. Enter 012345 within 10 minutes.',
  'To: 987654@example.com\n012345 is your code',
  '验证码012345',
])('normalizes the code %j to 012345', (text) => {
  expect(normalizeSignInCode(text)).toBe('012345');
});

test.each(['012345 or 987654', '0123456', '9:41 on 1/9/7'])('finds no code in %j', (text) => {
  expect(normalizeSignInCode(text)).not.toMatch(/^\d{6}$/);
});
