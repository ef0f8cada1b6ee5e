import { asc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { defineLocalValue } from '@/lib/database/local-values';
import { outbox, type OutboxChange } from '@/lib/database/schema';

import { selectReadyChanges } from './ready-changes';

const MAX_BATCH_CHANGE_COUNT = 1000;
/** The server takes 2 MB, and one UTF-16 unit is at most 3 bytes of UTF-8. */
const MAX_BATCH_TEXT_LENGTH = 550_000;

const lastSequenceValue = defineLocalValue('sync.lastSequence', 0);
const deviceIdValue = defineLocalValue('sync.deviceId', '');

export type SequencedChange = OutboxChange & { sequence: number };

export interface Batch {
  deviceId: string;
  changes: SequencedChange[];
}

function limitBatchSize(changes: readonly OutboxChange[]): OutboxChange[] {
  let textLength = 0;
  return changes.slice(0, MAX_BATCH_CHANGE_COUNT).filter((change, index) => {
    textLength += JSON.stringify(change.fields).length;
    return index === 0 || textLength <= MAX_BATCH_TEXT_LENGTH;
  });
}

/** Returns the batch whose response never arrived, if there is one. */
export async function findUnconfirmedBatch(database: Database): Promise<Batch | null> {
  const rows = await database
    .select()
    .from(outbox)
    .where(isNotNull(outbox.sequence))
    .orderBy(asc(outbox.id));
  const changes = rows.filter((change): change is SequencedChange => change.sequence !== null);
  return changes.length > 0 ? { deviceId: await deviceIdValue.read(database), changes } : null;
}

/** Numbers the changes that are ready at `now`. Returns null when there are none. */
export async function prepareBatch(
  transaction: Database,
  deviceId: string,
  now: number,
): Promise<Batch | null> {
  const changes = await transaction.select().from(outbox).orderBy(asc(outbox.id));
  const batch = limitBatchSize(selectReadyChanges(changes, now));
  if (batch.length === 0) {
    return null;
  }
  await deviceIdValue.write(transaction, deviceId);
  const firstSequence = (await lastSequenceValue.read(transaction)) + 1;
  await lastSequenceValue.write(transaction, firstSequence + batch.length - 1);
  await transaction
    .update(outbox)
    .set({ sequence: sql`${firstSequence} + batch.key` })
    .from(sql`json_each(${JSON.stringify(batch.map(({ id }) => id))}) as batch`)
    .where(eq(outbox.id, sql`batch.value`));
  return {
    deviceId,
    changes: batch.map((change, index) => ({ ...change, sequence: firstSequence + index })),
  };
}
