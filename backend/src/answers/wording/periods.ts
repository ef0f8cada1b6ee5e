import {
  addDays,
  countDaysBetween,
  getCalendarRange,
  getMonth,
  type CalendarUnit,
  type DateRange,
} from '../../common/dates.js';
import type { Locale } from '../../common/enums.js';
import { formatDate } from '../../i18n/format.js';
import type { AnswerContext } from '../answer.js';
import { countDays, findCalendarUnit, getPrecedingPeriod } from '../period-math.js';
import { capitalizeText, finishSentence } from './sentences.js';

const TRAILING_DAY_COUNTS = new Set([7, 14, 15, 30, 60, 90]);

/** Formats a date in words, with its year where that is not the current one. */
export function describeDate(
  { locale, today }: AnswerContext,
  date: string,
  showsYear = false,
): string {
  return formatLongDate(date, locale, showsYear || !isSameYear(date, today));
}

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

function formatLongDate(date: string, locale: Locale, showsYear: boolean): string {
  const text = formatDate(date, locale, showsYear ? 'full' : 'dayMonth');
  return locale === 'fr' ? text.replace(/^1(?= )/, '1er') : text;
}

export function describeMonth({ locale, today }: AnswerContext, date: string): string {
  return formatDate(date, locale, isSameYear(date, today) ? 'month' : 'monthYear');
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

/** Names a month or a year that both bounds share only once. */
function describeRange(context: AnswerContext, { from, to }: DateRange): string {
  const { t, locale, today } = context;
  const values = {
    from: formatLongDate(from, locale, !isSameYear(from, to)),
    to: describeDate(context, to),
  };
  // English puts the year after the last day, where only the full date has room for it.
  const sharesMonth = getMonth(from) === getMonth(to) && (locale !== 'en' || isSameYear(to, today));
  return sharesMonth
    ? t('periods.dayRange', {
        ...values,
        fromDay: describeDay(locale, from),
        toDay: describeDay(locale, to),
      })
    : t('periods.range', values);
}

function describeDay(locale: Locale, date: string): string {
  const day = String(Number(date.slice(8)));
  return locale === 'fr' && day === '1' ? '1er' : day;
}

/** Names `trendPeriod` by how it relates to `period`: "at this point last month". */
export function describeTrendPeriod(
  context: AnswerContext,
  period: DateRange,
  trendPeriod: DateRange,
): string {
  if (!findCalendarUnit(period)) {
    return context.t('periods.preceding', { dayCount: countDays(trendPeriod) });
  }
  const phrase = describePeriod(context, getPrecedingPeriod(period));
  return findCalendarUnit(trendPeriod) === findCalendarUnit(period)
    ? phrase
    : context.t('periods.elapsed', { period: phrase });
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
  if (period.to !== today) {
    return describeRange(context, period);
  }
  const dayCount = countDaysBetween(period.from, addDays(today, 1));
  return TRAILING_DAY_COUNTS.has(dayCount)
    ? t('periods.trailing', { dayCount })
    : t('periods.since', { from: describeDate(context, period.from) });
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

/**
 * A `leading` period suits a ranking: "Last month, you saw Sam the most". A period with digits always
 * comes last, so that the asked figure stays first.
 */
export function addPeriod(
  context: AnswerContext,
  clause: string,
  period?: DateRange,
  position: 'leading' | 'trailing' = 'trailing',
): string {
  const phrase = describePeriod(context, period);
  const key = /\d/.test(phrase) ? 'sentence.datedPeriod' : (`sentence.${position}Period` as const);
  return finishSentence(context.t(key, { clause, period: phrase }), context.locale);
}
