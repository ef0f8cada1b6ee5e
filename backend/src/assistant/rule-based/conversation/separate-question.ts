import type { InterpreterContext } from '../../interpreter.js';
import type { Operation } from '../../operations.js';
import { type Clause, getClauseText, isTopic } from '../clauses/clause.js';
import { containsMarker } from '../lexicon/term.js';
import { interpretQuestion } from '../questions/interpret-question.js';
import type { Sentence } from '../readers/read-spans.js';
import { containsReading } from '../readers/span.js';

export interface SeparatedSentence {
  statementClauses: Clause[];
  questionOperations: Operation[];
}

const MAX_QUESTION_CLAUSE_COUNT = 3;

/** Splits "coffee 4, how much did I spend today?" into the clauses to record and the question. */
export function separateQuestion(
  sentence: Sentence,
  clauses: Clause[],
  context: InterpreterContext,
): SeparatedSentence {
  const wholeOperations = interpretQuestion(sentence.text, context);
  const getRemainder = (clause: Clause): string => sentence.text.slice(clause.spans[0]?.start);
  const isQuestion = (clause: Clause): boolean =>
    interpretQuestion(
      clause === clauses.at(-1) ? getRemainder(clause) : getClauseText(clause),
      context,
    ) !== null;
  const candidateCount = wholeOperations ? MAX_QUESTION_CLAUSE_COUNT : 1;
  const questionClause =
    clauses.length > 1 ? clauses.slice(-candidateCount).find(isQuestion) : undefined;
  const leadingClauses = questionClause ? clauses.slice(0, clauses.indexOf(questionClause)) : [];
  // A query accounts for every word of its sentence: "refunds received in December, total?"
  const isOneQuery = wholeOperations?.some(({ operation }) => operation === 'run_query') === true;
  const isPunctuated = /\p{P}/u.test(questionClause?.separator ?? '');
  const isMixed = isOneQuery
    ? leadingClauses.some(isPunctuated ? statesOwnEvent : statesValue)
    : leadingClauses.some(reportsSomething);
  if (questionClause && isMixed) {
    const questionOperations = interpretQuestion(getRemainder(questionClause), context) ?? [];
    return { statementClauses: leadingClauses, questionOperations };
  }
  return {
    statementClauses: wholeOperations ? [] : clauses,
    questionOperations: wholeOperations ?? [],
  };
}

function statesValue({ spans }: Clause): boolean {
  return containsReading(spans, 'amount', 'quantity');
}

function statesOwnEvent(clause: Clause): boolean {
  return (
    statesValue(clause) ||
    (containsMarker(clause.spans, 'self') && containsMarker(clause.spans, 'past'))
  );
}

function reportsSomething(clause: Clause): boolean {
  return (
    statesOwnEvent(clause) || clause.spans.some(isTopic) || containsMarker(clause.spans, 'past')
  );
}
