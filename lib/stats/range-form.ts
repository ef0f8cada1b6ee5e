import { z } from 'zod';
import { addMonths, type DateRange } from '@/lib/dates/calendar';
import { i18n } from '@/lib/i18n/i18n';

/** Bounds the number of bars, which is one a year for the longest ranges. */
const MAX_YEAR_COUNT = 50;

export function createRangeSchema(): z.ZodType<DateRange, DateRange> {
  return z
    .object({ from: z.string(), to: z.string() })
    .refine(({ from, to }) => from <= to, {
      path: ['to'],
      message: i18n.t('range.reversed', { ns: 'stats' }),
    })
    .refine(({ from, to }) => from > addMonths(to, -12 * MAX_YEAR_COUNT), {
      path: ['from'],
      message: i18n.t('range.tooLong', { ns: 'stats', years: MAX_YEAR_COUNT }),
    });
}
