import fc from 'fast-check';

import { LOCALES } from '@/lib/i18n/languages';

import { formatAmountInput } from './format-money';
import { parseAmount, parseSignedAmount } from './parse-amount';

describe('parseAmount', () => {
  it.each([
    ['4,60', 'fr', 'EUR', 460],
    ['4.60', 'fr', 'EUR', 460],
    ['4,60', 'en', 'USD', 460],
    ['1\u202f250,40', 'fr', 'EUR', 125040],
    ['1,250.40', 'en', 'USD', 125040],
    ['1,250', 'en', 'USD', 125000],
    ['18.000', 'tr', 'TRY', 1800000],
    ['1.250.000,5', 'tr', 'TRY', 125000050],
    ['2.750', 'en', 'KWD', 2750],
    ['.5', 'en', 'USD', 50],
    ['12.', 'en', 'USD', 1200],
    [' $12 ', 'en', 'USD', 1200],
  ] as const)('reads "%s" in %s as %s minor units', (text, locale, currency, amountMinor) => {
    expect(parseAmount(text, currency, locale)).toEqual({ amountMinor });
  });

  it.each([
    ['', 'USD', 'amount_required'],
    ['abc', 'USD', 'amount_invalid'],
    ['1.2.3', 'USD', 'amount_invalid'],
    ['1e5', 'USD', 'amount_invalid'],
    ['0', 'USD', 'amount_not_positive'],
    ['-4', 'USD', 'amount_not_positive'],
    ['4.605', 'USD', 'amount_too_many_decimals'],
    ['780.5', 'JPY', 'amount_too_many_decimals'],
    ['100000000000.01', 'USD', 'amount_too_large'],
  ])('refuses "%s" in %s with %s', (text, currency, error) => {
    expect(parseAmount(text, currency, 'en')).toEqual({ error });
  });

  it.each(['en', 'fr', 'tr'] as const)(
    'reads back the text that an amount field starts with in %s',
    (locale) => {
      const text = formatAmountInput({ amountMinor: 2750, currency: 'KWD' }, locale);

      expect(parseAmount(text, 'KWD', locale)).toEqual({ amountMinor: 2750 });
    },
  );
});

describe('parseSignedAmount', () => {
  it('accepts a negative balance', () => {
    expect(parseSignedAmount('−412,35', 'EUR', 'fr')).toEqual({ amountMinor: -41235 });
  });
});

it('reads arbitrary Unicode as a whole number of minor units or as an error', () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom(...'0199.,- €\0', '9'.repeat(2000)) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 1 }) },
    ),
  });

  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(...LOCALES), (text, locale) => {
      const { amountMinor, error } = parseSignedAmount(text, 'EUR', locale);

      return error !== undefined || Number.isSafeInteger(amountMinor);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
