import type { OutboxChange } from '@/lib/database/schema';

export function refersToAny(change: OutboxChange, rowIds: ReadonlySet<unknown>): boolean {
  return Object.values(change.fields)
    .flat()
    .some((value) => rowIds.has(value));
}

/** A change depends on the insert of a row that it refers to, and an upsert on its row's changes. */
export function dependsOnAny(
  change: OutboxChange,
  earlierChanges: readonly OutboxChange[],
): boolean {
  const insertedIds = earlierChanges
    .filter(({ action }) => action === 'insert')
    .map(({ rowId }) => rowId);
  return (
    (change.action !== 'delete' && earlierChanges.some(({ rowId }) => rowId === change.rowId)) ||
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
      (change.action !== 'delete' && blockedRowIds.has(change.rowId)) ||
      refersToAny(change, unsentInsertIds);
    if (isBlocked) {
      blockedRowIds.add(change.rowId);
      continue;
    }
    readyChanges.push(change);
    if (change.action === 'insert') {
      unsentInsertIds.delete(change.rowId);
    }
  }
  return readyChanges;
}
