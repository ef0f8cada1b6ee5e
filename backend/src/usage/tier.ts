import type { Tier } from '../common/enums.js';

export function getTier(proUntil: Date | null, now: Date): Tier {
  return proUntil !== null && proUntil > now ? 'pro' : 'free';
}
