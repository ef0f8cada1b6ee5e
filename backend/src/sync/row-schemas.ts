import { z } from 'zod';
import {
  ACCOUNT_KINDS,
  ACTIVITY_KEYS,
  CATEGORY_TYPES,
  ENTRY_KINDS,
  ENTRY_UNITS,
  GOAL_DIRECTIONS,
  GOAL_METRICS,
  GOAL_PERIODS,
  LOCALES,
  MEMORY_GROUPS,
  RECURRING_INTERVALS,
  TRANSACTION_SOURCES,
  TRANSACTION_TYPES,
} from '../common/enums.js';
import {
  amountMinorSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
  rateSchema,
  textSchema,
  timeZoneSchema,
} from '../common/field-schemas.js';
import { MAX_AMOUNT_MINOR } from '../common/money.js';
import { replyDetailsSchema } from '../messages/reply-details.dto.js';
import type { Row, SyncTableName } from './sync-tables.js';

/** Any text may have been taken from a message, which has this limit. */
const MAX_TEXT_LENGTH = 4000;
const MAX_QUANTITY = 10 ** 9;

const optionalText = textSchema.max(MAX_TEXT_LENGTH).nullable();
const requiredText = textSchema.max(MAX_TEXT_LENGTH).regex(/\S/);
const optionalId = idSchema.nullable();
const optionalCount = z.int32().nonnegative().nullable();
const optionalQuantity = z.number().nonnegative().max(MAX_QUANTITY).nullable();

const paymentFields = {
  type: z.enum(TRANSACTION_TYPES),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  accountId: idSchema,
  toAccountId: optionalId,
  toAmountMinor: amountMinorSchema.nullable(),
  categoryId: optionalId,
};

/** The type check fails when a table gains a column that its wire schema lacks. */
type RowSchemas = {
  [Name in SyncTableName]: z.ZodObject<
    Record<Exclude<keyof Row<Name> & string, 'id' | 'userId' | 'version'>, z.ZodType>
  >;
};

/** The wire form of each synced table. */
export const ROW_SCHEMAS = {
  settings: z
    .object({
      locale: z.enum(LOCALES),
      mainCurrency: currencySchema,
      timeZone: timeZoneSchema,
      defaultAccountId: optionalId,
      shareHealthWithAI: z.boolean(),
      shareLocationWithAI: z.boolean(),
      onboardedAt: instantSchema.nullable(),
    })
    .meta({ id: 'SettingsRow' }),
  accounts: z
    .object({
      name: requiredText,
      kind: z.enum(ACCOUNT_KINDS),
      currency: currencySchema,
      openingBalanceMinor: z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR),
      archived: z.boolean(),
    })
    .meta({ id: 'AccountRow' }),
  categories: z
    .object({
      name: requiredText,
      type: z.enum(CATEGORY_TYPES),
      parentId: optionalId,
      icon: optionalText,
      hue: optionalText,
    })
    .meta({ id: 'CategoryRow' }),
  transactions: z
    .object({
      ...paymentFields,
      accountAmountMinor: amountMinorSchema,
      rate: rateSchema.nullable(),
      date: dateSchema,
      note: optionalText,
      source: z.enum(TRANSACTION_SOURCES),
      recurringId: optionalId,
      entryId: optionalId,
      sourceMessageId: optionalId,
      createdAt: instantSchema,
    })
    .meta({ id: 'TransactionRow' }),
  budgets: z
    .object({
      amountMinor: amountMinorSchema.nullable(),
      currency: currencySchema,
      effectiveMonth: monthSchema,
      categoryId: optionalId,
      createdAt: instantSchema,
    })
    .meta({ id: 'BudgetRow' }),
  recurringPayments: z
    .object({
      ...paymentFields,
      name: requiredText,
      interval: z.enum(RECURRING_INTERVALS),
      nextDate: dateSchema,
      anchorDay: z.int().min(1).max(31),
      active: z.boolean(),
    })
    .meta({ id: 'RecurringPaymentRow' }),
  categoryRules: z
    .object({ pattern: requiredText, categoryId: idSchema, hitCount: z.int32().positive() })
    .meta({ id: 'CategoryRuleRow' }),
  customRates: z
    .object({ currency: currencySchema, date: dateSchema, perEur: rateSchema })
    .meta({ id: 'CustomRateRow' }),
  entries: z
    .object({
      kind: z.enum(ENTRY_KINDS),
      title: requiredText,
      occurredAt: instantSchema,
      date: dateSchema,
      quantity: optionalQuantity,
      unit: z.enum(ENTRY_UNITS).nullable(),
      durationMinutes: optionalQuantity,
      activityKey: z.enum(ACTIVITY_KEYS).nullable(),
      personIds: z.array(idSchema).max(100),
      placeId: optionalId,
      sourceMessageId: optionalId,
    })
    .meta({ id: 'EntryRow' }),
  people: z.object({ name: requiredText, remindersMuted: z.boolean() }).meta({ id: 'PersonRow' }),
  places: z
    .object({
      label: requiredText,
      lat: z.number().min(-90).max(90).nullable(),
      lng: z.number().min(-180).max(180).nullable(),
    })
    .meta({ id: 'PlaceRow' }),
  goals: z
    .object({
      title: requiredText,
      metric: z.enum(GOAL_METRICS),
      target: z.number().nonnegative().max(MAX_AMOUNT_MINOR),
      currency: currencySchema.nullable(),
      period: z.enum(GOAL_PERIODS),
      direction: z.enum(GOAL_DIRECTIONS),
      activityKey: z.enum(ACTIVITY_KEYS).nullable(),
      entryKind: z.enum(ENTRY_KINDS).nullable(),
      categoryId: optionalId,
      createdAt: instantSchema,
    })
    .meta({ id: 'GoalRow' }),
  habitReminders: z
    .object({
      title: requiredText,
      time: z.iso.time({ precision: -1 }),
      weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
      active: z.boolean(),
    })
    .meta({ id: 'HabitReminderRow' }),
  healthSamples: z
    .object({
      date: dateSchema,
      steps: optionalCount,
      sleepMinutes: optionalCount,
      restingHr: optionalCount,
      activeKcal: optionalCount,
    })
    .meta({ id: 'HealthSampleRow' }),
  memoryNotes: z
    .object({
      group: z.enum(MEMORY_GROUPS),
      text: z.string(),
      sourceMessageId: optionalId,
      updatedAt: instantSchema,
    })
    .meta({ id: 'MemoryNoteRow' }),
  messages: z
    .object({
      role: z.enum(['user', 'assistant']),
      text: z.string(),
      replyToId: optionalId,
      recordIds: z.array(idSchema),
      details: replyDetailsSchema.nullable(),
      createdAt: instantSchema,
    })
    .meta({ id: 'MessageRow' }),
} satisfies RowSchemas;
