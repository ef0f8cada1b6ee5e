import { ApiError } from '../../common/api-error.js';
import {
  type Box,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  isOnSameLine,
  mergeBoxes,
} from '../box.js';
import { getQuantile } from '../statistics.js';
import { BoxSet, getRootBoxes } from './box-set.js';

const MAX_GLYPH_COUNT = 12_000;
const MIN_GLYPH_PIXELS = 5;
const MIN_LETTER_PIXELS = 12;

// The lengths below are multiples of the page's capital height.
const MAX_GLYPH_HEIGHT = 2.2;
const MIN_LINE_HEIGHT = 0.45;
const MAX_LINE_HEIGHT = 3;
const MAX_ACCENT_GAP = 0.2;
const MAX_WORD_GAP = 0.72;
/** Wider in the amount column, where a split at a thousands space would lose digits silently. */
const MAX_AMOUNT_GAP = 1.05;

function isGlyph(box: Box, capitalHeight: number): boolean {
  const height = getHeight(box);
  const isSeparator = height < MIN_LINE_HEIGHT * capitalHeight && getWidth(box) > 2 * capitalHeight;
  const isRule = height > 1.5 * capitalHeight && getWidth(box) < 0.3 * capitalHeight;
  return height <= MAX_GLYPH_HEIGHT * capitalHeight && !isSeparator && !isRule;
}

function joinGlyphs(glyphs: Box[], capitalHeight: number, pageWidth: number): Box[] {
  const nodes = glyphs
    .toSorted((first, second) => first.top - second.top)
    .map((box) => ({ box, set: new BoxSet(box) }));
  let openNodes: typeof nodes = [];
  for (const node of nodes) {
    openNodes = openNodes.filter(({ box }) => box.bottom > node.box.top);
    for (const other of openNodes) {
      const isInAmountColumn = Math.min(node.box.right, other.box.right) > pageWidth / 2;
      const maxGap = capitalHeight * (isInAmountColumn ? MAX_AMOUNT_GAP : MAX_WORD_GAP);
      if (getHorizontalGap(node.box, other.box) <= maxGap && isOnSameLine(node.box, other.box)) {
        other.set.merge(node.set);
      }
    }
    openNodes.push(node);
  }
  return getRootBoxes(nodes.map(({ set }) => set));
}

function isAccentOf(mark: Box, line: Box, capitalHeight: number): boolean {
  return (
    mark.top < line.top &&
    getHorizontalGap(mark, line) < 0 &&
    getVerticalGap(mark, line) <= MAX_ACCENT_GAP * capitalHeight
  );
}

function isLine(box: Box, capitalHeight: number): boolean {
  const height = getHeight(box);
  const minHeight = Math.max(MIN_LINE_HEIGHT * capitalHeight, MIN_LETTER_PIXELS);
  return height >= minHeight && height <= MAX_LINE_HEIGHT * capitalHeight;
}

/** Groups outlines into single-line runs of words. Drops avatars, cards and separators. */
export function findTextRegions(components: Box[], pageWidth: number): Box[] {
  const shapes = components.filter(
    (box) => Math.max(getWidth(box), getHeight(box)) >= MIN_GLYPH_PIXELS,
  );
  if (shapes.length > MAX_GLYPH_COUNT) {
    throw new ApiError('no_transactions_found', `image exceeds ${MAX_GLYPH_COUNT} glyphs`);
  }
  const letterHeights = shapes.map(getHeight).filter((height) => height >= MIN_LETTER_PIXELS);
  const capitalHeight = getQuantile(letterHeights, 0.75);
  const glyphs = shapes.filter((box) => isGlyph(box, capitalHeight));
  const regions = joinGlyphs(glyphs, capitalHeight, pageWidth);
  const marks = regions.filter((box) => getHeight(box) < MIN_LINE_HEIGHT * capitalHeight);
  const lines = regions.filter((box) => isLine(box, capitalHeight));
  return lines.map((line) =>
    mergeBoxes([line, ...marks.filter((mark) => isAccentOf(mark, line, capitalHeight))]),
  );
}
