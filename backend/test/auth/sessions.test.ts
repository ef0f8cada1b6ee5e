import type { NestExpressApplication } from '@nestjs/platform-express';
import { afterAll, describe, expect, it } from 'vitest';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { DAY_MS } from '../../src/common/durations.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser } from '../support/test-user.js';

const application = await createTestApplication();

function listRoutes(): { method: string; path: string }[] {
  const { router } = (application.nest as NestExpressApplication).getHttpAdapter().getInstance();
  return router.stack.flatMap(({ route }) =>
    route
      ? route.stack.map(({ method }) => ({ method: method.toUpperCase(), path: route.path }))
      : [],
  );
}

afterAll(() => application.close());

describe('the routes', () => {
  it('all need a token, except sign-in and health', async () => {
    const openPaths: string[] = [];

    for (const { method, path } of listRoutes()) {
      const response = await fetch(application.url + path, { method });
      if (response.status !== 401) {
        openPaths.push(path);
      }
    }

    expect(openPaths.toSorted()).toEqual(['/auth/code', '/auth/verify', '/health']);
  });
});

describe('a token', () => {
  it('is refused when unknown', async () => {
    const response = await application.api.get('/account').set('Authorization', 'Bearer unknown');

    expect(response.body.code).toBe('unauthorized');
  });

  it('is revoked by signing out', async () => {
    const user = await createTestUser(application);

    await user.api.post('/auth/sign-out').expect(204);

    expect((await user.api.get('/account')).body.code).toBe('unauthorized');
  });

  it('survives the sign-out of another device', async () => {
    const user = await createTestUser(application);
    const otherToken = await application.nest.get(SessionsService).createSession(user.id);

    await application.api
      .post('/auth/sign-out')
      .set('Authorization', `Bearer ${otherToken}`)
      .expect(204);

    expect((await user.api.get('/account')).status).toBe(200);
  });

  it('expires after a year without use', async () => {
    const user = await createTestUser(application);

    application.clock.advance(366 * DAY_MS);

    expect((await user.api.get('/account')).body.code).toBe('unauthorized');
  });

  it('is renewed by use', async () => {
    const user = await createTestUser(application);
    application.clock.advance(300 * DAY_MS);
    await user.api.get('/account');

    application.clock.advance(300 * DAY_MS);

    expect((await user.api.get('/account')).status).toBe(200);
  });
});
