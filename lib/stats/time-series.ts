import type { Database } from '@/lib/database/local-database';
import { addDays, countDaysBetween, getCalendarRange, type DateRange } from '@/lib/dates/calendar';
import { getPeriodTotals, type PeriodFilter } from '@/lib/ledger/period-totals';

export type BucketUnit = 'day' | 'month' | 'year';

export interface Bucket extends DateRange {
  amountMinor: number;
}

export interface TimeSeries {
  unit: BucketUnit;
  /** The first and the last may be part of a month or a year. */
  buckets: Bucket[];
  /** Over the buckets that have started, or over all of them for a future period. */
  averageMinor: number;
}

const MAX_DAY_COUNT_BY_DAY = 62;
const MAX_DAY_COUNT_BY_MONTH = 3 * 366;
/** The length of `YYYY-MM-DD`, `YYYY-MM` and `YYYY`. */
const KEY_LENGTHS: Record<BucketUnit, number> = { day: 10, month: 7, year: 4 };

function getBucketUnit({ from, to }: DateRange): BucketUnit {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= MAX_DAY_COUNT_BY_DAY) {
    return 'day';
  }
  return dayCount <= MAX_DAY_COUNT_BY_MONTH ? 'month' : 'year';
}

function splitRange(range: DateRange, unit: BucketUnit): DateRange[] {
  const ranges: DateRange[] = [];
  let from = range.from;
  while (from <= range.to) {
    const { to } = getCalendarRange(from, unit);
    ranges.push({ from, to: to < range.to ? to : range.to });
    from = addDays(to, 1);
  }
  return ranges;
}

/** A custom range may reach centuries beyond the records. */
function trimEmptyBuckets(buckets: Bucket[]): Bucket[] {
  const usedIndexes = buckets.flatMap(({ amountMinor }, index) => (amountMinor > 0 ? index : []));
  return usedIndexes.length === 0
    ? buckets
    : buckets.slice(Math.min(...usedIndexes), Math.max(...usedIndexes) + 1);
}

function getAverage(buckets: readonly Bucket[]): number {
  return Math.round(
    buckets.reduce((sum, { amountMinor }) => sum + amountMinor, 0) / buckets.length,
  );
}

export async function getTimeSeries(
  database: Database,
  filter: PeriodFilter,
  today: string,
): Promise<TimeSeries> {
  const unit = getBucketUnit(filter);
  const getKey = (date: string): string => date.slice(0, KEY_LENGTHS[unit]);
  const { groups } = await getPeriodTotals(database, filter, unit === 'day' ? 'day' : 'month');
  const amountsByKey = new Map<string, number>();
  for (const [date, { amountMinor }] of groups) {
    amountsByKey.set(getKey(date), (amountsByKey.get(getKey(date)) ?? 0) + amountMinor);
  }

  const allBuckets = splitRange(filter, unit).map((range) => ({
    ...range,
    amountMinor: amountsByKey.get(getKey(range.from)) ?? 0,
  }));
  const buckets = unit === 'year' ? trimEmptyBuckets(allBuckets) : allBuckets;
  const startedBuckets = buckets.filter(({ from }) => from <= today);
  return {
    unit,
    buckets,
    averageMinor: getAverage(startedBuckets.length > 0 ? startedBuckets : buckets),
  };
}
