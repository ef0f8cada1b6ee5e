import { normalizeMerchant } from '../../common/text.js';
import { isMostlyDigits } from '../amounts/amount-text.js';
import { getWidth, hasSameRightEdge, isOnSameLine } from '../box.js';
import { type DateExpression, findDate, parseStandaloneDate } from '../dates/date-text.js';
import { foldDateWord, MONTHS } from '../dates/date-vocabulary.js';
import { findMaximum } from '../statistics.js';
import { DECLINED_WORDS, PAYMENT_METHOD_TITLES } from './bank-vocabulary.js';
import type { Block } from './blocks.js';
import { isSummaryLabel } from './headers.js';
import {
  type AmountSegment,
  isAmountSegment,
  isFainter,
  isSmaller,
  joinText,
  type Segment,
} from './segment.js';

export interface RowFields {
  amount: AmountSegment;
  description: string;
  /** The smaller lines under the description, such as "Refund" or the bank's own category. */
  details: string;
  descriptionLeft: number;
  /** A date that has a line or a column of its own. */
  date: DateExpression | null;
  /** A date inside other text, which may be the day of purchase and not of booking. */
  embeddedDate: DateExpression | null;
  /** True when the block holds a second amount that could as well be the transaction's. */
  hasAmbiguousAmount: boolean;
}

/** Nothing but a date has five digits in the date column, so "24107" is 24/07. */
const MISREAD_SLASH = /^(\d{2})[17](\d{2})\b/;

function hasWords({ text }: Segment): boolean {
  return /\p{L}.*\p{L}/u.test(text) && parseStandaloneDate(text) === null;
}

export function isUnparsedNumber({ text, amount }: Segment): boolean {
  return amount === null && isMostlyDigits(text) && findDate(text) === null;
}

/** A running balance is smaller than the transaction's amount, or comes after it. */
function findMainAmount(amounts: AmountSegment[]): AmountSegment | undefined {
  return amounts.find((amount) => !amounts.some((other) => isSmaller(amount, other)));
}

/** True when `amount` is only the running balance under an amount that could not be parsed. */
function isBelowUnparsedAmount(amount: AmountSegment, labels: Segment[]): boolean {
  return labels.some(
    (label) =>
      isUnparsedNumber(label) &&
      hasSameRightEdge(amount.box, label.box) &&
      isSmaller(amount, label),
  );
}

/** Leaves out "Card payment" and the like, where another line can name the merchant. */
function listNameLines(lines: Segment[]): Segment[] {
  const wordLines = lines.filter(hasWords);
  const nameLines = wordLines.filter(
    ({ text }) => !PAYMENT_METHOD_TITLES.has(normalizeMerchant(text)) && !isSummaryLabel(text),
  );
  const hasMethodTitle = PAYMENT_METHOD_TITLES.has(normalizeMerchant(wordLines[0]?.text ?? ''));
  return hasMethodTitle && nameLines.length > 0 ? nameLines : wordLines;
}

/** Returns the first line in the strongest colour, with the lines that it wraps onto. */
export function findTitleLines(lines: Segment[]): Segment[] {
  const wordLines = listNameLines(lines);
  const title = wordLines.find((line) => !wordLines.some((other) => isFainter(line, other)));
  if (!title) {
    return [];
  }
  const following = lines.slice(lines.indexOf(title));
  const endIndex = following.findIndex(
    (line) =>
      parseStandaloneDate(line.text) !== null ||
      isFainter(line, title) ||
      (isSmaller(line, title) && !isOnSameLine(line.box, title.box)),
  );
  return endIndex < 0 ? following : following.slice(0, endIndex);
}

/** Reads a date column whose day and month are on separate lines, beside or without an icon. */
function readDateColumn(segments: Segment[]): DateExpression | null {
  return findDate(joinText(segments).replace(MISREAD_SLASH, '$1/$2'))?.expression ?? null;
}

function isDeclined(details: string): boolean {
  return normalizeMerchant(details)
    .split(' ')
    .some((word) => DECLINED_WORDS.has(word));
}

/** Returns null for a block that is no transaction: no amount, a balance or a declined payment. */
export function readRowFields(block: Block, pageWidth: number): RowFields | null {
  const amounts = block.filter(isAmountSegment);
  const amount = findMainAmount(amounts);
  const labels = block.filter((segment) => segment.amount === null);
  const leftLabels = labels.filter(({ box }) => box.left < pageWidth / 2);
  // Icons and initials are read as short words, so the widest text marks the description column.
  const column = findMaximum(leftLabels.filter(hasWords), ({ text, box }) =>
    MONTHS.has(foldDateWord(text)) ? 0 : getWidth(box),
  );
  if (!amount || !column || isBelowUnparsedAmount(amount, labels)) {
    return null;
  }
  const leadingLabels = leftLabels.filter(({ box }) => box.right <= column.box.left);
  const titleLines = findTitleLines(leftLabels.filter((label) => !leadingLabels.includes(label)));
  const detailLines = labels.filter((label) => ![...leadingLabels, ...titleLines].includes(label));
  const description = joinText(titleLines);
  const details = joinText(detailLines);
  if (isSummaryLabel(description) || isDeclined(details) || amount.amount.amountMinor === 0) {
    return null;
  }
  const [standaloneDate] = detailLines.flatMap(({ text }) => parseStandaloneDate(text) ?? []);
  const titleDate = findDate(description)?.expression;
  return {
    amount,
    description,
    details,
    descriptionLeft: column.box.left,
    date: readDateColumn(leadingLabels) ?? standaloneDate ?? null,
    // A weekday in a title is part of a name, as in "Ruby Tuesday".
    embeddedDate:
      findDate(details)?.expression ?? (titleDate?.kind === 'numeric' ? titleDate : null),
    hasAmbiguousAmount: amounts.some(
      (other) =>
        other !== amount &&
        other.amount.sign === 'minus' &&
        !isSmaller(other, amount) &&
        !isFainter(other, amount),
    ),
  };
}
