import type { Money } from '@/lib/money/money';

export type PlanId = 'monthly' | 'yearly';

export interface Offer {
  planId: PlanId;
  price: Money;
}

/** A subscription that the store has sold. Only the server's check of `receipt` grants Pro. */
export interface Entitlement {
  planId: PlanId;
  receipt: string;
}

/** The app store's own billing. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Resolves to null when the user cancels, and rejects when the payment fails. */
  purchase(planId: PlanId): Promise<Entitlement | null>;
  /** Asks the store again for the subscription, which may prompt for the store account. */
  restore(): Promise<Entitlement | null>;
  /** The subscription that this phone already knows of. It never prompts. */
  currentEntitlement(): Promise<Entitlement | null>;
}

/** For a build that is not connected to a store. */
export const billingWithoutOffers: Billing = {
  getOffers: async () => [],
  purchase: (planId) => Promise.reject(new Error(`plan "${planId}" is not on sale`)),
  restore: async () => null,
  currentEntitlement: async () => null,
};
