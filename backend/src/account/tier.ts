import { sql, type SQL } from 'drizzle-orm';
import type { Tier } from '../common/enums.js';
import { users } from '../database/schema/users.js';

export function getTier(proUntil: Date | null, now: Date): Tier {
  return proUntil !== null && proUntil > now ? 'pro' : 'free';
}

/** The new `users.pro_until`. Days are 24 hours, whatever the connection's time zone. */
export function addProDays(dayCount: number, now: Date): SQL {
  return sql`greatest(${users.proUntil}, ${now}::timestamptz) + ${dayCount} * interval '24 hours'`;
}
