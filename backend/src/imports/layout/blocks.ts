import { type Box, getHeight, getVerticalGap, isOnSameLine, mergeBoxes } from '../box.js';
import { getMedian, getQuantile } from '../statistics.js';
import { isAmountSegment, type Segment } from './segment.js';

/** The segments of one list row or one header, in reading order. */
export type Block = Segment[];

// Multiples of the median text height.
const MIN_ROW_GAP = 0.9;
const MAX_ROW_GAP = 1.7;

function getBounds(segments: Segment[]): Box {
  return mergeBoxes(segments.map(({ box }) => box));
}

function groupSegments(
  segments: Segment[],
  isContinuation: (bounds: Box, next: Box) => boolean,
): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of segments.toSorted((first, second) => first.box.top - second.box.top)) {
    const group = groups.at(-1);
    if (group && isContinuation(getBounds(group), segment.box)) {
      group.push(segment);
    } else {
      groups.push([segment]);
    }
  }
  return groups;
}

export function sortInReadingOrder<Item extends Segment>(segments: Item[]): Item[] {
  return segments.toSorted(({ box: first }, { box: second }) =>
    isOnSameLine(first, second) ? first.left - second.left : first.top - second.top,
  );
}

/** The lines of one row are closer than two rows are, by a ratio that differs between apps. */
function measureRowGap(segments: Segment[]): number {
  const bands = groupSegments(segments, (bounds, next) => getVerticalGap(bounds, next) < 0);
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

export function groupIntoBlocks(segments: Segment[]): Block[] {
  const rowGap = measureRowGap(segments);
  return groupSegments(segments, (bounds, next) => getVerticalGap(bounds, next) < rowGap).map(
    sortInReadingOrder,
  );
}
