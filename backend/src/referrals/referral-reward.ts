import { and, isNull } from 'drizzle-orm';
import { extendPro } from '../account/tier.js';
import { DAY_MS } from '../common/durations.js';
import { isAnyOf, type Database } from '../database/database.js';
import { users } from '../database/schema/users.js';

const REFERRAL_REWARD_MS = 30 * DAY_MS;

/** `inviterId` is null when the inviter has deleted their account. */
export async function grantReferralReward(
  transaction: Database,
  { inviteeId, inviterId }: { inviteeId: string; inviterId: string | null },
  now: Date,
): Promise<void> {
  const userIds = inviterId === null ? [inviteeId] : [inviteeId, inviterId];
  await extendPro(transaction, userIds, { durationMs: REFERRAL_REWARD_MS, now });
}

/** Sets `firstEntryAt` where it is unset, and rewards those of these users who redeemed a code. */
export async function recordFirstEntries(
  transaction: Database,
  userIds: Iterable<string>,
  now: Date,
): Promise<void> {
  const firstTimeUsers = await transaction
    .update(users)
    .set({ firstEntryAt: now })
    .where(and(isAnyOf(users.id, userIds), isNull(users.firstEntryAt)))
    .returning({
      inviteeId: users.id,
      inviterId: users.referredBy,
      hasRedeemedReferral: users.hasRedeemedReferral,
    });
  for (const user of firstTimeUsers.filter(({ hasRedeemedReferral }) => hasRedeemedReferral)) {
    await grantReferralReward(transaction, user, now);
  }
}
