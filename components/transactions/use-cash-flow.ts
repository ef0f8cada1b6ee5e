import { useLocalQuery } from '@/hooks/use-local-query';
import { useSettings } from '@/hooks/use-settings';
import { getCashFlow, type CashFlow } from '@/lib/transactions/cash-flow';
import type { TransactionFilter } from '@/lib/transactions/transaction-queries';

/** In the main currency. Undefined until it has been read. */
export function useCashFlow(filter: TransactionFilter): CashFlow | undefined {
  const { mainCurrency } = useSettings();
  return useLocalQuery(['cashFlow', filter, mainCurrency], (database) =>
    getCashFlow(database, filter, mainCurrency),
  ).data;
}
