import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { sizes, spacing } from '@/constants/theme';
import { TRANSACTION_TYPES } from '@/lib/database/enums';
import type { Account } from '@/lib/database/schema';
import { playHaptic } from '@/lib/haptics';
import {
  createTransaction,
  updateTransaction,
  type EditedTransaction,
} from '@/lib/transactions/save-transaction';
import type { TransactionFields, TransactionFormValues } from '@/lib/transactions/transaction-form';
import type { CategoryUsage } from '@/lib/transactions/transaction-queries';

import { useDeleteTransaction } from '../use-delete-transaction';
import { AmountDisplay } from './amount-display';
import { CategoryGrid } from './category-grid';
import { ConversionFields } from './conversion-fields';
import { ConvertedAmountButton } from './converted-amount-button';
import { DetailsRow } from './details-row';
import { Keypad } from './keypad';
import { RepeatButton } from './repeat-button';
import { TransferAccounts } from './transfer-accounts';
import { useTransactionForm } from './use-transaction-form';

interface TransactionFormProps {
  initialValues: TransactionFormValues;
  /** Absent for a new transaction. */
  edited?: EditedTransaction;
  accounts: readonly Account[];
  categoryUsage: readonly CategoryUsage[];
}

export function TransactionForm(props: TransactionFormProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  // The props follow later syncs, whereas the form edits the transaction as it was when opened.
  const [{ initialValues, edited }] = useState(props);
  const { accounts, categoryUsage } = props;
  const { values, conversion, errors, hasUnsavedInput, isSubmitting, editValues, handleSubmit } =
    useTransactionForm(initialValues, accounts);
  const [isAmountSelected, setIsAmountSelected] = useState(edited !== undefined);
  const { discardSheet, closeScreen } = useDiscardGuard(hasUnsavedInput);
  const deleteTransaction = useDeleteTransaction(closeScreen);
  const saving = useRecordWrite<TransactionFields>({
    write: (writer, fields) =>
      edited ? updateTransaction(writer, edited, fields) : createTransaction(writer, fields),
    successMessage: t(`sheet.saved.${values.type}`),
    onSuccess: closeScreen,
  });
  const submitForm = handleSubmit(
    (fields) => saving.mutate(fields),
    () => playHaptic('error'),
  );
  const conversionProps = conversion && {
    conversion,
    currency: values.currency,
    showsError: errors.conversion !== undefined,
    editValues,
  };

  function changeAmount(amount: string): void {
    setIsAmountSelected(false);
    editValues({ amount });
  }

  return (
    <Sheet
      gap={spacing.sm}
      contentStyle={styles.content}
      center={
        <SegmentedControl
          label={t('sheet.type')}
          options={TRANSACTION_TYPES.map((type) => ({ value: type, label: t(`types.${type}`) }))}
          value={values.type}
          onChange={(type) => editValues({ type })}
        />
      }
      action={
        <RepeatButton
          values={values}
          conversion={conversion}
          edited={edited}
          closeSheet={closeScreen}
        />
      }
      footer={
        <View style={styles.footer}>
          {edited && (
            <IconButton
              icon="delete-outline"
              variant="neutral"
              tone="danger"
              size={sizes.button}
              label={t('sheet.delete')}
              onPress={() => deleteTransaction(edited.id)}
            />
          )}
          <Button
            label={t('common:actions.save')}
            loading={isSubmitting || saving.isPending || saving.isSuccess}
            onPress={submitForm}
            style={styles.save}
          />
        </View>
      }
    >
      <AmountDisplay
        values={values}
        isSelected={isAmountSelected}
        error={errors.amount?.message}
        editValues={editValues}
      >
        {conversionProps && values.type !== 'transfer' && (
          <ConvertedAmountButton {...conversionProps} />
        )}
      </AmountDisplay>
      {values.type === 'transfer' ? (
        <>
          <TransferAccounts
            values={values}
            accounts={accounts}
            error={errors.toAccountId?.message}
            editValues={editValues}
          />
          {conversionProps && (
            <ConversionFields {...conversionProps} amountLabel={t('sheet.amountReceived')} />
          )}
        </>
      ) : (
        <CategoryGrid
          type={values.type}
          usage={categoryUsage}
          value={values.categoryId}
          onChange={(categoryId) => editValues({ categoryId })}
        />
      )}
      <DetailsRow values={values} accounts={accounts} editValues={editValues} />
      <Keypad
        value={isAmountSelected ? '' : values.amount}
        currency={values.currency}
        onChange={changeAmount}
      />
      {discardSheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
  footer: { flexDirection: 'row', gap: spacing.sm },
  save: { flex: 1 },
});
