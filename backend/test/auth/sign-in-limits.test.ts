import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { SmtpSink } from '../../dev/smtp-sink.js';
import { MINUTE_MS } from '../../src/common/durations.js';
import { signInAttempts } from '../../src/database/schema/auth.js';
import { createTestApplication } from '../support/test-application.js';

// These documentation addresses only label the loopback requests, as a reverse proxy would.
const OWNER = '192.0.2.1';
const STRANGER = '192.0.2.2';

const smtpSink = new SmtpSink();
const application = await createTestApplication({
  environment: { SMTP_URL: await smtpSink.start(), TRUST_PROXY: '1' },
});
const { api, clock, database } = application;
let email: string;

function requestCode(clientAddress: string): Promise<Response> {
  clock.advance(MINUTE_MS);
  return api.post('/auth/code').set('X-Forwarded-For', clientAddress).send({ email });
}

function verifyCode(clientAddress: string, code = smtpSink.findLastMail(email)?.code) {
  return api.post('/auth/verify').set('X-Forwarded-For', clientAddress).send({ email, code });
}

async function exhaustCode(clientAddress: string): Promise<void> {
  const wrongCode = smtpSink.findLastMail(email)?.code === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: 5 }, () => verifyCode(clientAddress, wrongCode)));
}

beforeEach(() => {
  email = `${randomUUID()}@deftera.test`;
});
afterAll(() => Promise.all([application.close(), smtpSink.stop()]));

describe("a stranger's attempts", () => {
  it("do not use up the owner's code", async () => {
    await requestCode(OWNER);

    await exhaustCode(STRANGER);

    expect((await verifyCode(OWNER)).status).toBe(200);
  });

  it('lock out the stranger and not the owner', async () => {
    for (let count = 0; count < 5; count += 1) {
      await requestCode(STRANGER);
      await exhaustCode(STRANGER);
    }

    expect((await requestCode(STRANGER)).body.code).toBe('sign_in_locked');
    expect((await requestCode(OWNER)).status).toBe(204);
  });

  it('count together within one IPv6 prefix', async () => {
    await requestCode(OWNER);

    await exhaustCode('2001:db8::1');

    expect((await verifyCode('2001:db8::2')).body.code).toBe('too_many_attempts');
  });

  it('are bounded across all addresses', async () => {
    await requestCode(OWNER);
    const guess = { email, kind: 'guess', attemptedAt: clock.now() } as const;
    await database
      .insert(signInAttempts)
      .values(Array.from({ length: 250 }, (_, index) => ({ ...guess, clientAddress: `${index}` })));

    expect((await verifyCode(STRANGER)).body.code).toBe('sign_in_locked');
  });
});
