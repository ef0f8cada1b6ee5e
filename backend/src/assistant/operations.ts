import { z } from 'zod';
import {
  ACTIVITY_KEYS,
  CATEGORY_TYPES,
  ENTRY_KINDS,
  ENTRY_UNITS,
  GOAL_DIRECTIONS,
  GOAL_METRICS,
  GOAL_PERIODS,
  MEMORY_GROUPS,
  RECURRING_INTERVALS,
} from '../common/enums.js';
import {
  calendarDateSchema,
  categoryReferenceSchema,
  contextIdSchema,
  currencyCodeSchema,
  decimalStringSchema,
  localTimeSchema,
  nameSchema,
} from './operation-fields.js';
import { querySchema } from './query.js';

const titleSchema = z.string().min(1).max(1000);
const memoryTextSchema = z.string().min(1).max(280);

const createEntrySchema = z.object({
  operation: z.literal('create_entry'),
  kind: z.enum(ENTRY_KINDS),
  title: titleSchema,
  date: calendarDateSchema.optional(),
  time: localTimeSchema.optional(),
  quantity: z.number().positive().optional(),
  unit: z.enum(ENTRY_UNITS).optional(),
  durationMinutes: z.number().positive().optional(),
  activityKey: z.enum(ACTIVITY_KEYS).optional(),
  people: z.array(nameSchema).max(20).optional(),
  place: nameSchema.optional(),
});

const createTransactionSchema = z.object({
  operation: z.literal('create_transaction'),
  type: z.enum(CATEGORY_TYPES),
  amount: decimalStringSchema,
  currency: currencyCodeSchema.optional(),
  category: categoryReferenceSchema.optional(),
  accountId: contextIdSchema.optional(),
  date: calendarDateSchema.optional(),
  note: titleSchema.optional(),
  /** The index, among this message's `create_entry` operations, of the entry that this paid for. */
  entryIndex: z.int().min(0).optional(),
});

/** An omitted `fromAccountId` is the default account. An omitted `toAccountId` is a cash account. */
const createTransferSchema = z.object({
  operation: z.literal('create_transfer'),
  amount: decimalStringSchema,
  currency: currencyCodeSchema.optional(),
  fromAccountId: contextIdSchema.optional(),
  toAccountId: contextIdSchema.optional(),
  date: calendarDateSchema.optional(),
});

const createRecurringPaymentSchema = z.object({
  operation: z.literal('create_recurring_payment'),
  name: nameSchema,
  type: z.enum(CATEGORY_TYPES),
  amount: decimalStringSchema,
  currency: currencyCodeSchema.optional(),
  category: categoryReferenceSchema.optional(),
  accountId: contextIdSchema.optional(),
  interval: z.enum(RECURRING_INTERVALS),
  nextDate: calendarDateSchema.optional(),
});

const createGoalSchema = z.object({
  operation: z.literal('create_goal'),
  title: nameSchema,
  metric: z.enum(GOAL_METRICS),
  /** In major units when `metric` is `amount`. */
  target: decimalStringSchema,
  currency: currencyCodeSchema.optional(),
  period: z.enum(GOAL_PERIODS),
  direction: z.enum(GOAL_DIRECTIONS),
  activityKey: z.enum(ACTIVITY_KEYS).optional(),
  entryKind: z.enum(ENTRY_KINDS).optional(),
  category: categoryReferenceSchema.optional(),
});

const correctRecordSchema = z.object({
  operation: z.literal('correct_record'),
  recordId: contextIdSchema,
  amount: decimalStringSchema.optional(),
  currency: currencyCodeSchema.optional(),
  category: categoryReferenceSchema.optional(),
  accountId: contextIdSchema.optional(),
  date: calendarDateSchema.optional(),
  quantity: z.number().positive().optional(),
  unit: z.enum(ENTRY_UNITS).optional(),
  people: z.array(nameSchema).max(20).optional(),
});

const deleteRecordSchema = z.object({
  operation: z.literal('delete_record'),
  recordId: contextIdSchema,
});

const addMemorySchema = z.object({
  operation: z.literal('add_memory'),
  group: z.enum(MEMORY_GROUPS),
  text: memoryTextSchema,
});

const replaceMemorySchema = z.object({
  operation: z.literal('replace_memory'),
  noteId: contextIdSchema,
  text: memoryTextSchema,
});

const removeMemorySchema = z.object({
  operation: z.literal('remove_memory'),
  noteId: contextIdSchema,
});

const runQuerySchema = z.object({
  operation: z.literal('run_query'),
  query: querySchema,
});

const giveCoachingSchema = z.object({
  operation: z.literal('give_coaching'),
  topic: z.enum(['saving', 'overview', 'activity', 'social', 'wellbeing']),
});

const askForDetailSchema = z.object({
  operation: z.literal('ask_for_detail'),
  detail: z.enum(['amount', 'account', 'record']),
  /** The user's words for the purchase or record whose detail is missing. */
  subject: titleSchema.optional(),
});

/** Selects a reply that saves nothing. */
const respondSchema = z.object({
  operation: z.literal('respond'),
  intent: z.enum([
    'greeting',
    'thanks',
    'help',
    'unsupported_question',
    'nothing_to_record',
    'sensitive_fact',
  ]),
});

export const operationSchema = z.discriminatedUnion('operation', [
  createEntrySchema,
  createTransactionSchema,
  createTransferSchema,
  createRecurringPaymentSchema,
  createGoalSchema,
  correctRecordSchema,
  deleteRecordSchema,
  addMemorySchema,
  replaceMemorySchema,
  removeMemorySchema,
  runQuerySchema,
  giveCoachingSchema,
  askForDetailSchema,
  respondSchema,
]);

export type Operation = z.infer<typeof operationSchema>;
export type OperationOf<Name extends Operation['operation']> = Extract<
  Operation,
  { operation: Name }
>;
