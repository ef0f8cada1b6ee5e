import type { CategoryType } from '@/lib/database/enums';
import type { Database } from '@/lib/database/local-database';
import { getPeriodTotals, type PeriodTotals } from '@/lib/ledger/period-totals';

import type { TransactionFilter } from './transaction-queries';

export interface CashFlow {
  currency: string;
  incomeMinor: number;
  spentMinor: number;
  netMinor: number;
  /** A date with only transfers is absent. */
  netMinorByDate: Map<string, number>;
  unconvertedCount: number;
}

const UNBOUNDED_RANGE = { from: '0000-01-01', to: '9999-12-31' };

const EMPTY_TOTALS: PeriodTotals = {
  amountMinor: 0,
  transactionCount: 0,
  groups: new Map(),
  unconvertedCount: 0,
};

export async function getCashFlow(
  database: Database,
  { from = UNBOUNDED_RANGE.from, to = UNBOUNDED_RANGE.to, ...filter }: TransactionFilter,
  currency: string,
): Promise<CashFlow> {
  const getTotals = async (type: CategoryType): Promise<PeriodTotals> =>
    (filter.type ?? type) === type
      ? getPeriodTotals(database, { ...filter, from, to, type, currency }, 'day')
      : EMPTY_TOTALS;
  const [income, spending] = await Promise.all([getTotals('income'), getTotals('expense')]);
  const getNetMinor = (date: string): number =>
    (income.groups.get(date)?.amountMinor ?? 0) - (spending.groups.get(date)?.amountMinor ?? 0);
  const dates = [...income.groups.keys(), ...spending.groups.keys()];

  return {
    currency,
    incomeMinor: income.amountMinor,
    spentMinor: spending.amountMinor,
    netMinor: income.amountMinor - spending.amountMinor,
    netMinorByDate: new Map(dates.map((date) => [date, getNetMinor(date)])),
    unconvertedCount: income.unconvertedCount + spending.unconvertedCount,
  };
}
