import type { OutboxChange } from '@/lib/database/schema';

function refersToAny(change: OutboxChange, rowIds: ReadonlySet<unknown>): boolean {
  return Object.values(change.fields)
    .flat()
    .some((value) => rowIds.has(value));
}

/** A change depends on an earlier change of its row, and on the insert of a row that it refers to. */
export function dependsOnAny(
  change: OutboxChange,
  earlierChanges: readonly OutboxChange[],
): boolean {
  const insertedIds = earlierChanges
    .filter(({ action }) => action === 'insert')
    .map(({ rowId }) => rowId);
  return (
    earlierChanges.some(({ rowId }) => rowId === change.rowId) ||
    refersToAny(change, new Set(insertedIds))
  );
}

/** Returns, in order, the changes that are not rejected, held at `now`, or waiting for such a change. */
export function selectReadyChanges(changes: readonly OutboxChange[], now: number): OutboxChange[] {
  const unsentInsertIds = new Set(
    changes.filter(({ action }) => action === 'insert').map(({ rowId }) => rowId),
  );
  const blockedRowIds = new Set<string>();
  const readyChanges: OutboxChange[] = [];
  for (const change of changes) {
    const isBlocked =
      change.rejectionCode !== null ||
      (change.holdUntil ?? 0) > now ||
      blockedRowIds.has(change.rowId) ||
      refersToAny(change, unsentInsertIds);
    if (isBlocked) {
      blockedRowIds.add(change.rowId);
    } else {
      unsentInsertIds.delete(change.rowId);
      readyChanges.push(change);
    }
  }
  return readyChanges;
}
