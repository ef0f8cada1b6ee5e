import { eq } from 'drizzle-orm';
import type { Money } from '../../common/money.js';
import { accounts } from '../../database/schema/money.js';
import { convertMoneyOnDate } from '../../ledger/rates.js';
import type { Row } from '../../sync/sync-tables.js';
import { validateAmountMinor } from './operation-values.js';
import type { RecordingScope } from './recording-scope.js';

export type Account = Row<'accounts'>;

/** Returns the accounts that are not archived, with the default account first. */
export async function listActiveAccounts({ batch, user }: RecordingScope): Promise<Account[]> {
  const rows = await batch.select('accounts', eq(accounts.archived, false));
  const getRank = (account: Account): number =>
    account.id === user.defaultAccountId ? 0 : account.version;
  return rows.toSorted((first, second) => getRank(first) - getRank(second));
}

/** Returns what `account` moves by, or null when no stored rate links the two currencies. */
export async function convertForAccount(
  { batch, user }: RecordingScope,
  money: Money,
  account: Pick<Account, 'currency'>,
  date: string,
): Promise<number | null> {
  const amountMinor = await convertMoneyOnDate(
    batch.transaction,
    user.id,
    money,
    account.currency,
    date,
  );
  // A tiny amount of a weak currency rounds to 0, and stored amounts are positive.
  return amountMinor === null ? null : validateAmountMinor(Math.max(amountMinor, 1));
}

export function createCashAccount(
  { batch, user, t }: RecordingScope,
  currency: string,
): Promise<Account> {
  const name = t('saved.cashAccountName');
  return batch.insert('accounts', {
    name: currency === user.mainCurrency ? name : `${name} ${currency}`,
    kind: 'cash',
    currency,
  });
}

/**
 * Takes the first account that can hold `money`: the requested one, one in the same currency, or
 * the default. When no rate allows any of them, it creates a cash account in that currency.
 */
export async function resolveAccount(
  scope: RecordingScope,
  money: Money,
  date: string,
  requestedAccountId: string | undefined,
): Promise<{ accountId: string; accountAmountMinor: number }> {
  const activeAccounts = await listActiveAccounts(scope);
  const candidates = [
    activeAccounts.find((account) => account.id === requestedAccountId),
    activeAccounts.find((account) => account.currency === money.currency),
    activeAccounts[0],
  ].filter((account) => account !== undefined);
  for (const account of candidates) {
    const accountAmountMinor = await convertForAccount(scope, money, account, date);
    if (accountAmountMinor !== null) {
      return { accountId: account.id, accountAmountMinor };
    }
  }

  const { id, name, currency } = await createCashAccount(scope, money.currency);
  scope.result.notices.push(
    candidates.length === 0
      ? scope.t('saved.cashAccount', { name })
      : scope.t('saved.foreignCashAccount', { name, currency }),
  );
  return { accountId: id, accountAmountMinor: money.amountMinor };
}
