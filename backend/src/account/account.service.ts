import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { createAccountDeletedError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { deletedAccountTokens, sessions, signInCodes } from '../database/schema/auth.js';
import { settings } from '../database/schema/settings.js';
import { users } from '../database/schema/users.js';
import { getReferral } from '../referrals/referral-status.js';
import { ReceiptVerifier } from '../subscriptions/receipt-verifier.js';
import { Transcriber } from '../transcription/transcriber.js';
import { UsageService } from '../usage/usage.service.js';
import type { UserAccount } from './account.dto.js';
import { getTier } from './tier.js';

@Injectable()
export class AccountService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly usageService: UsageService,
    private readonly transcriber: Transcriber,
    private readonly receiptVerifier: ReceiptVerifier,
  ) {}

  async getAccount(userId: string): Promise<UserAccount> {
    const [row] = await this.database
      .select({ user: users, timeZone: settings.timeZone })
      .from(users)
      .innerJoin(settings, eq(settings.id, users.id))
      .where(eq(users.id, userId));
    if (!row) {
      throw createAccountDeletedError();
    }
    const { user, timeZone } = row;
    const now = this.clock.now();
    const tier = getTier(user.proUntil, now);
    return {
      id: user.id,
      email: user.email,
      tier,
      proUntil: user.proUntil?.toISOString() ?? null,
      usage: await this.usageService.getUsage({ id: userId, tier, timeZone }),
      referral: await getReferral(this.database, user, now),
      features: {
        transcription: this.transcriber.isAvailable,
        billing: this.receiptVerifier.isAvailable,
      },
    };
  }

  /** Every table with a user's rows cascades from `users`. */
  async deleteAccount(userId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      // The lock waits for writes in progress and keeps a new session from escaping the copy below.
      const [user] = await transaction
        .select()
        .from(users)
        .where(eq(users.id, userId))
        .for('update');
      if (!user) {
        return;
      }
      await transaction.insert(deletedAccountTokens).select(
        transaction
          .select({
            tokenHash: sessions.tokenHash,
            deletedAt: sql`${this.clock.now()}::timestamptz`.as('deleted_at'),
          })
          .from(sessions)
          .where(eq(sessions.userId, userId)),
      );
      await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
      await transaction.delete(users).where(eq(users.id, userId));
    });
  }
}
