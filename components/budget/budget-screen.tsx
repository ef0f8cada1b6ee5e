import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { MonthSwitcher } from '@/components/ui/month-switcher';
import type { IllustrationTile } from '@/components/ui/notebook-illustration';
import { ScreenBody } from '@/components/ui/screen-body';
import { ListSkeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { listBudgetStatuses, type BudgetStatus } from '@/lib/budget/budget-status';
import { findFirstBudgetMonth } from '@/lib/budget/budgets';
import { getMonth } from '@/lib/dates/calendar';

import { BudgetCard } from './budget-card';
import { CategoryBudgets } from './category-budgets';

const BUDGET_TILES: readonly IllustrationTile[] = [
  { icon: 'savings', hue: 'pink' },
  { icon: 'today', hue: 'blue' },
  { icon: 'shopping-basket', hue: 'green' },
];

export function BudgetScreen(): ReactElement {
  const currentMonth = getMonth(useToday());
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const month = selectedMonth ?? currentMonth;
  const { data, isError, refetch } = useLocalQuery(['budgetMonth', month], async (database) => ({
    month,
    statuses: await listBudgetStatuses(database, month),
    firstMonth: (await findFirstBudgetMonth(database)) ?? month,
  }));

  if (!data) {
    return (
      <ScreenBody contentStyle={styles.content}>
        {isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />}
      </ScreenBody>
    );
  }
  const hasPastMonths = data.firstMonth < currentMonth;
  return (
    <ScreenBody gap={spacing.xs} contentStyle={!hasPastMonths && styles.content}>
      {hasPastMonths && (
        <MonthSwitcher
          month={month}
          minimumMonth={data.firstMonth}
          maximumMonth={currentMonth}
          onChange={(nextMonth) => setSelectedMonth(nextMonth === currentMonth ? null : nextMonth)}
        />
      )}
      <MonthBudgets
        month={data.month}
        statuses={data.statuses}
        isCurrent={data.month === currentMonth}
      />
    </ScreenBody>
  );
}

interface MonthBudgetsProps {
  month: string;
  statuses: readonly BudgetStatus[];
  isCurrent: boolean;
}

function MonthBudgets({ month, statuses, isCurrent }: MonthBudgetsProps): ReactElement {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const overallStatus = statuses.find(({ categoryId }) => categoryId === null);
  const setBudgetAction = {
    label: t('empty.action'),
    onPress: () => navigation.navigate('BudgetForm'),
  };

  if (statuses.length === 0) {
    return isCurrent ? (
      <EmptyState
        tiles={BUDGET_TILES}
        title={t('empty.title')}
        message={t('empty.message')}
        action={setBudgetAction}
        secondaryAction={{
          label: t('categories.add'),
          onPress: () => navigation.navigate('BudgetForm', { requiresCategory: true }),
        }}
      />
    ) : (
      <EmptyState tiles={BUDGET_TILES} title={t('past.title')} message={t('past.message')} />
    );
  }
  return (
    <>
      {overallStatus && <BudgetCard status={overallStatus} month={month} />}
      {!overallStatus && isCurrent && (
        <Banner icon="savings" title={t('empty.noOverall')} action={setBudgetAction} />
      )}
      <MissingRateBanner count={Math.max(...statuses.map((status) => status.unconvertedCount))} />
      <CategoryBudgets
        statuses={statuses.filter((status) => status !== overallStatus)}
        month={month}
        isEditable={isCurrent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
