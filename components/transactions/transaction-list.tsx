import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayHeader } from '@/components/ui/day-header';
import { ErrorState } from '@/components/ui/error-state';
import { ListCell } from '@/components/ui/list-group';
import { useBottomInset } from '@/components/ui/screen-body';
import { ListSkeleton } from '@/components/ui/skeleton';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { sizes, spacing } from '@/constants/theme';
import { useAccounts } from '@/hooks/use-accounts';
import { useCategories } from '@/hooks/use-categories';
import { useToday } from '@/hooks/use-local-clock';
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
  const today = useToday();
  const catalog = useCategories();
  const accounts = useAccounts();
  const bottomInset = useBottomInset();
  const deleteTransaction = useDeleteTransaction();
  const { rows, loadMore, error, refetch } = useLocalPages<Transaction>(
    ['transactions', filter],
    (database, lastRow, limit) => listTransactions(database, filter, lastRow, limit),
  );

  function formatDayTotal(date: string): string | undefined {
    const amountMinor = cashFlow?.netMinorByDate.get(date);
    return cashFlow && amountMinor !== undefined
      ? formatMoney({ amountMinor, currency: cashFlow.currency }, locale, { showsPlus: true })
      : undefined;
  }

  function renderTransaction(transaction: Transaction, index: number): ReactElement {
    const { id, date } = transaction;
    const isFirstOfDay = rows?.[index - 1]?.date !== date;
    return (
      <>
        {isFirstOfDay && <DayHeader date={date} today={today} value={formatDayTotal(date)} />}
        <ListCell isFirst={isFirstOfDay} isLast={rows?.[index + 1]?.date !== date}>
          <SwipeToDelete key={id} onDelete={() => deleteTransaction(id)}>
            {(deleteActionProps) => (
              <TransactionRow
                transaction={transaction}
                catalog={catalog}
                accounts={accounts}
                viewedAccountId={filter.accountId}
                {...deleteActionProps}
              />
            )}
          </SwipeToDelete>
        </ListCell>
      </>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (error) {
      return <ErrorState onRetry={refetch} />;
    }
    return rows ? (
      emptyState
    ) : (
      <View style={styles.skeleton}>
        <ListSkeleton />
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderTransaction(item, index)}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // Otherwise a new transaction is inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: bottomInset + sizes.addButtonClearance,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingTop: spacing.md },
  skeleton: { paddingTop: spacing.cardGap },
});
