import { eq, isNull } from 'drizzle-orm';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { Database } from '@/lib/database/local-database';
import { outbox, type OutboxChange } from '@/lib/database/schema';
import type { RowFields } from '@/lib/database/synced-tables';

import { refersToAny } from './ready-changes';

function getDefaultReplacement({ table, fields }: OutboxChange): string | null {
  if (table !== 'categories') {
    return null;
  }
  return fields.type === 'income'
    ? BUILT_IN_CATEGORY_IDS.other_income
    : BUILT_IN_CATEGORY_IDS.other_expense;
}

function replaceId(fields: RowFields, id: string, replacementId: unknown): RowFields {
  const mapId = (value: unknown): unknown => (value === id ? replacementId : value);
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      Array.isArray(value)
        ? [...new Set(value.map(mapId))].filter((item) => item !== null)
        : mapId(value),
    ]),
  );
}

/**
 * Removes a row's changes from the outbox. If its insert is among them, the server will never know
 * the id, so the changes that refer to it are redirected as the server does after a delete.
 */
export async function dropRowChanges(
  transaction: Database,
  rowId: string,
  replacedById?: unknown,
): Promise<void> {
  const droppedChanges = await transaction
    .delete(outbox)
    .where(eq(outbox.rowId, rowId))
    .returning();
  const insert = droppedChanges.find(({ action }) => action === 'insert');
  // A payment needs an account, so the server rejects it and the user chooses another.
  if (!insert || insert.table === 'accounts') {
    return;
  }
  const replacementId = replacedById ?? getDefaultReplacement(insert);
  const unsentChanges = await transaction.select().from(outbox).where(isNull(outbox.sequence));
  for (const change of unsentChanges) {
    if (refersToAny(change, new Set([rowId]))) {
      await transaction
        .update(outbox)
        .set({ fields: replaceId(change.fields, rowId, replacementId) })
        .where(eq(outbox.id, change.id));
    }
  }
}
