import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import type { AuthenticatedUser } from '../../src/auth/authenticated-user.js';
import { findOrCreateUser } from '../../src/auth/find-or-create-user.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { users } from '../../src/database/schema/users.js';
import { RecordWriter } from '../../src/sync/record-writer.js';
import type { TestApplication } from './test-application.js';

export interface TestUser extends AuthenticatedUser {
  application: TestApplication;
  email: string;
  token: string;
  defaultAccountId: string;
  /** Sends requests with this user's token. */
  api: supertest.Agent;
}

export type TestUserOptions = Partial<Omit<AuthenticatedUser, 'id' | 'defaultAccountId'>>;

/** Creates a signed-in, onboarded user with an empty bank account in the main currency. */
export async function createTestUser(
  application: TestApplication,
  { tier = 'free', locale = 'en', mainCurrency = 'USD', ...otherSettings }: TestUserOptions = {},
): Promise<TestUser> {
  const { nest, database, clock, url } = application;
  const email = `${randomUUID()}@deftera.test`;
  const id = await findOrCreateUser(database, { email, locale, now: clock.now() });
  if (tier === 'pro') {
    await database
      .update(users)
      .set({ proUntil: new Date('2100-01-01') })
      .where(eq(users.id, id));
  }

  const defaultAccountId = randomUUID();
  await nest.get(RecordWriter).write(id, async (batch) => {
    await batch.insert('accounts', {
      id: defaultAccountId,
      name: 'Main',
      kind: 'bank',
      currency: mainCurrency,
    });
    await batch.update('settings', id, {
      ...otherSettings,
      mainCurrency,
      defaultAccountId,
      onboardedAt: clock.now(),
    });
  });

  const sessions = nest.get(SessionsService);
  const token = await sessions.createSession(id);
  return {
    ...(await sessions.authenticateToken(token)),
    application,
    email,
    token,
    defaultAccountId,
    api: supertest.agent(url).auth(token, { type: 'bearer' }),
  };
}
