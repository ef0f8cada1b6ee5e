import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '@/components/ui/currency-field';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { SaveButton } from '@/components/ui/save-button';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { useRouteParams } from '@/hooks/use-route-params';
import { useSettings } from '@/hooks/use-settings';
import { createAccount, updateAccount } from '@/lib/accounts/account-actions';
import {
  convertToBalanceValues,
  createAccountSchema,
  MAX_ACCOUNT_NAME_LENGTH,
  type AccountFields,
  type AccountFormValues,
} from '@/lib/accounts/account-form';
import { isAccountInUse } from '@/lib/accounts/account-queries';
import type { AccountKind } from '@/lib/database/enums';
import type { AccountBalance } from '@/lib/ledger/balances';

import { AccountKindChoice } from './account-kind-choice';
import { AccountLoader } from './account-loader';
import { BalanceFields } from './balance-fields';

export function AccountFormScreen(): ReactElement {
  const accountId = useRouteParams<'AccountForm'>()?.accountId;
  return accountId ? (
    <AccountLoader accountId={accountId}>
      {(account) => <AccountForm account={account} />}
    </AccountLoader>
  ) : (
    <AccountForm />
  );
}

function AccountForm({ account }: { account?: AccountBalance }): ReactElement {
  const { t } = useTranslation('accounts');
  const locale = useLocale();
  const { mainCurrency } = useSettings();
  // `account` follows later syncs, whereas the form edits the account as it was when opened.
  const [original] = useState(account);
  const { data: isCurrencyFixed } = useLocalQuery(['isAccountInUse', original?.id], (database) =>
    original ? isAccountInUse(database, original.id) : Promise.resolve(false),
  );
  const form = useForm<AccountFormValues, unknown, AccountFields>({
    resolver: zodResolver(createAccountSchema(locale)),
    defaultValues: original
      ? {
          name: original.name,
          kind: original.kind,
          ...convertToBalanceValues({ ...original, amountMinor: original.balanceMinor }, locale),
        }
      : { name: '', kind: 'bank', currency: mainCurrency, balance: '', isDebt: false },
  });
  const { control, formState } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: currency } = useController({ control, name: 'currency' });
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);
  const saving = useRecordWrite<AccountFields>({
    write: (writer, fields) =>
      original ? updateAccount(writer, original, fields) : createAccount(writer, fields),
    successMessage: t('form.saved'),
    onSuccess: closeScreen,
  });

  function changeKind(nextKind: AccountKind): void {
    kind.onChange(nextKind);
    if (form.getValues('balance') === '') {
      form.setValue('isDebt', nextKind === 'card');
    }
  }

  return (
    <FormScreen
      title={t(original ? 'form.editTitle' : 'form.newTitle')}
      dismiss="close"
      footer={<SaveButton form={form} saving={saving} />}
    >
      <AccountKindChoice value={kind.value} onChange={changeKind} />
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t(`form.placeholders.${kind.value}`)}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
      />
      <CurrencyField
        label={t('form.currency')}
        hint={isCurrencyFixed ? t('form.currencyFixed') : undefined}
        disabled={isCurrencyFixed}
        value={currency.value}
        onChange={currency.onChange}
      />
      <FormProvider {...form}>
        <BalanceFields />
      </FormProvider>
      {discardSheet}
    </FormScreen>
  );
}
