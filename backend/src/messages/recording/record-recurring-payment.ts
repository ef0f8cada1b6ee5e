import { and, between, eq } from 'drizzle-orm';
import type { OperationOf } from '../../assistant/operations.js';
import { formatMoney } from '../../common/money.js';
import { normalizeText } from '../../common/text.js';
import { transactions } from '../../database/schema/money.js';
import { formatDate } from '../../i18n/format.js';
import { getDayOfMonth, getNextOccurrence } from '../../recurring/schedule.js';
import type { Row } from '../../sync/sync-tables.js';
import { getNearbyDates, isSamePayment } from './find-duplicates.js';
import { parseMoney, resolveCategoryId, validateDate } from './operation-values.js';
import type { RecordingScope } from './recording-scope.js';
import { resolveAccount } from './resolve-account.js';
import { updateRecord } from './undoable-writes.js';

type Payment = Pick<
  Row<'recurringPayments'>,
  'type' | 'amountMinor' | 'currency' | 'categoryId' | 'interval'
>;
type Schedule = Pick<Row<'recurringPayments'>, 'nextDate' | 'anchorDay'>;

async function isAlreadyLogged(
  { batch, categories }: RecordingScope,
  payment: Payment,
  date: string,
): Promise<boolean> {
  const { from, to } = getNearbyDates(date);
  const matches = await batch.select(
    'transactions',
    and(between(transactions.date, from, to), eq(transactions.amountMinor, payment.amountMinor)),
  );
  return matches.some((match) => isSamePayment(categories, match, payment));
}

/** Skips past occurrences and one that is already logged, since the job would post them again. */
async function planSchedule(
  scope: RecordingScope,
  payment: Payment,
  statedDate: string | undefined,
): Promise<Schedule> {
  const { today } = scope.message;
  let nextDate = validateDate(statedDate ?? today);
  const anchorDay = getDayOfMonth(nextDate);
  while (nextDate < today) {
    nextDate = getNextOccurrence(nextDate, { interval: payment.interval, anchorDay });
  }
  if (statedDate === undefined || (await isAlreadyLogged(scope, payment, nextDate))) {
    nextDate = getNextOccurrence(nextDate, { interval: payment.interval, anchorDay });
  }
  return { nextDate, anchorDay };
}

/** A payment with the name and type of an existing one updates it, so that it posts only once. */
export async function recordRecurringPayment(
  scope: RecordingScope,
  operation: OperationOf<'create_recurring_payment'>,
): Promise<void> {
  const { batch, user, message, categories, result, t } = scope;
  const { name, type, interval } = operation;
  const money = parseMoney(operation.amount, operation.currency ?? user.mainCurrency);
  const existing = (await batch.select('recurringPayments')).find(
    (row) => row.active && row.type === type && normalizeText(row.name) === normalizeText(name),
  );
  const categoryId =
    existing?.categoryId ?? resolveCategoryId(categories, operation.category, type);
  const payment = { type, interval, categoryId, ...money };
  const keepsSchedule = existing?.interval === interval && operation.nextDate === undefined;
  const { nextDate, anchorDay } = keepsSchedule
    ? existing
    : await planSchedule(scope, payment, operation.nextDate);
  const { accountId } = await resolveAccount(
    scope,
    money,
    message.today,
    operation.accountId ?? existing?.accountId,
  );
  const values = { ...payment, nextDate, anchorDay, accountId };

  if (existing) {
    await updateRecord(scope, 'recurringPayments', existing, values);
    result.notices.push(t('saved.recurringPaymentUpdated'));
  }
  const { id } = existing ?? (await batch.insert('recurringPayments', { ...values, name }));
  result.recordIds.push(id);
  result.notices.push(
    t('saved.recurringPayment', {
      amount: formatMoney(money, user.locale),
      interval: t(`intervals.${interval}`),
      date: formatDate(nextDate, user.locale, interval === 'yearly' ? 'full' : 'dayMonth'),
    }),
  );
}
