import type { InterpreterContext } from '../../interpreter.js';
import type { Operation, OperationOf } from '../../operations.js';
import { type Clause, isAmount } from '../clauses/clause.js';
import { type DatedStatement, dateStatements } from '../clauses/date-statements.js';
import { groupStatements, listSpans } from '../clauses/group-statements.js';
import { containsMarker } from '../lexicon/term.js';
import type { Sentence } from '../readers/read-spans.js';
import { containsReading } from '../readers/span.js';
import { buildCommitment } from './build-commitment.js';
import { buildEntries, buildNote, type EntryOperation } from './build-entries.js';
import { buildMoneyOperation, type Transaction } from './build-transaction.js';
import { getTopLevelKey } from './category-keys.js';
import { addEntry } from './merge-entries.js';
import { mergeIntoTotal } from './merge-total.js';

interface Outing {
  entry: EntryOperation;
  statement: DatedStatement;
}

/** How many earlier items a closing total can add up. */
const MAX_SUMMED_COUNT = 20;
const OUTING_KINDS = new Set(['activity', 'social', 'meal']);
const OUTING_CATEGORIES = new Set(['eating_out', 'entertainment', 'fitness']);

/**
 * Turns the clauses of a message into entries, transactions, recurring payments and goals.
 * `rememberedSentences` state a lasting fact, so only their past events become records.
 */
export function buildRecords(
  clauses: readonly Clause[],
  rememberedSentences: ReadonlySet<Sentence>,
  context: InterpreterContext,
): Operation[] {
  const entries: EntryOperation[] = [];
  const others: Operation[] = [];
  const replaced = new Set<Operation>();
  let sentenceStart = 0;
  let outing: Outing | undefined;
  const transactions: Transaction[] = [];
  for (const statement of dateStatements(groupStatements(clauses), context.today)) {
    sentenceStart = statement.head.boundary === 'sentence' ? transactions.length : sentenceStart;
    const commitment = buildCommitment(statement, context);
    if (commitment) {
      others.push(commitment);
      continue;
    }
    if (rememberedSentences.has(statement.head.sentence) && !reportsEvent(statement)) {
      continue;
    }
    const money = buildMoneyOperation(statement, transactions.slice(-MAX_SUMMED_COUNT), context);
    const [entry] = listEntries(statement, money).map((built) =>
      addEntry(entries, built, statement.head),
    );
    outing = entry && OUTING_KINDS.has(entry.kind) ? { entry, statement } : outing;
    if (money?.operation === 'create_transaction') {
      money.entryIndex =
        outing && paysFor(money, statement, outing) ? entries.lastIndexOf(outing.entry) : undefined;
      transactions.push(money);
    }
    mergeIntoTotal(statement, transactions.slice(sentenceStart)).forEach((part) =>
      replaced.add(part),
    );
    if (money && !(isRequest(money) && others.some(isRequest))) {
      others.push(money);
    }
  }
  return [...entries, ...others.filter((operation) => !replaced.has(operation))];
}

function isRequest(operation: Operation): operation is OperationOf<'ask_for_detail'> {
  return operation.operation === 'ask_for_detail';
}

function reportsEvent(statement: DatedStatement): boolean {
  const spans = listSpans(statement);
  const isPastEvent =
    containsMarker(spans, 'past') &&
    containsMarker(spans, 'self', 'with', 'comitative', 'encounter', 'meet', 'eat');
  return (
    statement.head.modality === 'actual' &&
    (spans.some(isAmount) ||
      containsReading(spans, 'date', 'quantity') ||
      containsMarker(spans, 'ache') ||
      isPastEvent)
  );
}

function listEntries(statement: DatedStatement, money: Operation | null): EntryOperation[] {
  const entries = buildEntries(statement);
  const isRecorded = entries.length > 0 || (money !== null && !isRequest(money));
  const note = isRecorded ? null : buildNote(statement);
  return note ? [note] : entries;
}

/** An outing's cost is in its own statement, or in a later one: "met Sam, beers were 15". */
function paysFor(transaction: Transaction, statement: DatedStatement, outing: Outing): boolean {
  const isOutingCost = OUTING_CATEGORIES.has(getTopLevelKey(transaction.category ?? ''));
  const continuesOuting =
    outing.entry.kind === 'social' &&
    outing.entry.date === transaction.date &&
    statement.head.boundary !== 'sequence' &&
    isOutingCost;
  return transaction.type === 'expense' && (outing.statement === statement || continuesOuting);
}
