import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { SmtpSink } from '../../dev/smtp-sink.js';
import { buildMessageRequest } from '../support/messages.js';
import { listRecords } from '../support/records.js';
import { compileReleaseServer, ServerProcess } from '../support/server-process.js';
import { createTestApplication } from '../support/test-application.js';
import { buildExpense } from '../support/test-device.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const MEGABYTE = 1024 * 1024;

const [application] = await Promise.all([createTestApplication(), compileReleaseServer()]);
const { database } = application;
// The release server reads the system clock, so test sessions must date from the present.
application.clock.set(new Date().toISOString());
const smtpSink = new SmtpSink();
const environment = { DATABASE_URL: application.databaseUrl, SMTP_URL: await smtpSink.start() };
const server = await ServerProcess.start(environment);

afterAll(async () => {
  await server.stop('SIGKILL');
  await Promise.all([application.close(), smtpSink.stop()]);
});

function createAgent({ url }: ServerProcess, user: TestUser): supertest.Agent {
  return supertest.agent(url).auth(user.token, { type: 'bearer' });
}

describe('a server that is stopped during a request', () => {
  /** Sends a message, and runs `interrupt` while it is partly written. */
  async function interruptMessage(interrupt: (stopped: ServerProcess) => Promise<void>) {
    const stoppedServer = await ServerProcess.start(environment);
    onTestFinished(() => stoppedServer.stop('SIGKILL'));
    const user = await createTestUser(application);
    const request = buildMessageRequest(user, 'coffee $6');
    const { status } = await database.transaction(async (transaction) => {
      await transaction.execute(sql`lock table reply_states in share mode`);
      const response = createAgent(stoppedServer, user).post('/messages').send(request);
      const pendingStatus = response.then(
        (result) => result.status,
        () => null,
      );
      await vi.waitUntil(
        () =>
          database.$count(sql`pg_locks`, sql`relation = 'reply_states'::regclass and not granted`),
        { timeout: 10_000 },
      );
      await interrupt(stoppedServer);
      return { status: pendingStatus };
    });
    return { user, request, status: await status };
  }

  it('saves the records once when it is killed and the phone tries again', async () => {
    const { user, request } = await interruptMessage((stopped) => stopped.stop('SIGKILL'));

    await createAgent(server, user).post('/messages').send(request).expect(200);

    expect(await listRecords(user, 'transactions')).toHaveLength(1);
    expect(await listRecords(user, 'messages')).toHaveLength(2);
  });

  it('answers the request and then exits on SIGTERM', async () => {
    let exit: Promise<void> | undefined;

    const { status } = await interruptMessage(async (stopped) => {
      exit = stopped.stop('SIGTERM');
      await vi.waitFor(() => expect(fetch(`${stopped.url}/health`)).rejects.toThrow('fetch'), {
        timeout: 10_000,
      });
    });

    expect(status).toBe(200);
    await exit;
  });
});

describe('a server with a capped heap', async () => {
  const user = await createTestUser(application, { tier: 'pro' });
  const api = createAgent(server, user);

  function pushExpenses(count: number, fields = {}): supertest.Test {
    const changes = Array.from({ length: count }, (_, sequence) => ({
      ...buildExpense(user, fields),
      sequence,
    }));
    return api.post('/sync').send({ deviceId: 'phone', changes });
  }

  function uploadImage(image: Buffer): supertest.Test {
    return api
      .post('/imports')
      .field({ accountId: user.defaultAccountId, localDate: '2027-03-17' })
      .attach('image', image, 'screenshot.png');
  }

  /** Concatenated gzip members inflate as one stream. */
  function pushGzippedGigabyte(): supertest.Test {
    const member = gzipSync(Buffer.alloc(MEGABYTE, ' '));
    return api
      .post('/sync')
      .set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' })
      .serialize((body) => body)
      .send(Buffer.concat(Array.from({ length: 1024 }, () => member)));
  }

  function createBlankImage(sideLength: number): Promise<Buffer> {
    const size = { width: sideLength, height: sideLength };
    return sharp({ create: { ...size, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
  }

  it.each<[string, string, () => PromiseLike<supertest.Response>]>([
    [
      'a message of 4,001 characters',
      'message_too_long',
      () => api.post('/messages').send(buildMessageRequest(user, 'x'.repeat(4001))),
    ],
    ['1,001 changes', 'too_many_changes', () => pushExpenses(1001)],
    [
      'a 20 MB batch',
      'payload_too_large',
      () => pushExpenses(1, { note: 'x'.repeat(20 * MEGABYTE) }),
    ],
    ['a batch that inflates to 1 GB', 'payload_too_large', pushGzippedGigabyte],
    ['an 11 MB image', 'file_too_large', () => uploadImage(Buffer.alloc(11 * MEGABYTE))],
    [
      'a 36 megapixel image',
      'image_too_large',
      async () => uploadImage(await createBlankImage(6000)),
    ],
    [
      'an 11 MB recording',
      'file_too_large',
      () => api.post('/transcriptions').attach('audio', Buffer.alloc(11 * MEGABYTE), 'voice.wav'),
    ],
  ])('refuses %s with %s and keeps serving', async (_name, code, sendRequest) => {
    const response = await sendRequest();

    expect(response.body.code).toBe(code);
    await api.get('/health').expect(200);
  });
});

describe('the log of the release server', () => {
  it('holds no text, amount, email, code or token, also when queries fail', async () => {
    const user = await createTestUser(application);
    const { email } = user;
    const api = createAgent(server, user);
    await api.post('/auth/code').send({ email }).expect(204);
    const code = smtpSink.findLastMail(email)?.code;
    for (const table of [sql`transactions`, sql`sessions`]) {
      await database.execute(
        sql`alter table ${table} add constraint always_fails check (false) not valid`,
      );
      onTestFinished(async () => {
        await database.execute(sql`alter table ${table} drop constraint always_fails`);
      });
    }

    await api.post('/messages').send(buildMessageRequest(user, 'Marzipan $9876.54')).expect(500);
    await api.post('/messages').type('json').send('{"text": Marzipan').expect(400);
    await api.post('/auth/verify').send({ email, code }).expect(500);

    await vi.waitFor(() => expect(server.output).toContain('/auth/verify failed'));
    for (const secret of ['Marzipan', '9876.54', '987654', email, code, user.token]) {
      expect(server.output).not.toMatch(new RegExp(`\\b${secret}\\b`, 'i'));
    }
  });
});
