import { ApiError } from '../common/api-error.js';

export interface VerifiedPurchase {
  /** The same for every receipt of one subscription, renewals included. */
  purchaseId: string;
  expiresAt: Date;
}

export abstract class ReceiptVerifier {
  abstract readonly isAvailable: boolean;

  /** Returns null for a receipt that the store did not issue. */
  abstract verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** The release server is connected to no store, so no receipt can grant Pro. */
export class UnavailableReceiptVerifier extends ReceiptVerifier {
  readonly isAvailable = false;

  verifyReceipt(): Promise<never> {
    return Promise.reject(new ApiError('billing_unavailable', 'This server verifies no receipts'));
  }
}
