import { CURRENCIES, FALLBACK_CURRENCY } from '@/constants/currencies';
import { normalizeSearchText, splitSearchTerms } from '@/server/src/shared/search';
import { formatMoney } from '@/utils/text/format-number';

export function getDefaultCurrency(regionCurrency: string | null | undefined): string {
  return regionCurrency && regionCurrency in CURRENCIES ? regionCurrency : FALLBACK_CURRENCY;
}

/** "$", "CA$" or "CHF ": what formatMoney puts before an amount. */
export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace('0', '');
}

/** Matches the code, name and symbols. selectedCode comes first, and the rest sort by name. */
export function searchCurrencies(searchText: string, selectedCode: string) {
  const terms = splitSearchTerms(searchText);
  const matches = Object.entries(CURRENCIES)
    .filter(([code, { name, symbols }]) => {
      const searchableText = normalizeSearchText([code, name, ...symbols].join(' '));
      return terms.every((term) => searchableText.includes(term));
    })
    .map(([code, { name }]) => ({ code, name }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];
}

/** A three-letter symbol leaves too little of half a row for the amount. */
export function hasLongSymbol(currency: string): boolean {
  return getCurrencySymbol(currency).length > 2;
}
