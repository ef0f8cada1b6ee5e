import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { findOrCreateUser } from '../../src/auth/find-or-create-user.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { DAY_MS } from '../../src/common/durations.js';
import { signInAttempts, signInCodes } from '../../src/database/schema/auth.js';
import { subscriptions } from '../../src/database/schema/subscriptions.js';
import { populateSyncTables } from '../support/populate-tables.js';
import { createTestApplication } from '../support/test-application.js';
import { buildDelete, buildExpense, buildUpsert, TestDevice } from '../support/test-device.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createTestApplication();
const { database, clock } = application;
const sessions = application.nest.get(SessionsService);

async function listTables(): Promise<string[]> {
  const { rows } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  return rows.map(({ name }) => name);
}

async function listTablesThatMention({ id, email }: TestUser): Promise<string[]> {
  const names: string[] = [];
  for (const name of await listTables()) {
    const { rows } = await database.execute(sql`
      select from ${sql.identifier(name)} as row
      where strpos(row::text, ${id}) > 0 or strpos(row::text, ${email}) > 0`);
    if (rows.length > 0) {
      names.push(name);
    }
  }
  return names;
}

async function createUserWithData(): Promise<TestUser> {
  const user = await createTestUser(application);
  const now = clock.now();
  await populateSyncTables(user);
  const place = buildUpsert('places', { label: 'Gym' });
  await new TestDevice(user).push(
    place,
    buildDelete('places', place.id),
    buildExpense(user, { amountMinor: 0 }),
  );
  await database
    .insert(signInCodes)
    .values({ email: user.email, codeHash: 'hash', locale: 'en', sentAt: now });
  await database
    .insert(signInAttempts)
    .values({ email: user.email, clientAddress: '127.0.0.1', kind: 'request', attemptedAt: now });
  await database
    .insert(subscriptions)
    .values({ purchaseId: randomUUID(), userId: user.id, expiresAt: now });
  const invitee = await createTestUser(application);
  const { body } = await user.api.get('/account');
  await invitee.api.post('/referrals/redeem').send({ code: body.referral.code }).expect(200);
  return user;
}

afterAll(() => application.close());

describe('DELETE /account', () => {
  it("leaves the user's id and email in no table", async () => {
    const user = await createUserWithData();
    expect(await listTablesThatMention(user)).toContain('tombstones');

    await user.api.delete('/account').expect(204);

    expect(await listTablesThatMention(user)).toEqual([]);
  });

  it('reaches every table that can hold user data', async () => {
    const { rows } = await database.execute<{ name: string }>(sql`
      select conrelid::regclass::text as name from pg_constraint
      where confrelid = 'users'::regclass and confdeltype = 'c'`);

    const tablesWithoutCascade = (await listTables()).filter((name) =>
      rows.every((row) => row.name !== name),
    );

    expect(tablesWithoutCascade).toEqual([
      'deleted_account_tokens',
      'fx_rates',
      'sign_in_attempts',
      'sign_in_codes',
      'users',
    ]);
  });

  it("keeps other users' rows", async () => {
    const user = await createTestUser(application);
    const otherUser = await createUserWithData();
    const tablesBefore = await listTablesThatMention(otherUser);

    await user.api.delete('/account');

    expect(await listTablesThatMention(otherUser)).toEqual(tablesBefore);
  });

  it("tells the user's other devices, even after a new sign-up with the same email", async () => {
    const user = await createTestUser(application);
    const otherToken = await sessions.createSession(user.id);
    await user.api.delete('/account');
    await findOrCreateUser(database, { email: user.email, locale: 'en', now: clock.now() });

    const response = await application.api
      .post('/sync')
      .set('Authorization', `Bearer ${otherToken}`);

    expect(response.body.code).toBe('account_deleted');
  });

  it.each([
    [89, 'account_deleted'],
    [90, 'unauthorized'],
  ])('answers a token after %i days with %s', async (dayCount, code) => {
    const user = await createTestUser(application);
    await user.api.delete('/account');
    clock.advance(dayCount * DAY_MS);

    await sessions.deleteExpiredTokens();

    expect((await user.api.get('/account')).body.code).toBe(code);
  });
});
