import { BUILT_IN_CATEGORY_IDS } from './built-in-categories';
import { CategoryCatalog } from './category-catalog';
import { rankCategories } from './rank-categories';

it('ranks by use, counting a subcategory toward its parent', () => {
  const usage = [
    { categoryId: BUILT_IN_CATEGORY_IDS.pets, transactionCount: 3 },
    { categoryId: BUILT_IN_CATEGORY_IDS.flights, transactionCount: 2 },
    { categoryId: BUILT_IN_CATEGORY_IDS.lodging, transactionCount: 2 },
  ];

  const ranked = rankCategories(new CategoryCatalog([], (key) => key), 'expense', usage);

  expect(ranked.slice(0, 3).map(({ name }) => name)).toEqual(['travel', 'pets', 'groceries']);
});
