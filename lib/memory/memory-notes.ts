import { desc } from 'drizzle-orm';

import { getResponseBody } from '@/lib/api/api-client';
import type { Database } from '@/lib/database/local-database';
import { memoryNotes, type MemoryNote } from '@/lib/database/schema';
import type { UserData } from '@/lib/session/user-data';

export const MAX_NOTE_LENGTH = 280;

export type MemoryNoteFields = Pick<MemoryNote, 'group' | 'text'>;

export function listMemoryNotes(database: Database): Promise<MemoryNote[]> {
  return database.select().from(memoryNotes).orderBy(desc(memoryNotes.updatedAt));
}

/** Needs a connection, since the server's filter decides what may be remembered. */
export async function saveMemoryNote(
  { api, recordStore }: UserData,
  id: string | undefined,
  body: MemoryNoteFields,
): Promise<void> {
  await recordStore.applyRequest(() =>
    getResponseBody(
      id
        ? api.PATCH('/memory-notes/{id}', { params: { path: { id } }, body })
        : api.POST('/memory-notes', { body }),
    ),
  );
}
