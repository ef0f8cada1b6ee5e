import { addDays, addMonths, type CalendarUnit, getWeekday } from '../../../common/dates.js';
import type { RecurringInterval } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Operation, OperationOf } from '../../operations.js';
import { listSpans, type Statement } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { hasCategory, listReadings, type Span } from '../readers/span.js';
import { describePayment } from './build-transaction.js';
import { quoteClauses, truncateText } from './compose-title.js';
import { formatAmount, isStorableAmount } from './format-amount.js';
import { listAmounts } from './select-amount.js';
import { selectExpenseCategory } from './select-category.js';

type GoalOperation = OperationOf<'create_goal'>;
type GoalMeasure = Omit<GoalOperation, 'operation' | 'title' | 'period'>;

const MAX_NAME_LENGTH = 80;
const MAX_TARGET = 1e9;
const INTERVALS: Partial<Record<CalendarUnit, RecurringInterval>> = {
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};

/** Builds the goal or the recurring payment that a statement sets up, if any. */
export function buildCommitment(
  statement: Statement,
  context: InterpreterContext,
): Operation | null {
  const spans = listSpans(statement);
  const unit = listReadings(spans, 'period')[0]?.unit;
  if (unit === undefined) {
    return null;
  }
  return containsMarker(spans, 'intention')
    ? buildGoal(statement, unit)
    : buildRecurringPayment(statement, unit, context);
}

function buildRecurringPayment(
  statement: Statement,
  unit: CalendarUnit,
  context: InterpreterContext,
): Operation | null {
  const interval = INTERVALS[unit];
  const spans = listSpans(statement);
  const [amount] = statement.clauses.flatMap(listAmounts);
  // "I spend about 50 a week on coffee" is an estimate, and "paid 45 a month" has a transaction.
  const isStanding =
    statement.clauses.every(({ modality }) => modality !== 'negated') &&
    !containsMarker(spans, 'plan') &&
    !containsMarker(spans, 'past', 'approximation', 'other_subject');
  if (!interval || !amount || !isStanding || !isStorableAmount(amount)) {
    return null;
  }
  const { note, ...fields } = describePayment(statement, amount, context);
  if (note === undefined || !(amount.isExplicit || spans.some(hasCategory))) {
    return null;
  }
  return {
    operation: 'create_recurring_payment',
    ...fields,
    name: truncateText(note, MAX_NAME_LENGTH),
    interval,
    nextDate: findNextDate(spans, interval, context.today),
  };
}

/** The first day from today that matches "on the 1st", "every Friday" or "starting April 5". */
function findNextDate(
  spans: readonly Span[],
  interval: RecurringInterval,
  today: string,
): string | undefined {
  const date = [...listReadings(spans, 'future'), ...listReadings(spans, 'date')][0]?.date;
  if (date !== undefined && (date >= today || interval !== 'weekly')) {
    return date >= today ? date : addMonths(date, interval === 'yearly' ? 12 : 1);
  }
  const weekday = date === undefined ? listReadings(spans, 'period')[0]?.weekday : getWeekday(date);
  return weekday === undefined ? undefined : addDays(today, (weekday - getWeekday(today) + 7) % 7);
}

function buildGoal(statement: Statement, period: CalendarUnit): Operation | null {
  const measure = readSpendingLimit(statement) ?? readActivityTarget(listSpans(statement));
  if (period === 'year' || measure === null) {
    return null;
  }
  const clause =
    statement.clauses.findLast(({ spans }) => spans.some((span) => span.reading)) ?? statement.head;
  const intentionIndex =
    clause.language === 'tr' ? -1 : clause.spans.findIndex((span) => hasMarker(span, 'intention'));
  const words = clause.spans
    .slice(intentionIndex + 1)
    .filter((span) => !hasMarker(span, 'intention'));
  const start = words.findIndex((span) => !hasMarker(span, 'copula', 'to', 'of', 'self'));
  const title = quoteClauses([{ ...clause, spans: words.slice(start) }]);
  return {
    operation: 'create_goal',
    title: truncateText(title, MAX_NAME_LENGTH),
    period,
    ...measure,
  };
}

function readSpendingLimit(statement: Statement): GoalMeasure | null {
  const spans = listSpans(statement);
  const [amount] = statement.clauses.flatMap(listAmounts);
  const isLimit = containsMarker(spans, 'limit') && !containsMarker(spans, 'save');
  if (!amount || !isLimit || !isStorableAmount(amount)) {
    return null;
  }
  const { amount: target, currency } = formatAmount(amount);
  const category =
    spans.find((span) => span.userCategory)?.userCategory ??
    selectExpenseCategory(statement.clauses)?.category;
  return { metric: 'amount', target, currency, direction: 'at_most', category };
}

function readActivityTarget(spans: readonly Span[]): GoalMeasure | null {
  const activityKey = spans.find((span) => span.activityKey)?.activityKey;
  const [quantity] = listReadings(spans, 'quantity');
  const isSocial = spans.some((span) => hasMarker(span, 'relative', 'meet'));
  if ((activityKey === undefined && !isSocial) || quantity?.unit === 'steps') {
    return null;
  }
  const repetitionCount = spans.find(
    (span, index) => hasMarker(spans[index + 1], 'times') && span.reading,
  )?.reading;
  const count =
    repetitionCount?.type === 'count'
      ? repetitionCount.value
      : (spans.find((span) => hasMarker(span, 'times'))?.number ?? 1);
  const target = quantity ? quantity.value * count : count;
  if (target <= 0 || target > MAX_TARGET) {
    return null;
  }
  const quantityMetric = quantity?.unit === 'km' ? 'distance' : 'minutes';
  return {
    metric: quantity ? quantityMetric : 'count',
    target: String(Number(target.toFixed(3))),
    direction: containsMarker(spans, 'limit') ? 'at_most' : 'at_least',
    activityKey,
    entryKind: activityKey ? 'activity' : 'social',
  };
}
