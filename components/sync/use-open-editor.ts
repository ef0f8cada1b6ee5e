import { useNavigation } from '@react-navigation/native';

import type { OutboxChange } from '@/lib/database/schema';
import type { SyncedTableName } from '@/lib/database/synced-tables';

/** Returns a function that opens the changed row's form, or undefined when there is none to open. */
export function useOpenEditor({ table, rowId, action }: OutboxChange): (() => void) | undefined {
  const { navigate } = useNavigation();
  const editors: Partial<Record<SyncedTableName, () => void>> = {
    transactions: () => navigate('TransactionSheet', { transactionId: rowId }),
    entries: () => navigate('EntrySheet', { entryId: rowId }),
    accounts: () => navigate('AccountForm', { accountId: rowId }),
    categories: () => navigate('CategoryForm', { categoryId: rowId }),
    recurringPayments: () => navigate('RecurringForm', { recurringId: rowId }),
    goals: () => navigate('GoalForm', { goalId: rowId }),
    people: () => navigate('Person', { personId: rowId }),
    habitReminders: () => navigate('Reminders'),
  };
  return action === 'delete' ? undefined : editors[table];
}
