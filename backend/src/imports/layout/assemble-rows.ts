import type { AccountKind, CategoryType } from '../../common/enums.js';
import { getHeight, hasSameRightEdge } from '../box.js';
import { getMedian } from '../statistics.js';
import { type DatedRow, listDatedRows } from './dated-rows.js';
import type { Page } from './segment.js';
import { classifyAmount, detectSignConvention } from './transaction-types.js';
import { listUnreadableDescriptions } from './unreadable-rows.js';

export interface StatementContext {
  /** The user's local date. */
  today: string;
  currency: string;
  accountKind: AccountKind;
}

export interface ScreenshotRow {
  date: string;
  type: CategoryType;
  amountMinor: number;
  description: string;
  details: string;
  needsReview: boolean;
}

export interface Statement {
  rows: ScreenshotRow[];
  /** The rows that are missing from `rows`, because no reading of their amount parses. */
  unreadableDescriptions: string[];
}

const MAX_AMOUNT_HEIGHT_RATIO = 1.3;
/** A shorter amount is cut off by the edge of the list. */
const MIN_AMOUNT_HEIGHT_RATIO = 0.8;

function getAmountHeight(row: DatedRow): number {
  return getHeight(row.amount.box);
}

function isAlignedWith(row: DatedRow, other: DatedRow): boolean {
  const tolerance = getAmountHeight(other) / 4;
  return (
    Math.abs(row.descriptionLeft - other.descriptionLeft) <= tolerance &&
    hasSameRightEdge(row.amount.box, other.amount.box) &&
    Math.abs(getAmountHeight(row) - getAmountHeight(other)) <= tolerance / 2
  );
}

/** Drops account cards and banners, which have an amount but not the shape of the list's rows. */
function selectListRows(rows: DatedRow[]): DatedRow[] {
  const datedRows = rows.filter(({ resolvedDate }) => resolvedDate !== null);
  // With no date and no sign anywhere, the page is a price list or a receipt.
  const references =
    datedRows.length > 0 ? datedRows : rows.filter(({ amount }) => amount.amount.sign !== 'none');
  const maxHeight = MAX_AMOUNT_HEIGHT_RATIO * getMedian(references.map(getAmountHeight));
  return rows.filter(
    (row) =>
      getAmountHeight(row) <= maxHeight && references.some((other) => isAlignedWith(row, other)),
  );
}

function findNearestDate(rows: DatedRow[], index: number): string | undefined {
  const byDistance = [...rows.slice(0, index + 1).toReversed(), ...rows.slice(index + 1)];
  return byDistance.flatMap(({ resolvedDate }) => resolvedDate ?? [])[0];
}

/** Turns the recognised segments of a bank screenshot into transactions, from top to bottom. */
export function assembleRows(page: Page, context: StatementContext): Statement {
  const { today, currency, accountKind } = context;
  const defaultOrder = currency === 'USD' ? 'monthFirst' : 'dayFirst';
  const rows = selectListRows(listDatedRows(page, today, defaultOrder));
  const amounts = rows.map(({ amount }) => amount);
  const convention = detectSignConvention(amounts, page, accountKind);
  const minHeight = MIN_AMOUNT_HEIGHT_RATIO * getMedian(rows.map(getAmountHeight));
  const screenshotRows = rows.map((row, index): ScreenshotRow => {
    const { amountMinor, sign, isUncertain } = row.amount.amount;
    const isAmountUncertain =
      isUncertain || row.hasAmbiguousAmount || getAmountHeight(row) < minHeight;
    const isSignMissing = convention.requiresSign && sign === 'none';
    const isDateUncertain = row.resolvedDate === null || row.resolvedDate > today;
    return {
      date: findNearestDate(rows, index) ?? today,
      type: classifyAmount(row.amount, convention),
      amountMinor,
      description: row.description,
      details: row.details,
      needsReview: isAmountUncertain || isSignMissing || isDateUncertain,
    };
  });
  return { rows: screenshotRows, unreadableDescriptions: listUnreadableDescriptions(page, rows) };
}
