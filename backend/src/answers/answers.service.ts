import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import type { Query } from '../assistant/query.js';
import type { DateRange } from '../common/dates.js';
import type { Database } from '../database/database.js';
import {
  createAnswerContext,
  type Answer,
  type AnswerContext,
  type AnswerDraft,
  type AnswerOptions,
} from './answer.js';
import { answerBalance } from './metrics/answer-balance.js';
import { answerBudget } from './metrics/answer-budget.js';
import { answerGoals, answerStreak } from './metrics/answer-goals.js';
import { answerNet } from './metrics/answer-net.js';
import { answerExtreme, answerList, answerTime } from './metrics/answer-records.js';
import { answerTop } from './metrics/answer-top.js';
import { answerTotal } from './metrics/answer-total.js';
import type { Question } from './metrics/question.js';
import { resolveSubject } from './resolve-subject.js';
import { createSource } from './sources/create-source.js';
import type { Subject } from './subject.js';
import { joinSentences } from './wording/sentences.js';

const dateSchema = z.iso.date().refine((date) => date >= '1900');

@Injectable()
export class AnswersService {
  async answerQuery(
    database: Database,
    userId: string,
    query: Query,
    options: AnswerOptions,
  ): Promise<Answer> {
    const context = createAnswerContext(database, userId, options);
    if (!isValidPeriod(query.period) || !isValidPeriod(query.comparisonPeriod)) {
      return { text: context.t('refusals.invalidPeriod'), card: null, isCounted: false };
    }
    const resolution = await resolveSubject(context, query);
    if ('refusal' in resolution) {
      return { text: resolution.refusal, card: null, isCounted: false };
    }
    const { sentences, card } = await draftAnswer(context, query, resolution.subject);
    // With the switch off, an interpreter knows no place labels and reads one as search text.
    if (query.searchText && !card?.sources && !options.shareLocationWithAI) {
      sentences.push(context.t('refusals.possiblePlace'));
    }
    return { text: joinSentences(sentences, options.tier), card, isCounted: true };
  }
}

/** A model's grammar constrains only the shape of a date, so it can produce February 30. */
function isValidPeriod(period: DateRange | undefined): boolean {
  return (
    !period ||
    (dateSchema.safeParse(period.from).success &&
      dateSchema.safeParse(period.to).success &&
      period.from <= period.to)
  );
}

async function draftAnswer(
  context: AnswerContext,
  query: Query,
  subject: Subject,
): Promise<AnswerDraft> {
  const createQuestion = async (): Promise<Question> => ({
    context,
    query,
    subject,
    source: await createSource(context, subject, query),
  });
  switch (query.metric) {
    case 'total':
    case 'count':
    case 'average':
      return answerTotal(await createQuestion());
    case 'largest':
    case 'smallest':
      return answerExtreme(await createQuestion(), query.metric);
    case 'first_time':
      return answerTime(await createQuestion(), 'first');
    case 'last_time':
      return answerTime(await createQuestion(), 'last');
    case 'top':
      return answerTop(await createQuestion());
    case 'list':
      return answerList(await createQuestion());
    case 'net':
      return answerNet(context, subject, query.period);
    case 'balance':
      return answerBalance(context, subject);
    case 'budget_left':
      return answerBudget(context, subject, query.period);
    case 'goal_progress':
      return answerGoals(context, query, subject);
    case 'streak':
    case 'best_streak':
      return answerStreak(context, query.metric === 'best_streak');
  }
}
