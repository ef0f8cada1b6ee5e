import conversionCases from '@/backend/test/rule-cases/conversion.json';

import { formatMoney, splitAtDecimals } from './format-money';
import { convertAmount } from './money';

describe('convertAmount', () => {
  it.each(conversionCases)('$name', ({ amountMinor, from, to, expected }) => {
    expect(convertAmount(amountMinor, from, to)).toBe(expected);
  });
});

describe('formatMoney', () => {
  it('shows no decimals for a currency that has none', () => {
    expect(formatMoney({ amountMinor: 4220, currency: 'JPY' }, 'en')).toBe('¥4,220');
  });

  it('shows zero without a minus sign', () => {
    expect(formatMoney({ amountMinor: -0, currency: 'USD' }, 'en')).toBe('$0.00');
  });
});

describe('splitAtDecimals', () => {
  it('keeps a trailing currency symbol with the decimals', () => {
    expect(splitAtDecimals('1 981,25 €', 'fr')).toEqual(['1 981', ',25 €']);
  });

  it('does not take a group of thousands for decimals', () => {
    expect(splitAtDecimals('¥4.220', 'tr')).toEqual(['¥4.220', '']);
  });
});
