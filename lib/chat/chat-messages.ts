import { asc, desc, sql } from 'drizzle-orm';

import type { ApiSchemas } from '@/lib/api/api-client';
import type { Database } from '@/lib/database/local-database';
import { messages, unsentMessages, type Message, type UnsentMessage } from '@/lib/database/schema';

import { listChatRecords, type ChatRecord } from './chat-records';

export type ReplyDetails = ApiSchemas['ReplyDetails'];

export interface ChatMessage extends Message {
  details: ReplyDetails | null;
  records: ChatRecord[];
}

/** Returns the messages before `lastMessage`, newest first. */
export async function listMessagePage(
  database: Database,
  lastMessage: Message | null,
  limit: number,
): Promise<ChatMessage[]> {
  const rows = await database
    .select()
    .from(messages)
    .where(
      lastMessage
        ? sql`(${messages.createdAt}, ${messages.id}) < (${lastMessage.createdAt}, ${lastMessage.id})`
        : undefined,
    )
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(limit);
  const records = await listChatRecords(database, [
    ...new Set(rows.flatMap(({ recordIds }) => recordIds)),
  ]);
  const recordsById = new Map(records.map((record) => [record.row.id, record]));
  return rows.map((row) => ({
    ...row,
    details: row.details as ReplyDetails | null,
    records: row.recordIds.flatMap((id) => recordsById.get(id) ?? []),
  }));
}

export function listUnsentMessages(database: Database): Promise<UnsentMessage[]> {
  return database.select().from(unsentMessages).orderBy(asc(unsentMessages.sentAt));
}
