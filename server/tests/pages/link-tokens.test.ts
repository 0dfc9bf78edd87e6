import { expect, test } from 'vitest';

import { defineLinkToken } from '../../src/lib/link-tokens';
import { HOUR_MS } from '../../src/shared/durations';
import { FakeClock } from '../support/fake-clock';

const CLAIMS = { userId: 'maya' };
const linkToken = defineLinkToken('first');

function createFixture() {
  const context = { hmacSecret: 'secret', clock: new FakeClock() };
  return { context, token: linkToken.createToken(context, CLAIMS, HOUR_MS) };
}

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

test.each([
  [CLAIMS, HOUR_MS - 1],
  [undefined, HOUR_MS],
])('returns %j for a token that is %i ms old', (expectedClaims, ageMs) => {
  const { context, token } = createFixture();

  context.clock.advanceBy(ageMs);

  expect(linkToken.readToken(context, token)).toEqual(expectedClaims);
});

test('refuses a token for another purpose', () => {
  const { context, token } = createFixture();

  expect(defineLinkToken('second').readToken(context, token)).toBeUndefined();
});

test('refuses a token signed with another secret', () => {
  const { context, token } = createFixture();

  expect(linkToken.readToken({ ...context, hmacSecret: 'other' }, token)).toBeUndefined();
});

test.each([
  ['missing', () => undefined],
  ['unsigned', ([, payload]) => `${encodeSegment({ alg: 'none' })}.${payload}.`],
  [
    'altered',
    (segments) => segments.with(1, encodeSegment({ claims: { userId: 'omar' } })).join('.'),
  ],
])('refuses a token that is %s', (_, changeToken) => {
  const { context, token } = createFixture();

  expect(linkToken.readToken(context, changeToken(token.split('.')))).toBeUndefined();
});
