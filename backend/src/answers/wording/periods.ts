import {
  addDays,
  countDaysBetween,
  getCalendarRange,
  type CalendarUnit,
  type DateRange,
} from '../../common/dates.js';
import { formatDate } from '../../i18n/format.js';
import type { AnswerContext } from '../answer.js';
import { findCalendarUnit, getPrecedingPeriod } from '../period-math.js';
import { capitalizeText, finishSentence } from './sentences.js';

const TRAILING_DAY_COUNTS = new Set([7, 14, 15, 30, 60, 90]);

/** Formats a date in words, with its year where that is not the current one. */
export function describeDate(
  { locale, today }: AnswerContext,
  date: string,
  showsYear = false,
): string {
  const text = formatDate(
    date,
    locale,
    showsYear || date.slice(0, 4) !== today.slice(0, 4) ? 'full' : 'dayMonth',
  );
  return locale === 'fr' ? text.replace(/^1(?= )/, '1er') : text;
}

export function describeMonth({ locale, today }: AnswerContext, date: string): string {
  return formatDate(date, locale, date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear');
}

function describeCalendarPeriod(
  context: AnswerContext,
  from: string,
  unit: CalendarUnit,
): string | null {
  const { t, today } = context;
  const currentPeriod = getCalendarRange(today, unit);
  if (from === currentPeriod.from) {
    return t(`periods.current.${unit}`);
  }
  if (from === getPrecedingPeriod(currentPeriod).from) {
    return t(`periods.previous.${unit}`);
  }
  switch (unit) {
    case 'day':
      return t('periods.day', { date: describeDate(context, from) });
    case 'week':
      return null;
    case 'month':
      return t('periods.month', { month: describeMonth(context, from) });
    case 'year':
      return t('periods.year', { year: from.slice(0, 4) });
  }
}

/** Returns an adverbial phrase such as "last week" or "in October". No `period` is all records. */
export function describePeriod(context: AnswerContext, period?: DateRange): string {
  const { t, today } = context;
  if (!period) {
    return t('periods.all');
  }
  const unit = findCalendarUnit(period);
  const calendarPhrase = unit && describeCalendarPeriod(context, period.from, unit);
  if (calendarPhrase) {
    return calendarPhrase;
  }
  const from = describeDate(context, period.from);
  if (period.to !== today) {
    return t('periods.range', { from, to: describeDate(context, period.to) });
  }
  const dayCount = countDaysBetween(period.from, addDays(today, 1));
  return TRAILING_DAY_COUNTS.has(dayCount)
    ? t('periods.trailing', { dayCount })
    : t('periods.since', { from });
}

/** Returns a short heading such as "December" or "Dec 5 – Dec 10". */
export function getPeriodLabel(context: AnswerContext, period: DateRange): string {
  const { locale } = context;
  const unit = findCalendarUnit(period);
  if (unit === 'year') {
    return period.from.slice(0, 4);
  }
  if (unit === 'month') {
    return capitalizeText(describeMonth(context, period.from), locale);
  }
  const dates = unit === 'day' ? [period.from] : [period.from, period.to];
  return dates.map((date) => formatDate(date, locale, 'shortDayMonth')).join(' – ');
}

/** Turkish puts the period first, so one with digits moves to the end and the asked figure stays first. */
export function addPeriod(context: AnswerContext, clause: string, period?: DateRange): string {
  const phrase = describePeriod(context, period);
  const key = /\d/.test(phrase) ? 'sentence.datedPeriod' : 'sentence.namedPeriod';
  return finishSentence(context.t(key, { clause, period: phrase }), context.locale);
}
