import { asc } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/lib/database/local-database';
import { habitReminders, type HabitReminder } from '@/lib/database/schema';
import { formatDate } from '@/lib/dates/format-date';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { translateErrorCode } from '@/lib/i18n/translate-error';
import { listMemoryNotes } from '@/lib/memory/memory-notes';
import { capitalize } from '@/lib/text/capitalize';
import { normalizeText } from '@/lib/text/normalize-text';

export const MAX_HABIT_TITLE_LENGTH = 80;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MAX_SUGGESTION_COUNT = 4;

export type HabitFields = Omit<HabitReminder, 'id'>;

export function listHabitReminders(database: Database): Promise<HabitReminder[]> {
  return database
    .select()
    .from(habitReminders)
    .orderBy(asc(habitReminders.time), asc(habitReminders.id));
}

/** Returns the remembered habits that have no reminder yet. */
export async function listHabitSuggestions(database: Database): Promise<string[]> {
  const titles = (await listHabitReminders(database)).map(({ title }) => normalizeText(title));
  return (await listMemoryNotes(database))
    .filter(({ group }) => group === 'habit')
    .map(({ text }) => text)
    .filter(
      (text) => text.length <= MAX_HABIT_TITLE_LENGTH && !titles.includes(normalizeText(text)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function createHabitSchema(): z.ZodType<HabitFields, HabitFields> {
  return z.object({
    title: z.string().trim().min(1, translateErrorCode('name_required')),
    time: z.string(),
    weekdays: z.array(z.number()).min(1, i18n.t('reminders:form.weekdayRequired')),
    active: z.boolean(),
  });
}

export function formatWeekday(
  weekday: number,
  locale: Locale,
  style: 'weekday' | 'shortWeekday',
): string {
  // 1 January 2024 is a Monday.
  return capitalize(formatDate(`2024-01-0${weekday}`, locale, style), locale);
}

export function formatWeekdays(weekdays: readonly number[], locale: Locale): string {
  const sortedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  switch (sortedWeekdays.join('')) {
    case '1234567':
      return i18n.t('reminders:days.everyDay');
    case '12345':
      return i18n.t('reminders:days.weekdays');
    case '67':
      return i18n.t('reminders:days.weekends');
    default:
      return sortedWeekdays.map((day) => formatWeekday(day, locale, 'shortWeekday')).join(', ');
  }
}
