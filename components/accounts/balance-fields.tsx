import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField } from '@/components/ui/amount-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { BalanceValues } from '@/lib/accounts/account-form';

/** Needs a `FormProvider` whose values include `BalanceValues`. */
export function BalanceFields({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const { t } = useTranslation('accounts');
  const { control } = useFormContext<BalanceValues>();
  const { field: isDebt } = useController({ control, name: 'isDebt' });
  const currency = useWatch({ control, name: 'currency' });

  return (
    <>
      <SegmentedControl
        label={t('balance.sign')}
        options={[
          { value: 'credit', label: t('balance.credit') },
          { value: 'debt', label: t('balance.debt') },
        ]}
        value={isDebt.value ? 'debt' : 'credit'}
        onChange={(sign) => isDebt.onChange(sign === 'debt')}
      />
      <FormAmountField
        selectTextOnFocus
        autoFocus={autoFocus}
        control={control}
        name="balance"
        currency={currency}
        label={t(isDebt.value ? 'balance.owed' : 'balance.current')}
        hint={isDebt.value ? t('balance.debtHint') : undefined}
      />
    </>
  );
}
