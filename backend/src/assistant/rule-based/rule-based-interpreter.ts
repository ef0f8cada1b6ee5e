import { Interpreter, type InterpreterContext } from '../interpreter.js';
import type { Operation } from '../operations.js';
import { type Clause, getClauseText } from './clauses/clause.js';
import { splitClauses } from './clauses/split-clauses.js';
import { splitSentences } from './clauses/split-sentences.js';
import { classifySmallTalk } from './conversation/classify-small-talk.js';
import { findPendingPurchase, type PendingPurchase } from './conversation/complete-purchase.js';
import { interpretCorrection } from './conversation/interpret-correction.js';
import { separateQuestion } from './conversation/separate-question.js';
import { interpretMemory } from './memory/interpret-memory.js';
import { readSentence, type Sentence } from './readers/read-spans.js';
import { indexUserLabels } from './readers/read-user-labels.js';
import { buildRecords } from './records/build-records.js';

interface ParsedSentence {
  sentence: Sentence;
  clauses: Clause[];
}

/** Marks the number that follows as money, in any of the three languages. */
const PAYMENT_VERB = 'cost';
const MAX_SHORT_MESSAGE_SENTENCE_COUNT = 10;
const LONE_WORD = /^[^\s?]+$/;

/** Understands English, French and Turkish from word lists. See docs/interpreter.md. */
export class RuleBasedInterpreter extends Interpreter {
  interpretMessage(text: string, context: InterpreterContext): Promise<Operation[]> {
    const sentences = parseMessage(text, context);
    const clauses = sentences.flatMap((parsed) => parsed.clauses);
    const purchase = findPendingPurchase(clauses, context);
    const operations = purchase
      ? completePurchase(purchase, text, context)
      : (interpretCorrection(clauses, context) ?? interpretSentences(sentences, context));
    return Promise.resolve(operations.length > 0 ? operations : [selectReply(sentences)]);
  }
}

function parseMessage(text: string, context: InterpreterContext): ParsedSentence[] {
  const labels = indexUserLabels(context);
  return splitSentences(text).map((sentenceText) => {
    const sentence = readSentence(sentenceText, context, labels);
    return { sentence, clauses: splitClauses(sentence) };
  });
}

function interpretSentences(
  sentences: readonly ParsedSentence[],
  context: InterpreterContext,
): Operation[] {
  const statementClauses: Clause[] = [];
  const rememberedSentences = new Set<Sentence>();
  const otherOperations: Operation[] = [];
  for (const { sentence, clauses } of sentences) {
    if (clauses.length === 0 || classifySmallTalk(sentence.spans) !== null) {
      continue;
    }
    // In a long message, a lone word such as "Budget." is neither a question nor a lasting fact.
    if (sentences.length > MAX_SHORT_MESSAGE_SENTENCE_COUNT && LONE_WORD.test(sentence.text)) {
      statementClauses.push(...clauses);
      continue;
    }
    const separated = separateQuestion(sentence, clauses, context);
    const statementText =
      separated.questionOperations.length > 0
        ? separated.statementClauses.map(getClauseText).join(', ')
        : sentence.text;
    const memoryOperations = statementText.includes(' ')
      ? interpretMemory(statementText, context)
      : [];
    if (memoryOperations.length > 0) {
      rememberedSentences.add(sentence);
    }
    statementClauses.push(...separated.statementClauses);
    otherOperations.push(...memoryOperations, ...separated.questionOperations);
  }
  return [
    ...buildRecords(statementClauses, rememberedSentences, context),
    ...removeUnsupportedQuestions(otherOperations),
  ];
}

/** "Am I broke? What is my balance?" gets its answer with no apology. */
function removeUnsupportedQuestions(operations: Operation[]): Operation[] {
  const isAnswered = operations.some(({ operation }) => operation === 'run_query');
  return operations.filter(
    (operation) =>
      !(
        isAnswered &&
        operation.operation === 'respond' &&
        operation.intent === 'unsupported_question'
      ),
  );
}

/** The earlier message already saved any entry, so only the money is new. */
function completePurchase(
  { subject, date }: PendingPurchase,
  text: string,
  context: InterpreterContext,
): Operation[] {
  const sentences = parseMessage(`${subject}, ${PAYMENT_VERB} ${text}`, context);
  return buildRecords(
    sentences.flatMap(({ clauses }) => clauses),
    new Set(),
    { ...context, today: date },
  )
    .filter(({ operation }) => operation !== 'create_entry')
    .map((operation) =>
      'entryIndex' in operation ? { ...operation, entryIndex: undefined } : operation,
    );
}

function selectReply(sentences: readonly ParsedSentence[]): Operation {
  const intent = sentences
    .map(({ sentence }) => classifySmallTalk(sentence.spans))
    .find((found) => found !== null);
  return { operation: 'respond', intent: intent ?? 'nothing_to_record' };
}
