import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { parseAmount } from '@/lib/money/parse-amount';
import type { Conversion } from '@/lib/transactions/conversion';
import { createRecurringDraft, getNextMonthlyDate } from '@/lib/transactions/recurring-draft';
import type { EditedTransaction } from '@/lib/transactions/save-transaction';
import type { TransactionFormValues } from '@/lib/transactions/transaction-form';

interface RepeatButtonProps {
  values: TransactionFormValues;
  conversion: Conversion | null;
  edited?: EditedTransaction;
  closeSheet: () => void;
}

export function RepeatButton({
  values,
  conversion,
  edited,
  closeSheet,
}: RepeatButtonProps): ReactElement {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const recurringId = edited?.recurringId;

  function openDraft(): void {
    const accountAmountMinor =
      conversion && values.type !== 'transfer'
        ? (conversion.convertedMinor ?? undefined)
        : parseAmount(values.amount, values.currency, locale).amountMinor;
    const nextDate = edited ? getNextMonthlyDate(values.date, today) : values.date;
    if (!edited) {
      // The recurring payment posts the first occurrence, so saving this form would duplicate it.
      closeSheet();
    }
    navigation.navigate('RecurringForm', {
      draft: createRecurringDraft(values, accountAmountMinor, nextDate),
    });
  }

  return recurringId ? (
    <IconButton
      icon="repeat-on"
      tone="accent"
      label={t('sheet.openRecurring')}
      onPress={() => navigation.navigate('RecurringForm', { recurringId })}
    />
  ) : (
    <IconButton icon="repeat" label={t('sheet.repeat')} onPress={openDraft} />
  );
}
