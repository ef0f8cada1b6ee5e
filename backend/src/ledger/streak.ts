import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { addDays, getLocalDate } from '../common/dates.js';
import type { Database } from '../database/database.js';
import { entries } from '../database/schema/journal.js';
import { transactions } from '../database/schema/money.js';
import { settings } from '../database/schema/settings.js';

export interface Streak {
  /** The consecutive logged days that end today or yesterday. */
  currentDayCount: number;
  bestDayCount: number;
  lastLoggedDate: string | null;
}

/** Returns tomorrow when one of its entries occurred by `today` in the user's zone, as after westward travel. */
async function getLatestDate(database: Database, userId: string, today: string): Promise<string> {
  const tomorrow = addDays(today, 1);
  const [entry] = await database
    .select({ occurredAt: entries.occurredAt, timeZone: settings.timeZone })
    .from(entries)
    .innerJoin(settings, eq(settings.userId, entries.userId))
    .where(and(eq(entries.userId, userId), eq(entries.date, tomorrow)))
    .orderBy(entries.occurredAt)
    .limit(1);
  return entry && getLocalDate(entry.occurredAt, entry.timeZone) <= today ? tomorrow : today;
}

/** A day is logged when it has an entry, or a transaction that no recurring payment posted. */
export async function getStreak(
  database: Database,
  userId: string,
  today: string,
): Promise<Streak> {
  const latestDate = await getLatestDate(database, userId, today);
  const isLoggedEntry = and(eq(entries.userId, userId), lte(entries.date, latestDate));
  const isLoggedTransaction = and(
    eq(transactions.userId, userId),
    lte(transactions.date, latestDate),
    ne(transactions.source, 'recurring'),
  );
  // A date minus its row number is constant within a run of consecutive dates.
  const { rows: runs } = await database.execute<{ lastDate: string; dayCount: number }>(sql`
    with logged_days as (
      select distinct date from ${entries} where ${isLoggedEntry}
      union
      select distinct date from ${transactions} where ${isLoggedTransaction}
    ), numbered_days as (
      select date, date - (row_number() over (order by date))::int as run_id from logged_days
    )
    select max(date)::text as "lastDate", count(*)::int as "dayCount"
    from numbered_days group by run_id order by 1 desc
  `);
  const [lastRun] = runs;
  return {
    currentDayCount: lastRun && lastRun.lastDate >= addDays(today, -1) ? lastRun.dayCount : 0,
    bestDayCount: Math.max(0, ...runs.map(({ dayCount }) => dayCount)),
    lastLoggedDate: lastRun?.lastDate ?? null,
  };
}
