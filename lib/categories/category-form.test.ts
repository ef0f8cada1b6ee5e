import { budgets, categoryRules, recurringPayments, transactions } from '@/lib/database/schema';
import { getCashFlow } from '@/lib/transactions/cash-flow';
import {
  addAccount,
  addRecurringPayment,
  addTransaction,
  createTestStore,
} from '@/test/test-store';

import { BUILT_IN_CATEGORY_IDS } from './built-in-categories';
import { listCustomCategories } from './category-catalog';
import { deleteCategory } from './category-form';
import { teachCategoryRule } from './category-rules';

const { shopping, coffee } = BUILT_IN_CATEGORY_IDS;

async function createCategoryInUse() {
  const store = await createTestStore();
  const accountId = await addAccount(store);
  const categoryId = await store.write(async (writer) => {
    const id = await writer.insert('categories', { name: 'Hobby', type: 'expense' });
    await writer.insert('categories', { name: 'Paint', type: 'expense', parentId: id });
    await teachCategoryRule(writer, 'ART SHOP', id);
    return id;
  });
  await addTransaction(store, { accountId, categoryId, amountMinor: 4200 });
  await addRecurringPayment(store, { accountId, categoryId });
  return { store, database: store.database.reader, categoryId };
}

describe('deleteCategory', () => {
  it('moves the expenses, the rule and the recurring payment', async () => {
    const { store, database, categoryId } = await createCategoryInUse();

    await store.write((writer) => deleteCategory(writer, categoryId, shopping));

    for (const table of [transactions, categoryRules, recurringPayments]) {
      expect(await database.select().from(table)).toMatchObject([{ categoryId: shopping }]);
    }
  });

  it('leaves the spending total unchanged', async () => {
    const { store, database, categoryId } = await createCategoryInUse();

    await store.write((writer) => deleteCategory(writer, categoryId, shopping));

    expect(await getCashFlow(database, {}, 'USD')).toMatchObject({ spentMinor: 4200 });
  });

  it.each([
    ['under a top-level replacement', shopping, shopping],
    ['to the top level when the replacement is a subcategory', coffee, null],
  ])('moves the subcategories %s', async (_name, replacementId, parentId) => {
    const { store, database, categoryId } = await createCategoryInUse();

    await store.write((writer) => deleteCategory(writer, categoryId, replacementId));

    expect(await listCustomCategories(database)).toMatchObject([{ name: 'Paint', parentId }]);
  });

  it('keeps the budget that the replacement already has', async () => {
    const { store, database, categoryId } = await createCategoryInUse();
    const budget = {
      currency: 'USD',
      effectiveMonth: '2026-12',
      createdAt: '2026-12-01T00:00:00Z',
    };
    await store.write(async (writer) => {
      await writer.insert('budgets', { ...budget, categoryId: shopping, amountMinor: 30000 });
      await writer.insert('budgets', { ...budget, categoryId, amountMinor: 2000 });
    });

    await store.write((writer) => deleteCategory(writer, categoryId, shopping));

    expect(await database.select().from(budgets)).toMatchObject([{ amountMinor: 30000 }]);
  });
});
