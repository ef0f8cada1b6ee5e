import { eq } from 'drizzle-orm';

import { isInList } from '@/lib/database/bulk-statements';
import type { Database } from '@/lib/database/local-database';
import { outbox, type OutboxChange } from '@/lib/database/schema';

import { dropRowChanges } from './drop-row-changes';
import type { SequencedChange } from './outbox-batches';
import { dependsOnAny } from './ready-changes';
import type { Rejection } from './sync-transport';

/** Without this, fixing the rejected change would send its older values over the accepted ones. */
function omitOverwrittenFields(
  rejectedChange: OutboxChange,
  acceptedChanges: readonly OutboxChange[],
): OutboxChange {
  const laterFields = acceptedChanges
    .filter(({ id, rowId }) => rowId === rejectedChange.rowId && id > rejectedChange.id)
    .map(({ fields }) => fields);
  const remainingEntries = Object.entries(rejectedChange.fields).filter(([name]) =>
    laterFields.every((fields) => !(name in fields)),
  );
  return { ...rejectedChange, fields: Object.fromEntries(remainingEntries) };
}

/** An accepted delete makes the rejected and waiting changes of its row obsolete. */
async function dropChangesOfDeletedRows(
  transaction: Database,
  acceptedChanges: readonly OutboxChange[],
): Promise<void> {
  const remainingChanges = await transaction.select({ rowId: outbox.rowId }).from(outbox);
  const remainingRowIds = new Set(remainingChanges.map(({ rowId }) => rowId));
  for (const { action, rowId, fields } of acceptedChanges) {
    if (action === 'delete' && remainingRowIds.has(rowId)) {
      await dropRowChanges(transaction, rowId, fields.replacedById);
    }
  }
}

/** Removes the accepted changes. A change rejected only through an earlier one waits for that one. */
export async function settleBatch(
  transaction: Database,
  batch: readonly SequencedChange[],
  rejections: readonly Rejection[],
): Promise<void> {
  const rejectionsBySequence = new Map(
    rejections.map((rejection) => [rejection.sequence, rejection]),
  );
  const acceptedChanges = batch.filter(({ sequence }) => !rejectionsBySequence.has(sequence));
  const settledIds = acceptedChanges.map(({ id }) => id);
  const rejectedChanges: OutboxChange[] = [];
  for (const sentChange of batch) {
    const rejection = rejectionsBySequence.get(sentChange.sequence);
    if (!rejection) {
      continue;
    }
    const change = omitOverwrittenFields(sentChange, acceptedChanges);
    if (change.action !== 'delete' && Object.keys(change.fields).length === 0) {
      settledIds.push(change.id);
      continue;
    }
    await transaction
      .update(outbox)
      .set({
        sequence: null,
        fields: change.fields,
        rejectionCode: dependsOnAny(sentChange, rejectedChanges) ? null : rejection.code,
        restorableRow: rejection.currentRow,
      })
      .where(eq(outbox.id, change.id));
    rejectedChanges.push(change);
  }
  await transaction.delete(outbox).where(isInList(outbox.id, settledIds));
  await dropChangesOfDeletedRows(transaction, acceptedChanges);
}
