import { afterAll, describe, expect, it } from 'vitest';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser } from '../support/test-user.js';

const application = await createTestApplication({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });

afterAll(() => application.close());

describe('the rate limit', () => {
  it.each(['/auth/code', '/auth/verify', '/messages', '/referrals/redeem'])(
    'applies to %s',
    async (path) => {
      const user = await createTestUser(application);
      await user.api.post(path);

      const response = await user.api.post(path);

      expect(response.body.code).toBe('rate_limited');
    },
  );

  it('counts each signed-in user separately', async () => {
    const firstUser = await createTestUser(application);
    const secondUser = await createTestUser(application);
    await firstUser.api.post('/messages');

    const response = await secondUser.api.post('/messages');

    expect(response.body.code).not.toBe('rate_limited');
  });
});
