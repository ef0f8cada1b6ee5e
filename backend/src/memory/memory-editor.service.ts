import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import type { RecordBatch } from '../sync/record-batch.js';
import { RecordWriter } from '../sync/record-writer.js';
import { MAX_NOTE_COUNT } from './memory-limits.js';
import type {
  CreateMemoryNoteRequest,
  MemoryChangesResponse,
  UpdateMemoryNoteRequest,
} from './memory.dto.js';
import { MemoryService, type MemoryOutcome } from './memory.service.js';

function assertApplied({ status }: MemoryOutcome): void {
  if (status === 'refused') {
    throw new ApiError('sensitive_content', 'text contains sensitive data');
  }
  if (status === 'full') {
    throw new ApiError('memory_full', `The user already has ${MAX_NOTE_COUNT} memory notes`);
  }
  if (status === 'not_found') {
    throw new ApiError('not_found', 'The user has no memory note with this id');
  }
}

/** Manual edits from the Memory screen. */
@Injectable()
export class MemoryEditorService {
  constructor(
    private readonly recordWriter: RecordWriter,
    private readonly memoryService: MemoryService,
  ) {}

  createNote(userId: string, request: CreateMemoryNoteRequest): Promise<MemoryChangesResponse> {
    return this.writeChanges(userId, async (batch) => {
      assertApplied(await this.memoryService.addNote(batch, { ...request, sourceMessageId: null }));
    });
  }

  updateNote(
    userId: string,
    noteId: string,
    request: UpdateMemoryNoteRequest,
  ): Promise<MemoryChangesResponse> {
    return this.writeChanges(userId, async (batch) => {
      assertApplied(await this.memoryService.updateNote(batch, noteId, request));
    });
  }

  /** Succeeds with no change for an unknown id, so that a retry is safe. */
  deleteNote(userId: string, noteId: string): Promise<MemoryChangesResponse> {
    return this.writeChanges(userId, (batch) => batch.delete('memoryNotes', [noteId]));
  }

  private writeChanges(
    userId: string,
    action: (batch: RecordBatch) => Promise<void>,
  ): Promise<MemoryChangesResponse> {
    return this.recordWriter.write(userId, async (batch) => {
      await action(batch);
      return { changes: batch.getChanges() };
    });
  }
}
