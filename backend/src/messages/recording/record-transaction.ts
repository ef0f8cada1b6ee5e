import type { OperationOf } from '../../assistant/operations.js';
import { parseMoney, resolveCategoryId, validateDate } from './operation-values.js';
import type { RecordingScope } from './recording-scope.js';
import { resolveAccount } from './resolve-account.js';

export async function recordTransaction(
  scope: RecordingScope,
  operation: OperationOf<'create_transaction'>,
): Promise<void> {
  const { batch, user, message, categories, result } = scope;
  const { type, note, entryIndex } = operation;
  const money = parseMoney(operation.amount, operation.currency ?? user.mainCurrency);
  const date = validateDate(operation.date ?? message.today);

  const transaction = await batch.insert('transactions', {
    type,
    ...money,
    ...(await resolveAccount(scope, money, date, operation.accountId)),
    categoryId: resolveCategoryId(categories, operation.category, type),
    date,
    note,
    source: 'chat',
    entryId: entryIndex === undefined ? null : result.createdEntries.get(entryIndex)?.id,
    sourceMessageId: message.id,
  });
  result.createdTransactions.push(transaction);
  result.recordIds.push(transaction.id);
}
