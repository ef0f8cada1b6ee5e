import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { Amount } from '@/components/ui/amount';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCategories } from '@/hooks/use-categories';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { useRouteParams } from '@/hooks/use-route-params';
import { formatDateRange } from '@/lib/dates/format-date';
import type { CashFlow } from '@/lib/transactions/cash-flow';

import { MONEY_TILES } from './money-tiles';
import { TransactionList } from './transaction-list';
import { useCashFlow } from './use-cash-flow';

export function TransactionListScreen(): ReactElement {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const catalog = useCategories();
  const { title, from, to, type, accountId, categoryId, excludesSubcategories } =
    useRouteParams<'TransactionList'>();
  const listCategoryIds = (id: string): string[] =>
    excludesSubcategories ? [id] : catalog.listFamilyIds(id);
  const categoryIds = categoryId ? listCategoryIds(categoryId) : undefined;
  const filter = { from, to, type, accountId, categoryIds };
  const cashFlow = useCashFlow(filter);
  const period = from && to ? formatDateRange({ from, to }, locale, today) : undefined;

  return (
    <Screen>
      <Header title={title} />
      <TransactionList
        filter={filter}
        cashFlow={cashFlow}
        header={
          <>
            {cashFlow && cashFlow.netMinorByDate.size > 0 && (
              <ListTotalCard cashFlow={cashFlow} period={period} />
            )}
            <MissingRateBanner count={cashFlow?.unconvertedCount ?? 0} />
          </>
        }
        emptyState={
          <EmptyState
            tiles={MONEY_TILES}
            title={t('empty.filter.title')}
            message={t('empty.filter.message')}
            action={{
              label: t('add'),
              icon: 'add',
              onPress: () => navigation.navigate('TransactionSheet', { type, accountId }),
            }}
          />
        }
      />
    </Screen>
  );
}

function getLeadingFigure({ incomeMinor, spentMinor, netMinor }: CashFlow): {
  name: 'spent' | 'income' | 'net';
  amountMinor: number;
} {
  if (incomeMinor === 0) {
    return { name: 'spent', amountMinor: spentMinor };
  }
  return { name: spentMinor === 0 ? 'income' : 'net', amountMinor: netMinor };
}

function ListTotalCard({
  cashFlow,
  period,
}: {
  cashFlow: CashFlow;
  period?: string;
}): ReactElement {
  const { t } = useTranslation('transactions');
  const { name, amountMinor } = getLeadingFigure(cashFlow);

  return (
    <Card>
      <Text variant="small" tone="secondary">
        {[t(`cashFlow.${name}`), period].filter(Boolean).join(' · ')}
      </Text>
      <Amount amountMinor={amountMinor} currency={cashFlow.currency} showsPlus={name === 'net'} />
    </Card>
  );
}
