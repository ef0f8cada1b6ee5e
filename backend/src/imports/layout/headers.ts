import { normalizeMerchant } from '../../common/text.js';
import { getHeight, isOnSameLine } from '../box.js';
import { type DateExpression, parseStandaloneDate } from '../dates/date-text.js';
import { MONTHS } from '../dates/date-vocabulary.js';
import { PENDING_HEADERS, SUMMARY_QUALIFIERS, SUMMARY_WORDS } from './bank-vocabulary.js';
import type { Block } from './blocks.js';
import { joinText, type Segment } from './segment.js';

const TODAY: DateExpression = { kind: 'relative', daysAgo: 0 };

/** True for "Opening balance" and "Solde au 16 déc.", and false for the merchant "Total Energies". */
export function isSummaryLabel(text: string): boolean {
  const words = normalizeMerchant(text).split(' ');
  return (
    words.some((word) => SUMMARY_WORDS.has(word)) &&
    words.every(
      (word) => SUMMARY_WORDS.has(word) || SUMMARY_QUALIFIERS.has(word) || MONTHS.has(word),
    )
  );
}

function readHeaderText(text: string): DateExpression | null {
  return PENDING_HEADERS.has(normalizeMerchant(text)) ? TODAY : parseStandaloneDate(text);
}

/** Returns the date of a block that holds only a date, or a date and the day's total. */
export function readHeaderDate(block: Block, pageWidth: number): DateExpression | null {
  const labels = block.filter(({ amount }) => amount === null);
  const [first] = labels;
  if (!first) {
    return null;
  }
  const isAside = ({ box }: Segment): boolean =>
    box.left > pageWidth / 2 && isOnSameLine(box, first.box);
  const otherLabels = labels.slice(1).filter((label) => !isAside(label));
  return readHeaderText(joinText([first, ...otherLabels]));
}

/** True when `block` is one label with the position, size and contrast of the earlier `header`. */
export function hasHeaderStyle(block: Block, [header]: Block): boolean {
  const [label] = block;
  if (!header || !label || block.length > 1 || isSummaryLabel(label.text)) {
    return false;
  }
  const height = getHeight(header.box);
  return (
    Math.abs(label.box.left - header.box.left) < height / 4 &&
    Math.abs(getHeight(label.box) - height) < height / 8 &&
    Math.abs(label.contrast - header.contrast) < header.contrast / 10
  );
}
