import { randomUUID } from 'expo-crypto';

import type { Billing, Entitlement, Offer } from '@/lib/services/billing';

import { createStandInSetting } from './stand-in-setting';

const OFFERS: Offer[] = [
  { planId: 'yearly', price: { amountMinor: 4799, currency: 'USD' } },
  { planId: 'monthly', price: { amountMinor: 599, currency: 'USD' } },
];

export const offerOutcome = createStandInSetting(['available', 'none', 'error']);
export const purchaseOutcome = createStandInSetting(['succeeds', 'cancels', 'fails']);

let entitlement: Entitlement | null = null;

/** Its receipts have the form that the dev server accepts, which then sets the tier and `proUntil`. */
export const fakeBilling: Billing = {
  async getOffers() {
    if (offerOutcome.getValue() === 'error') {
      throw new Error('offerOutcome is "error"');
    }
    return offerOutcome.getValue() === 'available' ? OFFERS : [];
  },
  async purchase(planId) {
    if (purchaseOutcome.getValue() === 'fails') {
      throw new Error('purchaseOutcome is "fails"');
    }
    if (purchaseOutcome.getValue() === 'cancels') {
      return null;
    }
    entitlement = { planId, receipt: `dev.${planId}.${randomUUID()}` };
    return entitlement;
  },
  restore: async () => entitlement,
  currentEntitlement: async () => entitlement,
};
