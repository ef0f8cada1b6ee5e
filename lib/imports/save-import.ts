import { teachCategoryRule } from '@/lib/categories/category-rules';
import type { RecordWriter } from '@/lib/sync/record-writer';

import { listSelectedRows, type ImportReview } from './import-review';

/** Saves the selected rows, and teaches a rule for each one whose category was corrected. */
export async function saveImport(writer: RecordWriter, review: ImportReview): Promise<void> {
  const { id: accountId, currency } = review.account;
  const now = Date.now();
  for (const [index, row] of listSelectedRows(review).entries()) {
    const { type, amountMinor, categoryId, date, description, suggestion } = row;
    await writer.insert('transactions', {
      type,
      amountMinor,
      accountAmountMinor: amountMinor,
      currency,
      accountId,
      categoryId,
      date,
      note: description || null,
      source: 'screenshot',
      // Lists show the newest first, so this keeps a day's rows in the screenshot's order.
      createdAt: new Date(now - index).toISOString(),
    });
    if (categoryId !== suggestion.categoryId) {
      await teachCategoryRule(writer, suggestion.description, categoryId);
    }
  }
}
