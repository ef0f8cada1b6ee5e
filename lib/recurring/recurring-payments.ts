import { asc, eq } from 'drizzle-orm';

import { listAccounts } from '@/lib/accounts/account-queries';
import type { Database } from '@/lib/database/local-database';
import { recurringPayments, type Account, type RecurringPayment } from '@/lib/database/schema';
import { MissingRowError, type RecordWriter } from '@/lib/sync/record-writer';

import { getUpcomingOccurrence } from './schedule';

/** What the form edits. */
export type RecurringFields = Omit<RecurringPayment, 'id' | 'active'>;

class ArchivedAccountError extends Error {
  readonly code = 'recurring_account_archived';

  constructor(paymentId: string, accountId: string) {
    super(`payment "${paymentId}" cannot resume, since account "${accountId}" is archived`);
  }
}

/** The earliest `nextDate` comes first. */
export function listRecurringPayments(database: Database): Promise<RecurringPayment[]> {
  return database
    .select()
    .from(recurringPayments)
    .orderBy(asc(recurringPayments.nextDate), asc(recurringPayments.name));
}

export async function findRecurringPayment(
  database: Database,
  id: string,
): Promise<RecurringPayment | null> {
  const [payment] = await database
    .select()
    .from(recurringPayments)
    .where(eq(recurringPayments.id, id));
  return payment ?? null;
}

export function findArchivedAccount(
  { accountId, toAccountId }: Pick<RecurringPayment, 'accountId' | 'toAccountId'>,
  accounts: readonly Account[],
): Account | undefined {
  return accounts.find(({ id, archived }) => archived && (id === accountId || id === toAccountId));
}

/** Skips the occurrences of the pause, which the server would otherwise post. */
export async function resumeRecurringPayment(
  writer: RecordWriter,
  id: string,
  today: string,
): Promise<void> {
  const payment = await findRecurringPayment(writer.transaction, id);
  if (!payment) {
    throw new MissingRowError('recurringPayments', id);
  }
  const archivedAccount = findArchivedAccount(payment, await listAccounts(writer.transaction));
  if (archivedAccount) {
    throw new ArchivedAccountError(id, archivedAccount.id);
  }
  await writer.update('recurringPayments', id, {
    active: true,
    nextDate: getUpcomingOccurrence(payment, today),
  });
}

/**
 * `original` is the payment as the form showed it. The server may have advanced `nextDate`
 * since, so an untouched schedule is left alone.
 */
export function updateRecurringPayment(
  writer: RecordWriter,
  original: RecurringPayment,
  { interval, nextDate, anchorDay, ...fields }: RecurringFields,
): Promise<void> {
  const isRescheduled = interval !== original.interval || nextDate !== original.nextDate;
  return writer.update(
    'recurringPayments',
    original.id,
    isRescheduled ? { ...fields, interval, nextDate, anchorDay } : fields,
  );
}
