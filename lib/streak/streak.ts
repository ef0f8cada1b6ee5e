import { and, lte, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { entries, IS_LOGGED_BY_USER, transactions } from '@/lib/database/schema';

const DAY_MS = 86_400_000;

export interface Streak {
  /** Consecutive days that end today or yesterday. */
  currentDayCount: number;
  bestDayCount: number;
  /** Every date so far with an entry, or a transaction that was not posted automatically. */
  loggedDates: string[];
}

function isDayBefore(date: string, nextDate: string): boolean {
  return Date.parse(nextDate) - Date.parse(date) === DAY_MS;
}

/** Records count up to `latestDate`, which is after `today` only following westward travel. */
export async function getStreak(
  database: Database,
  today: string,
  latestDate: string = today,
): Promise<Streak> {
  const rows = await database
    .selectDistinct({ date: entries.date })
    .from(entries)
    .where(lte(entries.date, latestDate))
    .union(
      database
        .selectDistinct({ date: transactions.date })
        .from(transactions)
        .where(and(lte(transactions.date, latestDate), IS_LOGGED_BY_USER)),
    )
    .orderBy(sql`date`);
  const loggedDates = rows.map(({ date }) => date);

  let dayCount = 0;
  let bestDayCount = 0;
  let lastDate = '';
  for (const date of loggedDates) {
    dayCount = isDayBefore(lastDate, date) ? dayCount + 1 : 1;
    bestDayCount = Math.max(bestDayCount, dayCount);
    lastDate = date;
  }
  const isAlive = lastDate >= today || isDayBefore(lastDate, today);
  return { currentDayCount: isAlive ? dayCount : 0, bestDayCount, loggedDates };
}
