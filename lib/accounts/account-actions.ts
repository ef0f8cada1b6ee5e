import { recurringPayments, settings } from '@/lib/database/schema';
import { listAccountBalances } from '@/lib/ledger/balances';
import { MAX_AMOUNT_MINOR } from '@/lib/money/money';
import { MissingRowError, type RecordWriter } from '@/lib/sync/record-writer';

import type { AccountFields } from './account-form';
import { involvesAccount, isAccountInUse, listAccounts } from './account-queries';

class AccountRuleError extends Error {
  constructor(
    readonly code: 'last_active_account' | 'account_in_use' | 'amount_too_large',
    accountId: string,
  ) {
    super(`the change to account "${accountId}" breaks the rule "${code}"`);
  }
}

export function createAccount(
  writer: RecordWriter,
  { balanceMinor, ...fields }: AccountFields,
): Promise<string> {
  return writer.insert('accounts', { ...fields, openingBalanceMinor: balanceMinor });
}

/** Moves the opening balance, so that the correction is neither income nor spending. */
export async function setCurrentBalance(
  writer: RecordWriter,
  accountId: string,
  balanceMinor: number,
): Promise<void> {
  const balances = await listAccountBalances(writer.transaction);
  const account = balances.find(({ id }) => id === accountId);
  if (!account) {
    throw new MissingRowError('accounts', accountId);
  }
  const openingBalanceMinor = account.openingBalanceMinor + balanceMinor - account.balanceMinor;
  if (Math.abs(openingBalanceMinor) > MAX_AMOUNT_MINOR) {
    throw new AccountRuleError('amount_too_large', accountId);
  }
  await writer.update('accounts', accountId, { openingBalanceMinor });
}

/** `original` holds the fields as the form showed them, so an untouched balance is left alone. */
export async function updateAccount(
  writer: RecordWriter,
  original: AccountFields & { id: string },
  { balanceMinor, ...fields }: AccountFields,
): Promise<void> {
  const { id } = original;
  if (fields.currency !== original.currency && (await isAccountInUse(writer.transaction, id))) {
    throw new AccountRuleError('account_in_use', id);
  }
  await writer.update('accounts', id, fields);
  if (balanceMinor !== original.balanceMinor) {
    await setCurrentBalance(writer, id, balanceMinor);
  }
}

/** Pauses the account's recurring payments, and moves the default to another account. */
export async function archiveAccount(writer: RecordWriter, accountId: string): Promise<void> {
  const database = writer.transaction;
  const allAccounts = await listAccounts(database);
  const successor = allAccounts.find(({ id, archived }) => !archived && id !== accountId);
  if (!successor) {
    throw new AccountRuleError('last_active_account', accountId);
  }
  await writer.update('accounts', accountId, { archived: true });

  const payments = await database
    .select({ id: recurringPayments.id })
    .from(recurringPayments)
    .where(involvesAccount(recurringPayments, accountId));
  for (const { id } of payments) {
    await writer.update('recurringPayments', id, { active: false });
  }

  const [userSettings] = await database.select().from(settings);
  if (userSettings?.defaultAccountId === accountId) {
    await writer.update('settings', userSettings.id, { defaultAccountId: successor.id });
  }
}
