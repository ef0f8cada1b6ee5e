import { asc, eq, sql } from 'drizzle-orm';
import { isInList } from '@/lib/database/bulk-statements';
import type { Database } from '@/lib/database/local-database';
import { defineLocalValue } from '@/lib/database/local-values';
import { outbox, type OutboxChange } from '@/lib/database/schema';
import { dependsOnAny, selectReadyChanges } from './ready-changes';
import type { Rejection } from './sync-transport';

const MAX_BATCH_CHANGE_COUNT = 1000;
/** The server takes 2 MB, and one UTF-16 unit is at most 3 bytes of UTF-8. */
const MAX_BATCH_TEXT_LENGTH = 550_000;

const lastSequenceValue = defineLocalValue('sync.lastSequence', 0);

export type SequencedChange = OutboxChange & { sequence: number };

function limitBatchSize(changes: readonly OutboxChange[]): OutboxChange[] {
  let textLength = 0;
  return changes.slice(0, MAX_BATCH_CHANGE_COUNT).filter((change, index) => {
    textLength += JSON.stringify(change.fields).length;
    return index === 0 || textLength <= MAX_BATCH_TEXT_LENGTH;
  });
}

/** Returns the batch whose response never arrived, or else numbers the changes that are ready at `now`. */
export async function prepareBatch(transaction: Database, now: number): Promise<SequencedChange[]> {
  const changes = await transaction.select().from(outbox).orderBy(asc(outbox.id));
  const unconfirmedBatch = changes.filter(
    (change): change is SequencedChange => change.sequence !== null,
  );
  const batch = limitBatchSize(selectReadyChanges(changes, now));
  if (unconfirmedBatch.length > 0 || batch.length === 0) {
    return unconfirmedBatch;
  }
  const firstSequence = (await lastSequenceValue.read(transaction)) + 1;
  await lastSequenceValue.write(transaction, firstSequence + batch.length - 1);
  await transaction
    .update(outbox)
    .set({ sequence: sql`${firstSequence} + batch.key` })
    .from(sql`json_each(${JSON.stringify(batch.map(({ id }) => id))}) as batch`)
    .where(eq(outbox.id, sql`batch.value`));
  return batch.map((change, index) => ({ ...change, sequence: firstSequence + index }));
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
  const acceptedIds: number[] = [];
  const rejectedChanges: OutboxChange[] = [];
  for (const change of batch) {
    const rejection = rejectionsBySequence.get(change.sequence);
    if (!rejection) {
      acceptedIds.push(change.id);
      continue;
    }
    const rejectionCode = dependsOnAny(change, rejectedChanges) ? null : rejection.code;
    rejectedChanges.push(change);
    await transaction
      .update(outbox)
      .set({ sequence: null, rejectionCode, restorableRow: rejection.currentRow })
      .where(eq(outbox.id, change.id));
  }
  await transaction.delete(outbox).where(isInList(outbox.id, acceptedIds));
}
