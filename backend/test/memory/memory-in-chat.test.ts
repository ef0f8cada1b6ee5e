import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { sendMessage } from '../support/messages.js';
import { listRecords } from '../support/records.js';
import { createTestApplication, type TestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

let application: TestApplication;
let user: TestUser;

beforeAll(async () => {
  application = await createTestApplication();
});
beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

describe('memory in chat', () => {
  it.each(['my card number is 4111…', 'Remember that my card number is 4111 1111 1111 1111'])(
    'creates no note from "%s"',
    async (text) => {
      await sendMessage(user, text);

      expect(await listRecords(user, 'memoryNotes')).toEqual([]);
    },
  );

  it('stores a message with its card number masked', async () => {
    await sendMessage(user, 'my card number is 4111…');

    const [message] = await listRecords(user, 'messages');
    expect(message?.text).toBe('my card number is ••••…');
  });

  it('says that it refused a sensitive fact', async () => {
    const { reply } = await sendMessage(user, 'I take insulin every morning');

    expect(reply.details.isMemoryRefused).toBe(true);
  });

  it('keeps one current note when a habit changes', async () => {
    await sendMessage(user, 'I swim every Monday');

    await sendMessage(user, 'I swim on Thursdays now');

    expect(await listRecords(user, 'memoryNotes')).toMatchObject([
      { group: 'habit', text: 'I swim on Thursdays now' },
    ]);
  });

  it('removes the note when a habit stops', async () => {
    await sendMessage(user, 'I swim every Monday');

    await sendMessage(user, 'I don’t swim anymore');

    expect(await listRecords(user, 'memoryNotes')).toEqual([]);
  });
});
