import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '@/components/accounts/account-picker';
import { useExchangeRate } from '@/components/accounts/use-exchange-rate';
import { CategoryField } from '@/components/categories/category-field';
import { FormAmountField } from '@/components/ui/amount-field';
import { useLocale } from '@/hooks/use-locale';
import { applyRate } from '@/lib/accounts/exchange-rates';
import type { Account } from '@/lib/database/schema';
import { formatMoney } from '@/lib/money/format-money';
import { parseAmount } from '@/lib/money/parse-amount';
import { getReceivedCurrency, type RecurringFormValues } from '@/lib/recurring/recurring-form';

/** The category and the account of a payment, or the two accounts of a transfer. */
export function PaymentFields({ accounts }: { accounts: readonly Account[] }): ReactElement {
  const { t } = useTranslation('recurring');
  const { control, setValue } = useFormContext<RecurringFormValues>();
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const { field: category } = useController({ control, name: 'categoryId' });
  const source = useController({ control, name: 'accountId' });
  const destination = useController({ control, name: 'toAccountId' });
  const accountId = source.field.value;
  const toAccountId = destination.field.value;
  const toCurrency = getReceivedCurrency({ type, currency, accountId, toAccountId }, accounts);

  function changeSource(account: Account): void {
    if (account.id !== accountId) {
      setValue('currency', account.currency);
      source.field.onChange(account.id);
    }
  }

  function changeDestination(account: Account): void {
    if (account.currency !== toCurrency) {
      setValue('toAmount', '');
    }
    destination.field.onChange(account.id);
  }

  return (
    <>
      {type !== 'transfer' && (
        <CategoryField
          type={type}
          label={t('form.category')}
          value={category.value}
          onChange={category.onChange}
        />
      )}
      <AccountField
        label={t(type === 'transfer' ? 'form.fromAccount' : 'form.account')}
        error={source.fieldState.error?.message}
        value={accountId}
        onChange={changeSource}
      />
      {type === 'transfer' && (
        <AccountField
          label={t('form.toAccount')}
          error={destination.fieldState.error?.message}
          value={toAccountId}
          onChange={changeDestination}
        />
      )}
      {toCurrency && <ReceivedAmountField currency={currency} toCurrency={toCurrency} />}
    </>
  );
}

interface ReceivedAmountFieldProps {
  currency: string;
  toCurrency: string;
}

function ReceivedAmountField({ currency, toCurrency }: ReceivedAmountFieldProps): ReactElement {
  const { t } = useTranslation('recurring');
  const locale = useLocale();
  const { control } = useFormContext<RecurringFormValues>();
  const { amountMinor } = parseAmount(useWatch({ control, name: 'amount' }), currency, locale);
  const rate = useExchangeRate(currency, toCurrency);

  function describeEstimate(): string | undefined {
    if (rate === null || amountMinor === undefined) {
      return undefined;
    }
    const estimateMinor = applyRate({ amountMinor, currency }, rate, toCurrency);
    return t('form.estimate', {
      amount: formatMoney({ amountMinor: estimateMinor, currency: toCurrency }, locale),
    });
  }

  return (
    <FormAmountField
      control={control}
      name="toAmount"
      label={t('form.toAmount')}
      hint={describeEstimate()}
      currency={toCurrency}
    />
  );
}
