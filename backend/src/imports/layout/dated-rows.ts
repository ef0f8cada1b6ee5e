import type { DateExpression } from '../dates/date-text.js';
import { type DateOrder, detectDateOrder, resolveDate } from '../dates/resolve-dates.js';
import { type Block, groupIntoBlocks } from './blocks.js';
import { hasHeaderStyle, readHeaderDate } from './headers.js';
import { readRowFields, type RowFields } from './row-fields.js';
import type { Page } from './segment.js';

export interface DatedRow extends RowFields {
  /** Null when neither the row nor a header above it has a valid date. */
  resolvedDate: string | null;
}

interface ListedRow {
  fields: RowFields;
  dateExpression: DateExpression | null;
}

function listRows(page: Page): ListedRow[] {
  const rows: ListedRow[] = [];
  let header: Block = [];
  let headerDate: DateExpression | null = null;
  for (const block of groupIntoBlocks(page.segments)) {
    const blockDate = readHeaderDate(block, page.width);
    const fields = blockDate ? null : readRowFields(block, page.width);
    if (fields) {
      rows.push({ fields, dateExpression: fields.date ?? headerDate });
    } else if (blockDate || hasHeaderStyle(block, header)) {
      // An unreadable header still ends the previous day.
      header = block;
      headerDate = blockDate;
    }
  }
  const datedCount = rows.filter(({ dateExpression }) => dateExpression !== null).length;
  // Where most rows are dated already, a date inside other text belongs to a balance or a banner.
  return datedCount > rows.length / 2
    ? rows
    : rows.map((row) => ({
        ...row,
        dateExpression: row.dateExpression ?? row.fields.embeddedDate,
      }));
}

/** Lists the rows from top to bottom, each with its own date or that of the header above it. */
export function listDatedRows(page: Page, today: string, defaultOrder: DateOrder): DatedRow[] {
  const rows = listRows(page);
  const expressions = rows.flatMap(({ dateExpression }) => dateExpression ?? []);
  const order = detectDateOrder(expressions, today, defaultOrder);
  return rows.map(({ fields, dateExpression }) => ({
    ...fields,
    resolvedDate: dateExpression && resolveDate(dateExpression, today, order),
  }));
}
