import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { SmtpSink } from '../../dev/smtp-sink.js';
import { RecordWriter } from '../../src/sync/record-writer.js';
import { RecordingLogger } from '../support/recording-logger.js';
import { createEntry, listRecords } from '../support/records.js';
import { TcpProxy } from '../support/tcp-proxy.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestDatabase } from '../support/test-database.js';
import { buildExpense, TestDevice } from '../support/test-device.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const POOL_SIZE = 2;
const POSTGRESQL_PORT = 5432;

const testDatabase = await createTestDatabase();
const smtpSink = new SmtpSink();
const databaseProxy = new TcpProxy(testDatabase.url, POSTGRESQL_PORT);
const smtpProxy = new TcpProxy(await smtpSink.start());
const application = await createTestApplication({
  logger: new RecordingLogger(),
  environment: {
    DATABASE_URL: await databaseProxy.start(),
    DATABASE_POOL_SIZE: String(POOL_SIZE),
    DATABASE_TIMEOUT_MS: '2000',
    SMTP_URL: await smtpProxy.start(),
  },
});
let user: TestUser;

beforeEach(async () => {
  databaseProxy.state = 'open';
  user = await createTestUser(application);
});
afterAll(async () => {
  await application.close();
  databaseProxy.stop();
  smtpProxy.stop();
  await Promise.all([testDatabase.drop(), smtpSink.stop()]);
});

describe('after PostgreSQL was unreachable', () => {
  it('a push that failed applies once when it is repeated', async () => {
    const device = new TestDevice(user);
    databaseProxy.state = 'closed';
    await expect(device.push(buildExpense(user))).rejects.toThrow('500');

    databaseProxy.state = 'open';
    await device.resendLastBatch();

    expect(await listRecords(user, 'transactions')).toHaveLength(1);
  });

  it('the pool has recovered every connection that failed at BEGIN', async () => {
    for (let count = 0; count < POOL_SIZE; count += 1) {
      databaseProxy.state = 'closed';
      await expect(createEntry(user)).rejects.toThrow('begin');
      databaseProxy.state = 'open';
      await createEntry(user);
    }

    expect(await listRecords(user, 'entries')).toHaveLength(POOL_SIZE);
  });

  it('a write whose packets were lost has timed out and left nothing behind', async () => {
    const write = application.nest.get(RecordWriter).write(user.id, async (batch) => {
      await batch.insert('people', { name: 'Sam' });
      databaseProxy.state = 'silent';
    });
    await expect(write).rejects.toThrow('rollback');

    databaseProxy.state = 'open';
    await createEntry(user);

    expect(await listRecords(user, 'people')).toEqual([]);
  });
});

describe('after the SMTP server was unreachable', () => {
  it('the next request sends a code that signs in', async () => {
    const email = `${randomUUID()}@deftera.test`;
    smtpProxy.state = 'closed';
    await application.api.post('/auth/code').send({ email }).expect(503);

    smtpProxy.state = 'open';
    await application.api.post('/auth/code').send({ email }).expect(204);

    const code = smtpSink.findLastMail(email)?.code;
    expect((await application.api.post('/auth/verify').send({ email, code })).status).toBe(200);
  });
});
