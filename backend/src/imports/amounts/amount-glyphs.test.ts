import { describe, expect, it } from 'vitest';
import type { Box } from '../box.js';
import { classifySignGlyph, hasDecimalGlyphs, trimToDigits } from './amount-glyphs.js';

const BODY: Box = { left: 0, top: 0, right: 200, bottom: 30 };
const MINUS: Box = { left: 0, top: 16, right: 12, bottom: 20 };

function createGlyph(left: number, width = 20): Box {
  return { left, top: 0, right: left + width, bottom: 30 };
}

describe('classifySignGlyph', () => {
  it.each([
    ['a flat stroke', 'minus', MINUS],
    ['a small square glyph', 'plus', { left: 0, top: 6, right: 20, bottom: 26 }],
    ['a digit', 'none', createGlyph(0)],
    ['a dot on the baseline', 'none', { left: 0, top: 23, right: 7, bottom: 30 }],
  ])('classifies %s as %s', (_name, sign, glyph) => {
    expect(classifySignGlyph(glyph, BODY)).toBe(sign);
  });
});

describe('trimToDigits', () => {
  it('removes the sign and a leading symbol', () => {
    const digit = createGlyph(40);

    expect(trimToDigits([MINUS, createGlyph(15), digit], BODY, 'prefix')).toEqual([digit]);
  });

  it('removes a trailing symbol', () => {
    const digit = createGlyph(0);

    expect(trimToDigits([digit, createGlyph(30)], BODY, 'suffix')).toEqual([digit]);
  });

  it('does not cut a symbol that touches a digit', () => {
    expect(trimToDigits([createGlyph(0, 42), createGlyph(45)], BODY, 'prefix')).toBeNull();
  });
});

describe('hasDecimalGlyphs', () => {
  const digit = createGlyph(0);
  const separator = { ...digit, top: 24 };
  const smallDigit = { ...digit, top: 8 };

  it.each([
    ['two digits after a separator', true, [digit, separator, digit, digit]],
    ['two digits in smaller type', true, [digit, smallDigit, smallDigit]],
    ['three digits after a separator', false, [digit, separator, digit, digit, digit]],
  ])('answers for %s with %s', (_name, expected, glyphs) => {
    expect(hasDecimalGlyphs(glyphs, 2)).toBe(expected);
  });
});
