import { z } from 'zod';
import { TIERS } from '../common/enums.js';
import { referralSchema } from '../referrals/referrals.dto.js';
import { usageSchema } from '../usage/usage.dto.js';

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    tier: z.enum(TIERS),
    proUntil: z.iso.datetime().nullable(),
    usage: usageSchema,
    referral: referralSchema,
    features: z.object({ transcription: z.boolean(), billing: z.boolean() }),
  })
  .meta({ id: 'UserAccount' });
export type UserAccount = z.infer<typeof accountSchema>;
