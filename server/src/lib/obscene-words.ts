import {
  DataSet,
  englishDataset,
  type EnglishProfaneWord,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';

// These phrases of englishDataset match whole names, places or ordinary words: "Dick", "Rio Negro",
// "The Cock Tavern", "same-sex", "cum laude", "PRN nurse", "rape crisis center", "Fu" and "Bich".
const AMBIGUOUS_PHRASES = new Set(
  'abeed abo anal ass bitch boob cock cum dick dyke felch fuck hooker negro porn rape scat semen sex tit'.split(
    ' ',
  ),
);

// The unambiguous forms of AMBIGUOUS_PHRASES, then slurs that englishDataset lacks. The matcher
// collapses a repeated letter other than b, e, g, l, o and s, so a pattern has such a letter once.
const WORD_PATTERNS = [
  'asshole dumbass bitch cocksuck cumshot dickhead fck porn tits tities',
  'gook paki raghead shemale spic| spics towelhead tranies wetback',
].flatMap((patterns) => patterns.split(' '));

// These count inside any word.
const SUBSTRING_PATTERNS = ['fuck', 'f*ck', 'nigger', 'faggot'];

const ALLOWED_TERMS = [
  'bastardo',
  'bestially',
  'chink of light',
  'fage',
  'fagin',
  'fago',
  'gookin',
  'ob paki',
  'pussy willow',
];
// ALLOWED_TERMS match substrings, so 'bitche' there would also allow "bitches".
const ALLOWED_WORDS = new Set(['Bitche', 'Pissy']);

// What can precede and follow a match in an obscene word, as in "bullshit" and "shithead".
const PREFIX_PATTERN = /^(|bat|bull|dip|dog|horse)$/i;
const SUFFIX_PATTERN =
  /^(|s|z|e[sd]?|ers?|ing?|y|ion?|ity|ots?|o|ography|(bag|face|head|hole)s?)$/i;
// Leetspeak turns "455" and the postal code "N1G" into words, so a match needs real letters.
const MIN_LETTER_COUNT = 3;

const dataset = new DataSet<{ originalWord?: EnglishProfaneWord; isSubstring?: true }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => AMBIGUOUS_PHRASES.has(metadata?.originalWord ?? ''))
  .addPhrase((phrase) => {
    WORD_PATTERNS.forEach((pattern) => phrase.addPattern(parseRawPattern(pattern)));
    ALLOWED_TERMS.forEach((term) => phrase.addWhitelistedTerm(term));
    return phrase;
  })
  .addPhrase((phrase) => {
    SUBSTRING_PATTERNS.forEach((pattern) => phrase.addPattern(parseRawPattern(pattern)));
    return phrase.setMetadata({ isSubstring: true });
  });

const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });

/**
 * Returns the first English slur or obscenity in text, as it was typed. The library matches
 * substrings, so a match inside a longer word, such as "Penistone", is ignored here.
 */
export function findObsceneWord(text: string): string | undefined {
  for (const payload of matcher.getAllMatches(text, true)) {
    const { startIndex, endIndex, phraseMetadata } = dataset.getPayloadWithPhraseMetadata(payload);
    const match = text.slice(startIndex, endIndex + 1);
    const prefix = text.slice(0, startIndex).split(/\P{L}/u).at(-1) ?? '';
    const [suffix = ''] = text.slice(endIndex + 1).split(/\P{L}/u);
    // The match ends at the first letter of a collapsed run, such as the first t of "shitty".
    const suffixAfterRun = (match.slice(-1) + suffix).replace(/^(.)\1*/i, '');
    const isWholeWord = PREFIX_PATTERN.test(prefix) && SUFFIX_PATTERN.test(suffixAfterRun);
    const hasLetters = match.replace(/\P{L}/gu, '').length >= MIN_LETTER_COUNT;
    const word = prefix + match + suffix;
    if (phraseMetadata?.isSubstring || (isWholeWord && hasLetters && !ALLOWED_WORDS.has(word))) {
      return word;
    }
  }
  return undefined;
}
