import type { OperationOf } from '../../assistant/operations.js';
import { convertToMajorUnits, formatMoney, MoneyDecimal, type Money } from '../../common/money.js';
import { parseMoney, RejectedOperationError, validateDate } from './operation-values.js';
import type { RecordingScope } from './recording-scope.js';
import {
  convertForAccount,
  createCashAccount,
  listActiveAccounts,
  type Account,
} from './resolve-account.js';

const RATE_DIGIT_COUNT = 15;

interface TransferAmounts extends Money {
  accountAmountMinor: number;
  toAmountMinor: number;
  rate: string | null;
}

/** A transfer is stored in the currency of its source account, whichever currency was stated. */
export async function computeTransferAmounts(
  scope: RecordingScope,
  money: Money,
  source: Pick<Account, 'currency'>,
  destination: Pick<Account, 'currency'>,
  date: string,
): Promise<TransferAmounts> {
  const amountMinor = await convertForAccount(scope, money, source, date);
  const toAmountMinor = await convertForAccount(scope, money, destination, date);
  if (amountMinor === null || toAmountMinor === null) {
    throw new RejectedOperationError('rateUnavailable');
  }
  const debit = { amountMinor, currency: source.currency };
  const rate = new MoneyDecimal(
    convertToMajorUnits({ amountMinor: toAmountMinor, currency: destination.currency }),
  )
    .dividedBy(convertToMajorUnits(debit))
    .toSignificantDigits(RATE_DIGIT_COUNT)
    .toFixed();
  return {
    ...debit,
    accountAmountMinor: amountMinor,
    toAmountMinor,
    rate: source.currency === destination.currency ? null : rate,
  };
}

/** With no `toAccountId` the transfer is a withdrawal, whose cash account may not exist yet. */
function selectAccounts(
  accounts: Account[],
  { fromAccountId, toAccountId }: OperationOf<'create_transfer'>,
  currency: string,
): { source: Account; existingDestination: Account | undefined } {
  const existingDestination = accounts.find((account) =>
    toAccountId
      ? account.id === toAccountId
      : account.kind === 'cash' && account.currency === currency,
  );
  const source = accounts.find((account) =>
    fromAccountId ? account.id === fromAccountId : account !== existingDestination,
  );
  if (!source || source === existingDestination || (toAccountId && !existingDestination)) {
    throw new RejectedOperationError('sameAccount');
  }
  return { source, existingDestination };
}

export async function recordTransfer(
  scope: RecordingScope,
  operation: OperationOf<'create_transfer'>,
): Promise<void> {
  const { batch, user, message, result, t } = scope;
  const money = parseMoney(operation.amount, operation.currency ?? user.mainCurrency);
  const date = validateDate(operation.date ?? message.today);

  const { source, existingDestination } = selectAccounts(
    await listActiveAccounts(scope),
    operation,
    money.currency,
  );
  const amounts = await computeTransferAmounts(
    scope,
    money,
    source,
    existingDestination ?? money,
    date,
  );
  const destination = existingDestination ?? (await createCashAccount(scope, money.currency));

  const transfer = await batch.insert('transactions', {
    type: 'transfer',
    ...amounts,
    accountId: source.id,
    toAccountId: destination.id,
    date,
    source: 'chat',
    sourceMessageId: message.id,
  });
  result.createdTransfers.push(transfer);
  result.recordIds.push(transfer.id);
  result.notices.push(
    t('saved.transfer', {
      amount: formatMoney(money, user.locale),
      from: source.name,
      to: destination.name,
    }),
  );
  if (!existingDestination) {
    result.notices.push(t('saved.cashAccount', { name: destination.name }));
  }
}
