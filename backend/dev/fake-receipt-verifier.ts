import type { Clock } from '../src/common/clock.js';
import { addMilliseconds, DAY_MS } from '../src/common/durations.js';
import { ReceiptVerifier, type VerifiedPurchase } from '../src/subscriptions/receipt-verifier.js';

const RECEIPT_PATTERN = /^dev\.(monthly|yearly)\.[0-9a-fA-F-]{36}$/;

/** Accepts `dev.<monthly|yearly>.<uuid>`. A period starts when this process first sees its receipt. */
export class FakeReceiptVerifier extends ReceiptVerifier {
  readonly isAvailable = true;
  private readonly purchases = new Map<string, VerifiedPurchase>();

  constructor(private readonly clock: Clock) {
    super();
  }

  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    const plan = RECEIPT_PATTERN.exec(receipt)?.[1];
    if (plan !== undefined && !this.purchases.has(receipt)) {
      const expiresAt = addMilliseconds(this.clock.now(), (plan === 'yearly' ? 365 : 30) * DAY_MS);
      this.purchases.set(receipt, { purchaseId: receipt, expiresAt });
    }
    return Promise.resolve(this.purchases.get(receipt) ?? null);
  }
}
