import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/categories/category-field';
import { FormAmountField } from '@/components/ui/amount-field';
import { Button } from '@/components/ui/button';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { ErrorState } from '@/components/ui/error-state';
import { FormScreen } from '@/components/ui/form-screen';
import { SaveButton } from '@/components/ui/save-button';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useCategories } from '@/hooks/use-categories';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { useRouteParams } from '@/hooks/use-route-params';
import { useSettings } from '@/hooks/use-settings';
import { createBudgetSchema, type BudgetFormValues } from '@/lib/budget/budget-form';
import {
  listBudgets,
  saveBudget,
  type ActiveBudget,
  type BudgetFields,
} from '@/lib/budget/budgets';
import { getMonth } from '@/lib/dates/calendar';
import { formatAmountInput, formatMoney } from '@/lib/money/format-money';

import { PreviousSpendingBanner } from './previous-spending-banner';
import { useRemoveBudget } from './use-remove-budget';

export function BudgetFormScreen(): ReactElement {
  const month = getMonth(useToday());
  const { data, isError, refetch } = useLocalQuery(['budgets', month], (database) =>
    listBudgets(database, month),
  );

  if (!data) {
    return (
      <FormScreen dismiss="close">
        {isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton rowCount={2} />}
      </FormScreen>
    );
  }
  return <BudgetForm month={month} currentBudgets={data} />;
}

interface BudgetFormProps {
  month: string;
  currentBudgets: readonly ActiveBudget[];
}

function BudgetForm({ month, currentBudgets }: BudgetFormProps): ReactElement {
  const { t } = useTranslation('budget');
  const locale = useLocale();
  const catalog = useCategories();
  const { mainCurrency } = useSettings();
  const { categoryId = null, requiresCategory = false } = useRouteParams<'BudgetForm'>() ?? {};
  // The form must not change while it closes after a save, so it keeps the budgets that it opened with.
  const [budgets] = useState(currentBudgets);
  const findBudget = (id: string | null): ActiveBudget | undefined =>
    budgets.find((budget) => budget.categoryId === id);
  const original = requiresCategory ? undefined : findBudget(categoryId);
  const currency = original?.currency ?? mainCurrency;
  const form = useForm<BudgetFormValues, unknown, BudgetFields>({
    resolver: zodResolver(createBudgetSchema({ currency, locale, requiresCategory })),
    defaultValues: { categoryId, amount: original ? formatAmountInput(original, locale) : '' },
  });
  const { control, formState } = form;
  const { field: category } = useController({ control, name: 'categoryId' });
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);
  const removeBudget = useRemoveBudget(closeScreen);
  const saving = useRecordWrite<BudgetFields>({
    write: (writer, fields) => saveBudget(writer, month, fields),
    successMessage: t('form.saved'),
    onSuccess: closeScreen,
  });
  const isScopeKnown = !requiresCategory || category.value !== null;
  const replacedBudget = requiresCategory && isScopeKnown ? findBudget(category.value) : undefined;
  const scopeName = categoryId === null ? t('overall') : catalog.getCategory(categoryId).name;

  return (
    <FormScreen
      title={requiresCategory ? t('form.categoryTitle') : scopeName}
      dismiss="close"
      footer={<SaveButton form={form} saving={saving} />}
    >
      {requiresCategory && (
        <CategoryField
          type="expense"
          label={t('form.category')}
          hint={
            replacedBudget && t('form.replaces', { amount: formatMoney(replacedBudget, locale) })
          }
          error={formState.errors.categoryId?.message}
          value={category.value}
          onChange={category.onChange}
        />
      )}
      <FormAmountField
        control={control}
        name="amount"
        label={t('form.amount')}
        hint={t('form.amountHint')}
        currency={currency}
        autoFocus={!requiresCategory}
      />
      {isScopeKnown && (
        <PreviousSpendingBanner month={month} categoryId={category.value} currency={currency} />
      )}
      {original && (
        <Button
          variant="destructiveText"
          size="medium"
          label={t('actions.remove')}
          onPress={() => removeBudget(original)}
        />
      )}
      {discardSheet}
    </FormScreen>
  );
}
