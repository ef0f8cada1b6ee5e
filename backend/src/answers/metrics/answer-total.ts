import type { DateRange } from '../../common/dates.js';
import { formatNumber } from '../../i18n/format.js';
import { getBudgetStatus } from '../../ledger/budget-status.js';
import type { AnswerDraft } from '../answer.js';
import { countUnits, findCalendarUnit, getElapsedPeriod, getTrendPeriod } from '../period-math.js';
import {
  getTotalValue,
  sumGroups,
  type Group,
  type RecordSource,
  type Total,
} from '../sources/record-source.js';
import {
  addPeriod,
  describePeriod,
  describeTrendPeriod,
  getPeriodLabel,
} from '../wording/periods.js';
import { createFigure, describeExactQuantity, describeQuantity } from '../wording/quantities.js';
import { finishSentence } from '../wording/sentences.js';
import { describeMeasurement } from '../wording/subjects.js';
import { describeBudget } from './answer-budget.js';
import { describeGroups } from './answer-top.js';
import { createBar, createTimeBars, MAX_BAR_COUNT } from './charts.js';
import { answerNoRecords, createQuestionCard, loadSources, type Question } from './question.js';
import { rankGroups } from './ranking.js';

const BREAKDOWN_GROUP_COUNT = 5;

interface Measurement {
  /** By day, or by month for all records. */
  groups: Group[];
  total: Total;
  /** The asked figure: the total, or the average that the query names. */
  value: number;
}

/** Answers `total`, `count` and `average`. */
export async function answerTotal(question: Question): Promise<AnswerDraft> {
  const { context, query, subject, source } = question;
  const { groups, total, value } = await measurePeriod(question, query.period);

  // A zero would claim that the search text was understood, or that the mood was rated.
  if (
    (subject.searchText && total.recordCount === 0) ||
    (source.unit === 'mood' && total.valueCount === 0)
  ) {
    return answerNoRecords(question);
  }
  const sentences = [describeValue(question, value, total)];
  let bars = createTimeBars(context, groups, source.unit);

  if (query.comparisonPeriod) {
    const other = await measurePeriod(question, query.comparisonPeriod);
    const otherPhrase = describePeriod(context, query.comparisonPeriod);
    sentences.push(describeDifference(question, value, other.value, otherPhrase));
    const currentLabel = query.period
      ? getPeriodLabel(context, query.period)
      : context.t('labels.total');
    bars = [
      createBar(context, getPeriodLabel(context, query.comparisonPeriod), other.value, source.unit),
      createBar(context, currentLabel, value, source.unit),
    ];
  }
  if (context.tier === 'pro' && total.recordCount > 0) {
    sentences.push(
      ...(await describeTrend(question, value)),
      ...(await describeBreakdown(question)),
    );
  }
  sentences.push(...describeCoverage(question, total));
  const card = createQuestionCard(question, {
    figure: createFigure(context, value, source.unit),
    caption: await getCaption(question),
    bars,
    sources: await loadSources(source, subject, query.period, total.recordCount),
  });
  return { sentences, card };
}

function getAverageUnit({
  query,
  subject,
  source,
}: Question): 'record' | 'day' | 'week' | 'month' | null {
  if (query.metric !== 'average' || source.unit === 'mood') {
    return null;
  }
  if (subject.measure === 'steps' || subject.measure === 'sleep') {
    return query.averagePer === 'week' || query.averagePer === 'month' ? query.averagePer : 'day';
  }
  const countsRecords = ['times', 'days', 'expense', 'income'].includes(source.unit);
  const unit = query.averagePer ?? 'record';
  return countsRecords && unit === 'record' ? 'week' : unit;
}

async function measurePeriod(
  question: Question,
  period: DateRange | undefined,
): Promise<Measurement> {
  const { context, subject, source } = question;
  const averageUnit = getAverageUnit(question);
  const needsDays = period !== undefined || averageUnit !== null || source.unit === 'days';
  const groups = needsDays
    ? await source.getGroups(period, 'day')
    : await loadAllTimeGroups(source);
  const total = sumGroups(groups);
  if (averageUnit === null || total.valueCount === 0) {
    return { groups, total, value: getTotalValue(total, source.unit) };
  }
  // A day with no health figure is unknown, whereas a day with no expense is zero.
  const isHealthDay =
    averageUnit === 'day' && (subject.measure === 'steps' || subject.measure === 'sleep');
  if (averageUnit === 'record' || isHealthDay) {
    return { groups, total, value: total.sum / total.valueCount };
  }
  const firstDate = groups.reduce((first, { key }) => (key < first ? key : first), context.today);
  const elapsedPeriod = getElapsedPeriod(
    period ?? { from: firstDate, to: context.today },
    context.today,
  );
  return { groups, total, value: total.sum / countUnits(elapsedPeriod, averageUnit) };
}

/** Years of records have thousands of days, and their chart shows only months or years. */
async function loadAllTimeGroups(source: RecordSource): Promise<Group[]> {
  const months = await source.getGroups(undefined, 'month');
  return months.length > MAX_BAR_COUNT ? months : source.getGroups(undefined, 'day');
}

function describeValue(question: Question, value: number, { valueCount }: Total): string {
  const { context, query, subject, source } = question;
  const { t } = context;
  const averageUnit = getAverageUnit(question);
  const amount = describeExactQuantity(context, value, source.unit);
  const quantity = averageUnit ? t(`averages.${averageUnit}`, { quantity: amount }) : amount;
  const clause = describeMeasurement(context, subject, quantity, source.unit);
  const sentence = addPeriod(context, clause, query.period);
  return source.unit === 'money' && subject.type !== 'entry' && valueCount > 1 && !subject.person
    ? t('total.withCount', {
        sentence: sentence.replace(/\.$/, ''),
        quantity: describeQuantity(context, valueCount, subject.type),
      })
    : sentence;
}

function describeCoverage(
  { context, subject, source }: Question,
  { sum, recordCount, valueCount }: Total,
): string[] {
  const { t } = context;
  const sentences = [];
  if (source.unit === 'money' && subject.type !== 'entry' && subject.person && valueCount > 1) {
    sentences.push(
      t('total.sourceAverage', {
        quantity: describeQuantity(context, valueCount, subject.type),
        average: describeQuantity(context, sum / valueCount, 'money'),
      }),
    );
  }
  if (valueCount < recordCount) {
    const count = recordCount - valueCount;
    sentences.push(
      t(source.unit === 'money' ? 'total.unconverted' : 'total.unmeasured', { count }),
    );
  }
  return sentences;
}

function describeDifference(
  { context, source }: Question,
  value: number,
  otherValue: number,
  periodPhrase: string,
): string {
  const direction = value > otherValue ? 'more' : 'less';
  const difference = Math.abs(value - otherValue);
  // "2 times more" would read as a multiple.
  const isBareNumber = source.unit === 'times' || source.unit === 'mood';
  const sentence = context.t(`comparison.${value === otherValue ? 'same' : direction}`, {
    difference: isBareNumber
      ? formatNumber(difference, context.locale)
      : describeQuantity(context, difference, source.unit),
    quantity: describeQuantity(context, otherValue, source.unit),
    period: periodPhrase,
  });
  return finishSentence(sentence, context.locale);
}

async function describeBreakdown(question: Question): Promise<string[]> {
  const { context, query, subject, source } = question;
  if (query.metric === 'average' || source.unit === 'days') {
    return [];
  }
  const groups = await rankGroups(
    question,
    subject.type === 'entry' ? 'activity' : 'category',
    BREAKDOWN_GROUP_COUNT,
  );
  return groups.length > 1
    ? [context.t('total.breakdown', { items: describeGroups(question, groups) })]
    : [];
}

async function describeTrend(question: Question, value: number): Promise<string[]> {
  const { period, comparisonPeriod } = question.query;
  if (!period || comparisonPeriod) {
    return [];
  }
  const trendPeriod = getTrendPeriod(period, question.context.today);
  const previous = await measurePeriod(question, trendPeriod);
  const periodPhrase = describeTrendPeriod(question.context, period, trendPeriod);
  return previous.total.valueCount > 0
    ? [describeDifference(question, value, previous.value, periodPhrase)]
    : [];
}

/** Names the divisor of an average, or the state of the budget that covers exactly these expenses. */
async function getCaption(question: Question): Promise<string | null> {
  const { context, query, subject, source } = question;
  const averageUnit = getAverageUnit(question);
  if (averageUnit) {
    return context.t(`averageCaptions.${averageUnit}`);
  }
  const { type, category, ...otherFilters } = subject;
  const hasOtherFilter = Object.values(otherFilters).some((filter) => filter !== undefined);
  if (
    type !== 'expense' ||
    source.unit !== 'money' ||
    hasOtherFilter ||
    !query.period ||
    findCalendarUnit(query.period) !== 'month'
  ) {
    return null;
  }
  const budget = await getBudgetStatus(
    context.database,
    context.userId,
    query.period.from.slice(0, 7),
    category?.id,
  );
  return budget && describeBudget(context, budget);
}
