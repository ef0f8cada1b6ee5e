import type { Query } from '../../assistant/query.js';
import {
  getGoalProgress,
  listGoals,
  type Goal,
  type GoalProgress,
} from '../../ledger/goal-progress.js';
import { getStreak } from '../../ledger/streak.js';
import type { AnswerContext, AnswerDraft } from '../answer.js';
import { createCard } from '../create-card.js';
import type { Subject } from '../subject.js';
import { addPeriod } from '../wording/periods.js';
import { createFigure, describeMoney, describeQuantity } from '../wording/quantities.js';

const GOAL_UNITS = { count: 'times', distance: 'km', minutes: 'minutes' } as const;

export function describeGoalValue(context: AnswerContext, goal: Goal, value: number): string {
  return goal.metric === 'amount'
    ? describeMoney(context, value, goal.currency ?? context.mainCurrency)
    : describeQuantity(context, value, GOAL_UNITS[goal.metric]);
}

/** Leaves out the goals that count health entries unless the user shares those. */
export async function listSharedGoals(context: AnswerContext): Promise<Goal[]> {
  const goals = await listGoals(context.database, context.userId);
  return goals.filter((goal) => context.shareHealthWithAI || goal.entryKind !== 'health');
}

export function describeGoalProgress(
  context: AnswerContext,
  { goal, period, value, isMet }: GoalProgress,
): string {
  const { t } = context;
  const clause = t('goals.progress', {
    title: goal.title,
    value: describeGoalValue(context, goal, value),
    target: describeGoalValue(context, goal, goal.target),
  });
  const difference = describeGoalValue(context, goal, Math.abs(goal.target - value));
  return `${addPeriod(context, clause, period)} ${t(`goals.${goal.direction}.${isMet ? 'met' : 'unmet'}`, { difference })}`;
}

function matchesGoal(goal: Goal, query: Query, subject: Subject): boolean {
  if (query.goalId) {
    return goal.id === query.goalId;
  }
  return (
    (!subject.activityKey || goal.activityKey === subject.activityKey) &&
    (!subject.category || goal.categoryId === subject.category.id)
  );
}

export async function answerGoals(
  context: AnswerContext,
  query: Query,
  subject: Subject,
): Promise<AnswerDraft> {
  const { t, today, mainCurrency } = context;
  const date = query.period && query.period.to < today ? query.period.to : today;
  const progresses: GoalProgress[] = [];
  for (const goal of await listSharedGoals(context)) {
    if (matchesGoal(goal, query, subject)) {
      progresses.push(await getGoalProgress(context.database, goal, date, mainCurrency));
    }
  }
  const [first] = progresses;
  if (!first) {
    return { sentences: [t('goals.missing')], card: null };
  }
  const { goal, period, value } = first;
  const card = createCard(context, {
    label: goal.title,
    period,
    figure:
      goal.metric === 'amount'
        ? { type: 'money', amountMinor: value, currency: goal.currency ?? mainCurrency }
        : createFigure(context, value, GOAL_UNITS[goal.metric]),
    caption: t('goals.caption', { target: describeGoalValue(context, goal, goal.target) }),
    categoryId: goal.categoryId,
    sources: { recordType: 'goal', recordCount: 1, recordIds: [goal.id] },
  });
  return { sentences: progresses.map((progress) => describeGoalProgress(context, progress)), card };
}

export async function answerStreak(
  context: AnswerContext,
  asksForBest: boolean,
): Promise<AnswerDraft> {
  const { t } = context;
  const { currentDayCount, bestDayCount } = await getStreak(
    context.database,
    context.userId,
    context.today,
  );
  const current =
    currentDayCount === 0 ? t('streak.none') : t('streak.current', { count: currentDayCount });
  const best = t('streak.best', { count: bestDayCount });
  return {
    sentences: asksForBest ? [best, current] : [current, best],
    card: createCard(context, {
      label: t(asksForBest ? 'labels.bestStreak' : 'labels.streak'),
      figure: createFigure(context, asksForBest ? bestDayCount : currentDayCount, 'days'),
    }),
  };
}
