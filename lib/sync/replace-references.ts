import { eq } from 'drizzle-orm';

import { BUILT_IN_CATEGORIES, BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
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
import { includesPerson } from '@/lib/people/people-queries';

// The server moves the same references when it receives the delete, so these edits are not sent.

async function isSubcategory(database: Database, id: string): Promise<boolean> {
  const builtInCategory = BUILT_IN_CATEGORIES.find(({ key }) => BUILT_IN_CATEGORY_IDS[key] === id);
  const [customCategory] = await database.select().from(categories).where(eq(categories.id, id));
  return Boolean(builtInCategory?.parentKey ?? customCategory?.parentId);
}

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
  // A subcategory cannot be a parent, so the children then move to the top level.
  const parentId = (await isSubcategory(database, replacementId)) ? null : replacementId;
  await database.update(categories).set({ parentId }).where(eq(categories.parentId, categoryId));
}

export async function replacePersonReferences(
  database: Database,
  personId: string,
  replacementId: string,
): Promise<void> {
  const affectedEntries = await database
    .select({ id: entries.id, personIds: entries.personIds })
    .from(entries)
    .where(includesPerson(personId));
  for (const entry of affectedEntries) {
    const personIds = new Set(entry.personIds.map((id) => (id === personId ? replacementId : id)));
    await database
      .update(entries)
      .set({ personIds: [...personIds] })
      .where(eq(entries.id, entry.id));
  }
}
