import { and, asc, count, isNotNull, isNull } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { outbox, type OutboxChange } from '@/lib/database/schema';

import { dropRowChanges } from './drop-row-changes';
import { resetCursor } from './pull-cursor';
import { removeRows, storeRows } from './stored-rows';

export interface OutboxCounts {
  pendingCount: number;
  rejectedCount: number;
}

export async function countOutboxChanges(database: Database): Promise<OutboxCounts> {
  const [counts] = await database
    .select({ totalCount: count(), rejectedCount: count(outbox.rejectionCode) })
    .from(outbox);
  const { totalCount = 0, rejectedCount = 0 } = counts ?? {};
  return { pendingCount: totalCount - rejectedCount, rejectedCount };
}

/** Leaves out deletes, which wait on purpose while Undo is offered. */
export function countUploadingChanges(database: Database): Promise<number> {
  return database.$count(outbox, and(isNull(outbox.rejectionCode), isNull(outbox.holdUntil)));
}

export function listRejectedChanges(database: Database): Promise<OutboxChange[]> {
  return database
    .select()
    .from(outbox)
    .where(isNotNull(outbox.rejectionCode))
    .orderBy(asc(outbox.id));
}

/** Drops every unsent change of the row, and puts back the server's version of it. */
export async function discardRejectedChange(
  transaction: Database,
  change: OutboxChange,
): Promise<void> {
  await dropRowChanges(transaction, change.rowId);
  if (change.fields.replacedById) {
    // The phone moved the row's references, and only the server knows which rows held them.
    await resetCursor(transaction);
  }
  if (change.restorableRow) {
    await storeRows(transaction, change.table, [{ ...change.restorableRow, id: change.rowId }]);
  } else {
    await removeRows(transaction, change.table, [change.rowId]);
  }
}
