import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type FieldErrors, type UseFormHandleSubmit } from 'react-hook-form';

import { useExchangeRate } from '@/components/accounts/use-exchange-rate';
import { useLocale } from '@/hooks/use-locale';
import type { Account } from '@/lib/database/schema';
import type { Conversion } from '@/lib/transactions/conversion';
import {
  applyFormEdits,
  createTransactionSchema,
  getConversion,
  getTargetCurrency,
  type TransactionFields,
  type TransactionFormContext,
  type TransactionFormValues,
} from '@/lib/transactions/transaction-form';

export type EditValues = (edits: Partial<TransactionFormValues>) => void;

interface TransactionFormState {
  values: TransactionFormValues;
  conversion: Conversion | null;
  errors: FieldErrors<TransactionFormValues>;
  /** Whether closing would lose something that the user typed. */
  hasUnsavedInput: boolean;
  isSubmitting: boolean;
  editValues: EditValues;
  handleSubmit: UseFormHandleSubmit<TransactionFormValues, TransactionFields>;
}

export function useTransactionForm(
  initialValues: TransactionFormValues,
  accounts: readonly Account[],
): TransactionFormState {
  const locale = useLocale();
  const { control, formState, getValues, setValue, trigger, handleSubmit } = useForm<
    TransactionFormValues,
    unknown,
    TransactionFields
  >({
    defaultValues: initialValues,
    resolver: (values, _context, options) =>
      zodResolver(createTransactionSchema(context))(values, undefined, options),
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const values = useWatch({ control, compute: (formValues: TransactionFormValues) => formValues });
  const storedRate = useExchangeRate(
    values.currency,
    getTargetCurrency(values, accounts),
    values.date,
  );
  const context: TransactionFormContext = { accounts, locale, storedRate };

  function editValues(edits: Partial<TransactionFormValues>): void {
    const nextValues = applyFormEdits(getValues(), edits, accounts);
    for (const name of Object.keys(nextValues) as (keyof TransactionFormValues)[]) {
      setValue(name, nextValues[name], { shouldDirty: true });
    }
    if (isSubmitted) {
      void trigger();
    }
  }

  return {
    values,
    conversion: getConversion(values, context),
    errors,
    hasUnsavedInput: isDirty && (values.amount !== '' || values.note !== ''),
    isSubmitting,
    editValues,
    handleSubmit,
  };
}
