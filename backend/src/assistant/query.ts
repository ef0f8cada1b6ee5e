import { z } from 'zod';
import { ACTIVITY_KEYS, ENTRY_KINDS } from '../common/enums.js';
import {
  calendarDateSchema,
  categoryReferenceSchema,
  contextIdSchema,
  nameSchema,
} from './operation-fields.js';

const periodSchema = z.object({ from: calendarDateSchema, to: calendarDateSchema });

/** A question about stored records, as a typed value. */
export const querySchema = z.object({
  metric: z.enum([
    'total',
    'count',
    'average',
    'largest',
    'last_time',
    'most_seen',
    'balance',
    'budget_left',
    'goal_progress',
  ]),
  subject: z.enum(['expense', 'income', 'entry']),
  period: periodSchema.optional(),
  comparisonPeriod: periodSchema.optional(),
  category: categoryReferenceSchema.optional(),
  accountId: contextIdSchema.optional(),
  person: nameSchema.optional(),
  place: nameSchema.optional(),
  activityKey: z.enum(ACTIVITY_KEYS).optional(),
  entryKind: z.enum(ENTRY_KINDS).optional(),
});

export type Query = z.infer<typeof querySchema>;
