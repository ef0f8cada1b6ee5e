import { describe, expect, it } from 'vitest';
import { parseAmountText } from './amount-text.js';
import { type AmountFormat, detectAmountFormat, voteOnAmount } from './amount-vote.js';

const FORMAT: AmountFormat = { minorDigits: 2, symbolPosition: 'prefix', hasDecimals: true };

function voteOnTexts(whole: string, ...trimmed: string[]): ReturnType<typeof voteOnAmount> {
  return voteOnAmount(
    {
      whole: parseAmountText(whole, 2),
      trimmed: trimmed.map((text) => parseAmountText(text, 2)),
      hasDecimalGlyphs: false,
    },
    FORMAT,
  );
}

describe('voteOnAmount', () => {
  it('is certain when every reading agrees', () => {
    expect(voteOnTexts('-$4.50', '4.50', '4.50')).toEqual({ amountMinor: 450, isUncertain: false });
  });

  it('takes the majority and is uncertain when one reading differs', () => {
    expect(voteOnTexts('-$4.50', '4.80', '4.50')).toEqual({ amountMinor: 450, isUncertain: true });
  });

  it('is uncertain when one reading is not an amount', () => {
    expect(voteOnTexts('-$4.50', '4.S0', '4.50')?.isUncertain).toBe(true);
  });

  it('ignores a currency symbol that was read as a digit', () => {
    expect(voteOnTexts('+1649,90', '649,90', '649,90')).toEqual({
      amountMinor: 64_990,
      isUncertain: false,
    });
  });

  it('is uncertain when trimming removed a digit with the symbol', () => {
    expect(voteOnTexts('£1649,90', '649,90', '649,90')?.isUncertain).toBe(true);
  });

  it('keeps a decimal separator that only one reading has', () => {
    expect(voteOnTexts('$1275', '1275', '12.75')?.amountMinor).toBe(1275);
  });

  it('keeps the decimal separator of an outvoted reading', () => {
    expect(voteOnTexts('$44530', '44530', '445,50')?.amountMinor).toBe(44_530);
  });

  it('is uncertain about a whole number on a page of decimals', () => {
    expect(voteOnTexts('$117', '117', '117')?.isUncertain).toBe(true);
  });

  it('restores decimals that only the glyph shapes show', () => {
    const whole = parseAmountText('€4215', 2);

    const vote = voteOnAmount({ whole, trimmed: [], hasDecimalGlyphs: true }, FORMAT);

    expect(vote).toEqual({ amountMinor: 4215, isUncertain: true });
  });

  it('rejects an amount above the storable maximum', () => {
    expect(voteOnTexts('$4111111111111111', '4111111111111111', '4111111111111111')).toBeNull();
  });
});

describe('detectAmountFormat', () => {
  it('finds a currency symbol that most readings took for a digit', () => {
    const readings = ['-£185,00', '-11.247,85', '+1649,90'].map((text) =>
      [parseAmountText(text, 2)].filter((reading) => reading !== null),
    );

    expect(detectAmountFormat(readings, 2).symbolPosition).toBe('prefix');
  });
});
