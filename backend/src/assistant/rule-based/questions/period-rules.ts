import {
  addDays,
  addMonths,
  getCalendarRange,
  getWeekday,
  type CalendarUnit,
  type DateRange,
} from '../../../common/dates.js';
import type { Locale } from '../../../common/enums.js';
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

export interface PeriodRule {
  /** Each pattern lists, for each consecutive word, the types that it may have. */
  patterns: WordType[][][];
  /** Returns the period word that replaces `words`, or null when they name no period. */
  resolve: (words: Word[], context: PeriodContext) => Word | null;
}

export const CALENDAR_UNITS = ['day', 'week', 'month', 'year'] as const;

const UNIT: WordType[] = [...CALENDAR_UNITS];
const COUNT: WordType[] = ['number', 'one'];
const LAST: WordType[] = ['last', 'past'];
const JOINER: WordType[] = ['to', 'and', 'with', 'until'];
const ANY_PERIOD: WordType[] = ['period', 'month_period', 'year_period'];
const SEASON_MONTHS = { spring: 3, summer: 6, autumn: 9, winter: 12 } as const;
const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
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

function listBothOrders(first: WordType[], second: WordType[]): WordType[][][] {
  return [
    [first, second],
    [second, first],
  ];
}

function resolveCount(words: Word[], { today }: PeriodContext): Word | null {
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

/** "This month", "le mois dernier", "the week before last". */
function createRelativeRule(unit: CalendarUnit): PeriodRule {
  return {
    patterns: [
      [['this', 'last', 'before_last'], [unit]],
      [[unit], ['this', 'last']],
    ],
    resolve(words, { today, language }) {
      if (words[0]?.type === unit && language !== 'fr') {
        return null;
      }
      const count = containsType(words, 'before_last') ? 2 : Number(containsType(words, 'last'));
      return createWord(getEarlierUnit(today, unit, count), { type: PERIOD_TYPES[unit] });
    },
  };
}

function resolveYear(words: Word[], { today }: PeriodContext): Word | null {
  const [year = 0] = listValues(words);
  return Number.isInteger(year) && Math.abs(year - getYear(today)) <= MAX_YEAR_DISTANCE
    ? createWord(
        { from: `${year}-01-01`, to: `${year}-12-31` },
        { type: 'year_period', text: String(year) },
      )
    : null;
}

/** "November", "last December", "this summer". */
function resolveNamedMonths(words: Word[], { today }: PeriodContext): Word {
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

function resolveQuarter(words: Word[], { today }: PeriodContext): Word | null {
  const currentQuarter = Math.ceil(Number(today.slice(5, 7)) / 3);
  const [quarter = containsType(words, ...LAST) ? ((currentQuarter + 2) % 4) + 1 : currentQuarter] =
    listValues(words);
  return [1, 2, 3, 4].includes(quarter)
    ? createWord(getLatestMonths(today, quarter * 3 - 2, 3), { isYearInferred: true })
    : null;
}

const APPLY_YEAR: PeriodRule = {
  patterns: listBothOrders(['month_period', 'period'], ['year_period']),
  resolve(words) {
    const year = findPeriodWord(words, 'year_period');
    const period = findPeriodWord(words.filter(({ isYearInferred }) => isYearInferred));
    return year && period
      ? createWord(
          shiftYears(period.range, getYear(year.range.from) - getYear(period.range.from)),
          { type: period.type },
        )
      : null;
  },
};

/** "The first week of May", "the second half of the year", "ayın ilk 10 günü". */
function resolvePart(words: Word[], { today }: PeriodContext): Word | null {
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

function listPartPatterns(): WordType[][][] {
  const whole: WordType[] = ['month_period', 'year_period', 'month', 'year'];
  const parts: WordType[][][] = [
    [['first'], ['number'], ['day', 'week', 'month']],
    [['number'], ['first'], ['day', 'week', 'month']],
    [['first', 'number', ...LAST], ['half']],
    [['first', 'number', ...LAST], ['week']],
    [['first', ...LAST], ['day']],
  ];
  // Without this order, "premier semestre 2025" would take the current year.
  return parts.flatMap((part) => [
    [...part, ['year'], ['year_period']],
    [...part, whole],
    [whole, ...part],
  ]);
}

/** One day or a run of days, in the named month or else the latest one that has reached them. */
function resolveDays(words: Word[], { today }: PeriodContext): Word | null {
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

function resolveNumericDate([word]: Word[], { today, language }: PeriodContext): Word | null {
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
function resolveWeekday(words: Word[], { today }: PeriodContext): Word | null {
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
function resolveNamedDay(words: Word[]): Word | null {
  const period = findPeriodWord(words);
  return period && period.range.from === period.range.to ? period : null;
}

function resolveBound(words: Word[], { today }: PeriodContext): Word {
  const { from, to } = findPeriodWord(words)?.range ?? getCalendarRange(today, findUnit(words));
  const date = containsType(words, 'start') ? from : to;
  return createWord({ from: date, to: date }, { isBound: true });
}

/** The rules apply in this order, so a later one can build on the periods of an earlier one. */
export const PERIOD_RULES: PeriodRule[] = [
  {
    patterns: [[['number'], ['year']], [['year'], ['number']], [['number']]],
    resolve: resolveYear,
  },
  {
    patterns: [
      [COUNT, UNIT, ['ago']],
      [['ago'], COUNT, UNIT],
      [LAST, COUNT, UNIT],
      [['number'], ['last'], UNIT],
    ],
    resolve: resolveCount,
  },
  createRelativeRule('year'),
  createRelativeRule('month'),
  {
    patterns: [
      [['month_name'], ['month']],
      [
        ['this', ...LAST],
        ['month_name', ...SEASONS],
      ],
      [['month_name', ...SEASONS]],
    ],
    resolve: resolveNamedMonths,
  },
  {
    patterns: [
      [['number', 'first', 'this', ...LAST], ['quarter']],
      [['quarter'], ['last', 'this']],
    ],
    resolve: resolveQuarter,
  },
  APPLY_YEAR,
  { patterns: listPartPatterns(), resolve: resolvePart },
  createRelativeRule('week'),
  {
    patterns: [
      [['number'], UNIT],
      [['past'], UNIT],
    ],
    resolve: resolveCount,
  },
  {
    patterns: [
      [['number', 'first'], JOINER, ['number'], ['month_period']],
      [['number', 'first'], ['month_period']],
      [['month_period'], ['number', 'first'], JOINER, ['number']],
      [['month_period'], ['number']],
      [['number'], JOINER, ['number']],
      [['month'], ['number']],
    ],
    resolve: resolveDays,
  },
  {
    patterns: [[['number']]],
    resolve: (words, context) => (words[0]?.isOrdinal ? resolveDays(words, context) : null),
  },
  { patterns: [[['numeric_date']]], resolve: resolveNumericDate },
  APPLY_YEAR,
  {
    patterns: [
      ...listBothOrders(['weekday'], ['period']),
      ...listBothOrders(['this', ...LAST], ['weekday', 'weekend']),
      [['weekday', 'weekend']],
    ],
    resolve: resolveWeekday,
  },
  {
    patterns: [[['day_offset']]],
    resolve: ([word], { today }) => createWord(getEarlierUnit(today, 'day', -(word?.value ?? 0))),
  },
  { patterns: listBothOrders(['period'], ['day']), resolve: resolveNamedDay },
  { patterns: listBothOrders(['start', 'end'], [...UNIT, ...ANY_PERIOD]), resolve: resolveBound },
];
