import type { RecurringPayment } from '@/lib/database/schema';
import { addMonths } from '@/lib/dates/calendar';
import type { TransactionFormValues } from './transaction-form';

/** Returns the first monthly repetition of `date` that is after `today`. */
export function getNextMonthlyDate(date: string, today: string): string {
  let monthCount = 1;
  while (addMonths(date, monthCount) <= today) {
    monthCount += 1;
  }
  return addMonths(date, monthCount);
}

export type RecurringDraft = Pick<RecurringPayment, 'type' | 'accountId' | 'nextDate'> & {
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
