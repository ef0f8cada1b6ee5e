import { Injectable } from '@nestjs/common';
import { eq, or } from 'drizzle-orm';
import type { UserAccount } from '../account/account.dto.js';
import { AccountService } from '../account/account.service.js';
import { ApiError, createAccountDeletedError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { users } from '../database/schema/users.js';
import { grantReferralReward } from './referral-reward.js';
import { getReferralStatus } from './referral-status.js';

@Injectable()
export class ReferralsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly accountService: AccountService,
  ) {}

  async redeemCode(userId: string, code: string): Promise<UserAccount> {
    await this.database.transaction((transaction) => this.linkInviter(transaction, userId, code));
    return this.accountService.getAccount(userId);
  }

  private async linkInviter(transaction: Database, userId: string, code: string): Promise<void> {
    const now = this.clock.now();
    // The lock orders this against a first entry and a second redemption, so one reward is granted.
    const lockedUsers = await transaction
      .select()
      .from(users)
      .where(or(eq(users.id, userId), eq(users.referralCode, code)))
      .orderBy(users.id)
      .for('no key update');
    const invitee = lockedUsers.find(({ id }) => id === userId);
    const inviter = lockedUsers.find(({ referralCode }) => referralCode === code);

    if (!invitee) {
      throw createAccountDeletedError();
    }
    if (invitee.hasRedeemedReferral) {
      throw new ApiError('referral_already_redeemed', 'The user has already redeemed a code');
    }
    if (getReferralStatus(invitee, now) === 'closed') {
      throw new ApiError('referral_window_closed', 'The redemption period after sign-up has ended');
    }
    if (!inviter) {
      throw new ApiError('referral_code_unknown', 'No user has this code');
    }
    if (inviter.id === userId) {
      throw new ApiError('referral_code_own', "The code is the user's own");
    }

    await transaction
      .update(users)
      .set({ referredBy: inviter.id, hasRedeemedReferral: true })
      .where(eq(users.id, userId));
    if (invitee.firstEntryAt !== null) {
      await grantReferralReward(transaction, { inviteeId: userId, inviterId: inviter.id }, now);
    }
  }
}
