import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useRouteParams } from '@/hooks/use-route-params';
import { loadCategoryCatalog } from '@/lib/categories/category-catalog';
import { findGoal } from '@/lib/goals/goal-queries';

import { GoalFallback } from './goal-fallback';
import { GoalForm } from './goal-form';

type InitialData = Pick<ComponentProps<typeof GoalForm>, 'original' | 'catalog'>;

export function GoalFormScreen(): ReactElement {
  const { t } = useTranslation('categories');
  const { goalId, templateKey } = useRouteParams<'GoalForm'>() ?? {};
  const query = useLocalQuery(['goalForm', goalId], async (database) => ({
    original: goalId ? await findGoal(database, goalId) : null,
    catalog: await loadCategoryCatalog(database, (key) => t(key)),
  }));
  // The query follows later syncs, whereas the form edits the goal as it was when opened.
  const [initialData, setInitialData] = useState<InitialData | null>(null);
  if (!initialData && query.data && (query.data.original || !goalId)) {
    setInitialData(query.data);
  }

  return initialData ? (
    <GoalForm {...initialData} templateKey={templateKey} />
  ) : (
    <GoalFallback query={query} dismiss="close" />
  );
}
