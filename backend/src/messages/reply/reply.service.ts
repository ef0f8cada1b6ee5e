import { Injectable } from '@nestjs/common';
import type { Answer, AnswerOptions } from '../../answers/answer.js';
import { AnswersService } from '../../answers/answers.service.js';
import type { Operation, OperationOf } from '../../assistant/operations.js';
import { CoachingService } from '../../coaching/coaching.service.js';
import { MemoryService, type MemoryOperation } from '../../memory/memory.service.js';
import { UsageService } from '../../usage/usage.service.js';
import type { Reply } from '../messages.dto.js';
import { findDuplicateRecordIds } from '../recording/find-duplicates.js';
import type { RecordingScope } from '../recording/recording-scope.js';
import { findFact } from './find-fact.js';
import {
  describeIntent,
  describeMemoryOutcomes,
  describeRequestedDetails,
  explainHiddenRecord,
  getAcknowledgement,
} from './reply-sentences.js';

type Question = OperationOf<'run_query' | 'give_coaching'>;

/** Keeps a reply readable, and one message from using up a day's quota. */
const MAX_QUESTION_COUNT = 3;

function isQuestion(item: Operation): item is Question {
  return item.operation === 'run_query' || item.operation === 'give_coaching';
}

function isMemoryOperation(item: Operation): item is MemoryOperation {
  return ['add_memory', 'replace_memory', 'remove_memory'].includes(item.operation);
}

@Injectable()
export class ReplyService {
  constructor(
    private readonly answersService: AnswersService,
    private readonly coachingService: CoachingService,
    private readonly memoryService: MemoryService,
    private readonly usageService: UsageService,
  ) {}

  /** Runs after the records are written, in their transaction, so that its figures include them. */
  async composeReply(
    scope: RecordingScope,
    operations: Operation[],
    previousRecordIds: string[],
  ): Promise<Omit<Reply, 'id'>> {
    const { batch, message, result, t } = scope;
    const duplicateRecordIds = await findDuplicateRecordIds(scope);
    const memoryOutcomes = await this.memoryService.applyOperations(
      batch,
      operations.filter(isMemoryOperation),
      message.id,
    );
    const isMemoryRefused =
      memoryOutcomes.some(({ status }) => status === 'refused') ||
      operations.some((item) => item.operation === 'respond' && item.intent === 'sensitive_fact');
    const questions = operations.filter(isQuestion);
    const { answers, isQuotaExceeded } = await this.answerQuestions(
      scope,
      questions.slice(0, MAX_QUESTION_COUNT),
    );
    const needsFact = questions.length === 0 && duplicateRecordIds.length === 0;

    const sentences = [
      getAcknowledgement(scope),
      needsFact ? await findFact(scope) : null,
      ...result.notices,
      duplicateRecordIds.length > 0 ? t('saved.duplicate') : null,
      ...describeMemoryOutcomes(scope, memoryOutcomes),
      isMemoryRefused ? t('memory.refused') : null,
      ...describeRequestedDetails(scope, operations),
      await explainHiddenRecord(scope, operations, previousRecordIds),
      ...answers.map((answer) => answer.text),
      isQuotaExceeded ? t('quotaExceeded') : null,
      questions.length > MAX_QUESTION_COUNT && !isQuotaExceeded ? t('tooManyQuestions') : null,
    ].filter((sentence) => sentence !== null);
    sentences.push(...describeIntent(scope, operations, sentences.length > 0));

    return {
      text: [...new Set(sentences)].join(' '),
      recordIds: [...new Set(result.recordIds)],
      details: {
        answerCards: answers.flatMap((answer) => answer.card ?? []),
        duplicateRecordIds,
        savedMemoryNotes: memoryOutcomes.flatMap((outcome) =>
          outcome.status === 'saved' || outcome.status === 'updated' ? outcome.note : [],
        ),
        isMemoryRefused,
        isQuotaExceeded,
        undoStatus: result.undoSteps.length > 0 ? 'available' : 'unavailable',
      },
    };
  }

  private async answerQuestions(
    scope: RecordingScope,
    questions: Question[],
  ): Promise<{ answers: Answer[]; isQuotaExceeded: boolean }> {
    const { batch, user } = scope;
    const answers: Answer[] = [];
    for (const question of questions) {
      const answer = await this.answerQuestion(scope, question);
      if (
        answer.isCounted &&
        !(await this.usageService.consumeQuota(user, 'question', batch.transaction))
      ) {
        return { answers, isQuotaExceeded: true };
      }
      answers.push(answer);
    }
    return { answers, isQuotaExceeded: false };
  }

  private async answerQuestion(
    { batch, user, message }: RecordingScope,
    question: Question,
  ): Promise<Answer> {
    const options: AnswerOptions = { ...user, today: message.today };
    if (question.operation === 'give_coaching') {
      const advice = await this.coachingService.giveCoaching(
        batch.transaction,
        user.id,
        question.topic,
        options,
      );
      return { isCounted: true, ...advice };
    }
    return this.answersService.answerQuery(batch.transaction, user.id, question.query, options);
  }
}
