import { getElapsedPeriod } from '../answers/period-math.js';
import { addDays, getCalendarRange, type DateRange } from '../common/dates.js';
import { listEntries } from '../ledger/entry-totals.js';
import { listTransactions } from '../ledger/transaction-records.js';
import type { ReportContext } from '../reports/report-context.js';
import {
  filterDailyFigures,
  listLoggedDates,
  loadDailyFigures,
  sumDailyFigures,
} from './daily-figures.js';
import type { WeekPage, WeekPreview } from './insights.dto.js';

const MIN_DATE = '1900-01-01';

/** Returns the date of the newest expense or entry before `before`, or null when there is none. */
export async function findLastLoggedDate(
  { database, userId }: ReportContext,
  before: string,
): Promise<string | null> {
  const period = { from: MIN_DATE, to: addDays(before, -1) };
  const records = await Promise.all([
    listTransactions(database, userId, { type: 'expense', period }, { limit: 1 }),
    listEntries(database, userId, { period }, { limit: 1 }),
  ]);
  return (
    records
      .flat()
      .map(({ date }) => date)
      .toSorted()
      .at(-1) ?? null
  );
}

/** Covers the `weekCount` weeks that end with the week of `date`, and omits those with no record. */
export async function listWeekPreviews(
  context: ReportContext,
  date: string,
  weekCount: number,
): Promise<WeekPreview[]> {
  const span = getWeekSpan(date, weekCount);
  const figures = await loadDailyFigures(context, getElapsedPeriod(span, context.today));
  return Array.from({ length: weekCount }, (_, index) =>
    getCalendarRange(addDays(date, -7 * index), 'week'),
  ).flatMap((period) => {
    const weekFigures = filterDailyFigures(figures, period);
    const { spentMinor, distanceKm, entryCount } = sumDailyFigures(weekFigures);
    return listLoggedDates(weekFigures).length === 0
      ? []
      : [{ period, currency: context.mainCurrency, spentMinor, distanceKm, entryCount }];
  });
}

/** `before` is a Monday. The page starts at the newest record, so a gap yields no empty page. */
export async function getWeekPage(
  context: ReportContext,
  before: string,
  weekCount: number,
): Promise<WeekPage> {
  const lastLoggedDate = await findLastLoggedDate(context, before);
  if (lastLoggedDate === null) {
    return { weeks: [], nextBefore: null };
  }
  const { from } = getWeekSpan(lastLoggedDate, weekCount);
  const [weeks, earlierDate] = await Promise.all([
    listWeekPreviews(context, lastLoggedDate, weekCount),
    findLastLoggedDate(context, from),
  ]);
  return { weeks, nextBefore: earlierDate === null ? null : from };
}

/** Returns the `weekCount` calendar weeks that end with the week of `date`. */
export function getWeekSpan(date: string, weekCount: number): DateRange {
  const { to } = getCalendarRange(date, 'week');
  return { from: addDays(to, 1 - 7 * weekCount), to };
}
