import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField } from '@/components/ui/amount-field';
import { Banner } from '@/components/ui/banner';
import { DeleteRecordButton } from '@/components/ui/delete-record-button';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { SaveButton } from '@/components/ui/save-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { TRANSACTION_TYPES, type TransactionType } from '@/lib/database/enums';
import type { Account, RecurringPayment } from '@/lib/database/schema';
import {
  convertToRecurringValues,
  createRecurringSchema,
  MAX_RECURRING_NAME_LENGTH,
  type RecurringFormValues,
} from '@/lib/recurring/recurring-form';
import { updateRecurringPayment, type RecurringFields } from '@/lib/recurring/recurring-payments';

import { PaymentFields } from './payment-fields';
import { ScheduleFields } from './schedule-fields';

interface RecurringFormProps {
  /** Null for a new payment. */
  original: RecurringPayment | null;
  draft?: Partial<RecurringFields>;
  accounts: readonly Account[];
  defaultAccount: Account;
}

export function RecurringForm({
  original,
  draft,
  accounts,
  defaultAccount,
}: RecurringFormProps): ReactElement {
  const { t } = useTranslation(['recurring', 'transactions']);
  const locale = useLocale();
  const today = useToday();
  const isPaused = original?.active === false;
  const context = { accounts, locale, isPaused };
  const form = useForm<RecurringFormValues, unknown, RecurringFields>({
    resolver: zodResolver(createRecurringSchema(context)),
    defaultValues: convertToRecurringValues(
      original ?? draft ?? {},
      { account: defaultAccount, today },
      context,
    ),
  });
  const { control, formState } = form;
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);
  const saving = useRecordWrite<RecurringFields>({
    write: (writer, fields) =>
      original
        ? updateRecurringPayment(writer, original, fields)
        : writer.insert('recurringPayments', { ...fields, active: true }),
    successMessage: t('form.saved'),
    onSuccess: closeScreen,
  });

  function changeType(nextType: TransactionType): void {
    if (nextType !== type) {
      form.setValue('type', nextType, { shouldDirty: true });
      form.setValue('categoryId', null);
      form.setValue('toAccountId', null);
    }
  }

  return (
    <FormScreen
      title={t(original ? 'form.editTitle' : 'form.newTitle')}
      dismiss="close"
      footer={<SaveButton form={form} saving={saving} />}
    >
      {isPaused && <Banner icon="pause" title={t('row.paused')} message={t('menu.pauseHint')} />}
      <SegmentedControl
        label={t('transactions:sheet.type')}
        options={TRANSACTION_TYPES.map((value) => ({
          value,
          label: t(`transactions:types.${value}`),
        }))}
        value={type}
        onChange={changeType}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t(`form.placeholders.${type}`)}
        maxLength={MAX_RECURRING_NAME_LENGTH}
      />
      <FormAmountField
        control={control}
        name="amount"
        label={t('form.amount')}
        hint={original ? t('form.amountHint') : undefined}
        currency={currency}
      />
      <FormProvider {...form}>
        <PaymentFields accounts={accounts} />
        <ScheduleFields isPaused={isPaused} />
      </FormProvider>
      {original && (
        <DeleteRecordButton
          table="recurringPayments"
          id={original.id}
          label={t('form.delete')}
          message={t('deleted')}
          onDeleted={closeScreen}
        />
      )}
      {discardSheet}
    </FormScreen>
  );
}
