import { fireEventAsync, screen } from '@testing-library/react-native';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { listCustomCategories } from '@/lib/categories/category-catalog';
import { renderScreen } from '@/test/render-screen';

import { CategoryFormScreen } from './category-form-screen';

async function saveName(name: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
  await fireEventAsync.press(screen.getByLabelText('Save'));
}

it('creates a subcategory with the type and hue of its built-in parent', async () => {
  const parentId = BUILT_IN_CATEGORY_IDS.salary;
  const { store } = await renderScreen(CategoryFormScreen, { params: { parentId } });

  await saveName(' Bonus ');
  await screen.findByText('Category saved');

  expect(await listCustomCategories(store.database.reader)).toMatchObject([
    { name: 'Bonus', parentId, type: 'income', hue: 'income' },
  ]);
});

it('renames a category', async () => {
  const params = { categoryId: '' };
  const { store } = await renderScreen(CategoryFormScreen, {
    params,
    async seed(seededStore) {
      params.categoryId = await seededStore.write((writer) =>
        writer.insert('categories', { name: 'Hobby', type: 'expense' }),
      );
    },
  });

  await saveName('Pottery');
  await screen.findByText('Category saved');

  expect(await listCustomCategories(store.database.reader)).toMatchObject([{ name: 'Pottery' }]);
});

it.each([
  ['  ', 'Give the category a name.'],
  ['GROCERIES', 'A category with this name already exists.'],
])('refuses the name "%s"', async (name, message) => {
  await renderScreen(CategoryFormScreen);

  await saveName(name);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
