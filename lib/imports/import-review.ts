import type { ApiSchemas } from '@/lib/api/api-client';
import type { Account } from '@/lib/database/schema';

type ImportRow = ApiSchemas['ImportRow'];

/** What the user can correct in a row. */
export type RowEdits = Pick<
  ImportRow,
  'type' | 'amountMinor' | 'description' | 'categoryId' | 'date'
>;

export interface ReviewRow extends ImportRow {
  isSelected: boolean;
  /** The server's reading. A category rule is taught from the difference to it. */
  suggestion: Pick<ImportRow, 'description' | 'categoryId'>;
}

export interface ImportReview {
  imageUri: string;
  account: Account;
  rows: ReviewRow[];
  /** The rows that the server left out, because it could not read their amount. */
  unreadableDescriptions: string[];
}

export function createReviewRow(row: ImportRow): ReviewRow {
  return {
    ...row,
    isSelected: !row.isDuplicate,
    suggestion: { description: row.description, categoryId: row.categoryId },
  };
}

/** Drops the marks that no longer apply. The amount counts as checked once the user has seen the form. */
export function editReviewRow(row: ReviewRow, edits: RowEdits): ReviewRow {
  const isSamePayment =
    edits.date === row.date && edits.amountMinor === row.amountMinor && edits.type === row.type;
  const isDuplicate = row.isDuplicate && isSamePayment;
  return {
    ...row,
    ...edits,
    isDuplicate,
    isSelected: row.isSelected || !isDuplicate,
    isCategoryLearned: row.isCategoryLearned && edits.categoryId === row.categoryId,
    needsReview: false,
  };
}

export function replaceReviewRow(
  review: ImportReview,
  rowIndex: number,
  newRow: ReviewRow,
): ImportReview {
  return { ...review, rows: review.rows.map((row, index) => (index === rowIndex ? newRow : row)) };
}

export function listSelectedRows({ rows }: ImportReview): ReviewRow[] {
  return rows.filter(({ isSelected }) => isSelected);
}

/** Negative for an expense. */
export function getSignedAmount({ type, amountMinor }: ReviewRow): number {
  return type === 'income' ? amountMinor : -amountMinor;
}
