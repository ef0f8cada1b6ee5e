import { asc, eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { goals, type Goal } from '@/lib/database/schema';
import { addDays, getCalendarRange, type DateRange } from '@/lib/dates/calendar';
import { convertToLocalDateTime } from '@/lib/dates/time-zones';

import { getGoalProgress, type GoalContext, type GoalProgress } from './goal-progress';

export interface GoalSummary {
  goal: Goal;
  current: GoalProgress;
  /** Latest first. It stops at the period in which the goal was created. */
  past: GoalProgress[];
}

export async function findGoal(database: Database, id: string): Promise<Goal | null> {
  return (await database.select().from(goals).where(eq(goals.id, id)).get()) ?? null;
}

function listPastPeriods(goal: Goal, context: GoalContext, maxCount: number): DateRange[] {
  const createdDate = convertToLocalDateTime(new Date(goal.createdAt), context.timeZone).date;
  const periods: DateRange[] = [];
  let period = getCalendarRange(context.today, goal.period);
  while (periods.length < maxCount && period.from > createdDate) {
    period = getCalendarRange(addDays(period.from, -1), goal.period);
    periods.push(period);
  }
  return periods;
}

export async function getGoalSummary(
  database: Database,
  goal: Goal,
  context: GoalContext,
  pastPeriodCount: number,
): Promise<GoalSummary> {
  const getProgress = (period: DateRange): Promise<GoalProgress> =>
    getGoalProgress(database, goal, period, context);
  return {
    goal,
    current: await getProgress(getCalendarRange(context.today, goal.period)),
    past: await Promise.all(listPastPeriods(goal, context, pastPeriodCount).map(getProgress)),
  };
}

/** Oldest goal first, each with at most one past period. */
export async function listGoalSummaries(
  database: Database,
  context: GoalContext,
): Promise<GoalSummary[]> {
  const rows = await database.select().from(goals).orderBy(asc(goals.createdAt), asc(goals.id));
  return Promise.all(rows.map((goal) => getGoalSummary(database, goal, context, 1)));
}

/** Returns the period to celebrate. An `at_most` goal is reached only by a period that has ended. */
export function findReachedPeriod({ goal, current, past }: GoalSummary): DateRange | null {
  const progress = goal.direction === 'at_least' ? current : past[0];
  return progress?.status === 'reached' ? progress.period : null;
}
