import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryCatalog, listCustomCategories } from '@/lib/categories/category-catalog';

import { useLocalQuery } from './use-local-query';

export function useCategories(): CategoryCatalog {
  const { t } = useTranslation('categories');
  const { data: customCategories } = useLocalQuery(['customCategories'], listCustomCategories);
  return useMemo(
    () => new CategoryCatalog(customCategories ?? [], (key) => t(key)),
    [customCategories, t],
  );
}
