import { listAccounts } from '@/lib/accounts/account-queries';
import type { Account } from '@/lib/database/schema';

import { useLocalQuery } from './use-local-query';

const NO_ACCOUNTS: readonly Account[] = [];

/** Archived accounts too. The list is empty until it has been read. */
export function useAccounts(): readonly Account[] {
  return useLocalQuery(['accounts'], listAccounts).data ?? NO_ACCOUNTS;
}
