import type { Query } from '../assistant/query.js';
import type { AnswerContext, AnswerDraft } from './answer.js';
import { answerBalance } from './metrics/answer-balance.js';
import { answerBudget } from './metrics/answer-budget.js';
import { answerGoals, answerStreak } from './metrics/answer-goals.js';
import { answerNet } from './metrics/answer-net.js';
import { answerExtreme, answerLatest, answerList, answerTime } from './metrics/answer-records.js';
import { answerTop } from './metrics/answer-top.js';
import { answerTotal } from './metrics/answer-total.js';
import type { Question } from './metrics/question.js';
import { createSource } from './sources/create-source.js';
import type { Subject } from './subject.js';

export async function draftAnswer(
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
    case 'average': {
      const question = await createQuestion();
      const draft = await answerTotal(question);
      // Moods with no score have no average, but their titles still answer the question.
      return subject.measure === 'mood' && !draft.card ? answerList(question) : draft;
    }
    case 'largest':
    case 'smallest':
      return answerExtreme(await createQuestion(), query.metric);
    case 'first_time':
      return answerTime(await createQuestion(), 'first');
    case 'last_time':
      return answerTime(await createQuestion(), 'last');
    case 'latest':
      return answerLatest(await createQuestion());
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
