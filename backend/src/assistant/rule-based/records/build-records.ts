import type { InterpreterContext } from '../../interpreter.js';
import type { Operation } from '../../operations.js';
import { type Clause, isAmount } from '../clauses/clause.js';
import { type DatedStatement, dateStatements } from '../clauses/date-statements.js';
import { groupStatements, listSpans } from '../clauses/group-statements.js';
import { containsMarker } from '../lexicon/term.js';
import type { Sentence } from '../readers/read-spans.js';
import { containsReading } from '../readers/span.js';
import { buildCommitment } from './build-commitment.js';
import { buildEntries, buildNote, type EntryOperation } from './build-entries.js';
import { buildMoneyOperation } from './build-transaction.js';
import { getTopLevelKey } from './category-keys.js';
import { truncateText } from './compose-text.js';

const MAX_TITLE_LENGTH = 1000;
const OUTING_CATEGORIES = new Set(['eating_out', 'entertainment', 'fitness']);

/**
 * Turns the clauses of a message into entries, transactions, recurring payments and goals.
 * `rememberedSentences` state a lasting fact, so only their past events become entries.
 */
export function buildRecords(
  clauses: readonly Clause[],
  rememberedSentences: ReadonlySet<Sentence>,
  context: InterpreterContext,
): Operation[] {
  const entries: EntryOperation[] = [];
  const others: Operation[] = [];
  let outing: { entry: EntryOperation; sentence: Sentence } | undefined;
  for (const statement of dateStatements(groupStatements(clauses), context.today)) {
    const commitment = buildCommitment(statement, context);
    const isFact = rememberedSentences.has(statement.head.sentence) && !reportsEvent(statement);
    if (commitment ?? isFact) {
      others.push(...(commitment ? [commitment] : []));
      continue;
    }
    const money = buildMoneyOperation(statement, context);
    const ownEntries = buildEntries(statement);
    const isRecorded =
      ownEntries.length > 0 || (money !== null && money.operation !== 'ask_for_detail');
    const note = isRecorded ? null : buildNote(statement);
    const [event] = [...ownEntries, ...(note ? [note] : [])].map((entry) =>
      addEntry(entries, entry, statement),
    );
    if (event && event.kind !== 'mood' && event.kind !== 'health' && event.kind !== 'note') {
      outing = { entry: event, sentence: statement.head.sentence };
    }
    if (
      money?.operation === 'create_transaction' &&
      money.type === 'expense' &&
      outing?.entry.date === money.date
    ) {
      const isPartOfOuting =
        outing?.entry.kind === 'social' &&
        outing.sentence === statement.head.sentence &&
        OUTING_CATEGORIES.has(getTopLevelKey(money.category ?? ''));
      money.entryIndex =
        outing && (outing.entry === event || isPartOfOuting)
          ? entries.indexOf(outing.entry)
          : undefined;
    }
    others.push(...(money ? [money] : []));
  }
  return [...entries, ...removeRedundantRequests(others)];
}

function reportsEvent(statement: DatedStatement): boolean {
  const spans = listSpans(statement);
  const isStanding = statement.head.modality !== 'actual';
  return (
    !isStanding &&
    (spans.some(isAmount) ||
      containsReading(spans, 'date', 'quantity') ||
      (containsMarker(spans, 'past') &&
        containsMarker(spans, 'self', 'with', 'encounter', 'meet', 'eat')))
  );
}

/** Returns the entry that holds `entry`, which continues an earlier one when both describe one thing. */
function addEntry(
  entries: EntryOperation[],
  entry: EntryOperation,
  { head }: DatedStatement,
): EntryOperation {
  const previous =
    entry.kind === 'mood' ? entries.findLast(({ kind }) => kind === 'mood') : entries.at(-1);
  const isSameSentence = head.boundary !== 'sentence';
  if (
    previous === undefined ||
    previous.date !== entry.date ||
    previous.kind !== entry.kind ||
    !continuesEntry(previous, entry, isSameSentence)
  ) {
    entries.push(entry);
    return entry;
  }
  previous.title = truncateText(
    `${previous.title}${isSameSentence ? ',' : '.'} ${isSameSentence ? lowerInitial(entry.title, head) : entry.title}`,
    MAX_TITLE_LENGTH,
  );
  previous.people ??= entry.people;
  previous.place ??= entry.place;
  if (entry.kind === 'mood') {
    previous.quantity = entry.quantity;
  } else if (previous.quantity === undefined) {
    Object.assign(previous, { quantity: entry.quantity, unit: entry.unit });
  }
  return previous;
}

function continuesEntry(
  previous: EntryOperation,
  entry: EntryOperation,
  isSameSentence: boolean,
): boolean {
  switch (entry.kind) {
    case 'mood':
      return true;
    case 'social':
      return entry.people === undefined || previous.people === undefined ? isSameSentence : false;
    case 'activity':
      return (
        isSameSentence &&
        previous.activityKey === entry.activityKey &&
        (previous.quantity === undefined || entry.quantity === undefined)
      );
    case 'health':
      return isSameSentence && previous.quantity === undefined && entry.quantity === undefined;
    case 'meal':
      return false;
    case 'note':
      return isSameSentence;
  }
}

/** Restores the user's lower-case initial, which a title of its own would have capitalized. */
function lowerInitial(title: string, { sentence, language }: Clause): string {
  const lowered = title.charAt(0).toLocaleLowerCase(language) + title.slice(1);
  return sentence.text.includes(title.slice(0, 3)) ? title : lowered;
}

/** One question at a time, and none about a purchase when the message already gave a price. */
function removeRedundantRequests(operations: readonly Operation[]): Operation[] {
  const hasTransaction = operations.some(({ operation }) => operation === 'create_transaction');
  const request = operations.find(({ operation }) => operation === 'ask_for_detail');
  return operations.filter(
    (operation) =>
      operation.operation !== 'ask_for_detail' ||
      (operation === request && !(hasTransaction && operation.subject === undefined)),
  );
}
