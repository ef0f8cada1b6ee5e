import { and, between, eq, gt, max } from 'drizzle-orm';
import type { DateRange } from '../common/dates.js';
import type { Database } from '../database/database.js';
import { healthSamples } from '../database/schema/journal.js';
import { getGroupedEntryTotals } from './entry-totals.js';

/** A health entry with a duration is a night's sleep. */
export const HEALTH_MEASURES = {
  steps: { sampleColumn: healthSamples.steps, quantity: 'steps', filter: { unit: 'steps' } },
  sleep: {
    sampleColumn: healthSamples.sleepMinutes,
    quantity: 'minutes',
    filter: { kind: 'health', unit: 'min' },
  },
} as const;

export type HealthMeasure = keyof typeof HEALTH_MEASURES;

export interface HealthDay {
  date: string;
  /** Steps, or minutes of sleep. */
  value: number;
}

/** Returns the recorded days in date order. A device's sample replaces that day's entries. */
export async function getDailyHealth(
  database: Database,
  userId: string,
  measure: HealthMeasure,
  period?: DateRange,
): Promise<HealthDay[]> {
  const { sampleColumn, quantity, filter } = HEALTH_MEASURES[measure];
  const entryDays = await getGroupedEntryTotals(database, userId, { ...filter, period }, 'day');
  const sampleDays = await database
    .select({ date: healthSamples.date, value: max(sampleColumn).mapWith(Number) })
    .from(healthSamples)
    .where(
      and(
        eq(healthSamples.userId, userId),
        gt(sampleColumn, 0),
        period && between(healthSamples.date, period.from, period.to),
      ),
    )
    .groupBy(healthSamples.date);

  const valuesByDate = new Map([
    ...entryDays.map((day) => [day.key, day[quantity]] as const),
    ...sampleDays.map((day) => [day.date, day.value] as const),
  ]);
  return [...valuesByDate]
    .map(([date, value]) => ({ date, value }))
    .toSorted((a, b) => a.date.localeCompare(b.date));
}
