import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ACTIVITY_KEYS,
  ENTRY_KINDS,
  ENTRY_UNITS,
  GOAL_DIRECTIONS,
  GOAL_METRICS,
  GOAL_PERIODS,
} from '../../common/enums.js';
import { syncedColumns } from './synced-columns.js';

export const entries = pgTable(
  'entries',
  {
    ...syncedColumns,
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    title: text().notNull(),
    occurredAt: timestamp({ withTimezone: true }).notNull(),
    /** The local date at the time of logging, so that travel moves no entry to another day. */
    date: date().notNull(),
    /** In `unit`, or a score from 1 to 5 for a mood. */
    quantity: doublePrecision(),
    unit: text({ enum: ENTRY_UNITS }),
    /** The duration of an entry whose `quantity` is a distance. */
    durationMinutes: doublePrecision(),
    activityKey: text({ enum: ACTIVITY_KEYS }),
    personIds: uuid().array().notNull().default([]),
    placeId: uuid().references(() => places.id),
    sourceMessageId: uuid(),
  },
  (table) => [
    index().on(table.userId, table.version),
    index().on(table.userId, table.date),
    index().on(table.placeId),
    index().using('gin', table.personIds),
  ],
);

export const people = pgTable(
  'people',
  {
    ...syncedColumns,
    name: text().notNull(),
    remindersMuted: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId, table.version)],
);

export const places = pgTable(
  'places',
  {
    ...syncedColumns,
    label: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [index().on(table.userId, table.version)],
);

/** A goal counts one of `activityKey`, `entryKind` and `categoryId`. An amount goal with none counts all spending. */
export const goals = pgTable(
  'goals',
  {
    ...syncedColumns,
    title: text().notNull(),
    metric: text({ enum: GOAL_METRICS }).notNull(),
    /** A count, kilometres, minutes, or minor units of `currency`, according to `metric`. */
    target: doublePrecision().notNull(),
    currency: text(),
    period: text({ enum: GOAL_PERIODS }).notNull(),
    direction: text({ enum: GOAL_DIRECTIONS }).notNull().default('at_least'),
    activityKey: text({ enum: ACTIVITY_KEYS }),
    entryKind: text({ enum: ENTRY_KINDS }),
    categoryId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId, table.version)],
);

export const habitReminders = pgTable(
  'habit_reminders',
  {
    ...syncedColumns,
    title: text().notNull(),
    /** Local `HH:mm`. */
    time: text().notNull(),
    /** Monday is 1 and Sunday is 7. */
    weekdays: smallint().array().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [index().on(table.userId, table.version)],
);

export const healthSamples = pgTable(
  'health_samples',
  {
    ...syncedColumns,
    date: date().notNull(),
    steps: integer(),
    sleepMinutes: integer(),
    restingHr: integer(),
    activeKcal: integer(),
  },
  (table) => [index().on(table.userId, table.version), index().on(table.userId, table.date)],
);
