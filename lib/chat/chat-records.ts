import { isInList } from '@/lib/database/bulk-statements';
import type { Database } from '@/lib/database/local-database';
import {
  entries,
  goals,
  people,
  recurringPayments,
  transactions,
  type Entry,
  type Goal,
  type RecurringPayment,
  type Transaction,
} from '@/lib/database/schema';

/** A record that a reply refers to. */
export type ChatRecord =
  | { table: 'entries'; row: Entry; personNames: string[] }
  | { table: 'transactions'; row: Transaction }
  | { table: 'recurringPayments'; row: RecurringPayment }
  | { table: 'goals'; row: Goal };

/** Returns the records in the order of `ids`, without those that have been deleted. */
export async function listChatRecords(
  database: Database,
  ids: readonly string[],
): Promise<ChatRecord[]> {
  const entryRows = await database.select().from(entries).where(isInList(entries.id, ids));
  const personRows = await database
    .select()
    .from(people)
    .where(
      isInList(
        people.id,
        entryRows.flatMap(({ personIds }) => personIds),
      ),
    );
  const transactionRows = await database
    .select()
    .from(transactions)
    .where(isInList(transactions.id, ids));
  const paymentRows = await database
    .select()
    .from(recurringPayments)
    .where(isInList(recurringPayments.id, ids));
  const goalRows = await database.select().from(goals).where(isInList(goals.id, ids));

  const personNamesById = new Map(personRows.map(({ id, name }) => [id, name]));
  const records: ChatRecord[] = [
    ...entryRows.map((row) => ({
      table: 'entries' as const,
      row,
      personNames: row.personIds.flatMap((id) => personNamesById.get(id) ?? []),
    })),
    ...transactionRows.map((row) => ({ table: 'transactions' as const, row })),
    ...paymentRows.map((row) => ({ table: 'recurringPayments' as const, row })),
    ...goalRows.map((row) => ({ table: 'goals' as const, row })),
  ];
  return records.sort((left, right) => ids.indexOf(left.row.id) - ids.indexOf(right.row.id));
}
