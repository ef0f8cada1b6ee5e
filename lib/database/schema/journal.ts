import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  ACTIVITY_KEYS,
  ENTRY_KINDS,
  ENTRY_UNITS,
  GOAL_DIRECTIONS,
  GOAL_METRICS,
  GOAL_PERIODS,
} from '../enums';

/** A query must repeat this literally to use the partial index. */
export const HAS_PEOPLE = sql`person_ids <> '[]'`;

export const entries = sqliteTable(
  'entries',
  {
    id: text().primaryKey(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    title: text().notNull(),
    occurredAt: text().notNull(),
    /** The local date at the time of logging, so that travel moves no entry to another day. */
    date: text().notNull(),
    /** In `unit`, or a score from 1 to 5 for a mood. */
    quantity: real(),
    unit: text({ enum: ENTRY_UNITS }),
    /** The duration of an entry whose `quantity` is a distance. */
    durationMinutes: real(),
    activityKey: text({ enum: ACTIVITY_KEYS }),
    personIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    placeId: text(),
    sourceMessageId: text(),
    /** The normalised `title`. It stays on the phone. */
    searchText: text(),
  },
  (table) => [
    // The last three columns let a search skip rows without reading the table.
    index('entries_by_date').on(
      table.date,
      table.occurredAt,
      table.id,
      table.searchText,
      table.placeId,
      table.personIds,
    ),
    index('entries_by_people').on(table.personIds, table.date).where(HAS_PEOPLE),
    index('entries_by_kind').on(table.kind, table.date, table.occurredAt),
  ],
);

export const people = sqliteTable('people', {
  id: text().primaryKey(),
  name: text().notNull(),
  remindersMuted: integer({ mode: 'boolean' }).notNull().default(false),
});

export const places = sqliteTable('places', {
  id: text().primaryKey(),
  label: text().notNull(),
  lat: real(),
  lng: real(),
});

/** A goal counts one of `activityKey`, `entryKind` and `categoryId`. An amount goal with none counts all spending. */
export const goals = sqliteTable('goals', {
  id: text().primaryKey(),
  title: text().notNull(),
  metric: text({ enum: GOAL_METRICS }).notNull(),
  /** A count, kilometres, minutes, or minor units of `currency`, according to `metric`. */
  target: real().notNull(),
  currency: text(),
  period: text({ enum: GOAL_PERIODS }).notNull(),
  direction: text({ enum: GOAL_DIRECTIONS }).notNull().default('at_least'),
  activityKey: text({ enum: ACTIVITY_KEYS }),
  entryKind: text({ enum: ENTRY_KINDS }),
  categoryId: text(),
  createdAt: text().notNull(),
});

export const habitReminders = sqliteTable('habit_reminders', {
  id: text().primaryKey(),
  title: text().notNull(),
  /** Local `HH:mm`. */
  time: text().notNull(),
  /** Monday is 1 and Sunday is 7. */
  weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
  active: integer({ mode: 'boolean' }).notNull().default(true),
});

export const healthSamples = sqliteTable('health_samples', {
  id: text().primaryKey(),
  date: text().notNull(),
  steps: integer(),
  sleepMinutes: integer(),
  restingHr: integer(),
  activeKcal: integer(),
});

export type Entry = typeof entries.$inferSelect;
export type Person = typeof people.$inferSelect;
export type Place = typeof places.$inferSelect;
export type Goal = typeof goals.$inferSelect;
export type HabitReminder = typeof habitReminders.$inferSelect;
export type HealthSample = typeof healthSamples.$inferSelect;
