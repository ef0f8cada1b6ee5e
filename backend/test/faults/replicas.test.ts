import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { RecurringService } from '../../src/recurring/recurring.service.js';
import type { PullResponse } from '../../src/sync/sync.dto.js';
import { getAccount } from '../support/account.js';
import { buildMessageRequest, sendMessage } from '../support/messages.js';
import { createRecurringPayment } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { buildExpense, TestDevice } from '../support/test-device.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

/** `npm run test:load` raises it. */
const USER_COUNT = Number(process.env.REPLICA_USER_COUNT ?? 30);
const QUESTION_LIMIT = 10;
/** All requests start at once, so on a slow machine the last waits long for a connection. */
const LOAD_TIMEOUT_MS = 120_000;

const environment = { DATABASE_TIMEOUT_MS: String(LOAD_TIMEOUT_MS) };
const firstReplica = await createTestApplication({ environment });
const secondReplica = await createTestApplication({
  environment: { ...environment, DATABASE_URL: firstReplica.databaseUrl },
});
const replicas = [firstReplica, secondReplica];

afterAll(async () => {
  await secondReplica.close();
  await firstReplica.close();
});

/** Returns the user as a client of each replica. */
function connectToReplicas(user: TestUser): TestUser[] {
  return replicas.map(({ url }) => ({
    ...user,
    api: supertest.agent(url).auth(user.token, { type: 'bearer' }),
  }));
}

function postDuePayments(): Promise<number[]> {
  return Promise.all(replicas.map(({ nest }) => nest.get(RecurringService).postDuePayments()));
}

/** Pushes an expense to each replica, sends one message to both, and pulls meanwhile. */
async function writeAndPull(user: TestUser): Promise<PullResponse> {
  const message = buildMessageRequest(user, 'coffee $6');
  const [page] = await Promise.all([
    new TestDevice(user).pull(),
    ...connectToReplicas(user).flatMap((client) => [
      new TestDevice(client).push(buildExpense(user)),
      sendMessage(client, message.text, message),
    ]),
  ]);
  return page;
}

it(
  `gives each of ${USER_COUNT} concurrent users every write and recurring payment exactly once`,
  async () => {
    const users = await Promise.all(
      Array.from({ length: USER_COUNT }, () => createTestUser(firstReplica)),
    );
    await Promise.all(users.map((user) => createRecurringPayment(user)));

    const [earlyPages] = await Promise.all([
      Promise.all(users.map(writeAndPull)),
      postDuePayments(),
    ]);
    // The job skips users who are writing, and the next run reaches them.
    await postDuePayments();

    for (const [index, user] of users.entries()) {
      const earlyPage = earlyPages[index];
      const latePage = await new TestDevice(user).pull(earlyPage?.cursor);
      const sources = [...(earlyPage?.changes ?? []), ...latePage.changes]
        .filter(({ table }) => table === 'transactions')
        .map(({ fields }) => String(fields.source));
      expect(sources.toSorted()).toEqual(['chat', 'manual', 'manual', 'recurring']);
    }
  },
  LOAD_TIMEOUT_MS,
);

it('answers exactly the daily limit of questions across replicas', async () => {
  const user = await createTestUser(firstReplica);

  const responses = await Promise.all(
    connectToReplicas(user).flatMap((client) =>
      Array.from({ length: QUESTION_LIMIT }, () => sendMessage(client, 'How much did I spend?')),
    ),
  );

  const answers = responses.filter(({ reply }) => !reply.details.isQuotaExceeded);
  expect(answers).toHaveLength(QUESTION_LIMIT);
  expect((await getAccount(user)).usage.questionCount).toBe(QUESTION_LIMIT);
});
