import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { budgets } from '@/lib/database/schema';
import { i18n } from '@/lib/i18n/i18n';
import type { RecordWriter } from '@/lib/sync/record-writer';
import { normalizeText } from '@/lib/text/normalize-text';

import type { Category, CategoryCatalog } from './category-catalog';

export const MAX_CATEGORY_NAME_LENGTH = 40;

export type CategoryFields = Pick<Category, 'name' | 'type' | 'parentId' | 'icon' | 'hue'>;

/** `editedId` may keep its own name. */
export function createCategorySchema(
  catalog: CategoryCatalog,
  editedId?: string,
): z.ZodType<CategoryFields, CategoryFields> {
  const isNameUnique = ({ name, type, parentId }: CategoryFields): boolean =>
    !catalog.categories.some(
      (category) =>
        category.id !== editedId &&
        category.type === type &&
        category.parentId === parentId &&
        normalizeText(category.name) === normalizeText(name),
    );
  const createNameIssue = (
    key: 'nameRequired' | 'nameTaken',
  ): { path: string[]; message: string } => ({
    path: ['name'],
    message: i18n.t(`form.${key}`, { ns: 'categories' }),
  });

  return z
    .custom<CategoryFields>()
    .transform((fields) => ({ ...fields, name: fields.name.trim() }))
    .refine(({ name }) => name !== '', createNameIssue('nameRequired'))
    .refine(isNameUnique, createNameIssue('nameTaken'));
}

/** Moves the category's records to `replacementId`, which keeps its own budget if it has one. */
export async function deleteCategory(
  writer: RecordWriter,
  categoryId: string,
  replacementId: string,
): Promise<void> {
  const listBudgets = (id: string): Promise<{ id: string }[]> =>
    writer.transaction.select({ id: budgets.id }).from(budgets).where(eq(budgets.categoryId, id));

  if ((await listBudgets(replacementId)).length > 0) {
    for (const { id } of await listBudgets(categoryId)) {
      await writer.delete('budgets', id);
    }
  }
  await writer.replace('categories', categoryId, replacementId);
}
