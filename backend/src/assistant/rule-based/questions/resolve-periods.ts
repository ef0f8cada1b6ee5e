import {
  addDays,
  addMonths,
  getCalendarRange,
  getWeekday,
  type CalendarUnit,
  type DateRange,
} from '../../../common/dates.js';
import type { Locale } from '../../../common/enums.js';
import { CALENDAR_UNITS } from '../../../answers/period-math.js';
import {
  createDate,
  getEarlierUnit,
  getLatestMonths,
  getTrailingRange,
  getYear,
  shiftDate,
  shiftYears,
} from './period-ranges.js';
import { containsType, type Word, type WordType } from './word.js';

export interface PeriodContext {
  today: string;
  language: Locale;
}

export const LAST: WordType[] = ['last', 'past'];
const SEASON_MONTHS = { spring: 3, summer: 6, autumn: 9, winter: 12 } as const;
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
const PERIOD_TYPES = {
  day: 'period',
  week: 'period',
  month: 'month_period',
  year: 'year_period',
} as const;
const MAX_UNIT_COUNT = 1000;
const MAX_YEAR_DISTANCE = 15;

function createWord(range: DateRange, fields: Partial<Word> = {}): Word {
  return { type: 'period', text: '', range, ...fields };
}

function listValues(words: Word[]): number[] {
  return words.flatMap(({ type, value }) => (type === 'first' ? 1 : (value ?? [])));
}

function findUnit(words: Word[]): CalendarUnit {
  return CALENDAR_UNITS.find((unit) => containsType(words, unit)) ?? 'day';
}

function findPeriodWord(words: Word[], type?: WordType): (Word & { range: DateRange }) | undefined {
  return words.find(
    (word): word is Word & { range: DateRange } =>
      word.range !== undefined && (type ?? word.type) === word.type,
  );
}

export function resolveCount(words: Word[], { today }: PeriodContext): Word | null {
  const [count = 1] = listValues(words);
  const unit = findUnit(words);
  const isValid =
    Number.isInteger(count) && count > 0 && count <= (unit === 'year' ? 50 : MAX_UNIT_COUNT);
  if (!isValid || words.some(({ isOrdinal }) => isOrdinal)) {
    return null;
  }
  return containsType(words, 'ago')
    ? createWord(getEarlierUnit(today, unit, count), { type: PERIOD_TYPES[unit] })
    : createWord(getTrailingRange(today, unit, count));
}

export function resolveYear(words: Word[], { today }: PeriodContext): Word | null {
  const [year = 0] = listValues(words);
  return Number.isInteger(year) && Math.abs(year - getYear(today)) <= MAX_YEAR_DISTANCE
    ? createWord(
        { from: `${year}-01-01`, to: `${year}-12-31` },
        { type: 'year_period', text: String(year) },
      )
    : null;
}

/** "November", "last December", "this summer". */
export function resolveNamedMonths(words: Word[], { today }: PeriodContext): Word {
  const season = SEASONS.find((name) => containsType(words, name));
  const [month = 1] = listValues(words);
  const range = season
    ? getLatestMonths(today, SEASON_MONTHS[season], 3)
    : getLatestMonths(today, month, 1);
  const isCurrent = range.to >= today;
  return createWord(isCurrent && containsType(words, ...LAST) ? shiftYears(range, -1) : range, {
    type: season ? 'period' : 'month_period',
    isYearInferred: true,
  });
}

export function resolveQuarter(words: Word[], { today }: PeriodContext): Word | null {
  const currentQuarter = Math.ceil(Number(today.slice(5, 7)) / 3);
  const [quarter = containsType(words, ...LAST) ? ((currentQuarter + 2) % 4) + 1 : currentQuarter] =
    listValues(words);
  return [1, 2, 3, 4].includes(quarter)
    ? createWord(getLatestMonths(today, quarter * 3 - 2, 3), { isYearInferred: true })
    : null;
}

/** "The first week of May", "the second half of the year", "ayın ilk 10 günü". */
export function resolvePart(words: Word[], { today }: PeriodContext): Word | null {
  const { from, to } =
    findPeriodWord(words)?.range ??
    getCalendarRange(today, containsType(words, 'year') ? 'year' : 'month');
  const isFirst =
    containsType(words, 'first') || words.some(({ isOrdinal, value }) => isOrdinal && value === 1);
  if (containsType(words, 'half')) {
    const middle = containsType(words, 'year', 'year_period')
      ? addMonths(from, 6)
      : addDays(from, 15);
    return createWord(isFirst ? { from, to: addDays(middle, -1) } : { from: middle, to });
  }
  const { value = 1, isOrdinal } = words.find(({ type }) => type === 'number') ?? {};
  if (!Number.isInteger(value) || value < 1 || value > 366) {
    return null;
  }
  const unit = findUnit(words);
  if (isOrdinal) {
    return createWord({
      from: shiftDate(from, unit, value - 1),
      to: addDays(shiftDate(from, unit, value), -1),
    });
  }
  return createWord(
    isFirst
      ? { from, to: addDays(shiftDate(from, unit, value), -1) }
      : { from: shiftDate(addDays(to, 1), unit, -value), to },
  );
}

/** One day or a run of days, in the named month or else the latest one that has reached them. */
export function resolveDays(words: Word[], { today }: PeriodContext): Word | null {
  const month = findPeriodWord(words);
  const [firstDay = 0, lastDay = firstDay] = listValues(words);
  const start =
    month?.range.from ?? (firstDay <= Number(today.slice(8)) ? today : addMonths(today, -1));
  const [from, to] = [firstDay, lastDay].map((day) =>
    createDate(getYear(start), Number(start.slice(5, 7)), day),
  );
  if (!from || !to || from > to) {
    return null;
  }
  const isYearInferred = month?.isYearInferred;
  return createWord({ from, to }, { isYearInferred });
}

export function resolveNumericDate(
  [word]: Word[],
  { today, language }: PeriodContext,
): Word | null {
  const text = word?.reference ?? '';
  const parts = text.split(/\D/).map(Number);
  const [first = 0, second = 0, year] = text.includes('-') ? parts.toReversed() : parts;
  const isMonthFirst = language === 'en' && text.includes('/') && first <= 12;
  const fullYear = year === undefined ? getYear(today) : year + (year < 100 ? 2000 : 0);
  const date = isMonthFirst
    ? createDate(fullYear, first, second)
    : createDate(fullYear, second, first);
  return date ? createWord({ from: date, to: date }, { isYearInferred: year === undefined }) : null;
}

/** A bare weekday is the latest past one. "This Friday" may be today. */
export function resolveWeekday(words: Word[], { today }: PeriodContext): Word | null {
  const [weekday = 6] = listValues(words);
  const week = findPeriodWord(words)?.range;
  if (week && (getWeekday(week.from) !== 1 || week.to !== addDays(week.from, 6))) {
    return null;
  }
  const isWeekend = containsType(words, 'weekend');
  const age = (getWeekday(today) - weekday + 7) % 7;
  const skipsCurrent = isWeekend
    ? age < 2 && containsType(words, ...LAST)
    : age === 0 && !containsType(words, 'this');
  const from = week
    ? addDays(week.from, weekday - 1)
    : addDays(today, -age - (skipsCurrent ? 7 : 0));
  return createWord({ from, to: addDays(from, Number(isWeekend)) });
}

/** Absorbs the noun of "cuma günü" and "la journée d'hier". */
export function resolveNamedDay(words: Word[]): Word | null {
  const period = findPeriodWord(words);
  return period && period.range.from === period.range.to ? period : null;
}

/** "The week of December 7", "7 Aralık haftası". */
export function resolveWeekOfDay(words: Word[]): Word | null {
  const day = resolveNamedDay(words)?.range;
  return day ? createWord(getCalendarRange(day.from, 'week')) : null;
}

export function resolveBound(words: Word[], { today }: PeriodContext): Word {
  const { from, to } = findPeriodWord(words)?.range ?? getCalendarRange(today, findUnit(words));
  const date = containsType(words, 'start') ? from : to;
  return createWord({ from: date, to: date }, { isBound: true });
}

/** "This month", "le mois dernier", "the week before last". */
export function resolveRelativeUnit(
  words: Word[],
  { today, language }: PeriodContext,
): Word | null {
  const unit = findUnit(words);
  if (words[0]?.type === unit && language !== 'fr') {
    return null;
  }
  const count = containsType(words, 'before_last') ? 2 : Number(containsType(words, 'last'));
  return createWord(getEarlierUnit(today, unit, count), { type: PERIOD_TYPES[unit] });
}

/** Moves a period that names no year into the year beside it. */
export function resolvePeriodOfYear(words: Word[]): Word | null {
  const year = findPeriodWord(words, 'year_period');
  const period = findPeriodWord(words.filter(({ isYearInferred }) => isYearInferred));
  if (!year || !period) {
    return null;
  }
  const yearCount = getYear(year.range.from) - getYear(period.range.from);
  return createWord(shiftYears(period.range, yearCount), { type: period.type });
}

export function resolveDayOffset([word]: Word[], { today }: PeriodContext): Word {
  return createWord(getCalendarRange(addDays(today, word?.value ?? 0), 'day'));
}
