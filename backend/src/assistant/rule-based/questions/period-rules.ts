import type { CalendarUnit } from '../../../common/dates.js';
import { CALENDAR_UNITS } from '../../../answers/period-math.js';
import {
  LAST,
  resolveBound,
  resolveCount,
  resolveDayOffset,
  resolveDays,
  resolveNamedDay,
  resolveNamedMonths,
  resolveNumericDate,
  resolvePart,
  resolvePeriodOfYear,
  resolveQuarter,
  resolveRelativeUnit,
  resolveWeekday,
  resolveWeekOfDay,
  resolveYear,
  SEASONS,
  type PeriodContext,
} from './resolve-periods.js';
import type { Word, WordType } from './word.js';

export interface PeriodRule {
  /** Each pattern lists, for each consecutive word, the types that it may have. */
  patterns: WordType[][][];
  /** Returns the period word that replaces `words`, or null when they name no period. */
  resolve: (words: Word[], context: PeriodContext) => Word | null;
}

const UNIT: WordType[] = [...CALENDAR_UNITS];
const COUNT: WordType[] = ['number', 'one'];
const JOINER: WordType[] = ['to', 'and', 'with', 'until'];
const ANY_PERIOD: WordType[] = ['period', 'month_period', 'year_period'];

const APPLY_YEAR: PeriodRule = {
  patterns: listBothOrders(['month_period', 'period'], ['year_period']),
  resolve: resolvePeriodOfYear,
};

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
  { patterns: [[['day_offset']]], resolve: resolveDayOffset },
  { patterns: listBothOrders(['period'], ['week']), resolve: resolveWeekOfDay },
  { patterns: listBothOrders(['period'], ['day']), resolve: resolveNamedDay },
  { patterns: listBothOrders(['start', 'end'], [...UNIT, ...ANY_PERIOD]), resolve: resolveBound },
];

function listBothOrders(first: WordType[], second: WordType[]): WordType[][][] {
  return [
    [first, second],
    [second, first],
  ];
}

function createRelativeRule(unit: CalendarUnit): PeriodRule {
  return {
    patterns: [
      [['this', 'last', 'before_last'], [unit]],
      [[unit], ['this', 'last']],
    ],
    resolve: resolveRelativeUnit,
  };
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
