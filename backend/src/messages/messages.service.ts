import { Injectable, Logger } from '@nestjs/common';
import { Interpreter, InterpreterError } from '../assistant/interpreter.js';
import type { Operation } from '../assistant/operations.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { ApiError } from '../common/api-error.js';
import { addMilliseconds } from '../common/durations.js';
import { InjectDatabase, type Database } from '../database/database.js';
import type { RecordBatch } from '../sync/record-batch.js';
import { RecordWriter } from '../sync/record-writer.js';
import { UsageService } from '../usage/usage.service.js';
import { createIncomingMessage, type IncomingMessage } from './incoming-message.js';
import { loadInterpreterContext } from './interpreter-context.js';
import type { MessageRequest, MessageResponse } from './messages.dto.js';
import {
  findStoredReply,
  isMessageIdTaken,
  listChangedRows,
  loadReplyChanges,
  saveReplyState,
  type ReplyState,
} from './messages.repository.js';
import { recordOperations } from './recording/record-operations.js';
import { createRecordingScope } from './recording/recording-scope.js';
import { ReplyService } from './reply/reply.service.js';
import { validateOperations } from './validate-operations.js';

type Outcome = Omit<MessageResponse, 'usage'>;

@Injectable()
export class MessagesService {
  private readonly logger = new Logger(MessagesService.name);

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly interpreter: Interpreter,
    private readonly recordWriter: RecordWriter,
    private readonly replyService: ReplyService,
    private readonly usageService: UsageService,
  ) {}

  async processMessage(user: AuthenticatedUser, request: MessageRequest): Promise<MessageResponse> {
    const outcome =
      (await this.findStoredOutcome(this.database, user, request.id)) ??
      (await this.processNewMessage(user, request));
    return { ...outcome, usage: await this.usageService.getUsage(user) };
  }

  private async findStoredOutcome(
    database: Database,
    user: AuthenticatedUser,
    messageId: string,
  ): Promise<Outcome | undefined> {
    if (!(await isMessageIdTaken(database, messageId))) {
      return undefined;
    }
    const stored = await findStoredReply(database, user.id, messageId);
    if (stored?.replyToId !== messageId) {
      throw new ApiError('message_id_conflict', 'id already names a different message');
    }
    return { reply: stored.reply, changes: await loadReplyChanges(database, stored.state) };
  }

  private async processNewMessage(
    user: AuthenticatedUser,
    request: MessageRequest,
  ): Promise<Outcome> {
    const message = createIncomingMessage(request);
    const previous = request.previousMessageId
      ? await findStoredReply(this.database, user.id, request.previousMessageId)
      : undefined;
    const operations = await this.interpretMessage(user, message, previous?.state);

    return this.recordWriter.write(user.id, async (batch) => {
      // A request with the same id may have committed while the interpreter ran.
      const storedOutcome = await this.findStoredOutcome(batch.transaction, user, message.id);
      return storedOutcome ?? this.saveExchange(batch, user, message, operations, previous?.state);
    });
  }

  private async interpretMessage(
    user: AuthenticatedUser,
    message: IncomingMessage,
    previousState: ReplyState | undefined,
  ): Promise<Operation[]> {
    const context = await loadInterpreterContext(this.database, user, message, previousState);
    try {
      const output = await this.interpreter.interpretMessage(message.text, context);
      return validateOperations(output, message.text, context);
    } catch (error) {
      if (!(error instanceof InterpreterError)) {
        throw error;
      }
      const description = `Interpretation failed: ${error.message}`;
      this.logger.warn(description);
      throw new ApiError('assistant_failed', description);
    }
  }

  private async saveExchange(
    batch: RecordBatch,
    user: AuthenticatedUser,
    message: IncomingMessage,
    operations: Operation[],
    previousState: ReplyState | undefined,
  ): Promise<Outcome> {
    const { id, text, sentAt } = message;
    await batch.insert('messages', { id, role: 'user', text, createdAt: sentAt });

    const scope = await createRecordingScope(batch, user, message);
    await recordOperations(scope, operations);
    const previousRecordIds = previousState?.contextRecordIds ?? [];
    const content = await this.replyService.composeReply(scope, operations, previousRecordIds);
    const replyRow = await batch.insert('messages', {
      ...content,
      role: 'assistant',
      replyToId: id,
      // Keeps the reply next to its message in the chat, also after a late retry.
      createdAt: addMilliseconds(sentAt, 1),
    });

    const { recordIds, undoSteps } = scope.result;
    const requestedDetail = operations.find((item) => item.operation === 'ask_for_detail') ?? null;
    // After a correction or a request for a detail, the earlier records can still be corrected.
    const continuesTurn =
      undoSteps.length > 0 || (requestedDetail !== null && recordIds.length === 0);
    const earlierRecordIds = continuesTurn ? previousRecordIds : [];
    const changes = batch.getChanges();
    await saveReplyState(batch.transaction, {
      replyId: replyRow.id,
      userId: user.id,
      changedRows: listChangedRows(changes),
      contextRecordIds: [...new Set([...earlierRecordIds, ...recordIds])],
      query: operations.findLast((item) => item.operation === 'run_query')?.query ?? null,
      requestedDetail,
      undoSteps,
    });
    return { reply: { id: replyRow.id, ...content }, changes };
  }
}
