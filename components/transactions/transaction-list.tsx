import type { ReactElement, ReactNode } from 'react';

import { DayList } from '@/components/ui/day-list';
import { useAccounts } from '@/hooks/use-accounts';
import { useCategories } from '@/hooks/use-categories';
import { useLocalPages } from '@/hooks/use-local-pages';
import { useLocale } from '@/hooks/use-locale';
import type { Transaction } from '@/lib/database/schema';
import { formatMoney } from '@/lib/money/format-money';
import type { CashFlow } from '@/lib/transactions/cash-flow';
import { listTransactions, type TransactionFilter } from '@/lib/transactions/transaction-queries';

import { TransactionRow } from './transaction-row';
import { useDeleteTransaction } from './use-delete-transaction';

interface TransactionListProps {
  filter: TransactionFilter;
  /** Gives each day its total. */
  cashFlow?: CashFlow;
  header: ReactNode;
  emptyState: ReactElement;
}

export function TransactionList({
  filter,
  cashFlow,
  header,
  emptyState,
}: TransactionListProps): ReactElement {
  const locale = useLocale();
  const catalog = useCategories();
  const accounts = useAccounts();
  const deleteTransaction = useDeleteTransaction();
  const pages = useLocalPages<Transaction>(['transactions', filter], (database, lastRow, limit) =>
    listTransactions(database, filter, lastRow, limit),
  );

  function formatDayTotal(date: string): string | undefined {
    const amountMinor = cashFlow?.netMinorByDate.get(date);
    return cashFlow && amountMinor !== undefined
      ? formatMoney({ amountMinor, currency: cashFlow.currency }, locale, { showsPlus: true })
      : undefined;
  }

  return (
    <DayList
      pages={pages}
      header={header}
      emptyState={emptyState}
      formatDayValue={formatDayTotal}
      onDelete={({ id }) => deleteTransaction(id)}
      renderRow={(transaction, deleteActionProps) => (
        <TransactionRow
          transaction={transaction}
          catalog={catalog}
          accounts={accounts}
          viewedAccountId={filter.accountId}
          {...deleteActionProps}
        />
      )}
    />
  );
}
