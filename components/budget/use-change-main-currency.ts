import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRecordWrite } from '@/components/ui/use-record-write';
import { useToday } from '@/hooks/use-local-clock';
import { useSettings } from '@/hooks/use-settings';
import type { BudgetFields } from '@/lib/budget/budgets';
import { changeMainCurrency } from '@/lib/budget/main-currency';
import { getMonth } from '@/lib/dates/calendar';

/** The mutation takes the budgets, restated in `mainCurrency`. */
export function useChangeMainCurrency(
  mainCurrency: string,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, BudgetFields[]> {
  const { t } = useTranslation('budget');
  const { id: userId } = useSettings();
  const month = getMonth(useToday());

  return useRecordWrite<BudgetFields[]>({
    write: (writer, budgets) =>
      changeMainCurrency(writer, { userId, mainCurrency, month, budgets }),
    successMessage: t('currency.saved', { currency: mainCurrency }),
    onSuccess,
  });
}
