import { and, between, eq, isNull, ne, or } from 'drizzle-orm';
import { addDays, type DateRange } from '../../common/dates.js';
import { normalizeText } from '../../common/text.js';
import { entries } from '../../database/schema/journal.js';
import { recurringPayments, transactions } from '../../database/schema/money.js';
import { getTopLevelCategory, type Category } from '../../ledger/category-tree.js';
import type { Row } from '../../sync/sync-tables.js';
import type { RecordingScope } from './recording-scope.js';

/** Banks move a recurring payment by up to a weekend and a holiday. */
const NEARBY_DAY_COUNT = 3;

type Payment = Pick<Row<'transactions'>, 'amountMinor' | 'currency' | 'categoryId'>;

export function getNearbyDates(date: string): DateRange {
  return { from: addDays(date, -NEARBY_DAY_COUNT), to: addDays(date, NEARBY_DAY_COUNT) };
}

export function isSamePayment(
  categories: Map<string, Category>,
  first: Payment,
  second: Payment,
): boolean {
  return (
    first.amountMinor === second.amountMinor &&
    first.currency === second.currency &&
    getTopLevelCategory(categories, first.categoryId) ===
      getTopLevelCategory(categories, second.categoryId)
  );
}

async function isRepeatedEntry(
  { batch, message }: RecordingScope,
  entry: Row<'entries'>,
): Promise<boolean> {
  const candidates = await batch.select(
    'entries',
    and(eq(entries.date, entry.date), eq(entries.kind, entry.kind)),
  );
  const isMeasured = entry.unit !== null && entry.activityKey !== 'other';
  return candidates.some(
    (other) =>
      other.sourceMessageId !== message.id &&
      other.quantity === entry.quantity &&
      other.unit === entry.unit &&
      (isMeasured
        ? other.activityKey === entry.activityKey
        : normalizeText(other.title) === normalizeText(entry.title)),
  );
}

async function isRepeatedTransaction(
  { batch, message, categories }: RecordingScope,
  transaction: Row<'transactions'>,
): Promise<boolean> {
  const { from, to } = getNearbyDates(transaction.date);

  const earlierTransactions = await batch.select(
    'transactions',
    and(
      between(transactions.date, from, to),
      eq(transactions.amountMinor, transaction.amountMinor),
      or(eq(transactions.date, transaction.date), eq(transactions.source, 'recurring')),
      or(isNull(transactions.sourceMessageId), ne(transactions.sourceMessageId, message.id)),
    ),
  );
  const duePayments = await batch.select(
    'recurringPayments',
    and(
      eq(recurringPayments.active, true),
      between(recurringPayments.nextDate, from, to),
      eq(recurringPayments.amountMinor, transaction.amountMinor),
    ),
  );
  return [...earlierTransactions, ...duePayments].some(
    (other) =>
      other.toAccountId === transaction.toAccountId &&
      isSamePayment(categories, other, transaction),
  );
}

/** Equal records within one message are deliberate ("two coffees, 3 each") and are not marked. */
export async function findDuplicateRecordIds(scope: RecordingScope): Promise<string[]> {
  const ids: string[] = [];
  for (const entry of scope.result.createdEntries.values()) {
    if (await isRepeatedEntry(scope, entry)) {
      ids.push(entry.id);
    }
  }
  for (const transaction of [
    ...scope.result.createdTransactions,
    ...scope.result.createdTransfers,
  ]) {
    if (await isRepeatedTransaction(scope, transaction)) {
      ids.push(transaction.id);
    }
  }
  return ids;
}
