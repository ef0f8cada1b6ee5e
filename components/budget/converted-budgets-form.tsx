import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormAmountField } from '@/components/ui/amount-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormScreen } from '@/components/ui/form-screen';
import { useCategories } from '@/hooks/use-categories';
import { useLocale } from '@/hooks/use-locale';
import type { BudgetConversion } from '@/lib/budget/main-currency';
import { createAmountSchema } from '@/lib/money/amount-schema';
import { formatAmountInput, formatMoney } from '@/lib/money/format-money';

import { useChangeMainCurrency } from './use-change-main-currency';

interface ConvertedBudgetsFormProps {
  currency: string;
  conversions: readonly BudgetConversion[];
  onBack: () => void;
}

export function ConvertedBudgetsForm({
  currency,
  conversions,
  onBack,
}: ConvertedBudgetsFormProps): ReactElement {
  const { t } = useTranslation('budget');
  const locale = useLocale();
  const catalog = useCategories();
  const budgetSchema = z.object({
    categoryId: z.string().nullable(),
    amount: createAmountSchema(currency, locale),
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ budgets: z.array(budgetSchema) })),
    defaultValues: {
      budgets: conversions.map(({ budget, convertedMinor }) => ({
        categoryId: budget.categoryId,
        amount:
          convertedMinor === null
            ? ''
            : formatAmountInput({ amountMinor: convertedMinor, currency }, locale),
      })),
    },
  });
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);
  const saving = useChangeMainCurrency(currency, closeScreen);
  const hasRates = conversions.every(({ convertedMinor }) => convertedMinor !== null);
  const noticeName = hasRates ? 'converted' : 'noRate';
  const submitBudgets = handleSubmit(({ budgets }) =>
    saving.mutate(
      budgets.map(({ categoryId, amount }) => ({ categoryId, amountMinor: amount, currency })),
    ),
  );

  return (
    <FormScreen
      title={t('currency.budgetsTitle', { currency })}
      onDismiss={onBack}
      footer={
        <Button
          label={t('currency.submit', { currency })}
          loading={formState.isSubmitting || saving.isPending || saving.isSuccess}
          onPress={submitBudgets}
        />
      }
    >
      <Banner
        variant={hasRates ? 'info' : 'warning'}
        icon="currency-exchange"
        title={t(`currency.${noticeName}.title`)}
        message={t(`currency.${noticeName}.message`, { currency })}
      />
      {conversions.map(({ budget }, index) => (
        <FormAmountField
          key={budget.id}
          control={control}
          name={`budgets.${index}.amount`}
          label={budget.categoryId ? catalog.getCategory(budget.categoryId).name : t('overall')}
          hint={t('currency.previous', { amount: formatMoney(budget, locale) })}
          currency={currency}
        />
      ))}
      {discardSheet}
    </FormScreen>
  );
}
