import { eq } from 'drizzle-orm';

import { getResponseBody, type ApiSchemas } from '@/lib/api/api-client';
import type { LocalDatabase } from '@/lib/database/local-database';
import { unsentMessages, type UnsentMessage } from '@/lib/database/schema';
import type { UserData } from '@/lib/session/user-data';

export const MAX_MESSAGE_LENGTH = 4000;

export type MessageResponse = ApiSchemas['MessageResponse'];

type Connection = Pick<UserData, 'api' | 'recordStore'>;

export async function keepUnsentMessage(
  database: LocalDatabase,
  message: UnsentMessage,
): Promise<void> {
  await database.transact(
    async (transaction) => transaction.insert(unsentMessages).values(message).onConflictDoNothing(),
    'records',
  );
}

export async function removeUnsentMessage(database: LocalDatabase, id: string): Promise<void> {
  await database.transact(
    async (transaction) => transaction.delete(unsentMessages).where(eq(unsentMessages.id, id)),
    'records',
  );
}

/** The server answers a repeated `id` with its stored reply, so a retry never saves records twice. */
export async function sendMessage(
  { api, recordStore }: Connection,
  message: UnsentMessage,
): Promise<MessageResponse> {
  await recordStore.flushChanges();
  return recordStore.applyRequest(() => getResponseBody(api.POST('/messages', { body: message })));
}

export function undoMessage(
  { api, recordStore }: Connection,
  id: string,
): Promise<MessageResponse> {
  return recordStore.applyRequest(() =>
    getResponseBody(api.POST('/messages/{id}/undo', { params: { path: { id } } })),
  );
}
