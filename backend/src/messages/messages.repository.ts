import { and, eq, or } from 'drizzle-orm';
import { isAnyOf, type Database } from '../database/database.js';
import { messages } from '../database/schema/assistant.js';
import { replyStates } from '../database/schema/reply-states.js';
import { selectRows } from '../sync/row-storage.js';
import { createRowChange, type SyncChange } from '../sync/sync-change.js';
import { getSyncTable } from '../sync/sync-tables.js';
import type { Reply } from './messages.dto.js';
import { replyDetailsSchema } from './reply-details.dto.js';

export type ReplyState = typeof replyStates.$inferSelect;

export interface StoredReply {
  reply: Reply;
  replyToId: string | null;
  state: ReplyState;
}

/** `messageId` names either the reply or the user message that it answers. */
export async function findStoredReply(
  database: Database,
  userId: string,
  messageId: string,
): Promise<StoredReply | undefined> {
  const [row] = await database
    .select({ message: messages, state: replyStates })
    .from(messages)
    .innerJoin(replyStates, eq(replyStates.replyId, messages.id))
    .where(
      and(
        eq(messages.userId, userId),
        or(eq(messages.id, messageId), eq(messages.replyToId, messageId)),
      ),
    );
  if (!row) {
    return undefined;
  }
  const { id, text, recordIds, details, replyToId } = row.message;
  const reply = { id, text, recordIds, details: replyDetailsSchema.parse(details) };
  return { reply, replyToId, state: row.state };
}

/** Looks at the messages of all users. */
export async function isMessageIdTaken(database: Database, id: string): Promise<boolean> {
  return (await database.$count(messages, eq(messages.id, id))) > 0;
}

/** Inserts the state, or replaces the one that has the same `replyId`. */
export async function saveReplyState(database: Database, state: ReplyState): Promise<void> {
  await database
    .insert(replyStates)
    .values(state)
    .onConflictDoUpdate({ target: replyStates.replyId, set: state });
}

export function listChangedRows(changes: SyncChange[]): ReplyState['changedRows'] {
  return changes.map(({ table, id }) => ({ table, id }));
}

/** Returns the current state of the rows that a reply wrote. Deletions arrive with the next pull. */
export async function loadReplyChanges(
  database: Database,
  { userId, changedRows }: ReplyState,
): Promise<SyncChange[]> {
  const ids = changedRows.map((row) => row.id);
  const changes: SyncChange[] = [];
  for (const name of new Set(changedRows.map((row) => row.table))) {
    const table = getSyncTable(name);
    const condition = and(eq(table.userId, userId), isAnyOf(table.id, ids));
    const rows = await selectRows(database, name, condition);
    changes.push(...rows.map((row) => createRowChange(name, row)));
  }
  return changes;
}
