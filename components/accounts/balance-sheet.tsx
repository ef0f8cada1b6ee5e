import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { SaveButton } from '@/components/ui/save-button';
import { Text } from '@/components/ui/text';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useLocale } from '@/hooks/use-locale';
import { setCurrentBalance } from '@/lib/accounts/account-actions';
import { convertToBalanceValues, createBalanceSchema } from '@/lib/accounts/account-form';
import type { AccountBalance } from '@/lib/ledger/balances';

import { BalanceFields } from './balance-fields';

interface BalanceSheetProps {
  account: AccountBalance;
  onClose: () => void;
}

export function BalanceSheet({ account, onClose }: BalanceSheetProps): ReactElement {
  const { t } = useTranslation('accounts');
  const locale = useLocale();
  const form = useForm({
    resolver: zodResolver(createBalanceSchema(locale)),
    defaultValues: convertToBalanceValues(
      { amountMinor: account.balanceMinor, currency: account.currency },
      locale,
    ),
  });
  const saving = useRecordWrite({
    write: (writer, { balanceMinor }: { balanceMinor: number }) =>
      setCurrentBalance(writer, account.id, balanceMinor),
    successMessage: t('balance.saved'),
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      visible
      title={t('balance.set')}
      onClose={onClose}
      footer={<SaveButton form={form} saving={saving} />}
    >
      <Text tone="secondary">{t('balance.setHint')}</Text>
      <FormProvider {...form}>
        <BalanceFields autoFocus />
      </FormProvider>
    </BottomSheet>
  );
}
