import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { UserAccount } from '../account/account.dto.js';
import { AccountService } from '../account/account.service.js';
import { extendPro } from '../account/tier.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { subscriptions } from '../database/schema/subscriptions.js';
import { ReceiptVerifier, type VerifiedPurchase } from './receipt-verifier.js';

@Injectable()
export class SubscriptionsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly receiptVerifier: ReceiptVerifier,
    private readonly accountService: AccountService,
  ) {}

  async verifyReceipt(userId: string, receipt: string): Promise<UserAccount> {
    const purchase = await this.receiptVerifier.verifyReceipt(receipt);
    if (!purchase) {
      throw new ApiError('invalid_receipt', 'The store does not recognise the receipt');
    }
    await this.database.transaction((transaction) =>
      this.creditPurchase(transaction, userId, purchase),
    );
    return this.accountService.getAccount(userId);
  }

  /** Adds only the time that was not credited before, so a restore adds none and referral days stay. */
  private async creditPurchase(
    transaction: Database,
    userId: string,
    { purchaseId, expiresAt }: VerifiedPurchase,
  ): Promise<void> {
    const now = this.clock.now();
    const isPurchase = eq(subscriptions.purchaseId, purchaseId);
    await transaction
      .insert(subscriptions)
      .values({ purchaseId, userId, expiresAt: now })
      .onConflictDoNothing();
    const [stored] = await transaction.select().from(subscriptions).where(isPurchase).for('update');
    if (stored?.userId !== userId) {
      throw new ApiError('receipt_already_used', 'The purchase belongs to another user');
    }

    const uncreditedMs = expiresAt.getTime() - Math.max(stored.expiresAt.getTime(), now.getTime());
    if (uncreditedMs > 0) {
      await transaction.update(subscriptions).set({ expiresAt }).where(isPurchase);
      await extendPro(transaction, [userId], { durationMs: uncreditedMs, now });
    }
  }
}
