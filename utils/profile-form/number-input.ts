// Reads numbers as users type or paste them. Input with two possible meanings is an error.
import { CURRENCIES, THREE_DECIMAL_CURRENCIES } from '@/constants/currencies';
import { NUMBER_RANGES } from '@/server/src/shared/limits';
import { MISSING_ANSWER_MESSAGES } from '@/server/src/shared/profile-messages';
import { normalizeDigits, normalizeSingleLineText } from '@/server/src/shared/text';
import { formatNumber } from '@/utils/text/format-number';

/** error is a user-facing message. */
export type ParsedNumber =
  { value: number; error?: undefined } | { value?: undefined; error: string };

const MAX_INPUT_LENGTH = 40;
const AMOUNT_EXAMPLE = 'like 1,200';

// A rent is often pasted from a listing in the local language.
const MONTH_WORDS =
  'month|mth|mo|m|monat|mois|mes|mês|mese|maand|mnd|mån|månad|månaden|måned|måneden|md|kk|' +
  'miesiąc|mies|měsíc|měs|hó|lună|ay|месяц|мес|bulan|tháng|月|월|شهر|חודש';
const MONTHLY_WORDS = 'monthly|pcm|p[./]?m|monatlich|mtl|mensuales|mensili|mensais|miesięcznie';
const MONTHLY_SUFFIX = new RegExp(
  `(?:(?:/ ?| (?:per|a|pro|im|par|al|por|i|в) )(?:${MONTH_WORDS})|${MONTHLY_WORDS})\\.?$`,
);
const OTHER_PERIOD_SUFFIX = /(?:week|wk|year|yr|day|night|annum|annual|p[./]?[wa]|\/w)(?:ly)?\.?$/;
/** "1200,-", "1200:-" and "1200/-" mark a whole amount. */
const WHOLE_AMOUNT_MARK = /(\d)[.,:/][-–]+(?!.*\d)/;
const AMOUNT_RANGE = /\d\D*(?:[-–—~〜]|to)\D*\d/;
const AMOUNT_PARTS = /^(\D*)(\d(?:.*\d)?)( ?k(?![a-zč]))?(\D*)$/;
/** Three digits come first, since "12,00" may be a mistyped 1,200. */
const AMOUNT_WITH_CENTS = /^(.*\d{3})([.,])(\d{1,2})$/;
const SHORT_AMOUNT_WITH_CENTS = /^(\d{2})(\.)(\d{2}|0)$/;
const SHORT_EURO_AMOUNT_WITH_CENTS = /^(\d{2})([.,])(\d{2}|0)$/;
const AMOUNT_WITH_THREE_DECIMALS = /^(.*\d{2})(\.)(\d{3})$/;
/** Where a currency has three decimals, either mark in "1.200" and "650,000" could begin them. */
const AMBIGUOUS_THREE_DECIMALS = /^(?:\d\.|\d{3},)\d{3}$/;
const THOUSANDS_COUNT = /^\d+(?:[.,]\d{1,2})?$/;
const INTEGER_PATTERNS = [
  /^\d+$/,
  /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/,
  // Indian grouping, as in 1,20,000.
  /^[1-9]\d?(?:,\d{2})+,\d{3}$/,
];

function normalizeInput(text: string): string {
  return normalizeDigits(normalizeSingleLineText(text))
    .replace(/[٬،]/g, ',')
    .replace(/٫/g, '.')
    .replace(/’/g, "'")
    .toLowerCase();
}

/** True when label is the code, a symbol or the unit of currency, such as "usd", "$" or "dollars". */
function isCurrencyLabel(label: string, currency: string): boolean {
  const { name = currency, symbols = [] } = CURRENCIES[currency] ?? {};
  const unit = name.slice(name.lastIndexOf(' ') + 1);
  return [currency, unit, `${unit}s`, ...symbols].some((known) => known.toLowerCase() === label);
}

/** Checks the text before or after the digits. */
function getAffixError(affix: string, currency: string): string | undefined {
  // Only an abbreviation loses its period: the one in "$.50" is a decimal point.
  const label = affix.trim().replace(/([a-zа-я])\.$/, '$1');
  if (label === '' || isCurrencyLabel(label, currency)) return undefined;
  if (Object.keys(CURRENCIES).some((code) => isCurrencyLabel(label, code))) {
    return `That’s another currency. Enter the amount in ${currency}, or change your currency.`;
  }
  return `We can’t read “${label}”. Enter just the amount, ${AMOUNT_EXAMPLE}.`;
}

function createAmbiguityError(numberText: string): ParsedNumber {
  return {
    error: `“${numberText}” could mean more than one amount. Write it in full, ${AMOUNT_EXAMPLE}.`,
  };
}

function parseThousands(numberText: string): ParsedNumber {
  if (!THOUSANDS_COUNT.test(numberText)) return createAmbiguityError(`${numberText}k`);
  return { value: Math.round(Number(numberText.replace(',', '.')) * 1000) };
}

/** Matches the integer part, the decimal mark and the decimals. */
function matchDecimals(numberText: string, currency: string): RegExpExecArray | null {
  const shortPattern = currency === 'EUR' ? SHORT_EURO_AMOUNT_WITH_CENTS : SHORT_AMOUNT_WITH_CENTS;
  const match = AMOUNT_WITH_CENTS.exec(numberText) ?? shortPattern.exec(numberText);
  if (match || !THREE_DECIMAL_CURRENCIES.includes(currency)) return match;
  return AMOUNT_WITH_THREE_DECIMALS.exec(numberText);
}

function parseWholeAmount(numberText: string, currency: string): ParsedNumber {
  if (THREE_DECIMAL_CURRENCIES.includes(currency) && AMBIGUOUS_THREE_DECIMALS.test(numberText)) {
    return createAmbiguityError(numberText);
  }
  const [, integerText = numberText, decimalMark, cents = '0'] =
    matchDecimals(numberText, currency) ?? [];
  const reusesDecimalMark = decimalMark !== undefined && integerText.includes(decimalMark);
  if (reusesDecimalMark || !INTEGER_PATTERNS.some((pattern) => pattern.test(integerText))) {
    return createAmbiguityError(numberText);
  }
  const value = Number(integerText.replace(/\D/g, ''));
  if (Number(cents) > 0) return { error: `Leave out the decimals, like ${formatNumber(value)}.` };
  return { value };
}

/** Reads a monthly amount of currency, in whole units. */
export function parseAmount(text: string, currency: string): ParsedNumber {
  const input = normalizeInput(text);
  if (input.length > MAX_INPUT_LENGTH) return { error: 'That’s too long for an amount.' };
  if (AMOUNT_RANGE.test(input)) return { error: 'Enter one amount here, not a range.' };
  if (OTHER_PERIOD_SUFFIX.test(input)) return { error: 'Enter the amount for one month.' };

  const parts = AMOUNT_PARTS.exec(
    input.replace(MONTHLY_SUFFIX, '').replace(WHOLE_AMOUNT_MARK, '$1').replace(/\.$/, ''),
  );
  if (!parts) return { error: `Enter an amount in digits, ${AMOUNT_EXAMPLE}.` };
  const [, prefix = '', numberText = '', thousandsSuffix, suffix = ''] = parts;
  if (/[-–−]/.test(prefix)) return { error: 'An amount can’t be negative.' };
  const affixError = getAffixError(prefix, currency) ?? getAffixError(suffix, currency);
  if (affixError) return { error: affixError };

  const amount = thousandsSuffix
    ? parseThousands(numberText)
    : parseWholeAmount(numberText, currency);
  const { max } = NUMBER_RANGES.amount;
  const isTooLarge = amount.value !== undefined && amount.value > max;
  return isTooLarge ? { error: `Enter ${formatNumber(max)} or less.` } : amount;
}

/** Also reads the year of a whole date, which autofill can supply. validateProfile checks the age. */
export function parseBirthYear(text: string, currentYear: number): ParsedNumber {
  const input = normalizeInput(text).replace(/^(\d)[., ](\d{3})$/, '$1$2');
  const numbers: string[] = input.match(/\d+/g) ?? [];
  const years = numbers.filter((digits) => digits.length === 4).map(Number);
  const [year] = years;

  if (numbers.length === 1 && numbers[0]?.length === 2) {
    return { error: `“${numbers[0]}” could be an age or a year. Enter the full year, like 1998.` };
  }
  if (year === undefined || years.length > 1) {
    return { error: MISSING_ANSWER_MESSAGES.birthYear };
  }
  if (year > currentYear) return { error: `${year} is in the future. Enter a year like 1998.` };
  return { value: year };
}
