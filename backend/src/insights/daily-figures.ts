import { sum } from 'simple-statistics';
import type { DateRange } from '../common/dates.js';
import { getGroupedEntryTotals, type EntryGroupTotals } from '../ledger/entry-totals.js';
import { getGroupedTotals, type GroupTotal } from '../ledger/transaction-totals.js';
import type { ReportContext } from '../reports/report-context.js';
import type { WeekFigures } from './insights.dto.js';

/** On the mood scale from 1 to 5. */
export const GOOD_MOOD_SCORE = 4;

/** The ledger's totals for each day that has records. The `key` of each total is its date. */
export interface DailyFigures {
  expenses: GroupTotal[];
  entries: EntryGroupTotals[];
  activities: EntryGroupTotals[];
}

export type FigureTotals = Omit<WeekFigures, 'peopleCount' | 'goodMoodDayCount'>;

export async function loadDailyFigures(
  { database, userId, mainCurrency }: ReportContext,
  period: DateRange,
): Promise<DailyFigures> {
  const [expenses, entries, activities] = await Promise.all([
    getGroupedTotals(database, userId, { type: 'expense', period }, mainCurrency, 'day'),
    getGroupedEntryTotals(database, userId, { period }, 'day'),
    getGroupedEntryTotals(database, userId, { period, kind: 'activity' }, 'day'),
  ]);
  return { expenses, entries, activities };
}

export function filterDailyFigures(figures: DailyFigures, period: DateRange): DailyFigures {
  const isInPeriod = ({ key }: { key: string }): boolean => period.from <= key && key <= period.to;
  return {
    expenses: figures.expenses.filter(isInPeriod),
    entries: figures.entries.filter(isInPeriod),
    activities: figures.activities.filter(isInPeriod),
  };
}

export function listLoggedDates({ expenses, entries }: DailyFigures): string[] {
  return [...new Set([...expenses, ...entries].map(({ key }) => key))].toSorted();
}

/** Returns the average score of each day that has a rated mood. */
export function getMoodsByDate({ entries }: DailyFigures): Map<string, number> {
  return new Map(
    entries
      .filter(({ valueCounts }) => valueCounts.moodScore > 0)
      .map(({ key, moodScore, valueCounts }) => [key, moodScore / valueCounts.moodScore]),
  );
}

export function sumDailyFigures({ expenses, entries, activities }: DailyFigures): FigureTotals {
  return {
    spentMinor: sum(expenses.map((day) => day.amountMinor)),
    unconvertedCount: sum(expenses.map((day) => day.unconvertedCount)),
    entryCount: sum(entries.map((day) => day.recordCount)),
    activityCount: sum(activities.map((day) => day.recordCount)),
    activeMinutes: sumQuantities(activities.map((day) => day.minutes)),
    distanceKm: sumQuantities(activities.map((day) => day.distanceKm)),
  };
}

/** Rounds as the ledger does, so that floating-point error never separates two equal weeks. */
function sumQuantities(quantities: number[]): number {
  return Number(sum(quantities).toFixed(3));
}
