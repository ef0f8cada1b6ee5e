import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { RecordingLogger } from '../support/recording-logger.js';
import { createTestApplication } from '../support/test-application.js';
import { buildUpsert } from '../support/test-device.js';
import { createTestUser } from '../support/test-user.js';

const logger = new RecordingLogger();
const application = await createTestApplication({ logger });
const user = await createTestUser(application);

afterAll(() => application.close());

describe('an error response', () => {
  it('has a code for an unknown route', async () => {
    const response = await user.api.get('/nowhere');

    expect(response.body).toEqual({ code: 'not_found', message: expect.any(String) });
  });

  it('has a code for malformed JSON', async () => {
    const response = await user.api.post('/sync').type('json').send('{"changes": [');

    expect(response.body.code).toBe('invalid_json');
  });

  it('has a code for a body over 2 MB', async () => {
    const response = await user.api.post('/sync').send({ deviceId: 'x'.repeat(2_100_000) });

    expect(response.body.code).toBe('payload_too_large');
  });

  it('has a code for a file under an unexpected field name', async () => {
    const response = await user.api
      .post('/transcriptions')
      .attach('photo', Buffer.from('x'), 'photo.png');

    expect(response.body.code).toBe('invalid_upload');
  });

  it('names the invalid parameter', async () => {
    const response = await user.api.get('/sync?since=yesterday');

    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('since'),
    });
  });
});

describe('a failed query', () => {
  it("is logged with its cause and without the user's text", async () => {
    await application.database.execute(
      sql`alter table people add constraint always_fails check (false)`,
    );
    const change = { ...buildUpsert('people', { name: 'Confidant\n    at home' }), sequence: 1 };

    const response = await user.api.post('/sync').send({ deviceId: 'phone', changes: [change] });

    expect(response.body.code).toBe('internal_error');
    expect(logger.output).toContain('always_fails');
    expect(logger.output + response.text).not.toMatch(/Confidant|at home/);
  });
});

describe('GET /health', () => {
  it('recovers after PostgreSQL drops the connections', async () => {
    await Promise.all(Array.from({ length: 3 }, () => application.api.get('/health')));

    await application.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);

    await vi.waitFor(async () => expect((await application.api.get('/health')).status).toBe(200));
  });
});
