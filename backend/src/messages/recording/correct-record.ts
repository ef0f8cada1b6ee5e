import { eq } from 'drizzle-orm';
import type { OperationOf } from '../../assistant/operations.js';
import { convertToMajorUnits } from '../../common/money.js';
import { entries } from '../../database/schema/journal.js';
import { transactions } from '../../database/schema/money.js';
import type { Row, RowUpdate } from '../../sync/sync-tables.js';
import {
  findCategory,
  parseMoney,
  RejectedOperationError,
  resolveCategoryId,
  validateDate,
} from './operation-values.js';
import { getOccurredAt, parseQuantity } from './record-entry.js';
import { computeTransferAmounts } from './record-transfer.js';
import type { RecordingScope } from './recording-scope.js';
import { listActiveAccounts, resolveAccount } from './resolve-account.js';
import { resolvePersonIds } from './resolve-names.js';
import { deleteRecord, updateRecord } from './undoable-writes.js';

type Correction = OperationOf<'correct_record'>;
type FoundRecord =
  { table: 'entries'; row: Row<'entries'> } | { table: 'transactions'; row: Row<'transactions'> };

async function getRecord({ batch }: RecordingScope, id: string): Promise<FoundRecord> {
  const [transaction] = await batch.select('transactions', eq(transactions.id, id));
  if (transaction) {
    return { table: 'transactions', row: transaction };
  }
  const [entry] = await batch.select('entries', eq(entries.id, id));
  if (entry) {
    return { table: 'entries', row: entry };
  }
  throw new RejectedOperationError('recordMissing');
}

async function buildEntryUpdate(
  { batch, message }: RecordingScope,
  entry: Row<'entries'>,
  { date, quantity, unit, people }: Correction,
): Promise<RowUpdate<'entries'>> {
  const newQuantity = quantity ?? (unit && entry.quantity);
  return {
    ...(date && { date: validateDate(date), occurredAt: getOccurredAt(message, date) }),
    ...(newQuantity && parseQuantity(entry.kind, newQuantity, unit ?? entry.unit)),
    ...(people && { personIds: await resolvePersonIds(batch, people) }),
  };
}

/** Returns the fields that depend on the amount, the currency and the account. */
async function buildMoneyUpdate(
  scope: RecordingScope,
  transaction: Row<'transactions'>,
  correction: Correction,
  date: string,
): Promise<RowUpdate<'transactions'>> {
  const currency = correction.currency ?? transaction.currency;
  // Number() drops trailing zeros, so that "6.00" USD can become 6 JPY.
  const money = parseMoney(
    correction.amount ?? String(Number(convertToMajorUnits(transaction))),
    currency,
  );
  const accountId = correction.accountId ?? transaction.accountId;
  if (transaction.type !== 'transfer') {
    const requestedAccountId = currency === transaction.currency ? accountId : correction.accountId;
    return { ...money, ...(await resolveAccount(scope, money, date, requestedAccountId)) };
  }

  const accounts = await listActiveAccounts(scope);
  const source = accounts.find(({ id }) => id === accountId);
  const destination = accounts.find(({ id }) => id === transaction.toAccountId);
  if (!source || !destination || source === destination) {
    throw new RejectedOperationError('sameAccount');
  }
  return { accountId, ...(await computeTransferAmounts(scope, money, source, destination, date)) };
}

async function buildTransactionUpdate(
  scope: RecordingScope,
  transaction: Row<'transactions'>,
  correction: Correction,
): Promise<RowUpdate<'transactions'>> {
  const { amount, currency, accountId, category } = correction;
  const date = correction.date && validateDate(correction.date);
  const update =
    (amount ?? currency ?? accountId)
      ? {
          date,
          ...(await buildMoneyUpdate(scope, transaction, correction, date ?? transaction.date)),
        }
      : { date };
  if (category === undefined || transaction.type === 'transfer') {
    return update;
  }
  // "That was a refund" names an income category, which makes the expense an income.
  const type = findCategory(scope.categories, category)?.type ?? transaction.type;
  return { ...update, type, categoryId: resolveCategoryId(scope.categories, category, type) };
}

export async function applyCorrection(
  scope: RecordingScope,
  correction: Correction,
): Promise<void> {
  const { table, row } = await getRecord(scope, correction.recordId);
  const update =
    table === 'entries'
      ? await buildEntryUpdate(scope, row, correction)
      : await buildTransactionUpdate(scope, row, correction);
  if (Object.values(update).every((value) => value === undefined)) {
    scope.result.notices.push(scope.t('ask.record'));
    return;
  }
  await updateRecord(scope, table, row, update);
  scope.result.recordIds.push(row.id);
  scope.result.notices.push(scope.t('saved.corrected'));
}

export async function applyDeletion(
  scope: RecordingScope,
  { recordId }: OperationOf<'delete_record'>,
): Promise<void> {
  const { table, row } = await getRecord(scope, recordId);
  await deleteRecord(scope, table, row);
  scope.result.notices.push(scope.t('saved.deleted'));
}
