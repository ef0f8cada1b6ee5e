import { getElapsedPeriod } from '../../answers/period-math.js';
import { BUILT_IN_CATEGORY_IDS } from '../../categories/built-in-categories.js';
import type { DateRange } from '../../common/dates.js';
import type { ActivityKey } from '../../common/enums.js';
import { getDailyHealth, type HealthDay } from '../../ledger/daily-health.js';
import { getEntryTotals, getGroupedEntryTotals } from '../../ledger/entry-totals.js';
import type { EntryFilter, TransactionFilter } from '../../ledger/filters.js';
import { getPeriodTotal, type PeriodTotal } from '../../ledger/transaction-totals.js';
import { listRankedItems } from '../../reports/rankings.js';
import type { ReportContext } from '../../reports/report-context.js';
import type { RankedItem } from '../../reports/reports.dto.js';
import { loadDailyFigures, type DailyFigures } from '../daily-figures.js';
import { getWeekSpan } from '../week-history.js';

export const SAMPLE_WEEK_COUNT = 12;
const COMPANION_COUNT = 3;
const EXERCISE_KEYS: ActivityKey[] = ['run', 'walk', 'cycle', 'swim', 'gym', 'yoga'];

export interface VisitCost {
  kind: 'costPerGymVisit' | 'costPerMeetup' | 'costPerPlaceVisit';
  /** The person or the place. */
  name?: string;
  visitCount: number;
  total: PeriodTotal;
}

/** The records of the `SAMPLE_WEEK_COUNT` weeks that end with `week`. */
export interface DiscoverySample {
  week: DateRange;
  days: DailyFigures;
  exerciseDates: Set<string>;
  socialDates: Set<string>;
  /** The people seen most often. */
  companions: { name: string; dates: Set<string> }[];
  /** Empty unless the user shares health data. */
  nights: HealthDay[];
  /** Holds no place unless the user shares location data. */
  visitCosts: VisitCost[];
}

export async function loadDiscoverySample(
  context: ReportContext,
  week: DateRange,
): Promise<DiscoverySample> {
  const { database, userId } = context;
  const period = getElapsedPeriod(getWeekSpan(week.from, SAMPLE_WEEK_COUNT), context.today);
  const people = (await listRankedItems(context, period, 'person')).slice(0, COMPANION_COUNT);
  const [days, exerciseDates, socialDates, companions, nights, visitCosts] = await Promise.all([
    loadDailyFigures(context, period),
    getEntryDates(context, { period, activityKeys: EXERCISE_KEYS }),
    getEntryDates(context, { period, kind: 'social' }),
    Promise.all(
      people.map(async ({ id, name }) => ({
        name,
        dates: await getEntryDates(context, { period, personId: id }),
      })),
    ),
    context.shareHealthWithAI ? getDailyHealth(database, userId, 'sleep', period) : [],
    listVisitCosts(context, period, people[0]),
  ]);
  return { week, days, exerciseDates, socialDates, companions, nights, visitCosts };
}

async function getEntryDates(context: ReportContext, filter: EntryFilter): Promise<Set<string>> {
  const days = await getGroupedEntryTotals(context.database, context.userId, filter, 'day');
  return new Set(days.map(({ key }) => key));
}

async function listVisitCosts(
  context: ReportContext,
  period: DateRange,
  person: RankedItem | undefined,
): Promise<VisitCost[]> {
  const { database, userId, mainCurrency } = context;
  const sumExpenses = (filter: Partial<TransactionFilter>): Promise<PeriodTotal> =>
    getPeriodTotal(database, userId, { type: 'expense', period, ...filter }, mainCurrency);

  const gymVisits = await getEntryTotals(database, userId, { period, activityKey: 'gym' });
  const costs: VisitCost[] = [
    {
      kind: 'costPerGymVisit',
      visitCount: gymVisits.recordCount,
      total: await sumExpenses({ categoryId: BUILT_IN_CATEGORY_IDS.fitness }),
    },
  ];
  if (person) {
    costs.push({
      kind: 'costPerMeetup',
      name: person.name,
      visitCount: person.entryCount,
      total: await sumExpenses({ entry: { period, personId: person.id } }),
    });
  }
  const [place] = context.shareLocationWithAI
    ? await listRankedItems(context, period, 'place')
    : [];
  if (place) {
    costs.push({
      kind: 'costPerPlaceVisit',
      name: place.name,
      visitCount: place.entryCount,
      total: await sumExpenses({ entry: { period, placeId: place.id } }),
    });
  }
  return costs;
}
