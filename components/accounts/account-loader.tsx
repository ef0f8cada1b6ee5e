import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { FormScreen } from '@/components/ui/form-screen';
import { MissingRecordState } from '@/components/ui/missing-record-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { ACCOUNT_KIND_APPEARANCE } from '@/lib/accounts/account-kinds';
import type { AccountBalance } from '@/lib/ledger/balances';

import { useBalances } from './use-balances';

interface AccountLoaderProps {
  accountId: string;
  children: (account: AccountBalance) => ReactElement;
}

/** Shows a screen's loading, error and not-found states until the account is available. */
export function AccountLoader({ accountId, children }: AccountLoaderProps): ReactElement {
  const { t } = useTranslation('accounts');
  const { data: balances, isError, refetch } = useBalances();
  const account = balances?.accounts.find(({ id }) => id === accountId);

  if (account) {
    return children(account);
  }
  if (!balances) {
    return <FormScreen>{isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />}</FormScreen>;
  }
  return (
    <FormScreen>
      <MissingRecordState
        tiles={Object.values(ACCOUNT_KIND_APPEARANCE)}
        title={t('missing.title')}
        message={t('missing.message')}
      />
    </FormScreen>
  );
}
