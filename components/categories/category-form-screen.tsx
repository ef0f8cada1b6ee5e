import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { FormScreen } from '@/components/ui/form-screen';
import { MissingRecordState } from '@/components/ui/missing-record-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCategories } from '@/hooks/use-categories';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRouteParams } from '@/hooks/use-route-params';
import { listCustomCategories } from '@/lib/categories/category-catalog';

import { CategoryForm } from './category-form';

export function CategoryFormScreen(): ReactElement {
  const { t } = useTranslation('categories');
  const { categoryId, parentId, type = 'expense' } = useRouteParams<'CategoryForm'>() ?? {};
  const catalog = useCategories();
  // The catalog has only the built-in categories until this query has finished.
  const { isSuccess, isError, refetch } = useLocalQuery(['customCategories'], listCustomCategories);

  if (!isSuccess) {
    return (
      <FormScreen dismiss="close">
        {isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />}
      </FormScreen>
    );
  }
  if (categoryId === undefined) {
    const parent = parentId ? catalog.getTopLevelCategory(parentId) : undefined;
    return (
      <CategoryForm
        initialValues={{
          name: '',
          type: parent?.type ?? type,
          parentId: parent?.id ?? null,
          icon: 'label',
          hue: parent?.hue ?? (type === 'income' ? 'income' : 'blue'),
        }}
      />
    );
  }
  const category = catalog.categories.find(({ id, isBuiltIn }) => id === categoryId && !isBuiltIn);
  if (!category) {
    return (
      <FormScreen dismiss="close">
        <MissingRecordState title={t('missing.title')} message={t('missing.message')} />
      </FormScreen>
    );
  }
  const { id, isBuiltIn, ...initialValues } = category;
  return <CategoryForm initialValues={initialValues} edited={category} />;
}
