import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import type { Query } from '../assistant/query.js';
import type { DateRange } from '../common/dates.js';
import type { Database } from '../database/database.js';
import { createAnswerContext, type Answer, type AnswerOptions } from './answer.js';
import { draftAnswer } from './draft-answer.js';
import { applySearchFallback, resolveSubject } from './resolve-subject.js';
import { joinSentences } from './wording/sentences.js';

const dateSchema = z.iso.date().refine((date) => date >= '1900' && date < '2200');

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
    const subject = query.hasSearchFallback
      ? await applySearchFallback(context, query, resolution.subject)
      : resolution.subject;
    const { sentences, card } = await draftAnswer(context, query, subject);
    if (query.searchText && !subject.searchText) {
      sentences.splice(1, 0, context.t('searchFallback', { name: query.searchText }));
    }
    // With the switch off, an interpreter knows no place labels and reads one as search text.
    if (subject.searchText && !card?.sources && !options.shareLocationWithAI) {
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
