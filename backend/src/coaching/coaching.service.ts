import { Injectable } from '@nestjs/common';
import { createAnswerContext, type Answer, type AnswerOptions } from '../answers/answer.js';
import { answerTotal } from '../answers/metrics/answer-total.js';
import { createSource } from '../answers/sources/create-source.js';
import { joinSentences, startParagraph } from '../answers/wording/sentences.js';
import type { OperationOf } from '../assistant/operations.js';
import type { Query } from '../assistant/query.js';
import { getCalendarRange } from '../common/dates.js';
import type { Database } from '../database/database.js';
import { getTranslator } from '../i18n/translator.js';
import { MemoryService } from '../memory/memory.service.js';
import type { Adviser, CoachingContext } from './coaching-context.js';
import {
  adviseOnActivity,
  adviseOnFriends,
  adviseOnMood,
  adviseOnSleep,
  adviseOnStreak,
  createGoalAdviser,
  createMemoryAdviser,
} from './life-advice.js';
import {
  adviseOnBudget,
  adviseOnFlexibleSpending,
  adviseOnFrequentPurchases,
  adviseOnSavingRate,
} from './money-advice.js';

type Topic = OperationOf<'give_coaching'>['topic'];

/** `query` gives the opening figure and the card. The word limit drops the last advisers first. */
const TOPICS: Record<Topic, { query: Query; advisers: Adviser[] }> = {
  saving: {
    query: { metric: 'total', subject: 'expense' },
    advisers: [
      adviseOnFlexibleSpending,
      adviseOnBudget,
      createGoalAdviser('money'),
      createMemoryAdviser('goal'),
      adviseOnSavingRate,
      adviseOnFrequentPurchases,
    ],
  },
  overview: {
    query: { metric: 'total', subject: 'expense' },
    advisers: [
      adviseOnBudget,
      createGoalAdviser('any'),
      adviseOnActivity,
      createMemoryAdviser('goal'),
      adviseOnFriends,
      adviseOnStreak,
    ],
  },
  activity: {
    query: { metric: 'count', subject: 'entry', entryKind: 'activity' },
    advisers: [adviseOnActivity, createGoalAdviser('journal'), createMemoryAdviser('habit')],
  },
  social: {
    query: { metric: 'count', subject: 'entry', entryKind: 'social' },
    advisers: [adviseOnFriends],
  },
  wellbeing: {
    query: { metric: 'average', subject: 'entry', measure: 'mood' },
    advisers: [
      adviseOnMood,
      adviseOnSleep,
      adviseOnActivity,
      adviseOnFriends,
      createMemoryAdviser('habit'),
    ],
  },
};

@Injectable()
export class CoachingService {
  constructor(private readonly memoryService: MemoryService) {}

  async giveCoaching(
    database: Database,
    userId: string,
    topic: Topic,
    options: AnswerOptions,
  ): Promise<Pick<Answer, 'text' | 'card'>> {
    const memoryNotes = await this.memoryService.listNotes(database, userId);
    const context: CoachingContext = {
      ...createAnswerContext(database, userId, options),
      translateAdvice: getTranslator(options.locale, 'coaching'),
      memoryNotes: memoryNotes.toReversed(),
    };
    const { query, advisers } = TOPICS[topic];
    const monthQuery = { ...query, period: getCalendarRange(options.today, 'month') };
    const subject = { type: query.subject, entryKind: query.entryKind, measure: query.measure };
    const source = await createSource(context, subject, monthQuery);
    const summary = await answerTotal({ context, query: monthQuery, subject, source });
    const card = summary.card?.sources ? summary.card : null;

    // The summary's further sentences hold the breakdown and the trend.
    const sentences = card
      ? summary.sentences.slice(0, options.tier === 'pro' ? undefined : 1)
      : [];
    for (const advise of advisers) {
      const [first, ...others] = await advise(context);
      sentences.push(...(first ? [startParagraph(first), ...others] : []));
    }
    return { text: joinSentences(sentences, options.tier), card };
  }
}
