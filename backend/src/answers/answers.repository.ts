import { eq } from 'drizzle-orm';
import { people, places } from '../database/schema/journal.js';
import { accounts } from '../database/schema/money.js';
import type { AnswerContext } from './answer.js';
import type { NamedRow } from './subject.js';

const NAME_COLUMNS = {
  account: { table: accounts, name: accounts.name },
  person: { table: people, name: people.name },
  place: { table: places, name: places.label },
};

export function listNamedRows(
  { database, userId }: AnswerContext,
  rowType: keyof typeof NAME_COLUMNS,
): Promise<NamedRow[]> {
  const { table, name } = NAME_COLUMNS[rowType];
  return database
    .select({ id: table.id, name })
    .from(table)
    .where(eq(table.userId, userId))
    .orderBy(name);
}
