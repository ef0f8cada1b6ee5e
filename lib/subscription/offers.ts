import type { Money } from '@/lib/money/money';
import type { Offer } from '@/lib/services/billing';

const MONTH_COUNTS = { monthly: 1, yearly: 12 } as const;

export function getMonthlyPrice({ planId, price }: Offer): Money {
  return { ...price, amountMinor: Math.round(price.amountMinor / MONTH_COUNTS[planId]) };
}

/** Returns the fraction that `offer` saves against paying monthly, or 0. It never rounds up. */
export function getSaving(offer: Offer, offers: readonly Offer[]): number {
  const monthlyOffer = offers.find(({ planId }) => planId === 'monthly');
  if (!monthlyOffer) {
    return 0;
  }
  const fullPriceMinor = monthlyOffer.price.amountMinor * MONTH_COUNTS[offer.planId];
  const savedPercent = Math.floor(
    (100 * (fullPriceMinor - offer.price.amountMinor)) / fullPriceMinor,
  );
  return Math.max(0, savedPercent / 100);
}
