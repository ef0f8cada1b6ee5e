import { median } from 'simple-statistics';
import { addDays, getWeekday } from '../../common/dates.js';
import { formatDate } from '../../i18n/format.js';
import type { ReportContext } from '../../reports/report-context.js';
import { getMoodsByDate, GOOD_MOOD_SCORE, listLoggedDates } from '../daily-figures.js';
import type { Discovery } from '../insights.dto.js';
import type { DiscoverySample } from './discovery-sample.js';

type ComparisonKind = Extract<Discovery['kind'], `moodBy${string}` | `spendingBy${string}`>;

/** One value a day, split by a condition such as "exercised". */
export interface Comparison {
  kind: ComparisonKind;
  measure: 'mood' | 'spending';
  /** The person or the weekday that the condition names. */
  name?: string;
  matchingValues: number[];
  otherValues: number[];
}

type ValuesByDate = [date: string, value: number][];

export function listComparisons(context: ReportContext, sample: DiscoverySample): Comparison[] {
  return [...listMoodComparisons(sample), ...listSpendingComparisons(context, sample)];
}

function listMoodComparisons(sample: DiscoverySample): Comparison[] {
  const { exerciseDates, socialDates, companions, nights } = sample;
  const moods = [...getMoodsByDate(sample.days)];
  const sleepByDate = new Map(nights.map(({ date, value }) => [date, value]));
  const medianSleep = nights.length > 0 ? median([...sleepByDate.values()]) : 0;

  const comparisons: Omit<Comparison, 'measure'>[] = [
    { kind: 'moodByExercise', ...splitValues(moods, (date) => exerciseDates.has(date)) },
    { kind: 'moodByCompany', ...splitValues(moods, (date) => socialDates.has(date)) },
    {
      kind: 'moodBySleep',
      ...splitValues(
        moods.filter(([date]) => sleepByDate.has(date)),
        (date) => (sleepByDate.get(date) ?? 0) > medianSleep,
      ),
    },
    ...companions.map(({ name, dates }) => ({
      kind: 'moodByCompanion' as const,
      name,
      ...splitValues(moods, (date) => dates.has(date)),
    })),
  ];
  return comparisons.map((comparison) => ({ ...comparison, measure: 'mood' }));
}

function listSpendingComparisons(context: ReportContext, sample: DiscoverySample): Comparison[] {
  const { week, exerciseDates, companions } = sample;
  const moodsByDate = getMoodsByDate(sample.days);
  const spending = listDailySpending(sample);
  const weekdaysByDate = new Map(spending.map(([date]) => [date, getWeekday(date)]));

  const comparisons: Omit<Comparison, 'measure'>[] = [
    { kind: 'spendingByExercise', ...splitValues(spending, (date) => exerciseDates.has(date)) },
    {
      kind: 'spendingByMood',
      ...splitValues(
        spending.filter(([date]) => moodsByDate.has(date)),
        (date) => (moodsByDate.get(date) ?? 0) >= GOOD_MOOD_SCORE,
      ),
    },
    ...companions.map(({ name, dates }) => ({
      kind: 'spendingByCompanion' as const,
      name,
      ...splitValues(spending, (date) => dates.has(date)),
    })),
    ...Array.from({ length: 7 }, (_, index) => ({
      kind: 'spendingByWeekday' as const,
      name: formatDate(addDays(week.from, index), context.locale, 'weekday'),
      ...splitValues(spending, (date) => weekdaysByDate.get(date) === index + 1),
    })),
  ];
  return comparisons.map((comparison) => ({ ...comparison, measure: 'spending' }));
}

/** A day with no record, or with an expense that has no rate, is unknown rather than zero. */
function listDailySpending({ days }: DiscoverySample): ValuesByDate {
  const expensesByDate = new Map(days.expenses.map((total) => [total.key, total]));
  return listLoggedDates(days)
    .filter((date) => !expensesByDate.get(date)?.unconvertedCount)
    .map((date) => [date, expensesByDate.get(date)?.amountMinor ?? 0]);
}

function splitValues(
  values: ValuesByDate,
  isMatch: (date: string) => boolean,
): Pick<Comparison, 'matchingValues' | 'otherValues'> {
  return {
    matchingValues: values.filter(([date]) => isMatch(date)).map(([, value]) => value),
    otherValues: values.filter(([date]) => !isMatch(date)).map(([, value]) => value),
  };
}
