import { useLocalQuery } from '@/hooks/use-local-query';
import { useSettings } from '@/hooks/use-settings';
import { listEditableRates, type EditableRate } from '@/lib/accounts/custom-rates';

/** Empty while loading, and when the feed converts `currency` to the main currency. */
export function useEditableRates(currency: string): EditableRate[] {
  const { mainCurrency } = useSettings();
  const { data } = useLocalQuery(['editableRates', currency, mainCurrency], (database) =>
    listEditableRates(database, currency, mainCurrency),
  );
  return data ?? [];
}
