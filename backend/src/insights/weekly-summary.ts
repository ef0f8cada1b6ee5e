import { getElapsedPeriod, getTrendPeriod } from '../answers/period-math.js';
import { addDays, type DateRange } from '../common/dates.js';
import { listCategoryChanges, listRankedItems } from '../reports/rankings.js';
import type { ReportContext } from '../reports/report-context.js';
import {
  filterDailyFigures,
  getMoodsByDate,
  GOOD_MOOD_SCORE,
  sumDailyFigures,
  type DailyFigures,
} from './daily-figures.js';
import { loadDiscoverySample } from './discoveries/discovery-sample.js';
import { findDiscoveries } from './discoveries/find-discoveries.js';
import type { WeekFigures, WeeklySummary } from './insights.dto.js';

const DETAIL_ROW_COUNT = 5;
const MORE_DISCOVERY_COUNT = 3;

/** `week` is one calendar week that has started. */
export async function buildWeeklySummary(
  context: ReportContext,
  week: DateRange,
): Promise<WeeklySummary> {
  const period = getElapsedPeriod(week, context.today);
  const previousPeriod = getTrendPeriod(week, context.today);
  const [sample, people, previousPeople, categories] = await Promise.all([
    loadDiscoverySample(context, week),
    listRankedItems(context, period, 'person'),
    listRankedItems(context, previousPeriod, 'person'),
    context.tier === 'pro' ? listCategoryChanges(context, period, previousPeriod) : null,
  ]);
  const days = filterDailyFigures(sample.days, period);
  const previousDays = filterDailyFigures(sample.days, previousPeriod);
  const [discovery, ...moreDiscoveries] = findDiscoveries(context, sample);

  return {
    period: week,
    isInProgress: context.today <= week.to,
    currency: context.mainCurrency,
    figures: getWeekFigures(days, people.length),
    previousFigures: getWeekFigures(previousDays, previousPeople.length),
    spendingByDay: Array.from({ length: 7 }, (_, index) => {
      const date = addDays(week.from, index);
      return { date, amountMinor: days.expenses.find(({ key }) => key === date)?.amountMinor ?? 0 };
    }),
    discovery,
    details: categories && {
      categories: categories.slice(0, DETAIL_ROW_COUNT),
      people: people.slice(0, DETAIL_ROW_COUNT),
      moreDiscoveries: moreDiscoveries.slice(0, MORE_DISCOVERY_COUNT),
    },
  };
}

function getWeekFigures(days: DailyFigures, peopleCount: number): WeekFigures {
  const goodMoods = [...getMoodsByDate(days).values()].filter((mood) => mood >= GOOD_MOOD_SCORE);
  return { ...sumDailyFigures(days), peopleCount, goodMoodDayCount: goodMoods.length };
}
