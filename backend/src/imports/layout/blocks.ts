import { type Box, getHeight, getVerticalGap, isOnSameLine, mergeBoxes } from '../box.js';
import { parseStandaloneDate } from '../dates/date-text.js';
import { getMedian, getQuantile } from '../statistics.js';
import { isAmountSegment, isSmaller, type Segment } from './segment.js';

/** The segments of one list row or one header, in reading order. */
export type Block = Segment[];

// Multiples of the text height.
const MIN_ROW_GAP = 0.9;
const MAX_ROW_GAP = 1.7;
const MAX_CAPTION_GAP = 2;

function getBounds(segments: Segment[]): Box {
  return mergeBoxes(segments.map(({ box }) => box));
}

function groupSegments(segments: Segment[], maxGap: number): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of segments.toSorted((first, second) => first.box.top - second.box.top)) {
    const group = groups.at(-1);
    if (group && getVerticalGap(getBounds(group), segment.box) < maxGap) {
      group.push(segment);
    } else {
      groups.push([segment]);
    }
  }
  return groups;
}

function sortInReadingOrder(segments: Segment[]): Segment[] {
  return segments.toSorted(({ box: first }, { box: second }) =>
    isOnSameLine(first, second) ? first.left - second.left : first.top - second.top,
  );
}

/** The lines of one row are closer than two rows are, by a ratio that differs between apps. */
function measureRowGap(segments: Segment[]): number {
  const bands = groupSegments(segments, 0);
  const hasAmount = (band: Segment[]): boolean => band.some(isAmountSegment);
  const listBounds = bands
    .slice(bands.findIndex(hasAmount), bands.findLastIndex(hasAmount) + 1)
    .map(getBounds);
  const gaps = listBounds.slice(1).map((bounds, index) => {
    return getVerticalGap(listBounds[index] ?? bounds, bounds);
  });
  const textHeight = getMedian(segments.map(({ box }) => getHeight(box)));
  const rowGap = gaps.length > 1 ? 0.6 * getQuantile(gaps, 0.75) : Infinity;
  return Math.min(Math.max(rowGap, MIN_ROW_GAP * textHeight), MAX_ROW_GAP * textHeight);
}

/** In a loosely spaced list, the line with the running balance stands apart from its row. */
function isBalanceCaption(block: Block, previous: Block): boolean {
  const amount = previous.find(isAmountSegment);
  return (
    amount !== undefined &&
    block.some(isAmountSegment) &&
    block.every((segment) => isSmaller(segment, amount) && !parseStandaloneDate(segment.text)) &&
    getVerticalGap(getBounds(previous), getBounds(block)) < MAX_CAPTION_GAP * getHeight(amount.box)
  );
}

export function groupIntoBlocks(segments: Segment[]): Block[] {
  const rowGap = measureRowGap(segments);
  const blocks: Block[] = [];
  for (const group of groupSegments(segments, rowGap)) {
    const previous = blocks.at(-1);
    if (previous && isBalanceCaption(group, previous)) {
      previous.push(...group);
    } else {
      blocks.push(group);
    }
  }
  return blocks.map(sortInReadingOrder);
}
