import { CURRENCIES } from '@/constants/currencies';
import { parseAmount, parseBirthYear } from '@/utils/profile-form/number-input';
import { formatMoney } from '@/utils/text/format-number';

describe('parseAmount', () => {
  test.each([
    '1200',
    ' 1200\n',
    '01200',
    '1,200',
    '1.200',
    '1 200',
    '1\u00a0200',
    '1\u202f200',
    '1’200',
    '\u200e1200',
    '$1200',
    '$ 1,200',
    '1200$',
    'US$1,200',
    '1200 usd',
    '1200 dollars',
    '1200.',
    '1200.0',
    '1200.00',
    '1,200.00',
    '1.200,00',
    '1.200,-',
    '1200/-',
    '1.2k',
    '1,2K',
    '$1.2 k',
    '1.20k',
    '1,200/mo',
    '$1.2k / month',
    '1200 per month',
    '1200 a month',
    '1200pcm',
    '1200 p.m.',
    '１，２００',
    '١٢٠٠',
    '١٬٢٠٠',
    '۱۲۰۰',
    '१,२००',
    '১২০০',
    '๑๒๐๐',
    '၁၂၀၀',
  ])('reads %j as 1200', (text) => {
    expect(parseAmount(text, 'USD')).toEqual({ value: 1200 });
  });

  test.each([
    ['0', 'USD', 0],
    ['95.00', 'USD', 95],
    ['95,00 €', 'EUR', 95],
    ['650 €/Monat', 'EUR', 650],
    ['650 € par mois', 'EUR', 650],
    ['650€ al mes', 'EUR', 650],
    ['650,-- € mtl.', 'EUR', 650],
    ['6 500:-', 'SEK', 6500],
    ['6 500 kr/mån', 'SEK', 6500],
    ['80,000円/月', 'JPY', 80_000],
    ['150.000', 'KWD', 150],
    ['KD 1,200.000', 'KWD', 1200],
    ['2,000', 'KWD', 2000],
    ['150.000', 'CLP', 150_000],
    ['500.000', 'IQD', 500_000],
    ['1.15k', 'USD', 1150],
    ['$950', 'CAD', 950],
    ['950 €', 'EUR', 950],
    ['1,20,000', 'INR', 120_000],
    ['Rs. 12,000/-', 'INR', 12_000],
    ['8 500 kr', 'SEK', 8500],
    ['12000Kč', 'CZK', 12_000],
    ['８００００円', 'JPY', 80_000],
    ['Rp 12.500.000', 'IDR', 12_500_000],
    ['999,999,999', 'VND', 999_999_999],
  ])('reads %j in %s as %d', (text, currency, expectedValue) => {
    expect(parseAmount(text, currency)).toEqual({ value: expectedValue });
  });

  test('reads the output of formatMoney in every currency', () => {
    const misreadCurrencies = Object.keys(CURRENCIES).filter(
      (currency) => parseAmount(formatMoney(1_234_500, currency), currency).value !== 1_234_500,
    );

    expect(misreadCurrencies).toEqual([]);
  });

  test.each([
    '1,20',
    '12.5',
    '12,00',
    '1,2000',
    '0.800',
    '1,200,00',
    '1,200.000',
    '800 1200',
    '1.200k',
  ])('names %j as ambiguous', (text) => {
    expect(parseAmount(text, 'USD').error).toContain(`“${text}” could mean more than one amount`);
  });

  test.each([
    ['1.200', 'KWD', 'more than one amount'],
    ['650,000', 'TND', 'more than one amount'],
    ['150.500', 'BHD', 'Leave out the decimals, like 150.'],
    ['1,00', 'EUR', 'more than one amount'],
    ['150 €/Woche', 'EUR', '“€/woche”'],
  ])('refuses %j in %s with a message containing %j', (text, currency, expectedCause) => {
    expect(parseAmount(text, currency)).toEqual({ error: expect.stringContaining(expectedCause) });
  });

  test.each([
    ['', 'in digits'],
    ['twelve hundred', 'in digits'],
    ['800-1200', 'not a range'],
    ['$800 – $1,200', 'not a range'],
    ['800 to 1.2k', 'not a range'],
    ['300/wk', 'for one month'],
    ['300pw', 'for one month'],
    ['14,400 a year', 'for one month'],
    ['1,199.50', 'Leave out the decimals, like 1,199.'],
    ['-800', 'negative'],
    ['−800', 'negative'],
    ['(800)', '“(”'],
    ['800-', '“-”'],
    ['95.50', 'Leave out the decimals, like 95.'],
    ['€800', 'another currency'],
    ['800 GBP', 'another currency'],
    ['1.2m', '“m”'],
    ['8万', '“万”'],
    ['$.50', '“$.”'],
    ['1200+', '“+”'],
    ['1000000000', '999,999,999 or less'],
    ['9'.repeat(41), 'too long'],
  ])('refuses %j with a message containing %j', (text, expectedCause) => {
    expect(parseAmount(text, 'USD')).toEqual({ error: expect.stringContaining(expectedCause) });
  });
});

describe('parseBirthYear', () => {
  test.each(['1998', ' 1998 ', '1,998', '１９９８年', '١٩٩٨', '१९९८', '03/15/1998', '1998-03-15'])(
    'reads %j as 1998',
    (text) => {
      expect(parseBirthYear(text, 2027)).toEqual({ value: 1998 });
    },
  );

  test.each([
    ['98', '“98” could be an age or a year'],
    ['’98', '“98” could be an age or a year'],
    ['27 years old', '“27” could be an age or a year'],
    ['', 'the year you were born'],
    ['199', 'the year you were born'],
    ['19988', 'the year you were born'],
    ['1997 or 1998', 'the year you were born'],
    ['2541', '2541 is in the future'],
  ])('refuses %j with a message containing %j', (text, expectedCause) => {
    expect(parseBirthYear(text, 2027)).toEqual({ error: expect.stringContaining(expectedCause) });
  });
});
