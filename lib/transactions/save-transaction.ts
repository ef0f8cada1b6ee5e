import { teachCategoryRule } from '@/lib/categories/category-rules';
import { getChangedFields } from '@/lib/sync/changed-fields';
import type { RecordWriter } from '@/lib/sync/record-writer';

import type { TransactionFields } from './transaction-form';

export interface EditedTransaction {
  id: string;
  recurringId: string | null;
  /** The fields when the form opened. */
  originalFields: TransactionFields;
}

export function createTransaction(
  writer: RecordWriter,
  fields: TransactionFields,
): Promise<string> {
  return writer.insert('transactions', {
    ...fields,
    source: 'manual',
    createdAt: new Date().toISOString(),
  });
}

/** Writes only what the user changed, which keeps the edits that synced while the form was open. */
export async function updateTransaction(
  writer: RecordWriter,
  { id, originalFields }: EditedTransaction,
  fields: TransactionFields,
): Promise<void> {
  await writer.update('transactions', id, getChangedFields('transactions', originalFields, fields));

  // The original note is the one that the next import of this merchant will have.
  const description = originalFields.note ?? fields.note;
  if (description && fields.categoryId && fields.categoryId !== originalFields.categoryId) {
    await teachCategoryRule(writer, description, fields.categoryId);
  }
}
