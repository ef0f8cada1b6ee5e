import { sql } from 'drizzle-orm';
import type { Tier } from '../common/enums.js';
import { isAnyOf, type Database } from '../database/database.js';
import { users } from '../database/schema/users.js';

export function getTier(proUntil: Date | null, now: Date): Tier {
  return proUntil !== null && proUntil > now ? 'pro' : 'free';
}

/** Adds `durationMs` to the later of `now` and each user's `proUntil`. */
export async function extendPro(
  database: Database,
  userIds: string[],
  { durationMs, now }: { durationMs: number; now: Date },
): Promise<void> {
  const start = sql`greatest(${users.proUntil}, ${now}::timestamptz)`;
  await database
    .update(users)
    .set({ proUntil: sql`${start} + ${durationMs} * interval '1 millisecond'` })
    .where(isAnyOf(users.id, userIds));
}
