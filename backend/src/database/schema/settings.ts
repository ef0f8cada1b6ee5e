import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { LOCALES } from '../../common/enums.js';
import { syncedColumns } from './synced-columns.js';

/** One row a user, created at sign-up. Its id is the user's id. */
export const settings = pgTable(
  'settings',
  {
    ...syncedColumns,
    locale: text({ enum: LOCALES }).notNull().default('en'),
    mainCurrency: text().notNull().default('USD'),
    timeZone: text().notNull().default('UTC'),
    defaultAccountId: uuid(),
    shareHealthWithAI: boolean('share_health_with_ai').notNull().default(false),
    shareLocationWithAI: boolean('share_location_with_ai').notNull().default(false),
    onboardedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.userId, table.version)],
);
