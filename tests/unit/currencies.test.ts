import { CURRENCIES } from '@/constants/currencies';
import { getDefaultCurrency, searchCurrencies } from '@/utils/profile-form/currencies';

test('lists only codes that the server accepts', () => {
  expect(Intl.supportedValuesOf('currency')).toEqual(
    expect.arrayContaining(Object.keys(CURRENCIES)),
  );
});

test.each([
  ['EUR', 'EUR'],
  ['HRK', 'USD'],
  [null, 'USD'],
])('defaults the region currency %s to %s', (regionCurrency, expectedCurrency) => {
  expect(getDefaultCurrency(regionCurrency)).toBe(expectedCurrency);
});

test.each([
  ['gbp', 'GBP'],
  ['€', 'EUR'],
  ['krona iceland', 'ISK'],
])('finds only the match for %j', (searchText, expectedCode) => {
  expect(searchCurrencies(searchText, 'USD').map(({ code }) => code)).toEqual([expectedCode]);
});

test('lists the selected currency first', () => {
  expect(searchCurrencies('', 'JPY')[0]).toEqual({ code: 'JPY', name: 'Japanese Yen' });
});

test('sorts the currencies after selectedCode by name', () => {
  const names = searchCurrencies('', 'JPY').map(({ name }) => name);

  expect(names.slice(1, 3)).toEqual(['Afghan Afghani', 'Albanian Lek']);
});
