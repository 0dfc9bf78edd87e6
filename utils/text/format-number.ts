import { getNumberFormat } from '@/utils/text/intl-formats';

export function formatNumber(value: number): string {
  return getNumberFormat({ maximumFractionDigits: 1 }).format(value);
}

/** "$1,350" */
export function formatMoney(amount: number, currency: string): string {
  return getNumberFormat({
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(amount);
}

/** "$1,100–1,400" */
export function formatMoneyRange(min: number, max: number, currency: string): string {
  return min === max
    ? formatMoney(min, currency)
    : `${formatMoney(min, currency)}–${formatNumber(max)}`;
}

/** "1 seat", "4 seats" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
