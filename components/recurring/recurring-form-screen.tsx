import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { FormScreen } from '@/components/ui/form-screen';
import { MissingRecordState } from '@/components/ui/missing-record-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRouteParams } from '@/hooks/use-route-params';
import { useSettings } from '@/hooks/use-settings';
import { findDefaultAccount, listAccounts } from '@/lib/accounts/account-queries';
import type { Account, RecurringPayment } from '@/lib/database/schema';
import { findRecurringPayment } from '@/lib/recurring/recurring-payments';

import { RecurringForm } from './recurring-form';
import { RECURRING_TILES } from './recurring-tiles';

export function RecurringFormScreen(): ReactElement {
  const recurringId = useRouteParams<'RecurringForm'>()?.recurringId;
  const { data, isError, refetch } = useLocalQuery(
    ['recurringForm', recurringId],
    async (database) => ({
      accounts: await listAccounts(database),
      payment: recurringId ? await findRecurringPayment(database, recurringId) : null,
    }),
  );

  if (!data) {
    return (
      <FormScreen dismiss="close">
        {isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />}
      </FormScreen>
    );
  }
  return <LoadedRecurringForm accounts={data.accounts} payment={data.payment} />;
}

interface LoadedRecurringFormProps {
  accounts: readonly Account[];
  payment: RecurringPayment | null;
}

function LoadedRecurringForm({ accounts, payment }: LoadedRecurringFormProps): ReactElement {
  const { t } = useTranslation('recurring');
  const { recurringId, draft } = useRouteParams<'RecurringForm'>() ?? {};
  const { defaultAccountId } = useSettings();
  // `payment` follows later syncs, whereas the form edits the payment as it was when opened.
  const [original] = useState(payment);
  const defaultAccount = findDefaultAccount(accounts, defaultAccountId);

  if (defaultAccount && (original || !recurringId)) {
    return (
      <RecurringForm
        original={original}
        draft={draft}
        accounts={accounts}
        defaultAccount={defaultAccount}
      />
    );
  }
  const stateName = defaultAccount ? 'missing' : 'noAccount';
  return (
    <FormScreen dismiss="close">
      <MissingRecordState
        tiles={RECURRING_TILES}
        title={t(`${stateName}.title`)}
        message={t(`${stateName}.message`)}
      />
    </FormScreen>
  );
}
