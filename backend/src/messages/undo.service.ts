import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { ApiError } from '../common/api-error.js';
import { getTranslator } from '../i18n/translator.js';
import type { RecordBatch } from '../sync/record-batch.js';
import { RecordWriter } from '../sync/record-writer.js';
import { UsageService } from '../usage/usage.service.js';
import type { MessageResponse, Reply } from './messages.dto.js';
import {
  findStoredReply,
  listChangedRows,
  loadReplyChanges,
  saveReplyState,
  type StoredReply,
} from './messages.repository.js';
import { applyUndoSteps } from './recording/apply-undo-steps.js';

@Injectable()
export class UndoService {
  constructor(
    private readonly recordWriter: RecordWriter,
    private readonly usageService: UsageService,
  ) {}

  /** Reverses the corrections and deletions of a message. A second call changes nothing. */
  async undoMessage(user: AuthenticatedUser, messageId: string): Promise<MessageResponse> {
    const outcome = await this.recordWriter.write(user.id, async (batch) => {
      const stored = await findStoredReply(batch.transaction, user.id, messageId);
      if (!stored) {
        throw new ApiError('not_found', 'id names no message of this user');
      }
      switch (stored.reply.details.undoStatus) {
        case 'unavailable':
          throw new ApiError('undo_unavailable', 'The message corrected and deleted no record');
        case 'undone':
          return {
            reply: stored.reply,
            changes: await loadReplyChanges(batch.transaction, stored.state),
          };
        case 'available':
          return { reply: await this.undoReply(batch, user, stored), changes: batch.getChanges() };
      }
    });
    return { ...outcome, usage: await this.usageService.getUsage(user) };
  }

  private async undoReply(
    batch: RecordBatch,
    user: AuthenticatedUser,
    { reply, state }: StoredReply,
  ): Promise<Reply> {
    const restoredIds = await applyUndoSteps(batch, state.undoSteps);
    const mapIds = (ids: string[]): string[] => ids.map((id) => restoredIds.get(id) ?? id);

    const content = {
      text: getTranslator(user.locale, 'replies')('saved.undone'),
      recordIds: [...new Set(mapIds([...reply.recordIds, ...restoredIds.keys()]))],
      details: { ...reply.details, undoStatus: 'undone' as const },
    };
    await batch.update('messages', reply.id, content);
    await saveReplyState(batch.transaction, {
      ...state,
      changedRows: listChangedRows(batch.getChanges()),
      contextRecordIds: mapIds(state.contextRecordIds),
      undoSteps: [],
    });
    return { id: reply.id, ...content };
  }
}
