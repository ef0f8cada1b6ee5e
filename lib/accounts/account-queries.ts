import { asc, eq, or, type SQL } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { accounts, recurringPayments, transactions, type Account } from '@/lib/database/schema';

type PaymentTable = typeof transactions | typeof recurringPayments;

export function listAccounts(database: Database): Promise<Account[]> {
  return database.select().from(accounts).orderBy(asc(accounts.kind), asc(accounts.name));
}

/** Falls back to any active account, since another device may have archived the default one. */
export function findDefaultAccount(
  allAccounts: readonly Account[],
  defaultAccountId: string | null,
): Account | undefined {
  const activeAccounts = allAccounts.filter(({ archived }) => !archived);
  return activeAccounts.find(({ id }) => id === defaultAccountId) ?? activeAccounts[0];
}

/** Matches the payments from or to the account. */
export function involvesAccount(table: PaymentTable, accountId: string): SQL | undefined {
  return or(eq(table.accountId, accountId), eq(table.toAccountId, accountId));
}

export async function isAccountInUse(database: Database, accountId: string): Promise<boolean> {
  const matches = await Promise.all(
    [transactions, recurringPayments].map((table) =>
      database
        .select({ id: table.id })
        .from(table)
        .where(involvesAccount(table, accountId))
        .limit(1),
    ),
  );
  return matches.flat().length > 0;
}
