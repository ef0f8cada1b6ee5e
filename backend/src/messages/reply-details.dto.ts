import { z } from 'zod';
import { answerCardSchema } from '../answers/answer-card.dto.js';
import { MEMORY_GROUPS } from '../common/enums.js';

const savedMemoryNoteSchema = z
  .object({ id: z.uuid(), group: z.enum(MEMORY_GROUPS), text: z.string() })
  .meta({ id: 'SavedMemoryNote' });

/** The `details` column of an assistant message. */
export const replyDetailsSchema = z
  .object({
    answerCards: z.array(answerCardSchema),
    /** The members of `recordIds` that probably repeat an earlier record. */
    duplicateRecordIds: z.array(z.uuid()),
    savedMemoryNotes: z.array(savedMemoryNoteSchema),
    isMemoryRefused: z.boolean(),
    /** Whether a question went unanswered because the daily quota was used up. */
    isQuotaExceeded: z.boolean(),
    undoStatus: z.enum(['unavailable', 'available', 'undone']),
  })
  .meta({ id: 'ReplyDetails' });

export type ReplyDetails = z.infer<typeof replyDetailsSchema>;
