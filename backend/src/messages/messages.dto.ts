import { z } from 'zod';
import { idSchema, instantSchema, timeZoneSchema } from '../common/field-schemas.js';
import { syncChangeSchema } from '../sync/sync.dto.js';
import { usageSchema } from '../usage/usage.dto.js';
import { replyDetailsSchema } from './reply-details.dto.js';

const MAX_MESSAGE_LENGTH = 4000;

/** Pasted text may hold NUL or half of an emoji, and PostgreSQL stores neither. */
function cleanText(text: string): string {
  return text.replaceAll(/(?![\n\t])\p{Control}|\p{Surrogate}/gu, '').trim();
}

export const messageRequestSchema = z
  .object({
    id: idSchema,
    text: z.string().max(MAX_MESSAGE_LENGTH, 'message_too_long').overwrite(cleanText).min(1),
    sentAt: instantSchema.refine(
      (value) => value >= '1970' && value < '2200',
      'Year must be 1970 to 2199',
    ),
    timeZone: timeZoneSchema,
    /** The id of the previous user message, or of its reply. */
    previousMessageId: idSchema.nullish(),
  })
  .meta({ id: 'MessageRequest' });
export type MessageRequest = z.infer<typeof messageRequestSchema>;

const replySchema = z
  .object({
    id: idSchema,
    text: z.string(),
    /** Ids of entries, transactions, recurring payments and goals. */
    recordIds: z.array(idSchema),
    details: replyDetailsSchema,
  })
  .meta({ id: 'Reply' });
export type Reply = z.infer<typeof replySchema>;

export const messageResponseSchema = z
  .object({ reply: replySchema, changes: z.array(syncChangeSchema), usage: usageSchema })
  .meta({ id: 'MessageResponse' });
export type MessageResponse = z.infer<typeof messageResponseSchema>;
