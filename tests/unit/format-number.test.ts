import {
  formatCount,
  formatMoney,
  formatMoneyRange,
  formatNumber,
} from '@/utils/text/format-number';

test('formatNumber keeps at most one decimal', () => {
  expect([7.5, 11.26, 1200].map(formatNumber)).toEqual(['7.5', '11.3', '1,200']);
});

test.each([
  [1350, 'USD', '$1,350'],
  [0, 'EUR', '€0'],
  [12_000_000, 'VND', '₫12,000,000'],
])('formatMoney formats %i %s as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});

test.each([
  [1200, '$800–1,200'],
  [800, '$800'],
])('formatMoneyRange formats 800 to %i as %s', (max, expectedText) => {
  expect(formatMoneyRange(800, max, 'USD')).toBe(expectedText);
});

test('formatCount uses the singular for 1 only', () => {
  expect([0, 1, 1000].map((count) => formatCount(count, 'seat'))).toEqual([
    '0 seats',
    '1 seat',
    '1,000 seats',
  ]);
});
