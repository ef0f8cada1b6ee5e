import { asc, between, inArray, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { entries, transactions } from '@/lib/database/schema';
import { addMonths, type DateRange } from '@/lib/dates/calendar';

import type { RecordKind } from './timeline-records';

const RECALL_YEAR_COUNT = 30;

interface DayKind {
  date: string;
  kind: RecordKind;
}

/** Returns which kinds of record each date of `range` has. */
export async function listDayKinds(
  database: Database,
  { from, to }: DateRange,
): Promise<DayKind[]> {
  const entryKinds = await database
    .selectDistinct({ date: entries.date, kind: entries.kind })
    .from(entries)
    .where(between(entries.date, from, to));
  const moneyKinds = await database
    .selectDistinct({ date: transactions.date, kind: sql<'money'>`'money'` })
    .from(transactions)
    .where(between(transactions.date, from, to));
  return [...entryKinds, ...moneyKinds];
}

interface RecalledDay {
  date: string;
  titles: string[];
}

/** Returns the entries of today's date in the latest earlier year that has some, else of a month ago. */
export async function findRecalledDay(
  database: Database,
  today: string,
): Promise<RecalledDay | null> {
  const anniversaries = Array.from({ length: RECALL_YEAR_COUNT }, (_, index) =>
    addMonths(today, -12 * (index + 1)),
  );
  const candidateDates = [...anniversaries, addMonths(today, -1)];
  const rows = await database
    .select({ date: entries.date, title: entries.title })
    .from(entries)
    .where(inArray(entries.date, candidateDates))
    .orderBy(asc(entries.date), asc(entries.occurredAt));
  const date = candidateDates.find((candidate) => rows.some((row) => row.date === candidate));
  return date
    ? { date, titles: rows.filter((row) => row.date === date).map(({ title }) => title) }
    : null;
}
