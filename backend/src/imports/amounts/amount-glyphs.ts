import { type Box, getHeight, getWidth } from '../box.js';
import type { AmountSign } from '../layout/segment.js';
import type { SymbolPosition } from './amount-text.js';

// Lengths are multiples of the digit height.
const MAX_MINUS_HEIGHT = 0.27;
const MAX_PLUS_HEIGHT = 0.86;
const MAX_SEPARATOR_HEIGHT = 0.5;
const MAX_SMALL_DIGIT_HEIGHT = 0.85;
/** A wider box is a symbol that touches its neighbour. */
const MAX_SYMBOL_WIDTH = 1.05;

/** Reads a sign from its shape, since OCR drops thin dashes and Turkish has no plus in its model. */
export function classifySignGlyph(glyph: Box | undefined, body: Box): AmountSign {
  if (!glyph) {
    return 'none';
  }
  const digitHeight = getHeight(body);
  const height = getHeight(glyph) / digitHeight;
  const width = getWidth(glyph) / digitHeight;
  const elevation = (body.bottom - (glyph.top + glyph.bottom) / 2) / digitHeight;
  if (elevation < 0.25 || elevation > 0.7 || width < 0.22) {
    return 'none';
  }
  if (height <= MAX_MINUS_HEIGHT) {
    return 'minus';
  }
  return height <= MAX_PLUS_HEIGHT && Math.abs(width / height - 1) < 0.2 ? 'plus' : 'none';
}

/** Returns `glyphs` without the leading sign and the currency symbol, or null if they touch a digit. */
export function trimToDigits(
  glyphs: Box[],
  body: Box,
  symbolPosition: SymbolPosition | null,
): Box[] | null {
  const dropSign = (boxes: Box[]): Box[] =>
    classifySignGlyph(boxes[0], body) === 'none' ? boxes : boxes.slice(1);
  const unsigned = dropSign(glyphs);
  if (symbolPosition === null) {
    return unsigned.length > 0 ? unsigned : null;
  }
  const isPrefix = symbolPosition === 'prefix';
  const symbol = unsigned.at(isPrefix ? 0 : -1);
  const digits = isPrefix ? dropSign(unsigned.slice(1)) : unsigned.slice(0, -1);
  const isSeparate = symbol !== undefined && getWidth(symbol) <= MAX_SYMBOL_WIDTH * getHeight(body);
  return isSeparate && digits.length > 0 ? digits : null;
}

/** True when the last `minorDigits` glyphs follow a separator, or are set in smaller type. */
export function hasDecimalGlyphs(digitGlyphs: Box[], minorDigits: number): boolean {
  const [firstDigit] = digitGlyphs;
  const separator = digitGlyphs.at(-minorDigits - 1);
  if (!firstDigit || !separator || minorDigits === 0) {
    return false;
  }
  const isShorterThan = (glyph: Box, ratio: number): boolean =>
    getHeight(glyph) < ratio * getHeight(firstDigit);
  return (
    isShorterThan(separator, MAX_SEPARATOR_HEIGHT) ||
    digitGlyphs.slice(-minorDigits).every((glyph) => isShorterThan(glyph, MAX_SMALL_DIGIT_HEIGHT))
  );
}
