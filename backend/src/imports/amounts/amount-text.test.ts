import { describe, expect, it } from 'vitest';
import { isMoneyReading, parseAmountText } from './amount-text.js';

describe('parseAmountText', () => {
  it.each(['$1,250.40', '1 250,40 €', '1\u202f250,40 EUR', '1.250,40 TL', "CHF 1'250.40"])(
    'reads the digits and decimals of %s',
    (text) => {
      expect(parseAmountText(text, 2)).toMatchObject({ digits: '125040', fractionLength: 2 });
    },
  );

  it.each([
    ['-$4.50', 'minus'],
    ['− 4,50 €', 'minus'],
    ['$-4.50', 'minus'],
    ['4.50-', 'minus'],
    ['($4.50)', 'minus'],
    ['4.50 DR', 'minus'],
    ['+4,50 TL', 'plus'],
    ['4.50 CR', 'plus'],
    ['£4.50', 'none'],
  ])('reads the sign of %s as %s', (text, sign) => {
    expect(parseAmountText(text, 2)?.sign).toBe(sign);
  });

  it.each([
    [2, 0],
    [3, 3],
  ])('reads 2.750 in a currency of %i decimals with %i decimals', (minorDigits, fractionLength) => {
    expect(parseAmountText('2.750', minorDigits)).toMatchObject({ digits: '2750', fractionLength });
  });

  it('reads a lira code whose T became a 1', () => {
    expect(parseAmountText('-245,751L', 2)?.digits).toBe('24575');
  });

  it.each(['0.12 in', '+2.35%', '34°', '14.12.2026', '12:30', 'Bakiye: 8.979,55 TL'])(
    'rejects %s',
    (text) => {
      expect(parseAmountText(text, 2)).toBeNull();
    },
  );
});

describe('isMoneyReading', () => {
  it.each([
    ['€5', 2, true],
    ['5.00', 2, true],
    ['-780', 0, true],
    ['4821', 2, false],
  ])('classifies %s in a currency of %i decimals as %s', (text, minorDigits, expected) => {
    const reading = parseAmountText(text, minorDigits);

    expect(reading && isMoneyReading(reading, minorDigits)).toBe(expected);
  });
});
