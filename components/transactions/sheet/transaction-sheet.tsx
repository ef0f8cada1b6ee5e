import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { MissingRecordState } from '@/components/ui/missing-record-state';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useDismissToastOnMount } from '@/components/ui/toast';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { useRouteParams } from '@/hooks/use-route-params';
import { useSettings } from '@/hooks/use-settings';
import { findDefaultAccount, listAccounts } from '@/lib/accounts/account-queries';
import { addMonths } from '@/lib/dates/calendar';
import { convertToFormValues, getEditableFields } from '@/lib/transactions/transaction-form';
import { countCategoryUsage, findTransaction } from '@/lib/transactions/transaction-queries';

import { MONEY_TILES } from '../money-tiles';
import { TransactionForm } from './transaction-form';

const USAGE_MONTH_COUNT = 6;

export function TransactionSheet(): ReactElement {
  useDismissToastOnMount();
  const { t } = useTranslation(['transactions', 'accounts']);
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const { defaultAccountId } = useSettings();
  const { transactionId, type = 'expense', accountId } = useRouteParams<'TransactionSheet'>() ?? {};
  const { data, isError, refetch } = useLocalQuery(
    ['transactionSheet', transactionId, today],
    async (database) => ({
      transaction: transactionId ? await findTransaction(database, transactionId) : null,
      accounts: await listAccounts(database),
      categoryUsage: await countCategoryUsage(database, addMonths(today, -USAGE_MONTH_COUNT)),
    }),
  );

  if (!data) {
    return <Sheet>{isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />}</Sheet>;
  }
  const { transaction, ...formData } = data;
  if (transaction) {
    const originalFields = getEditableFields(transaction, data.accounts);
    return (
      <TransactionForm
        {...formData}
        key={transaction.id}
        initialValues={convertToFormValues(originalFields, locale)}
        edited={{ id: transaction.id, recurringId: transaction.recurringId, originalFields }}
      />
    );
  }
  if (transactionId) {
    return (
      <Sheet>
        <MissingRecordState
          tiles={MONEY_TILES}
          title={t('sheet.missing.title')}
          message={t('sheet.missing.message')}
        />
      </Sheet>
    );
  }

  const account = findDefaultAccount(data.accounts, accountId ?? defaultAccountId);
  if (!account) {
    return (
      <Sheet>
        <EmptyState
          tiles={MONEY_TILES}
          title={t('sheet.noAccount.title')}
          message={t('sheet.noAccount.message')}
          action={{ label: t('accounts:add'), onPress: () => navigation.navigate('AccountForm') }}
        />
      </Sheet>
    );
  }
  const otherAccounts = data.accounts.filter(({ id }) => id !== account.id);
  return (
    <TransactionForm
      {...formData}
      initialValues={{
        type,
        amount: '',
        currency: account.currency,
        accountId: account.id,
        toAccountId: findDefaultAccount(otherAccounts, defaultAccountId)?.id ?? null,
        categoryId: null,
        date: today,
        note: '',
        conversion: null,
      }}
    />
  );
}
