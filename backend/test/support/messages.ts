import { randomUUID } from 'node:crypto';
import type { MessageRequest, MessageResponse } from '../../src/messages/messages.dto.js';
import type { TestUser } from './test-user.js';

export function buildMessageRequest(
  user: TestUser,
  text: string,
  fields: Partial<MessageRequest> = {},
): MessageRequest {
  const sentAt = user.application.clock.now().toISOString();
  return { id: randomUUID(), text, sentAt, timeZone: user.timeZone, ...fields };
}

/** Throws unless the server answers 200. */
export async function sendMessage(
  user: TestUser,
  text: string,
  fields: Partial<MessageRequest> = {},
): Promise<MessageResponse> {
  const response = await user.api
    .post('/messages')
    .send(buildMessageRequest(user, text, fields))
    .expect(200);
  return response.body as MessageResponse;
}
