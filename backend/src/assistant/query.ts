import { z } from 'zod';
import { ACTIVITY_KEYS, ENTRY_KINDS } from '../common/enums.js';
import {
  calendarDateSchema,
  categoryReferenceSchema,
  contextIdSchema,
  nameSchema,
} from './operation-fields.js';

const periodSchema = z.object({ from: calendarDateSchema, to: calendarDateSchema });

/** A question about stored records, as a typed value. All filters must match. */
export const querySchema = z.object({
  metric: z.enum([
    'total',
    'count',
    'average',
    'largest',
    'smallest',
    'first_time',
    'last_time',
    'latest',
    'top',
    'list',
    'net',
    'balance',
    'budget_left',
    'goal_progress',
    'streak',
    'best_streak',
  ]),
  /** The records that are read. `net`, `balance`, `budget_left`, `goal_progress` and the streaks ignore it. */
  subject: z.enum(['expense', 'income', 'entry']),
  /** What is summed. When omitted, money, or the quantity that the entries have. */
  measure: z.enum(['count', 'days', 'distance', 'duration', 'steps', 'sleep', 'mood']).optional(),
  /** Set when the question asks for this unit rather than minutes or kilometres. */
  displayUnit: z.enum(['hours', 'miles']).optional(),
  /** The divisor of `average`. */
  averagePer: z.enum(['record', 'day', 'week', 'month']).optional(),
  /** What `top` ranks. */
  groupBy: z
    .enum(['category', 'account', 'person', 'place', 'activity', 'day', 'month'])
    .optional(),
  /** Makes `top` return the last of the ranking. */
  isAscending: z.boolean().optional(),
  /** When omitted, all records; for `budget_left`, the current month. */
  period: periodSchema.optional(),
  comparisonPeriod: periodSchema.optional(),
  category: categoryReferenceSchema.optional(),
  /** More categories that count together with `category`. */
  additionalCategories: z.array(categoryReferenceSchema).max(4).optional(),
  accountId: contextIdSchema.optional(),
  goalId: contextIdSchema.optional(),
  person: nameSchema.optional(),
  place: nameSchema.optional(),
  activityKey: z.enum(ACTIVITY_KEYS).optional(),
  entryKind: z.enum(ENTRY_KINDS).optional(),
  /** Words to find in a transaction's note or an entry's title, such as a merchant. */
  searchText: nameSchema.optional(),
  /** Applies `searchText` in place of `category`, or drops it when no record holds those words. */
  hasSearchFallback: z.boolean().optional(),
});

export type Query = z.infer<typeof querySchema>;
