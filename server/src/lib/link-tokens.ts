import { createSecretKey, type KeyObject } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { SECOND_MS } from '../shared/durations';
import type { Clock } from './clock';
import { calculateHmac } from './hashing';

export type TokenContext = { hmacSecret: string; clock: Clock };

type LinkToken<Claims> = {
  createToken(context: TokenContext, claims: Claims, lifetimeMs: number): string;
  /** Returns undefined for a token that is missing, altered, expired or for another purpose. */
  readToken(context: TokenContext, token: string | undefined): Claims | undefined;
};

/**
 * Defines the signed tokens of one purpose. They belong in a query string, which the logs omit.
 * Whoever holds a token can read its claims, and can use it until it expires.
 */
export function defineLinkToken<Claims>(purpose: string): LinkToken<Claims> {
  function deriveKey(hmacSecret: string): KeyObject {
    return createSecretKey(calculateHmac(hmacSecret, `linkToken ${purpose}`), 'hex');
  }

  return {
    createToken({ hmacSecret, clock }, claims, lifetimeMs) {
      const exp = Math.floor((clock.now() + lifetimeMs) / SECOND_MS);
      return jwt.sign({ claims, exp }, deriveKey(hmacSecret), { noTimestamp: true });
    },
    readToken({ hmacSecret, clock }, token = '') {
      try {
        const payload = jwt.verify(token, deriveKey(hmacSecret), {
          algorithms: ['HS256'],
          clockTimestamp: clock.now() / SECOND_MS,
        });
        return (payload as { claims: Claims }).claims;
      } catch {
        return undefined;
      }
    },
  };
}
