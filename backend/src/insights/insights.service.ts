import { Injectable } from '@nestjs/common';
import { getPrecedingPeriod } from '../answers/period-math.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { addDays, getCalendarRange, getMonth, type DateRange } from '../common/dates.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { getCachedReport } from '../reports/report-cache.js';
import { createReportContext, type ReportContext } from '../reports/report-context.js';
import {
  weeklySummarySchema,
  type Insights,
  type WeeklySummary,
  type WeekPage,
} from './insights.dto.js';
import { getDailyTip } from './tips/daily-tip.js';
import { findLastLoggedDate, getWeekPage, listWeekPreviews } from './week-history.js';
import { buildWeeklySummary } from './weekly-summary.js';

const OVERVIEW_WEEK_COUNT = 3;
const PAGE_WEEK_COUNT = 16;

@Injectable()
export class InsightsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getInsights(user: AuthenticatedUser): Promise<Insights> {
    const context = createReportContext(this.database, user, this.clock.now());
    const { today } = context;
    const [week, month, lastLoggedDate] = await Promise.all([
      selectLatestPeriod(context, 'week'),
      selectLatestPeriod(context, 'month'),
      findLastLoggedDate(context, addDays(today, 1)),
    ]);
    const [tip, summary, currentWeeks, history] = await Promise.all([
      getDailyTip(context),
      lastLoggedDate === null ? null : getCachedSummary(context, week),
      week.to < today ? listWeekPreviews(context, today, 1) : [],
      user.tier === 'pro' ? getWeekPage(context, week.from, OVERVIEW_WEEK_COUNT) : null,
    ]);
    return {
      today,
      tip,
      summary,
      currentWeek: currentWeeks[0] ?? null,
      earlierWeeks: history?.weeks ?? null,
      reportMonth: getMonth(month.from),
    };
  }

  async getWeeklySummary(user: AuthenticatedUser, date: string): Promise<WeeklySummary> {
    const context = createReportContext(this.database, user, this.clock.now());
    const week = getCalendarRange(date, 'week');
    if (week.from > context.today) {
      throw new ApiError('invalid_request', `the week of ${date} starts after ${context.today}`);
    }
    if (week.to < addDays(context.today, -7)) {
      assertHistoryAccess(user);
    }
    return getCachedSummary(context, week);
  }

  async listWeeks(user: AuthenticatedUser, before: string): Promise<WeekPage> {
    assertHistoryAccess(user);
    const context = createReportContext(this.database, user, this.clock.now());
    const { from } = getCalendarRange(before < context.today ? before : context.today, 'week');
    return getWeekPage(context, from, PAGE_WEEK_COUNT);
  }
}

function assertHistoryAccess({ tier }: AuthenticatedUser): void {
  if (tier !== 'pro') {
    throw new ApiError('pro_required', 'Weeks before last week require the Pro tier');
  }
}

function getCachedSummary(context: ReportContext, week: DateRange): Promise<WeeklySummary> {
  return getCachedReport(context, {
    kind: 'weekly',
    period: week,
    schema: weeklySummarySchema,
    buildPayload: buildWeeklySummary,
  });
}

/** Returns the last finished week or month, or the one in progress when that has no record. */
async function selectLatestPeriod(
  context: ReportContext,
  unit: 'week' | 'month',
): Promise<DateRange> {
  const currentPeriod = getCalendarRange(context.today, unit);
  const finishedPeriod = getPrecedingPeriod(currentPeriod);
  const lastLoggedDate = await findLastLoggedDate(context, currentPeriod.from);
  return lastLoggedDate !== null && lastLoggedDate >= finishedPeriod.from
    ? finishedPeriod
    : currentPeriod;
}
