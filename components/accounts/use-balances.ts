import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useSettings } from '@/hooks/use-settings';
import { getBalances, type Balances } from '@/lib/ledger/balances';

export function useBalances(): UseQueryResult<Balances> {
  const { mainCurrency } = useSettings();
  return useLocalQuery(['balances', mainCurrency], (database) =>
    getBalances(database, mainCurrency),
  );
}
