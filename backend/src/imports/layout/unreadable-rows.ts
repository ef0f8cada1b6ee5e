import { getHeight, hasSameRightEdge } from '../box.js';
import { type Block, groupIntoBlocks } from './blocks.js';
import { isSummaryLabel, readHeaderDate } from './headers.js';
import { findTitleLines, isUnparsedNumber, readRowFields, type RowFields } from './row-fields.js';
import { isSmaller, joinText, type Page } from './segment.js';

/** Returns the description of `block` if it has the columns of `row`, else an empty string. */
function readDescription(block: Block, { amount, descriptionLeft }: RowFields): string {
  const hasAmountColumn = block.some(
    (segment) =>
      isUnparsedNumber(segment) &&
      hasSameRightEdge(segment.box, amount.box) &&
      !isSmaller(segment, amount),
  );
  const lines = block.filter(
    ({ box }) => Math.abs(box.left - descriptionLeft) <= getHeight(amount.box) / 4,
  );
  return hasAmountColumn ? joinText(findTitleLines(lines)) : '';
}

/** Returns the descriptions of the blocks that look like `rows`, but whose amount is unparsed. */
export function listUnreadableDescriptions(page: Page, rows: RowFields[]): string[] {
  return groupIntoBlocks(page.segments)
    .filter((block) => !readHeaderDate(block, page.width) && !readRowFields(block, page.width))
    .flatMap((block) => rows.map((row) => readDescription(block, row)).find(Boolean) ?? [])
    .filter((description) => !isSummaryLabel(description));
}
