import type { RecurringInterval } from '@/lib/database/enums';
import type { Database } from '@/lib/database/local-database';
import type { RecurringPayment } from '@/lib/database/schema';
import { addDays, getCalendarRange } from '@/lib/dates/calendar';
import { LATEST_RATE_DATE, RateTable } from '@/lib/ledger/rate-table';

import { listRecurringPayments } from './recurring-payments';
import { listOccurrences } from './schedule';

const OCCURRENCES_PER_YEAR: Record<RecurringInterval, number> = {
  weekly: 52,
  monthly: 12,
  yearly: 1,
};
const SOON_DAY_COUNT = 7;

/** Over the active expenses and income, at the latest rate. Transfers are neither. */
export interface RecurringTotals {
  currency: string;
  monthlyExpenseMinor: number;
  monthlyIncomeMinor: number;
  yearlyExpenseMinor: number;
  /** The expenses that are yet to be posted by the end of the current month. */
  dueExpenseMinor: number;
  /** Payments that are left out because their currency has no rate. */
  unconvertedCount: number;
}

interface RecurringSection {
  name: 'soon' | 'later' | 'paused';
  payments: RecurringPayment[];
}

interface RecurringOverview {
  totals: RecurringTotals;
  /** Only those that have payments. */
  sections: RecurringSection[];
}

function getTotals(
  payments: readonly RecurringPayment[],
  rates: RateTable,
  currency: string,
  today: string,
): RecurringTotals {
  const monthEnd = getCalendarRange(today, 'month').to;
  const yearlyMinor = { expense: 0, income: 0 };
  let dueExpenseMinor = 0;
  let unconvertedCount = 0;

  for (const payment of payments) {
    if (!payment.active || payment.type === 'transfer') {
      continue;
    }
    const amountMinor = rates.convert(payment, currency, LATEST_RATE_DATE);
    if (amountMinor === null) {
      unconvertedCount += 1;
      continue;
    }
    yearlyMinor[payment.type] += amountMinor * OCCURRENCES_PER_YEAR[payment.interval];
    if (payment.type === 'expense') {
      dueExpenseMinor += amountMinor * listOccurrences(payment, monthEnd).length;
    }
  }
  return {
    currency,
    monthlyExpenseMinor: Math.round(yearlyMinor.expense / 12),
    monthlyIncomeMinor: Math.round(yearlyMinor.income / 12),
    yearlyExpenseMinor: yearlyMinor.expense,
    dueExpenseMinor,
    unconvertedCount,
  };
}

function getSectionName(
  { active, nextDate }: RecurringPayment,
  today: string,
): RecurringSection['name'] {
  if (!active) {
    return 'paused';
  }
  return nextDate <= addDays(today, SOON_DAY_COUNT) ? 'soon' : 'later';
}

export async function getRecurringOverview(
  database: Database,
  currency: string,
  today: string,
): Promise<RecurringOverview> {
  const payments = await listRecurringPayments(database);
  const rates = await RateTable.load(database, [
    currency,
    ...payments.map((payment) => payment.currency),
  ]);
  const sections = (['soon', 'later', 'paused'] as const).map((name) => ({
    name,
    payments: payments.filter((payment) => getSectionName(payment, today) === name),
  }));
  return {
    totals: getTotals(payments, rates, currency, today),
    sections: sections.filter((section) => section.payments.length > 0),
  };
}
