import { addDays, getCalendarRange, type DateRange } from '../../../common/dates.js';
import { findCalendarUnit, getPrecedingPeriod } from '../../../answers/period-math.js';
import type { Query } from '../../query.js';
import { shiftYears } from './period-ranges.js';
import { PERIOD_RULES, type PeriodRule } from './period-rules.js';
import type { PeriodContext } from './resolve-periods.js';
import { containsType, isType, type Word } from './word.js';

export type Periods = Pick<Query, 'period' | 'comparisonPeriod'>;

type PeriodWord = Word & { range: DateRange };

const EARLIEST_DATE = '2000-01-01';

/** Replaces each phrase that names a period with one word that has a `range`. */
export function reducePeriods(words: Word[], context: PeriodContext): Word[] {
  // The Turkish locative means "per" in "günde" but "in" in "son 30 günde".
  let result = words.filter(
    (word, index) => !(word.type === 'per' && isCounted(words, index, context)),
  );
  for (const rule of PERIOD_RULES) {
    for (const pattern of rule.patterns) {
      result = applyPattern(result, pattern, rule, context);
    }
  }
  return result;
}

function isCounted(words: Word[], index: number, { language }: PeriodContext): boolean {
  const previous = words[index - 1];
  const isSmallNumber = previous?.type === 'number' && (previous.value ?? 0) < 1000;
  return (
    language === 'tr' &&
    (isSmallNumber ||
      isType(previous, 'this', 'last', 'past') ||
      (isType(previous, 'one') && isType(words[index - 2], 'past')))
  );
}

function applyPattern(
  words: Word[],
  pattern: PeriodRule['patterns'][number],
  rule: PeriodRule,
  context: PeriodContext,
): Word[] {
  const [firstTypes = []] = pattern;
  if (!words.some(({ type }) => firstTypes.includes(type))) {
    return words;
  }
  const result = [...words];
  for (let index = 0; index < result.length; index += 1) {
    const isMatch = pattern.every((types, offset) => isType(result[index + offset], ...types));
    // In "per month last year", the unit belongs to "per".
    const period =
      isMatch &&
      !(isType(result[index - 1], 'per') && !result[index]?.range) &&
      rule.resolve(result.slice(index, index + pattern.length), context);
    if (period) {
      result.splice(index, pattern.length, period);
    }
  }
  return result;
}

/** Returns null when the periods of `words` do not combine into one period or a comparison. */
export function combinePeriods(words: Word[], today: string): Periods | null {
  const [first, second, ...others] = removeRestatement(
    words.flatMap((word) => (word.range ? [{ ...word, range: word.range }] : [])),
  );
  if (!first) {
    return {};
  }
  if (others.length > 0) {
    return null;
  }
  const isComparison = containsType(words, 'compare');
  const firstRange = getPastRange(first, today);
  if (!second) {
    if (first.isBound && !containsType(words, 'since', 'until', 'before', 'after')) {
      return null;
    }
    return isComparison
      ? compareWithDefault(firstRange, today)
      : { period: applyBound(words, firstRange, today) };
  }
  if (isComparison) {
    return { period: firstRange, comparisonPeriod: getPastRange(second, today) };
  }
  // The first bound takes the year of the second: "from March to June 2025".
  let start = first.range;
  while (first.isYearInferred && start.from > second.range.to) {
    start = shiftYears(start, -1);
  }
  const isAdjacent = addDays(start.to, 1) === second.range.from;
  // Turkish joins the bounds by case suffixes alone: "ocaktan hazirana".
  const hasNoJoiner =
    words.some((word, index) => word.range && words[index + 1]?.range) &&
    start.to < second.range.from;
  const isSpan =
    containsType(words, 'between', 'to', 'until', 'since') || isAdjacent || hasNoJoiner;
  if (isSpan && start.from <= second.range.to) {
    return { period: { from: start.from, to: second.range.to } };
  }
  return containsType(words, 'and', 'with')
    ? { period: firstRange, comparisonPeriod: getPastRange(second, today) }
    : null;
}

/** "Q3 (July 1 to September 30)" names one period twice. */
function removeRestatement(periods: PeriodWord[]): PeriodWord[] {
  const [first, second] = periods;
  const isRestated =
    first && second?.range.from === first.range.from && periods.at(-1)?.range.to === first.range.to;
  return isRestated ? [first] : periods;
}

function getPastRange({ range, isYearInferred }: PeriodWord, today: string): DateRange {
  return isYearInferred && range.from > today ? shiftYears(range, -1) : range;
}

/** "More than last month?" compares with the current month, and "is this month higher?" with the previous one. */
function compareWithDefault(range: DateRange, today: string): Periods {
  const unit = findCalendarUnit(range);
  return unit && range.to < today
    ? { period: getCalendarRange(today, unit), comparisonPeriod: range }
    : { period: range, comparisonPeriod: getPrecedingPeriod(range) };
}

function applyBound(words: Word[], range: DateRange, today: string): DateRange {
  if (containsType(words, 'since')) {
    return { from: range.from, to: today };
  }
  if (containsType(words, 'after')) {
    return { from: addDays(range.to, 1), to: today };
  }
  if (containsType(words, 'before')) {
    return { from: EARLIEST_DATE, to: addDays(range.from, -1) };
  }
  return containsType(words, 'until') && range.to < today
    ? { from: EARLIEST_DATE, to: range.to }
    : range;
}
