import { SIGN_IN_CODE_LENGTH } from './limits';
import { normalizeDigits, normalizeSingleLineText } from './text';

export const INVALID_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from your email.`;

/** The path of a sign-in link, on the server and in the app. */
export const SIGN_IN_LINK_PATH = 'sign-in/link';
/** Longer than the hour between two links, so the last one works whenever none is sent. */
export const SIGN_IN_LINK_LIFETIME_MINUTES = 90;

/** The error codes that change what the app offers next. */
export const SIGN_IN_ERROR_CODES = {
  codeExpired: 'CODE_EXPIRED',
  linkExpired: 'LINK_EXPIRED',
  incorrectCodeLimit: 'TOO_MANY_SIGN_IN_FAILURES',
  unusedCodeLimit: 'TOO_MANY_UNUSED_CODES',
};

const SEPARATORS = /[ \u2010-\u2015-]/g;
const HALF_CODE = `\\d{${SIGN_IN_CODE_LENGTH / 2}}`;
const CODE_IN_TEXT = new RegExp(`\\b${HALF_CODE}${SEPARATORS.source}?${HALF_CODE}\\b(?!@)`, 'g');

/** Returns the one code that text holds, such as a pasted notification, or text without separators. */
export function normalizeSignInCode(text: string): string {
  const plainText = normalizeDigits(normalizeSingleLineText(text));
  const codes = (plainText.match(CODE_IN_TEXT) ?? []).map((code) => code.replace(SEPARATORS, ''));
  const [code, otherCode] = new Set(codes);
  return code && !otherCode ? code : plainText.replace(SEPARATORS, '');
}
