import { categoryRules } from '@/lib/database/schema';
import { createTestStore } from '@/test/test-store';

import { BUILT_IN_CATEGORY_IDS } from './built-in-categories';
import { teachCategoryRule } from './category-rules';

const { fuel, car_maintenance: carMaintenance } = BUILT_IN_CATEGORY_IDS;

async function teachRules(corrections: [description: string, categoryId: string][]) {
  const store = await createTestStore();
  for (const [description, categoryId] of corrections) {
    await store.write((writer) => teachCategoryRule(writer, description, categoryId));
  }
  return store.database.reader.select().from(categoryRules);
}

it('counts repeated corrections of one merchant', async () => {
  const rules = await teachRules([
    ['FUEL STN 0412', carMaintenance],
    ['Fuel Stn 0519', carMaintenance],
  ]);

  expect(rules).toMatchObject([{ pattern: 'fuel stn', categoryId: carMaintenance, hitCount: 2 }]);
});

it('resets the count on a correction to another category', async () => {
  const rules = await teachRules([
    ['FUEL STN', carMaintenance],
    ['FUEL STN', carMaintenance],
    ['FUEL STN', fuel],
  ]);

  expect(rules).toMatchObject([{ categoryId: fuel, hitCount: 1 }]);
});

it('stores no rule for a description without a word', async () => {
  expect(await teachRules([['0412 / 99', fuel]])).toEqual([]);
});
