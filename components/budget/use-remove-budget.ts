import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useToday } from '@/hooks/use-local-clock';
import { saveBudget, type BudgetFields } from '@/lib/budget/budgets';
import { getMonth } from '@/lib/dates/calendar';

/** Ends a budget from the current month on, and offers Undo. */
export function useRemoveBudget(onRemoved?: () => void): (budget: BudgetFields) => void {
  const { t } = useTranslation(['budget', 'common']);
  const month = getMonth(useToday());
  const showToast = useToast();
  const restoration = useRecordWrite({
    write: (writer, budget: BudgetFields) => saveBudget(writer, month, budget),
  });
  const removal = useRecordWrite({
    async write(writer, budget: BudgetFields) {
      await saveBudget(writer, month, { ...budget, amountMinor: null });
      return budget;
    },
    onSuccess(budget) {
      showToast({
        message: t('removed'),
        action: { label: t('common:actions.undo'), onPress: () => restoration.mutate(budget) },
      });
      onRemoved?.();
    },
  });

  return removal.mutate;
}
