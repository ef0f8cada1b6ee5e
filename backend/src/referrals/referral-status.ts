import { count, eq } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../common/durations.js';
import type { Database } from '../database/database.js';
import { users } from '../database/schema/users.js';
import type { Referral } from './referrals.dto.js';

const REDEMPTION_WINDOW_MS = 7 * DAY_MS;

type User = typeof users.$inferSelect;

function getRedemptionDeadline(user: User): Date {
  return addMilliseconds(user.createdAt, REDEMPTION_WINDOW_MS);
}

export function getReferralStatus(user: User, now: Date): Referral['status'] {
  if (user.hasRedeemedReferral) {
    return user.firstEntryAt === null ? 'pending' : 'rewarded';
  }
  return now <= getRedemptionDeadline(user) ? 'eligible' : 'closed';
}

export async function getReferral(database: Database, user: User, now: Date): Promise<Referral> {
  const [counts] = await database
    .select({ invitedCount: count(), rewardedCount: count(users.firstEntryAt) })
    .from(users)
    .where(eq(users.referredBy, user.id));
  return {
    code: user.referralCode,
    status: getReferralStatus(user, now),
    redeemableUntil: getRedemptionDeadline(user).toISOString(),
    invitedCount: counts?.invitedCount ?? 0,
    rewardedCount: counts?.rewardedCount ?? 0,
  };
}
