import fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '@/lib/money/money';
import { applyRate, getImpliedRate } from './exchange-rates';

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
