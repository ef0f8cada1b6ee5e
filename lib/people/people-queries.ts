import { and, asc, count, desc, eq, lte, max, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { entries, HAS_PEOPLE, people, type Person } from '@/lib/database/schema';

export interface PersonSummary extends Person {
  /** Null when no entry up to today names the person. */
  lastSeenDate: string | null;
  entryCount: number;
}

export function includesPerson(personId: string): SQL {
  return sql`instr(${entries.personIds}, ${personId}) > 0`;
}

/** Most recently seen first. */
export function listPersonSummaries(database: Database, today: string): Promise<PersonSummary[]> {
  // Grouping by the whole list first follows the index, and leaves few lists to expand.
  const companies = database
    .select({
      personIds: entries.personIds,
      lastDate: max(entries.date).as('company_last_date'),
      entryCount: count().as('company_entry_count'),
    })
    .from(entries)
    .where(and(HAS_PEOPLE, lte(entries.date, today)))
    .groupBy(entries.personIds)
    .as('companies');
  const meetings = database
    .select({
      personId: sql<string>`companion.value`.as('person_id'),
      lastDate: sql<string | null>`max(${companies.lastDate})`.as('last_date'),
      entryCount: sql<number>`sum(${companies.entryCount})`.as('entry_count'),
    })
    .from(companies)
    .crossJoin(sql`json_each(${companies.personIds}) as companion`)
    .groupBy(sql`companion.value`)
    .as('meetings');
  return database
    .select({
      id: people.id,
      name: people.name,
      remindersMuted: people.remindersMuted,
      lastSeenDate: meetings.lastDate,
      entryCount: sql<number>`coalesce(${meetings.entryCount}, 0)`,
    })
    .from(people)
    .leftJoin(meetings, eq(meetings.personId, people.id))
    .orderBy(desc(meetings.lastDate), asc(people.name));
}
