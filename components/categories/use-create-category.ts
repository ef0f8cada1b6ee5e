import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useCategories } from '@/hooks/use-categories';
import type { CategoryType } from '@/lib/database/enums';

/** Returns a function that opens the category form. `onCreated` gets the category saved there. */
export function useCreateCategory(
  type: CategoryType,
  onCreated: (categoryId: string) => void,
): (parentId?: string) => void {
  const navigation = useNavigation();
  const { categories } = useCategories();
  const previousIds = useRef<ReadonlySet<string> | null>(null);

  useEffect(() => {
    const created = categories.find(({ id }) => previousIds.current?.has(id) === false);
    if (created) {
      previousIds.current = null;
      if (created.type === type) {
        onCreated(created.id);
      }
    }
  }, [categories, type, onCreated]);

  return (parentId) => {
    previousIds.current = new Set(categories.map(({ id }) => id));
    navigation.navigate('CategoryForm', { type, parentId });
  };
}
