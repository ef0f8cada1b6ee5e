import { asc, count, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '@/lib/database/local-database';
import { outbox, type OutboxChange } from '@/lib/database/schema';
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
  await transaction.delete(outbox).where(eq(outbox.rowId, change.rowId));
  if (change.restorableRow) {
    await storeRows(transaction, change.table, [{ ...change.restorableRow, id: change.rowId }]);
  } else {
    await removeRows(transaction, change.table, [change.rowId]);
  }
}
