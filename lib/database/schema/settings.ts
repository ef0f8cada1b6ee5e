import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LOCALES } from '../../i18n/languages';

/** One row, whose id is the user's id. */
export const settings = sqliteTable('settings', {
  id: text().primaryKey(),
  locale: text({ enum: LOCALES }).notNull(),
  mainCurrency: text().notNull(),
  timeZone: text().notNull(),
  defaultAccountId: text(),
  shareHealthWithAI: integer('share_health_with_ai', { mode: 'boolean' }).notNull().default(false),
  shareLocationWithAI: integer('share_location_with_ai', { mode: 'boolean' })
    .notNull()
    .default(false),
  onboardedAt: text(),
});

export type Settings = typeof settings.$inferSelect;
