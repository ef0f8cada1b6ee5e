import { normalizeText } from '../../common/text.js';
import { type Box, getHeight, getWidth } from '../box.js';
import { AMOUNT_LABELS } from '../layout/bank-vocabulary.js';
import { findMaximum } from '../statistics.js';
import type { TextLine } from './line-reader.js';

/** A multiple of the capital height. */
const MIN_COLUMN_GAP = 0.6;

const TRAILING_AMOUNT = /\d[.,]\d{2}\D{0,4}$/;
const TRAILING_CHEVRON = /\d.*[>›»]$/;

/** Returns the two halves of a long description that runs into its amount, or null. */
function splitBeforeAmount({ text, crop }: TextLine, pageWidth: number): Box[] | null {
  const { region, glyphs, body } = crop;
  const isAcrossColumns = region.left < 0.5 * pageWidth && region.right > 0.6 * pageWidth;
  if (!isAcrossColumns || !TRAILING_AMOUNT.test(text)) {
    return null;
  }
  const gaps = glyphs
    .map((glyph, index) => ({ left: glyphs[index - 1]?.right ?? glyph.left, right: glyph.left }))
    .filter(({ right }) => right > 0.35 * pageWidth && right < region.right - 2 * getHeight(body));
  const gap = findMaximum(gaps, ({ left, right }) => right - left);
  // A number after an ordinary space is part of the description.
  return gap && gap.right - gap.left >= MIN_COLUMN_GAP * getHeight(body)
    ? [
        { ...region, right: gap.left + 1 },
        { ...region, left: gap.right - 1 },
      ]
    : null;
}

/** A disclosure chevron beside an amount would be taken for its currency symbol. */
function cutChevron({ text, crop: { region, glyphs, body } }: TextLine): Box[] | null {
  // A faint chevron widens the region but is no glyph.
  const lastGlyph = glyphs.findLast(({ right }) => region.right - right > getHeight(body) / 4);
  return lastGlyph && TRAILING_CHEVRON.test(text)
    ? [{ ...region, right: lastGlyph.right + 1 }]
    : null;
}

/** A colon is narrow, and taller than a comma but shorter than a digit. */
function isColon(glyph: Box, body: Box): boolean {
  const height = getHeight(glyph) / getHeight(body);
  return getWidth(glyph) < 0.35 * getHeight(body) && height > 0.5 && height < 0.9;
}

/** Keeps what follows the colon of "Amount: -4.30". */
function cutAmountLabel({ text, crop: { region, glyphs, body } }: TextLine): Box[] | null {
  const [label = '', value] = text.split(':');
  if (!value || !AMOUNT_LABELS.has(normalizeText(label))) {
    return null;
  }
  const firstGlyph = glyphs.find((glyph, index) => {
    const previous = glyphs[index - 1];
    return previous && isColon(previous, body) && glyph.left - previous.right > getHeight(body) / 4;
  });
  return firstGlyph ? [{ ...region, left: firstGlyph.left - 1 }] : null;
}

/** Returns the parts of `line` to read instead, each narrower than `line`, or null to keep it. */
export function splitLine(line: TextLine, pageWidth: number): Box[] | null {
  return cutChevron(line) ?? cutAmountLabel(line) ?? splitBeforeAmount(line, pageWidth);
}
