import { z } from 'zod';
import { textSchema } from '../common/field-schemas.js';

export const referralSchema = z
  .object({
    code: z.string(),
    status: z.enum(['eligible', 'pending', 'rewarded', 'closed']).meta({
      description:
        "The user's own redemption. It is pending until their first entry, and closed if they redeemed no code in time.",
    }),
    redeemableUntil: z.iso.datetime(),
    invitedCount: z.int(),
    rewardedCount: z.int().meta({ description: 'The invited users who made a first entry.' }),
  })
  .meta({ id: 'Referral' });
export type Referral = z.infer<typeof referralSchema>;

export const redeemRequestSchema = z
  .object({ code: textSchema.trim().toUpperCase().max(100) })
  .meta({ id: 'RedeemRequest' });
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;
