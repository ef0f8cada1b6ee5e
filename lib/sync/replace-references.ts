import { eq, like } from 'drizzle-orm';
import type { Database } from '@/lib/database/local-database';
import {
  budgets,
  categories,
  categoryRules,
  entries,
  goals,
  recurringPayments,
  transactions,
} from '@/lib/database/schema';

// The server moves the same references when it receives the delete, so these edits are not sent.

export async function replaceCategoryReferences(
  database: Database,
  categoryId: string,
  replacementId: string,
): Promise<void> {
  for (const table of [transactions, recurringPayments, categoryRules, budgets, goals]) {
    await database
      .update(table)
      .set({ categoryId: replacementId })
      .where(eq(table.categoryId, categoryId));
  }
  await database
    .update(categories)
    .set({ parentId: replacementId })
    .where(eq(categories.parentId, categoryId));
}

export async function replacePersonReferences(
  database: Database,
  personId: string,
  replacementId: string,
): Promise<void> {
  const affectedEntries = await database
    .select({ id: entries.id, personIds: entries.personIds })
    .from(entries)
    .where(like(entries.personIds, `%${personId}%`));
  for (const entry of affectedEntries) {
    const personIds = new Set(entry.personIds.map((id) => (id === personId ? replacementId : id)));
    await database
      .update(entries)
      .set({ personIds: [...personIds] })
      .where(eq(entries.id, entry.id));
  }
}
