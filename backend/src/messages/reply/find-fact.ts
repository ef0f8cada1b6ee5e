import { eq } from 'drizzle-orm';
import { getCalendarRange, getMonth, type CalendarUnit } from '../../common/dates.js';
import type { GoalMetric } from '../../common/enums.js';
import { formatMoney } from '../../common/money.js';
import { people } from '../../database/schema/journal.js';
import { formatNumber } from '../../i18n/format.js';
import { getBudgetStatus } from '../../ledger/budget-status.js';
import { getCategoryName, getTopLevelCategory } from '../../ledger/category-tree.js';
import { getEntryTotals } from '../../ledger/entry-totals.js';
import { getGoalProgress, listGoals } from '../../ledger/goal-progress.js';
import { getPeriodTotal } from '../../ledger/transaction-totals.js';
import type { Row } from '../../sync/sync-tables.js';
import type { RecordingScope } from '../recording/recording-scope.js';

/** From this share of the budget on, what is left matters more than any other fact. */
const BUDGET_WARNING_RATIO = 0.8;

function isInCurrentPeriod({ message }: RecordingScope, date: string, unit: CalendarUnit): boolean {
  const { from, to } = getCalendarRange(message.today, unit);
  return from <= date && date <= to;
}

function formatQuantity(
  { user, t }: RecordingScope,
  value: number,
  metric: Exclude<GoalMetric, 'amount'>,
): string {
  return t(`units.${metric}`, { value: formatNumber(value, user.locale) });
}

async function describeGoal(scope: RecordingScope, entry: Row<'entries'>): Promise<string | null> {
  const { batch, user, message, t } = scope;
  const goal = (await listGoals(batch.transaction, user.id)).find(
    ({ activityKey, direction, period }) =>
      activityKey === entry.activityKey &&
      direction === 'at_least' &&
      isInCurrentPeriod(scope, entry.date, period),
  );
  if (!goal || goal.metric === 'amount') {
    return null;
  }
  const { value, isMet } = await getGoalProgress(
    batch.transaction,
    goal,
    message.today,
    user.mainCurrency,
  );
  return t(isMet ? 'facts.goalReached' : 'facts.goalProgress', {
    value: formatQuantity(scope, value, goal.metric),
    target: formatQuantity(scope, goal.target, goal.metric),
    period: t(`periods.${goal.period}`),
  });
}

async function describeActivityWeek(
  scope: RecordingScope,
  entry: Row<'entries'>,
): Promise<string | null> {
  const { batch, user, message, t } = scope;
  const totals = await getEntryTotals(batch.transaction, user.id, {
    period: getCalendarRange(message.today, 'week'),
    kind: 'activity',
    activityKey: entry.activityKey ?? undefined,
  });
  if (totals.recordCount < 2 || !isInCurrentPeriod(scope, entry.date, 'week')) {
    return null;
  }
  switch (entry.unit) {
    case 'km':
      return t('facts.weekTotal', { total: formatQuantity(scope, totals.distanceKm, 'distance') });
    case 'min':
      return t('facts.weekTotal', { total: formatQuantity(scope, totals.minutes, 'minutes') });
    default:
      return t('facts.weekCount', { sessionCount: totals.recordCount });
  }
}

async function describeMeetings(
  { batch, user, message, t }: RecordingScope,
  personId: string,
): Promise<string | null> {
  const period = getCalendarRange(message.today, 'month');
  const { recordCount } = await getEntryTotals(batch.transaction, user.id, { period, personId });
  const [person] = await batch.select('people', eq(people.id, personId));
  return person && recordCount > 1
    ? t('facts.meetingCount', { name: person.name, meetingCount: recordCount })
    : null;
}

async function describeCategoryTotal(
  scope: RecordingScope,
  expense: Row<'transactions'>,
): Promise<string | null> {
  const { batch, user, message, categories, t } = scope;
  const category = getTopLevelCategory(categories, expense.categoryId);
  if (!category) {
    return null;
  }
  const period = getCalendarRange(message.today, 'month');
  const total = await getPeriodTotal(
    batch.transaction,
    user.id,
    { type: 'expense', period, categoryId: category.id },
    user.mainCurrency,
  );
  if (total.recordCount < 2 || total.unconvertedCount > 0) {
    return null;
  }
  return t('facts.categoryTotal', {
    category: getCategoryName(category, user.locale),
    amount: formatMoney(
      { amountMinor: total.amountMinor, currency: user.mainCurrency },
      user.locale,
    ),
  });
}

async function describeBudget({
  batch,
  user,
  message,
  t,
}: RecordingScope): Promise<{ text: string; isUrgent: boolean } | null> {
  const budget = await getBudgetStatus(batch.transaction, user.id, getMonth(message.today));
  if (!budget || budget.unconvertedCount > 0) {
    return null;
  }
  const amount = formatMoney(
    { amountMinor: Math.abs(budget.remainingMinor), currency: budget.currency },
    user.locale,
  );
  return {
    text: t(budget.remainingMinor < 0 ? 'facts.budgetExceeded' : 'facts.budgetLeft', { amount }),
    isUrgent: budget.spentMinor >= budget.limitMinor * BUDGET_WARNING_RATIO,
  };
}

async function describeSpending(
  scope: RecordingScope,
  expense: Row<'transactions'>,
): Promise<string | null> {
  const budget = await describeBudget(scope);
  return budget?.isUrgent
    ? budget.text
    : ((await describeCategoryTotal(scope, expense)) ?? budget?.text ?? null);
}

/** Returns one computed fact about the new records. It reads no health entry and no place. */
export async function findFact(scope: RecordingScope): Promise<string | null> {
  const entries = [...scope.result.createdEntries.values()];
  const isThisMonth = ({ date }: { date: string }): boolean =>
    isInCurrentPeriod(scope, date, 'month');
  const activity = entries.find(
    ({ kind, activityKey }) => kind === 'activity' && activityKey !== 'other',
  );
  const [personId] = entries.filter(isThisMonth).flatMap(({ personIds }) => personIds);
  const expense = scope.result.createdTransactions.find(
    (row) => row.type === 'expense' && isThisMonth(row),
  );

  return (
    (activity &&
      ((await describeGoal(scope, activity)) ?? (await describeActivityWeek(scope, activity)))) ??
    (personId && (await describeMeetings(scope, personId))) ??
    (expense && (await describeSpending(scope, expense))) ??
    null
  );
}
