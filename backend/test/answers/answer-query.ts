import { answerCardSchema } from '../../src/answers/answer-card.dto.js';
import type { Answer } from '../../src/answers/answer.js';
import { AnswersService } from '../../src/answers/answers.service.js';
import type { Query } from '../../src/assistant/query.js';
import { getToday } from '../support/records.js';
import type { TestUser } from '../support/test-user.js';

// The test clock is at Wednesday 2027-03-17.
export const MARCH = { from: '2027-03-01', to: '2027-03-31' };
export const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
export const MARCH_SPENDING: Query = { metric: 'total', subject: 'expense', period: MARCH };

/** Throws when the card breaks its schema. */
export async function answerQuery(user: TestUser, query: Query): Promise<Answer> {
  const { nest, database } = user.application;
  const answer = await nest
    .get(AnswersService)
    .answerQuery(database, user.id, query, { ...user, today: getToday(user) });
  return { ...answer, card: answerCardSchema.nullable().parse(answer.card) };
}
