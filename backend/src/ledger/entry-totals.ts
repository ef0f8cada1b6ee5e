import { and, asc, count, desc, eq, gt, max, min, sql } from 'drizzle-orm';
import { getMonth } from '../common/dates.js';
import type { Database } from '../database/database.js';
import { entries } from '../database/schema/journal.js';
import { matchEntries, type EntryFilter } from './filters.js';

/** The value of each quantity on one entry, or null where the entry has none. */
const QUANTITIES = {
  distanceKm: sql`case when ${eq(entries.unit, 'km')} then ${entries.quantity} end`,
  minutes: sql`case when ${eq(entries.unit, 'min')} then ${entries.quantity} else ${entries.durationMinutes} end`,
  steps: sql`case when ${eq(entries.unit, 'steps')} then ${entries.quantity} end`,
  moodScore: sql`case when ${eq(entries.kind, 'mood')} then ${entries.quantity} end`,
};

export type EntryQuantity = keyof typeof QUANTITIES;

/** Each quantity is a sum. `valueCounts` holds how many entries have it, for averages. */
export interface EntryTotals extends Record<EntryQuantity, number> {
  recordCount: number;
  valueCounts: Record<EntryQuantity, number>;
  firstDate: string | null;
  lastDate: string | null;
}

export interface EntryGroupTotals extends EntryTotals {
  /** A `YYYY-MM-DD` date, a `YYYY-MM` month, an id, an activity key or a kind. */
  key: string;
}

export type EntryRecord = typeof entries.$inferSelect;

const GROUP_KEYS = {
  day: sql`${entries.date}`,
  month: sql`date_trunc('month', ${entries.date}::timestamp)::date`,
  person: sql`unnest(${entries.personIds})`,
  place: sql`${entries.placeId}`,
  activity: sql`${entries.activityKey}`,
  kind: sql`${entries.kind}`,
};

export type EntryGrouping = keyof typeof GROUP_KEYS;

// Rounding removes the binary floating-point error of sums such as 0.1 + 0.2.
const sumQuantity = (quantity: EntryQuantity) =>
  sql`round(coalesce(sum(${QUANTITIES[quantity]}), 0)::numeric, 3)`.mapWith(Number);

const TOTAL_COLUMNS = {
  recordCount: count(),
  distanceKm: sumQuantity('distanceKm'),
  minutes: sumQuantity('minutes'),
  steps: sumQuantity('steps'),
  moodScore: sumQuantity('moodScore'),
  valueCounts: {
    distanceKm: count(QUANTITIES.distanceKm),
    minutes: count(QUANTITIES.minutes),
    steps: count(QUANTITIES.steps),
    moodScore: count(QUANTITIES.moodScore),
  },
  firstDate: min(entries.date),
  lastDate: max(entries.date),
};

export async function getEntryTotals(
  database: Database,
  userId: string,
  filter: EntryFilter,
): Promise<EntryTotals> {
  const [totals] = await database
    .select(TOTAL_COLUMNS)
    .from(entries)
    .where(matchEntries(userId, filter));
  if (!totals) {
    throw new Error('the aggregate query over entries returned no row');
  }
  return totals;
}

/** Returns the groups with the most entries first. An entry with no key is in no group. */
export async function getGroupedEntryTotals(
  database: Database,
  userId: string,
  filter: EntryFilter,
  grouping: EntryGrouping,
): Promise<EntryGroupTotals[]> {
  const rows = await database
    .select({ key: sql<string | null>`${GROUP_KEYS[grouping]}`, ...TOTAL_COLUMNS })
    .from(entries)
    .where(matchEntries(userId, filter))
    .groupBy(sql`1`)
    .orderBy(desc(count()), desc(max(entries.date)), sql`1`);
  return rows.flatMap(({ key, ...totals }) =>
    key === null ? [] : [{ ...totals, key: grouping === 'month' ? getMonth(key) : key }],
  );
}

export function listEntries(
  database: Database,
  userId: string,
  filter: EntryFilter,
  { limit, order = 'newest' }: { limit: number; order?: 'newest' | 'oldest' },
): Promise<EntryRecord[]> {
  const direction = order === 'newest' ? desc : asc;
  return database
    .select()
    .from(entries)
    .where(matchEntries(userId, filter))
    .orderBy(direction(entries.date), direction(entries.occurredAt))
    .limit(limit);
}

export async function findExtremeEntry(
  database: Database,
  userId: string,
  filter: EntryFilter,
  quantity: EntryQuantity,
  extreme: 'largest' | 'smallest',
): Promise<{ id: string; date: string; value: number } | null> {
  const value = sql`${QUANTITIES[quantity]}`.mapWith(Number);
  const [entry] = await database
    .select({ id: entries.id, date: entries.date, value })
    .from(entries)
    .where(and(matchEntries(userId, filter), gt(value, 0)))
    .orderBy(extreme === 'largest' ? desc(value) : asc(value), desc(entries.date))
    .limit(1);
  return entry ?? null;
}
