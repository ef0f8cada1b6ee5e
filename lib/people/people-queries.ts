import { and, asc, count, desc, eq, lte, max, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/lib/database/local-database';
import { entries, people, type Person } from '@/lib/database/schema';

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
  const meetings = database
    .select({
      personId: sql<string>`companion.value`.as('person_id'),
      lastDate: max(entries.date).as('last_date'),
      entryCount: count().as('entry_count'),
    })
    .from(sql`${entries}, json_each(${entries.personIds}) as companion`)
    .where(and(ne(entries.personIds, sql`'[]'`), lte(entries.date, today)))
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
