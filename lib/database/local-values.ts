import { eq } from 'drizzle-orm';

import type { Database } from './local-database';
import { localValues } from './schema';

export interface LocalValue<Value> {
  key: string;
  read(database: Database): Promise<Value>;
  write(database: Database, value: Value): Promise<void>;
}

/** Declares a JSON value that stays in this user's file and is never synced. */
export function defineLocalValue<Value>(key: string, defaultValue: Value): LocalValue<Value> {
  return {
    key,
    async read(database) {
      const row = await database.select().from(localValues).where(eq(localValues.key, key)).get();
      return row ? (row.value as Value) : defaultValue;
    },
    async write(database, value) {
      await database
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
    },
  };
}
