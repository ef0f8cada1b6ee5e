import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { SmtpSink } from '../../dev/smtp-sink.js';
import { HOUR_MS, MINUTE_MS } from '../../src/common/durations.js';
import { sessions, signInCodes } from '../../src/database/schema/auth.js';
import { createTestApplication } from '../support/test-application.js';

const smtpSink = new SmtpSink();
const application = await createTestApplication({
  environment: { SMTP_URL: await smtpSink.start() },
});
const { api, clock, database } = application;
let email: string;

async function requestCode(locale = 'en'): Promise<string> {
  await api.post('/auth/code').send({ email, locale }).expect(204);
  return smtpSink.findLastMail(email)?.code ?? '';
}

function verifyCode(code: string): Promise<Response> {
  return api.post('/auth/verify').send({ email, code });
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

beforeEach(() => {
  email = `${randomUUID()}@deftera.test`;
});
afterAll(async () => {
  await application.close();
  await smtpSink.stop();
});

describe('POST /auth/code', () => {
  it('writes the mail in the requested language', async () => {
    const code = await requestCode('tr');

    expect(smtpSink.findLastMail(email)?.subject).toBe(`Deftera kodun: ${code}`);
  });

  it('stores the code only as a hash', async () => {
    const code = await requestCode();

    expect(JSON.stringify(await database.select().from(signInCodes))).not.toContain(`"${code}"`);
  });

  it('refuses a second code during the cooldown', async () => {
    await requestCode();

    const response = await api.post('/auth/code').send({ email });

    expect(response.body.code).toBe('resend_cooldown');
  });

  it('sends a client at most ten unused codes an hour', async () => {
    for (let count = 0; count < 10; count += 1) {
      await requestCode();
      clock.advance(MINUTE_MS);
    }

    expect((await api.post('/auth/code').send({ email })).body.code).toBe('sign_in_locked');
    clock.advance(HOUR_MS);
    await api.post('/auth/code').send({ email }).expect(204);
  });

  it('refuses a malformed email', async () => {
    const response = await api.post('/auth/code').send({ email: 'sam@' });

    expect(response.body.code).toBe('invalid_request');
  });
});

describe('POST /auth/verify', () => {
  it('returns a token for a new free account', async () => {
    const { body } = await verifyCode(await requestCode());

    const response = await api.get('/account').set('Authorization', `Bearer ${body.token}`);

    expect(response.body).toMatchObject({ id: body.user.id, email, tier: 'free' });
  });

  it('gives a new user the language of the code request', async () => {
    const { body } = await verifyCode(await requestCode('fr'));

    const response = await api.get('/sync').set('Authorization', `Bearer ${body.token}`);

    expect(response.body.changes).toMatchObject([
      { table: 'settings', fields: { locale: 'fr', onboardedAt: null } },
    ]);
  });

  it('finds the same account whatever the case and spacing of the email', async () => {
    const first = await verifyCode(await requestCode());
    const code = await requestCode();

    const second = await api.post('/auth/verify').send({ email: ` ${email.toUpperCase()} `, code });

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('stores the token only as a hash', async () => {
    const { body } = await verifyCode(await requestCode());

    expect(JSON.stringify(await database.select().from(sessions))).not.toContain(body.token);
  });

  it('refuses a wrong code', async () => {
    const response = await verifyCode(getWrongCode(await requestCode()));

    expect(response.body.code).toBe('invalid_code');
  });

  it('refuses a code after ten minutes', async () => {
    const code = await requestCode();
    clock.advance(10 * MINUTE_MS);

    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  it('refuses the right code after five wrong ones', async () => {
    const code = await requestCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(getWrongCode(code))));

    expect((await verifyCode(code)).body.code).toBe('too_many_attempts');
  });

  it('allows new attempts with a new code', async () => {
    const wrongCode = getWrongCode(await requestCode());
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(wrongCode)));
    clock.advance(MINUTE_MS);

    expect((await verifyCode(await requestCode())).status).toBe(200);
  });

  it('accepts a code once when two requests race', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });
});
