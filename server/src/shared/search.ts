import { normalizeDigits, normalizeSingleLineText } from './text';

// The accents of Latin, Greek and Cyrillic, the vowel marks of Hebrew and Arabic, the Arabic
// tatweel and variation selectors.
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|\u0670|\u0640|[\ufe00-\ufe0f]/g;

/** Letters that Unicode does not decompose, and letters that differ only between keyboards. */
const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '\u06a9': '\u0643', // Keheh to kaf
  '\u06cc': '\u064a', // Farsi yeh to yeh
  '\u0649': '\u064a', // Alef maksura to yeh
  '\u0629': '\u0647', // Teh marbuta to heh
  '\u06c1': '\u0647', // Heh goal to heh
};
const EQUIVALENT_LETTERS = new RegExp(Object.keys(EQUIVALENTS).join('|'), 'g');

// The zero-width non-joiner separates the parts of a Persian word as an apostrophe does.
const APOSTROPHES = /['`‘’\u02bb\u02bc\u05f3\u200c]/g;
const HYPHENS = /[-\u2010\u05be]/g;

// Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han have no spaces between words. Neither has a
// Korean name, whose Hangul NFKD turns into jamo.
const UNSPACED_CLASS = String.raw`[\u{e00}-\u{109f}\u{1100}-\u{11ff}\u{1780}-\u{17ff}\u{3041}-\u{30fa}\u{30fc}\u{3400}-\u{9fff}\u{20000}-\u{323af}]`;
const UNSPACED_LETTER = new RegExp(UNSPACED_CLASS, 'u');
const SEPARATORS = /[^\p{L}\p{M}\p{N}\p{S}% ]/gu;
const UNSPACED_TOKENS = new RegExp(String.raw`${UNSPACED_CLASS}+|[\p{S}%]`, 'gu');
const COMPOUND_WORDS = / [^ '-]*['-][^ ]+/g;

/** Removes case and accents, so that "zoe" finds "Zoë". */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(APOSTROPHES, "'")
    .replace(HYPHENS, '-')
    .replace(EQUIVALENT_LETTERS, (letter) => EQUIVALENTS[letter] ?? letter);
}

/** A token is a word, a symbol or a run of unspaced letters. */
function splitTokens(normalizedText: string): string[] {
  const separatedText = normalizedText.replace(SEPARATORS, ' ').replace(UNSPACED_TOKENS, ' $& ');
  return separatedText.split(' ').filter((token) => token !== '');
}

/**
 * Capitalizes token, or prefixes a space if its script has no case. includes stops at every
 * occurrence of a term's first character, so a capital scans several times faster than a space.
 */
function markTokenStart(token: string): string {
  const initial = token.charAt(0);
  const capital = initial.toUpperCase();
  return capital === initial ? ` ${token}` : capital + token.slice(1);
}

/** Returns the marked tokens of text, then its joined compounds: "D’Arcy" gives "DArcyDarcy". */
export function createSearchableText(text: string): string {
  const normalizedText = normalizeSearchText(` ${text}`);
  const compoundWords = normalizedText.match(COMPOUND_WORDS) ?? [];
  const joinedWords = compoundWords.join('').replace(/['-]/g, '');
  return splitTokens(normalizedText + joinedWords)
    .map(markTokenStart)
    .join('');
}

export function splitSearchTerms(searchText: string): string[] {
  return splitTokens(normalizeSearchText(normalizeSingleLineText(searchText)).replace(/'/g, ''));
}

/**
 * Returns a predicate for results of createSearchableText. Every term of searchText must start a
 * word, except that a term in a script without spaces can occur anywhere.
 */
export function createSearchMatcher(searchText: string): (searchableText: string) => boolean {
  const terms = splitSearchTerms(searchText).map((term) =>
    UNSPACED_LETTER.test(term) ? term : markTokenStart(term),
  );
  return (searchableText) => terms.every((term) => searchableText.includes(term));
}
