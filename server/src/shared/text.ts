import type { Range } from './limits';

// Control characters other than line feed and tab, zero-width spaces and direction overrides.
// Zero-width joiners stay: emoji sequences and Persian spelling need them.
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTERS =
  /[\0-\x08\v-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Search equivalents of the characters that Unicode does not decompose. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '-': ' ',
};

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function normalizeMultilineText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
}

export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

export function normalizeEmail(email: string): string {
  return normalizeSingleLineText(email).normalize('NFKC').toLowerCase();
}

/** Converts full-width, Arabic-Indic and Persian digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function normalizeSignInCode(code: string): string {
  return normalizeDigits(normalizeSingleLineText(code)).replace(/[\s\u2010-\u2015-]/g, '');
}

/** Removes case and accents, so that "zoe" finds "Zoë". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(/[ßæœøđłıς’-]/g, (character) => SEARCH_EQUIVALENTS[character] ?? character);
}

export function splitSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText)
    .split(/[\s,]+/)
    .filter((term) => term !== '');
}

/** Returns the user-facing message for text outside allowedLength, or undefined. */
export function getTextLengthError(text: string, allowedLength: Range): string | undefined {
  const length = countCodePoints(text);
  if (length > allowedLength.max) {
    return `Use ${allowedLength.max} characters or fewer. This has ${length}.`;
  }
  if (length < allowedLength.min) {
    return length === 0 ? 'This can’t be empty.' : `Use at least ${allowedLength.min} characters.`;
  }
  return undefined;
}
