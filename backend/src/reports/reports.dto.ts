import { z } from 'zod';
import { monthSchema } from '../common/field-schemas.js';

export const monthlyReportQuerySchema = z.object({ month: monthSchema });
export type MonthlyReportQuery = z.infer<typeof monthlyReportQuerySchema>;

export const categoryTotalSchema = z
  .object({ categoryId: z.string(), amountMinor: z.int() })
  .meta({ id: 'CategoryTotal' });
export type CategoryTotal = z.infer<typeof categoryTotalSchema>;

/** A person or a place, with the number of entries that name it. */
export const rankedItemSchema = z
  .object({ id: z.string(), name: z.string(), entryCount: z.int() })
  .meta({ id: 'RankedItem' });
export type RankedItem = z.infer<typeof rankedItemSchema>;

const spendingCardSchema = z
  .object({
    spentMinor: z.int(),
    /** The expenses that `spentMinor` leaves out because their currency has no rate. */
    unconvertedCount: z.int(),
    /** The previous month, over as many days while this month is in progress. */
    previousSpentMinor: z.int(),
    /** `remainingMinor` is negative once the budget is exceeded. */
    budget: z.object({ remainingMinor: z.int(), currency: z.string() }).nullable(),
    topCategories: z.array(categoryTotalSchema),
  })
  .meta({ id: 'SpendingCard' });
export type SpendingCard = z.infer<typeof spendingCardSchema>;

const rankingCardSchema = z
  .object({ itemCount: z.int(), topItems: z.array(rankedItemSchema) })
  .meta({ id: 'RankingCard' });
export type RankingCard = z.infer<typeof rankingCardSchema>;

const activeDaySchema = z
  .object({
    date: z.iso.date(),
    activeMinutes: z.number(),
    distanceKm: z.number(),
    entryCount: z.int(),
  })
  .meta({ id: 'ActiveDay' });

const mostActiveDayCardSchema = z
  .object({
    day: activeDaySchema.nullable(),
    /** Every day with an entry, the most active first. */
    loggedDays: z.array(activeDaySchema),
  })
  .meta({ id: 'MostActiveDayCard' });
export type MostActiveDayCard = z.infer<typeof mostActiveDayCardSchema>;

export const monthlyReportSchema = z
  .object({
    month: z.string(),
    isInProgress: z.boolean(),
    currency: z.string(),
    /** A card that the user's tier does not allow is absent. */
    cards: z.object({
      spending: spendingCardSchema,
      places: rankingCardSchema.optional(),
      mostActiveDay: mostActiveDayCardSchema.optional(),
      people: rankingCardSchema.optional(),
    }),
  })
  .meta({ id: 'MonthlyReport' });
export type MonthlyReport = z.infer<typeof monthlyReportSchema>;
