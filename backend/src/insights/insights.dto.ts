import { z } from 'zod';
import { dateSchema } from '../common/field-schemas.js';
import { categoryTotalSchema, rankedItemSchema } from '../reports/reports.dto.js';

const periodSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

const tipTargetSchema = z
  .discriminatedUnion('screen', [
    z.object({
      screen: z.enum(['chat', 'timeline', 'budget', 'recurring', 'stats', 'goals', 'memory']),
    }),
    z.object({ screen: z.literal('goal'), goalId: z.string() }),
    z.object({ screen: z.literal('person'), personId: z.string() }),
  ])
  .meta({ id: 'TipTarget' });

const tipSchema = z
  .object({ kind: z.string(), text: z.string(), target: tipTargetSchema })
  .meta({ id: 'Tip' });
export type Tip = z.infer<typeof tipSchema>;

const discoverySchema = z
  .object({
    kind: z.enum([
      'moodByExercise',
      'moodByCompany',
      'moodByCompanion',
      'moodBySleep',
      'spendingByExercise',
      'spendingByCompanion',
      'spendingByWeekday',
      'spendingByMood',
      'recordDistance',
      'recordActiveMinutes',
      'recordLowSpending',
      'costPerGymVisit',
      'costPerMeetup',
      'costPerPlaceVisit',
      'noPattern',
      'insufficientData',
    ]),
    text: z.string(),
    /** The sample that `text` rests on, or what to log when there is no finding. */
    evidence: z.string(),
    /** The two values that `text` compares, or none. */
    bars: z.array(z.object({ label: z.string(), value: z.number(), valueLabel: z.string() })),
  })
  .meta({ id: 'Discovery' });
export type Discovery = z.infer<typeof discoverySchema>;

const weekFiguresSchema = z
  .object({
    spentMinor: z.int(),
    /** The expenses that `spentMinor` leaves out because their currency has no rate. */
    unconvertedCount: z.int(),
    entryCount: z.int(),
    activityCount: z.int(),
    activeMinutes: z.number(),
    distanceKm: z.number(),
    peopleCount: z.int(),
    goodMoodDayCount: z.int(),
  })
  .meta({ id: 'WeekFigures' });
export type WeekFigures = z.infer<typeof weekFiguresSchema>;

const weekDetailsSchema = z
  .object({
    categories: z.array(categoryTotalSchema.extend({ previousAmountMinor: z.int() })),
    people: z.array(rankedItemSchema),
    moreDiscoveries: z.array(discoverySchema),
  })
  .meta({ id: 'WeekDetails' });

export const weeklySummarySchema = z
  .object({
    period: periodSchema,
    isInProgress: z.boolean(),
    currency: z.string(),
    /** Up to today while the week is in progress. */
    figures: weekFiguresSchema,
    /** The same weekdays of the week before. */
    previousFigures: weekFiguresSchema,
    spendingByDay: z.array(z.object({ date: z.iso.date(), amountMinor: z.int() })),
    discovery: discoverySchema,
    /** Null for a free user. */
    details: weekDetailsSchema.nullable(),
  })
  .meta({ id: 'WeeklySummary' });
export type WeeklySummary = z.infer<typeof weeklySummarySchema>;

const weekPreviewSchema = z
  .object({
    period: periodSchema,
    currency: z.string(),
    spentMinor: z.int(),
    distanceKm: z.number(),
    entryCount: z.int(),
  })
  .meta({ id: 'WeekPreview' });
export type WeekPreview = z.infer<typeof weekPreviewSchema>;

export const weekPageQuerySchema = z.object({ before: dateSchema });
export type WeekPageQuery = z.infer<typeof weekPageQuerySchema>;

export const weekPageSchema = z
  .object({
    /** The weeks that have records, the newest first. */
    weeks: z.array(weekPreviewSchema),
    /** The `before` of the next page, or null on the last page. */
    nextBefore: z.iso.date().nullable(),
  })
  .meta({ id: 'WeekPage' });
export type WeekPage = z.infer<typeof weekPageSchema>;

export const insightsSchema = z
  .object({
    today: z.iso.date(),
    tip: tipSchema,
    /** Last week, or the week in progress when last week is empty. Null before the first record. */
    summary: weeklySummarySchema.nullable(),
    /** The week in progress, when it has records and `summary` is last week. */
    currentWeek: weekPreviewSchema.nullable(),
    /** The newest weeks before `summary`. Null for a free user. */
    earlierWeeks: z.array(weekPreviewSchema).nullable(),
    /** Last month, or this month when last month is empty. */
    reportMonth: z.string(),
  })
  .meta({ id: 'Insights' });
export type Insights = z.infer<typeof insightsSchema>;
