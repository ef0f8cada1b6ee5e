import { z } from 'zod';
import { MEMORY_GROUPS } from '../common/enums.js';
import { textSchema } from '../common/field-schemas.js';
import { syncChangeSchema } from '../sync/sync.dto.js';
import { MAX_NOTE_LENGTH } from './memory-limits.js';

const noteFieldsSchema = z.object({
  group: z.enum(MEMORY_GROUPS),
  text: textSchema.trim().min(1).max(MAX_NOTE_LENGTH),
});

export const createMemoryNoteSchema = noteFieldsSchema.meta({ id: 'CreateMemoryNoteRequest' });
export type CreateMemoryNoteRequest = z.infer<typeof createMemoryNoteSchema>;

export const updateMemoryNoteSchema = noteFieldsSchema
  .partial()
  .meta({ id: 'UpdateMemoryNoteRequest' });
export type UpdateMemoryNoteRequest = z.infer<typeof updateMemoryNoteSchema>;

export const memoryChangesSchema = z
  .object({ changes: z.array(syncChangeSchema) })
  .meta({ id: 'MemoryChangesResponse' });
export type MemoryChangesResponse = z.infer<typeof memoryChangesSchema>;
