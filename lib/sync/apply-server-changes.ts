import { and, asc, eq, inArray, isNull } from 'drizzle-orm';

import { isInList } from '@/lib/database/bulk-statements';
import type { Database } from '@/lib/database/local-database';
import { messages, outbox, unsentMessages, type OutboxChange } from '@/lib/database/schema';
import { SYNCED_TABLES, type SyncedTableName } from '@/lib/database/synced-tables';

import { removeRows, storeRows, type IdentifiedRow } from './stored-rows';
import type { ServerChange } from './sync-transport';

async function listUnsentChangesByRow(transaction: Database): Promise<Map<string, OutboxChange[]>> {
  const changesByRowId = new Map<string, OutboxChange[]>();
  for (const change of await transaction.select().from(outbox).orderBy(asc(outbox.id))) {
    changesByRowId.set(change.rowId, [...(changesByRowId.get(change.rowId) ?? []), change]);
  }
  return changesByRowId;
}

/** Lays the fields that are still in the outbox over the server's row. Null when a delete is unsent. */
function mergeUnsentChanges(
  serverRow: IdentifiedRow,
  unsentChanges: readonly OutboxChange[],
): IdentifiedRow | null {
  if (unsentChanges.some(({ action }) => action === 'delete')) {
    return null;
  }
  return Object.assign({}, serverRow, ...unsentChanges.map(({ fields }) => fields));
}

async function applyDeletes(
  transaction: Database,
  table: SyncedTableName,
  ids: string[],
): Promise<void> {
  await removeRows(transaction, table, ids);
  await transaction.delete(outbox).where(and(isInList(outbox.rowId, ids), isNull(outbox.sequence)));
}

/** An unsent message holds the text as typed, whereas the server's copy has its secrets masked. */
async function removeConfirmedMessages(transaction: Database): Promise<void> {
  const storedIds = transaction.select({ id: messages.id }).from(messages);
  await transaction.delete(unsentMessages).where(inArray(unsentMessages.id, storedIds));
}

export async function applyServerChanges(
  transaction: Database,
  changes: readonly ServerChange[],
): Promise<void> {
  const unsentChangesByRowId = await listUnsentChangesByRow(transaction);
  for (const table of Object.keys(SYNCED_TABLES) as SyncedTableName[]) {
    const rows: IdentifiedRow[] = [];
    const deletedIds: string[] = [];
    for (const { id, deleted, fields } of changes.filter((change) => change.table === table)) {
      const unsentChanges = unsentChangesByRowId.get(id);
      if (deleted) {
        deletedIds.push(id);
      } else if (unsentChanges) {
        await transaction.update(outbox).set({ restorableRow: fields }).where(eq(outbox.rowId, id));
        const mergedRow = mergeUnsentChanges({ ...fields, id }, unsentChanges);
        rows.push(...(mergedRow ? [mergedRow] : []));
      } else {
        rows.push({ ...fields, id });
      }
    }
    if (rows.length > 0) {
      await storeRows(transaction, table, rows);
    }
    if (table === 'messages' && rows.length > 0) {
      await removeConfirmedMessages(transaction);
    }
    if (deletedIds.length > 0) {
      await applyDeletes(transaction, table, deletedIds);
    }
  }
}
