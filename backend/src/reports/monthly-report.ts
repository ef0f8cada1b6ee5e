import { getTrendPeriod } from '../answers/period-math.js';
import { getMonth, type DateRange } from '../common/dates.js';
import { getBudgetStatus } from '../ledger/budget-status.js';
import { getGroupedEntryTotals } from '../ledger/entry-totals.js';
import { getPeriodTotal } from '../ledger/transaction-totals.js';
import { listCategoryTotals, listRankedItems } from './rankings.js';
import type { ReportContext } from './report-context.js';
import type { MonthlyReport, MostActiveDayCard, RankingCard, SpendingCard } from './reports.dto.js';

const CARD_ROW_COUNT = 3;

/** `period` is one calendar month. */
export async function buildMonthlyReport(
  context: ReportContext,
  period: DateRange,
): Promise<MonthlyReport> {
  const [spending, proCards] = await Promise.all([
    buildSpendingCard(context, period),
    context.tier === 'pro' ? buildProCards(context, period) : {},
  ]);
  return {
    month: getMonth(period.from),
    isInProgress: context.today <= period.to,
    currency: context.mainCurrency,
    cards: { spending, ...proCards },
  };
}

async function buildProCards(
  context: ReportContext,
  period: DateRange,
): Promise<Omit<MonthlyReport['cards'], 'spending'>> {
  const [places, mostActiveDay, people] = await Promise.all([
    buildRankingCard(context, period, 'place'),
    buildMostActiveDayCard(context, period),
    buildRankingCard(context, period, 'person'),
  ]);
  return { places, mostActiveDay, people };
}

async function buildSpendingCard(context: ReportContext, period: DateRange): Promise<SpendingCard> {
  const { database, userId, mainCurrency } = context;
  const previousPeriod = getTrendPeriod(period, context.today);
  const [total, previousTotal, budget, categoryTotals] = await Promise.all([
    getPeriodTotal(database, userId, { type: 'expense', period }, mainCurrency),
    getPeriodTotal(database, userId, { type: 'expense', period: previousPeriod }, mainCurrency),
    getBudgetStatus(database, userId, getMonth(period.from)),
    listCategoryTotals(context, period),
  ]);
  return {
    spentMinor: total.amountMinor,
    unconvertedCount: total.unconvertedCount,
    previousSpentMinor: previousTotal.amountMinor,
    budget: budget && { remainingMinor: budget.remainingMinor, currency: budget.currency },
    topCategories: categoryTotals.slice(0, CARD_ROW_COUNT),
  };
}

async function buildRankingCard(
  context: ReportContext,
  period: DateRange,
  rowType: 'person' | 'place',
): Promise<RankingCard> {
  const items = await listRankedItems(context, period, rowType);
  return { itemCount: items.length, topItems: items.slice(0, CARD_ROW_COUNT) };
}

/** The most active day has the most activity minutes, then the most entries. */
async function buildMostActiveDayCard(
  { database, userId }: ReportContext,
  period: DateRange,
): Promise<MostActiveDayCard> {
  const [entryDays, activityDays] = await Promise.all([
    getGroupedEntryTotals(database, userId, { period }, 'day'),
    getGroupedEntryTotals(database, userId, { period, kind: 'activity' }, 'day'),
  ]);
  const loggedDays = entryDays
    .map(({ key, recordCount }) => {
      const activities = activityDays.find((day) => day.key === key);
      return {
        date: key,
        activeMinutes: activities?.minutes ?? 0,
        distanceKm: activities?.distanceKm ?? 0,
        entryCount: recordCount,
      };
    })
    .toSorted((a, b) => b.activeMinutes - a.activeMinutes || b.entryCount - a.entryCount);
  return { day: loggedDays[0] ?? null, loggedDays };
}
