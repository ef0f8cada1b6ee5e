import type { RecurringPayment } from '@/lib/database/schema';
import { addDays, addMonths, getDayOfMonth } from '@/lib/dates/calendar';
import { getUpcomingOccurrence } from '@/lib/recurring/schedule';

import type { TransactionFormValues } from './transaction-form';

/** Returns the first monthly repetition of `date` that is after `today`. */
export function getNextMonthlyDate(date: string, today: string): string {
  const schedule = {
    interval: 'monthly',
    nextDate: addMonths(date, 1),
    anchorDay: getDayOfMonth(date),
  } as const;
  return getUpcomingOccurrence(schedule, addDays(today, 1));
}

type RecurringDraft = Pick<RecurringPayment, 'type' | 'accountId' | 'nextDate'> & {
  name?: string;
  amountMinor?: number;
  toAccountId?: string;
  categoryId?: string;
};

export function createRecurringDraft(
  { type, note, accountId, toAccountId, categoryId }: TransactionFormValues,
  accountAmountMinor: number | undefined,
  nextDate: string,
): RecurringDraft {
  return {
    type,
    name: note.trim() || undefined,
    amountMinor: accountAmountMinor,
    accountId,
    toAccountId: type === 'transfer' ? (toAccountId ?? undefined) : undefined,
    categoryId: categoryId ?? undefined,
    nextDate,
  };
}
