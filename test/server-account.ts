import type { ServerAccount } from '@/hooks/use-server-account';

/** The response of `GET /account` for a free user who has used nothing today. */
export function createServerAccount(overrides: Partial<ServerAccount> = {}) {
  return {
    id: 'user-1',
    email: 'alex@example.com',
    tier: 'free',
    proUntil: null,
    usage: {
      questionCount: 0,
      questionLimit: 10,
      importCount: 0,
      importLimit: 20,
      resetsAt: '2100-01-01T00:00:00Z',
    },
    referral: {
      code: 'K7M4QX2P',
      status: 'eligible',
      redeemableUntil: '2100-01-01T00:00:00Z',
      invitedCount: 0,
      rewardedCount: 0,
    },
    features: { transcription: true, billing: true },
    ...overrides,
  };
}
