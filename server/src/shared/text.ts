import type { Range } from './limits';

const LINE_BREAKS = /\r\n|[\r\v\f\x85\u2028\u2029]/g;
// Control characters other than line feed and tab, soft hyphens, zero-width spaces and direction
// overrides. Zero-width joiners stay: emoji sequences and Persian spelling need them.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\v-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\0-\x08\v-\x1f\x7f-\x9f]/g;
// Only white space, joiners, Hangul fillers, blank Braille cells and variation selectors.
const BLANK_TEXT = /^(?:[\s\u115f\u1160\u2800\u3164\uffa0\u200c\u200d]|[\ufe00-\ufe0f])*$/;

/** The digit zero of the Arabic, Indic and Southeast Asian scripts. 1 to 9 follow each. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function normalizeMultilineText(text: string): string {
  const visibleText = text.replace(LINE_BREAKS, '\n').replace(INVISIBLE_CHARACTERS, '');
  return BLANK_TEXT.test(visibleText) ? '' : visibleText.normalize('NFC').trim();
}

/** Keeps direction marks and the sender's code points, unless nothing visible remains. */
export function normalizeMessageText(text: string): string {
  if (normalizeMultilineText(text) === '') return '';
  return text.replace(LINE_BREAKS, '\n').replace(CONTROL_CHARACTERS, '').trim();
}

export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Converts full-width digits and those of the scripts in ZERO_CODE_POINTS to ASCII. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\u0660-\u17e9]/g, toAsciiDigit);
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

/** "a, b and c". Hermes lacks Intl.ListFormat. */
export function formatList(items: string[]): string {
  return [...items.slice(0, -2), items.slice(-2).join(' and ')].join(', ');
}
