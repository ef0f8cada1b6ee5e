import fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from '@/lib/money/money';

import { applyRate, getImpliedRate, parseRate } from './exchange-rates';

it('implies a rate that reproduces the converted amount exactly', () => {
  const moneyArbitrary = fc.record({
    amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
    currency: fc.constantFrom('JPY', 'EUR', 'KWD'),
  });

  fc.assert(
    fc.property(moneyArbitrary, moneyArbitrary, (source, target) => {
      const rate = getImpliedRate(source, target);

      expect(applyRate(source, rate, target.currency)).toBe(target.amountMinor);
    }),
    { seed: 1 },
  );
});

it.each([
  ['fr', '47,125'],
  ['tr', '47.125'],
  ['en', '47,125'],
] as const)('reads the %s rate "%s" as having three decimals', (locale, text) => {
  expect(parseRate(text, locale)).toEqual({ rate: '47.125' });
});
