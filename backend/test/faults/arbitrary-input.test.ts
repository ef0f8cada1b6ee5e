import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { Response } from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { SmtpSink } from '../../dev/smtp-sink.js';
import { ROW_SCHEMAS } from '../../src/sync/row-schemas.js';
import { buildMessageRequest } from '../support/messages.js';
import { createTestApplication } from '../support/test-application.js';
import { buildExpense, buildUpsert } from '../support/test-device.js';
import { createTestUser } from '../support/test-user.js';

const MAX_MESSAGE_LENGTH = 4000;
const PARAMETERS = { numRuns: 15 };
/** The release server has no store, and says so with 501. */
const NOT_IMPLEMENTED = 501;

const smtpSink = new SmtpSink();
const application = await createTestApplication({
  environment: { SMTP_URL: await smtpSink.start() },
});
const user = await createTestUser(application, { tier: 'pro' });
const { api } = user;

afterAll(() => Promise.all([application.close(), smtpSink.stop()]));

const FRAGMENTS = [
  ['\0', '\ud83d', '\u202e', '\u0301', '%', '\\', "'", '"', '?', '\n', ' ', ' ', ', '],
  ['0', '9999', '-1', '1e999', '12.5', '$', '€', '2027-02-30', '0000-01-01', 'km', 'İ'],
  ['coffee ', 'with ', 'spent ', 'how much ', 'every month ', 'remember ', 'hier ', 'harcadım '],
].flat();
const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 2 })),
  minLength: 1,
  maxLength: 12,
});

function encodeText(text: string): string {
  return encodeURIComponent(Buffer.from(text).toString());
}

function pushChanges(changes: object[], deviceId: string = randomUUID()): PromiseLike<Response> {
  const numberedChanges = changes.map((change, sequence) => ({ ...change, sequence }));
  return api.post('/sync').send({ deviceId, changes: numberedChanges });
}

/** One change for each field of each table. */
function pushInEveryField(text: string): PromiseLike<Response> {
  const changes = Object.entries(ROW_SCHEMAS).flatMap(([table, { shape }]) =>
    Object.keys(shape).map((field) => buildUpsert(table, { [field]: text }, user.id)),
  );
  return pushChanges([...changes, buildExpense(user, { note: text }), buildUpsert(text, {}, text)]);
}

function sendText(text: string, fields = {}): PromiseLike<Response> {
  return api.post('/messages').send(buildMessageRequest(user, text, fields));
}

const REQUESTS: Record<string, (text: string) => PromiseLike<Response>> = {
  'a message': (text) => sendText(text),
  'the longest message': (text) => sendText(''.padEnd(MAX_MESSAGE_LENGTH, text)),
  "a message's time zone": (timeZone) => sendText('coffee 6', { timeZone }),
  'the id to undo': (text) => api.post(`/messages/${encodeText(text)}/undo`),
  'a synced field': pushInEveryField,
  'a device id': (text) => pushChanges([buildExpense(user)], text),
  'a cursor': (text) => api.get(`/sync?since=${encodeText(text)}`),
  'an email': (text) => api.post('/auth/code').send({ email: `${text}@deftera.test` }),
  'a sign-in code': (code) => api.post('/auth/verify').send({ email: user.email, code }),
  'a new memory note': (text) =>
    api.post('/memory-notes').send({ id: randomUUID(), group: 'habit', text }),
  'an edited memory note': (text) => api.patch(`/memory-notes/${randomUUID()}`).send({ text }),
  'the id of a memory note': (text) => api.delete(`/memory-notes/${encodeText(text)}`),
  'a referral code': (code) => api.post('/referrals/redeem').send({ code }),
  'a receipt': (receipt) => api.post('/subscriptions/verify').send({ receipt }),
  'the date of rates': (text) => api.get(`/rates?since=${encodeText(text)}`),
  'the date of a week': (text) => api.get(`/insights/weeks/${encodeText(text)}`),
  'a page of weeks': (text) => api.get(`/insights/weeks?before=${encodeText(text)}`),
  'the month of a report': (text) => api.get(`/reports/monthly?month=${encodeText(text)}`),
  'a recording': (text) => api.post('/transcriptions').attach('audio', Buffer.from(text), text),
  'a screenshot': (text) =>
    api
      .post('/imports')
      .field({ accountId: user.defaultAccountId, localDate: '2027-03-17' })
      .attach('image', Buffer.from(text), text),
  'an undecodable path': (text) => api.get(`/insights/weeks/%ff${encodeText(text)}`),
  'a JSON body': (text) => api.post('/sync').type('json').send(text),
  'a gzip body': (text) =>
    api.post('/sync').type('json').set('Content-Encoding', 'gzip').send(text),
  'a multipart body': (text) =>
    api.post('/imports').type('multipart/form-data; boundary=x').send(`--x\r\n${text}`),
};

describe('arbitrary Unicode causes no server error', () => {
  it.each(Object.entries(REQUESTS))('in %s', async (_name, sendRequest) => {
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      const { status } = await sendRequest(text);

      expect(status < 500 || status === NOT_IMPLEMENTED, `status ${status}`).toBe(true);
    });

    await fc.assert(property, PARAMETERS);
  });
});
