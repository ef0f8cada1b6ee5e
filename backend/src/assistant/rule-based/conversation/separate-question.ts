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
  const firstIndex = Math.max(0, clauses.length - MAX_QUESTION_CLAUSE_COUNT);
  const getRemainder = (clause: Clause): string => sentence.text.slice(clause.spans[0]?.start);
  const questionClause = clauses
    .slice(firstIndex)
    .find(
      (clause) =>
        clauses.length > 1 &&
        interpretQuestion(
          clause === clauses.at(-1) ? getRemainder(clause) : getClauseText(clause),
          context,
        ) !== null,
    );
  const leadingClauses = questionClause ? clauses.slice(0, clauses.indexOf(questionClause)) : [];
  if (questionClause && leadingClauses.some(reportsSomething)) {
    const questionOperations = interpretQuestion(getRemainder(questionClause), context) ?? [];
    return { statementClauses: leadingClauses, questionOperations };
  }
  const questionOperations = interpretQuestion(sentence.text, context);
  return questionOperations
    ? { statementClauses: [], questionOperations }
    : { statementClauses: clauses, questionOperations: [] };
}

function reportsSomething({ spans }: Clause): boolean {
  const isEvent =
    containsMarker(spans, 'past', 'feel') && (spans.some(isTopic) || containsMarker(spans, 'self'));
  return isEvent || containsReading(spans, 'amount', 'quantity');
}
