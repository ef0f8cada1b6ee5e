import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { MAX_NOTE_COUNT } from '../../src/memory/memory-limits.js';
import { RecordWriter } from '../../src/sync/record-writer.js';
import { createRecord, listRecords } from '../support/records.js';
import { createTestApplication, type TestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const HABIT = { group: 'habit', text: 'I run every morning' } as const;

let application: TestApplication;
let user: TestUser;

beforeAll(async () => {
  application = await createTestApplication();
});
beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

describe('POST /memory-notes', () => {
  it('returns the new note as a sync change', async () => {
    const response = await user.api.post('/memory-notes').send(HABIT).expect(200);

    expect(response.body).toMatchObject({
      changes: [{ table: 'memoryNotes', deleted: false, fields: HABIT }],
    });
  });

  it('refuses sensitive text', async () => {
    const response = await user.api.post('/memory-notes').send({ ...HABIT, text: 'I have asthma' });

    expect(response.body).toMatchObject({ code: 'sensitive_content' });
    expect(await listRecords(user, 'memoryNotes')).toEqual([]);
  });

  it('does not repeat a note that differs only in case and punctuation', async () => {
    await createRecord(user, 'memoryNotes', HABIT);

    await user.api
      .post('/memory-notes')
      .send({ ...HABIT, text: 'i run every morning!' })
      .expect(200);

    expect(await listRecords(user, 'memoryNotes')).toHaveLength(1);
  });

  it.each(['   ', 'a'.repeat(281)])('rejects text that is blank or too long', async (text) => {
    const response = await user.api.post('/memory-notes').send({ ...HABIT, text });

    expect(response.body).toMatchObject({ code: 'invalid_request' });
  });

  it('refuses a note beyond the limit', async () => {
    const notes = Array.from({ length: MAX_NOTE_COUNT }, (_, index) => ({
      ...HABIT,
      text: `Habit ${index}`,
    }));
    await application.nest
      .get(RecordWriter)
      .write(user.id, (batch) => batch.insertMany('memoryNotes', notes));

    const response = await user.api.post('/memory-notes').send(HABIT);

    expect(response.body).toMatchObject({ code: 'memory_full' });
  });
});

describe('PATCH /memory-notes/:id', () => {
  it('changes only the given fields', async () => {
    const { id } = await createRecord(user, 'memoryNotes', HABIT);

    const response = await user.api.patch(`/memory-notes/${id}`).send({ group: 'goal' });

    expect(response.body).toMatchObject({
      changes: [{ id, fields: { group: 'goal', text: HABIT.text } }],
    });
  });

  it('keeps the note when the new text is sensitive', async () => {
    const { id } = await createRecord(user, 'memoryNotes', HABIT);

    const response = await user.api.patch(`/memory-notes/${id}`).send({ text: 'My PIN is 4821' });

    expect(response.body).toMatchObject({ code: 'sensitive_content' });
    expect(await listRecords(user, 'memoryNotes')).toMatchObject([HABIT]);
  });

  it('merges a note that is edited into a copy of another', async () => {
    await createRecord(user, 'memoryNotes', HABIT);
    const { id } = await createRecord(user, 'memoryNotes', { ...HABIT, text: 'I run' });

    await user.api.patch(`/memory-notes/${id}`).send(HABIT).expect(200);

    expect(await listRecords(user, 'memoryNotes')).toMatchObject([{ id, ...HABIT }]);
  });

  it('does not find another user’s note', async () => {
    const { id } = await createRecord(await createTestUser(application), 'memoryNotes', HABIT);

    const response = await user.api.patch(`/memory-notes/${id}`).send({ text: 'I walk' });

    expect(response.body).toMatchObject({ code: 'not_found' });
  });
});

describe('DELETE /memory-notes/:id', () => {
  it('returns the deletion as a sync change', async () => {
    const { id } = await createRecord(user, 'memoryNotes', HABIT);

    const response = await user.api.delete(`/memory-notes/${id}`).expect(200);

    expect(response.body).toMatchObject({ changes: [{ table: 'memoryNotes', id, deleted: true }] });
  });

  it('leaves another user’s note', async () => {
    const owner = await createTestUser(application);
    const { id } = await createRecord(owner, 'memoryNotes', HABIT);

    await user.api.delete(`/memory-notes/${id}`);

    expect(await listRecords(owner, 'memoryNotes')).toHaveLength(1);
  });
});
