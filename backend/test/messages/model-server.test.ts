import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { MAX_PROMPT_LENGTH } from '../../src/assistant/llm/prompt.js';
import type { Operation } from '../../src/assistant/operations.js';
import { LocalHttpServer } from '../support/local-http-server.js';
import { buildMessageRequest, sendMessage } from '../support/messages.js';
import { buildExpense, buildMeeting, buildRun, SPENDING_QUESTION } from '../support/operations.js';
import { createAccount, createRecord, createTransaction, listRecords } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const modelServer = new LocalHttpServer();
const environment = {
  LLM_BASE_URL: `${await modelServer.start()}/v1`,
  LLM_MODEL: 'test-model',
  LLM_API_KEY: 'test-key',
};
const application = await createTestApplication({ environment });
const shortTimeoutApplication = await createTestApplication({
  environment: { ...environment, LLM_TIMEOUT_MS: '100' },
});
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
  modelServer.requests.length = 0;
  setOperations([]);
});
afterAll(async () => {
  modelServer.stop();
  await Promise.all([application.close(), shortTimeoutApplication.close()]);
});

function setCompletion(content: string | null, finishReason = 'stop'): void {
  modelServer.respondWithJson({ choices: [{ finish_reason: finishReason, message: { content } }] });
}

function setOperations(operations: Operation[]): void {
  setCompletion(JSON.stringify({ operations }));
}

function getLastPrompt(): string {
  const { messages } = JSON.parse(modelServer.requests.at(-1)?.body ?? '') as {
    messages: { content: string }[];
  };
  return messages.map(({ content }) => content).join('');
}

const FAILED_OUTCOME = { status: 502, code: 'assistant_failed', storedMessages: [] };

async function getMessageOutcome(sender: TestUser): Promise<unknown> {
  const { status, body } = await sender.api
    .post('/messages')
    .send(buildMessageRequest(sender, 'Coffee 6'));
  return { status, code: body.code, storedMessages: await listRecords(sender, 'messages') };
}

describe('a request to the model server', () => {
  it('carries the configured model and key, and the JSON schema', async () => {
    await sendMessage(user, 'Hello');

    const [request] = modelServer.requests;
    expect(request).toMatchObject({
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
    });
    expect(JSON.parse(request?.body ?? '')).toMatchObject({
      model: 'test-model',
      response_format: { type: 'json_schema' },
    });
  });

  it('holds no card number', async () => {
    await sendMessage(user, 'Paid 20 with card 4111 1111 1111 1111');

    expect(getLastPrompt()).not.toContain('4111');
  });

  it.each([
    {
      flag: 'shareHealthWithAI',
      secret: 'Migraine',
      entry: buildMeeting({ kind: 'health', title: 'Migraine' }),
    },
    {
      flag: 'shareLocationWithAI',
      secret: 'Luna',
      entry: buildMeeting({ title: 'Coffee at Luna', place: 'Luna' }),
    },
  ])(
    'holds "$secret" from an earlier message only while $flag is on',
    async ({ flag, secret, entry }) => {
      const prompts: string[] = [];
      for (const isShared of [true, false]) {
        const sender = await createTestUser(application, { [flag]: isShared });
        setOperations([entry, buildExpense({ note: entry.title })]);
        const { reply } = await sendMessage(sender, entry.title);
        await sendMessage(sender, 'Thanks', { previousMessageId: reply.id });
        prompts.push(getLastPrompt());
      }

      expect(prompts.map((prompt) => prompt.includes(secret))).toEqual([true, false]);
    },
  );

  it('stays within the prompt budget and keeps the relevant memory note', async () => {
    const texts = [
      ...Array.from({ length: 100 }, () => 'Bakes bread. '.repeat(20)),
      'Swims every Monday',
    ];
    for (const text of texts) {
      await createRecord(user, 'memoryNotes', { group: 'habit', text });
    }

    await sendMessage(user, 'Now it is every Thursday. '.padEnd(4000, 'a'));

    expect(getLastPrompt().length).toBeLessThanOrEqual(MAX_PROMPT_LENGTH);
    expect(getLastPrompt()).toContain('Swims every Monday');
  });
});

describe("the model's output", () => {
  it('names a row by the alias that the prompt gave it', async () => {
    const cash = await createAccount(user);
    setOperations([buildExpense({ accountId: 'id2' })]);

    await sendMessage(user, 'Coffee 6 in cash');

    expect(getLastPrompt()).toContain('{"id":"id2","name":"Cash"');
    expect(await listRecords(user, 'transactions')).toMatchObject([{ accountId: cash.id }]);
  });

  it('cannot put its own figure in an answer', async () => {
    await createTransaction(user, { amountMinor: 4200 });
    const operations = [
      SPENDING_QUESTION,
      { operation: 'ask_for_detail', detail: 'amount', subject: 'You spent $45' },
    ];
    setCompletion(JSON.stringify({ operations, text: 'You spent $45' }));

    const { reply } = await sendMessage(user, 'How much did I spend?');

    expect(reply.text).toContain('$42.00');
    expect(reply.text).not.toContain('45');
  });
});

describe('a message fails and saves nothing when the model server', () => {
  it.each([400, 500])('answers %i, with no retry', async (status) => {
    modelServer.respondWithJson({ error: { message: 'failure' } }, status);

    expect(await getMessageOutcome(user)).toEqual(FAILED_OUTCOME);
    expect(modelServer.requests).toHaveLength(1);
  });

  it('closes the connection', async () => {
    modelServer.handleRequest = (response) => response.destroy();

    expect(await getMessageOutcome(user)).toEqual(FAILED_OUTCOME);
  });

  it('never answers', async () => {
    modelServer.handleRequest = () => undefined;
    const sender = await createTestUser(shortTimeoutApplication);

    expect(await getMessageOutcome(sender)).toEqual(FAILED_OUTCOME);
  });

  it('stalls after the headers', async () => {
    modelServer.handleRequest = (response) =>
      response.writeHead(200, { 'content-type': 'application/json' }).write('{');
    const sender = await createTestUser(shortTimeoutApplication);

    expect(await getMessageOutcome(sender)).toEqual(FAILED_OUTCOME);
  });

  it('truncates its output', async () => {
    setCompletion(JSON.stringify({ operations: [buildExpense()] }), 'length');

    expect(await getMessageOutcome(user)).toEqual(FAILED_OUTCOME);
  });

  it.each([null, 'Sure! Saved.', '{"operations":[{"operation":"drop_table"}]}'])(
    'returns the content %s',
    async (content) => {
      setCompletion(content);

      expect(await getMessageOutcome(user)).toEqual(FAILED_OUTCOME);
    },
  );

  it.each<{ problem: string; operation: Operation }>([
    { problem: 'a negative amount', operation: buildExpense({ amount: '-6' }) },
    { problem: 'an invented account id', operation: buildExpense({ accountId: 'id9' }) },
    {
      problem: 'an invented record id',
      operation: { operation: 'delete_record', recordId: randomUUID() },
    },
    { problem: 'an account as a note', operation: { operation: 'remove_memory', noteId: 'id1' } },
    { problem: 'NUL in a note', operation: buildExpense({ note: 'a\0' }) },
    {
      problem: 'an invented number as a name',
      operation: { operation: 'run_query', query: { ...SPENDING_QUESTION.query, person: '45' } },
    },
  ])('returns $problem', async ({ operation }) => {
    setOperations([buildRun(5), operation]);

    expect(await getMessageOutcome(user)).toEqual(FAILED_OUTCOME);
  });
});
