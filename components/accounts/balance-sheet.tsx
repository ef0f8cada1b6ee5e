import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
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
  const { t } = useTranslation(['accounts', 'common']);
  const locale = useLocale();
  const form = useForm({
    resolver: zodResolver(createBalanceSchema(locale)),
    defaultValues: convertToBalanceValues(
      { amountMinor: account.balanceMinor, currency: account.currency },
      locale,
    ),
  });
  const saving = useRecordWrite({
    write: (writer, balanceMinor: number) => setCurrentBalance(writer, account.id, balanceMinor),
    successMessage: t('balance.saved'),
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      visible
      title={t('balance.set')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={saving.isPending}
          onPress={form.handleSubmit(({ balanceMinor }) => saving.mutate(balanceMinor))}
        />
      }
    >
      <Text tone="secondary">{t('balance.setHint')}</Text>
      <FormProvider {...form}>
        <BalanceFields autoFocus />
      </FormProvider>
    </BottomSheet>
  );
}
