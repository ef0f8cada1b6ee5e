import type { UnsentMessage } from '@/lib/database/schema';
import { convertToLocalDateTime } from '@/lib/dates/time-zones';

import type { ChatMessage } from './chat-messages';

type MessageItem =
  | { type: 'user' | 'assistant'; id: string; createdAt: string; message: ChatMessage }
  | { type: 'unsent'; id: string; createdAt: string; message: UnsentMessage };

export type ChatItem = MessageItem | { type: 'date'; id: string; date: string };

/** Returns the conversation oldest first, with a date before the first message of each day. */
export function buildChatItems(
  storedMessages: readonly ChatMessage[],
  unsentMessages: readonly UnsentMessage[],
  timeZone: string,
): ChatItem[] {
  // The two lists refresh separately, so a message that was just confirmed can be in both.
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const messageItems: MessageItem[] = [
    ...storedMessages.map((message) => ({
      type: message.role,
      id: message.id,
      createdAt: message.createdAt,
      message,
    })),
    ...unsentMessages
      .filter(({ id }) => !storedIds.has(id))
      .map((message) => ({
        type: 'unsent' as const,
        id: message.id,
        createdAt: message.sentAt,
        message,
      })),
  ].sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));

  const items: ChatItem[] = [];
  let lastDate = '';
  for (const item of messageItems) {
    const { date } = convertToLocalDateTime(new Date(item.createdAt), timeZone);
    if (date !== lastDate) {
      items.push({ type: 'date', id: date, date });
      lastDate = date;
    }
    items.push(item);
  }
  return items;
}
