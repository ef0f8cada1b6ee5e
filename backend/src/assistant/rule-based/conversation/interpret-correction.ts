import { normalizeText } from '../../../common/text.js';
import type { InterpreterContext, PreviousTurn } from '../../interpreter.js';
import type { Operation, OperationOf } from '../../operations.js';
import { type Clause, isAmount, isSpecificPurchase, isTopic } from '../clauses/clause.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { containsReading, isContentWord, listReadings, type Span } from '../readers/span.js';
import { listPeople } from '../records/build-entries.js';
import { listAccountMentions, namesAccount } from '../records/find-accounts.js';
import { formatAmount, isStorableAmount } from '../records/format-amount.js';

type RecentRecord = PreviousTurn['records'][number];
type Correction = OperationOf<'correct_record'>;

const ASK_FOR_RECORD: Operation = { operation: 'ask_for_detail', detail: 'record' };
const MAX_CORRECTION_SPAN_COUNT = 20;

/** Interprets "delete that" and "actually it was 8". Returns null for any other message. */
export function interpretCorrection(
  clauses: readonly Clause[],
  context: InterpreterContext,
): Operation[] | null {
  const spans = clauses.flatMap((clause) => clause.spans);
  if (spans.length > MAX_CORRECTION_SPAN_COUNT) {
    return null;
  }
  const records = context.previousTurn?.records ?? [];
  const namedRecords = records.filter((record) => spans.some((span) => namesRecord(span, record)));
  if (containsMarker(spans, 'deletion') && !containsMarker(spans, 'plan', 'past')) {
    return interpretDeletion(spans, records, namedRecords);
  }
  if (!isCorrection(spans, records, namedRecords)) {
    return null;
  }
  const corrections = buildCorrections(listAssertedSpans(clauses), records, namedRecords, context);
  if (corrections.length > 0) {
    return corrections;
  }
  const isOnlyValue =
    containsReading(spans, 'amount', 'quantity', 'date') && !spans.some(isContentWord);
  return isOnlyValue ? [ASK_FOR_RECORD] : null;
}

function namesRecord(span: Span, record: RecentRecord): boolean {
  if (!isContentWord(span)) {
    return false;
  }
  const text = normalizeText((record.recordType === 'entry' ? record.title : record.note) ?? '');
  const hasSameKey =
    record.recordType === 'entry'
      ? span.activityKey === record.activityKey
      : span.category === record.category;
  return hasSameKey || (span.stem.length > 2 && !span.isCompanion && text.includes(span.stem));
}

function interpretDeletion(
  spans: readonly Span[],
  records: RecentRecord[],
  namedRecords: RecentRecord[],
): Operation[] | null {
  const isCommand =
    hasMarker(
      spans.find((span) => isContentWord(span) || hasMarker(span, 'deletion')),
      'deletion',
    ) || hasMarker(spans.at(-1), 'deletion');
  if (!isCommand) {
    return null;
  }
  const isSpecific = spans.some(isTopic);
  if (namedRecords.length === 0 && spans.filter(isContentWord).length > 2) {
    return null;
  }
  // "Delete the coffee" means the expense, although the entry's title names it too.
  const transactions = namedRecords.filter(({ recordType }) => recordType === 'transaction');
  const named = transactions.length > 0 ? transactions : namedRecords;
  const targets = isSpecific || named.length > 0 ? named : records;
  return targets.length > 0
    ? targets.map(({ id }) => ({ operation: 'delete_record', recordId: id }))
    : [ASK_FOR_RECORD];
}

function isCorrection(
  spans: readonly Span[],
  records: RecentRecord[],
  namedRecords: RecentRecord[],
): boolean {
  const isAnnounced =
    containsMarker(spans, 'correction') || /^(?:no|non|nope|yok)$/.test(spans[0]?.normalized ?? '');
  const contrastsValues =
    containsMarker(spans, 'negation') && spans.filter((span) => span.reading).length > 1;
  const topics = spans.filter((span) => isTopic(span) && !span.isCompanion);
  const hasValue = spans.some((span) => isAmount(span) || span.reading?.type === 'quantity');
  const namesNewThing =
    hasValue && topics.some((span) => !records.some((record) => namesRecord(span, record)));
  const restatesValue =
    hasValue &&
    containsMarker(spans, 'copula') &&
    !spans.some(isContentWord) &&
    records.some(({ recordType }) => recordType === 'transaction');
  const tellsNewEvent =
    namedRecords.length === 0 &&
    topics.length > 0 &&
    spans.some(
      (span) => isContentWord(span) && hasMarker(span, 'past') && !hasMarker(span, 'spend'),
    );
  return !namesNewThing && !tellsNewEvent && (isAnnounced || contrastsValues || restatesValue);
}

/** Drops the rejected value of "8, not 6" and "6 değil 8". */
function listAssertedSpans(clauses: readonly Clause[]): Span[] {
  return clauses.flatMap(({ spans, language }) =>
    spans.filter((_, index) => {
      const neighbor = spans[language === 'tr' ? index + 1 : index - 1];
      const isInterjection = neighbor?.normalized === 'no' || neighbor?.normalized === 'yok';
      return isInterjection || !hasMarker(neighbor, 'negation', 'former_price');
    }),
  );
}

function buildCorrections(
  spans: Span[],
  records: RecentRecord[],
  namedRecords: RecentRecord[],
  context: InterpreterContext,
): Correction[] {
  const date = listReadings(spans, 'date').at(-1)?.date;
  const findTarget = (isEligible: (record: RecentRecord) => boolean): RecentRecord | undefined =>
    namedRecords.findLast(isEligible) ?? records.findLast(isEligible);
  const unit = listReadings(spans, 'quantity').at(-1)?.unit;
  const transaction = findTarget(({ recordType }) => recordType === 'transaction');
  const entry =
    findTarget((record) => record.recordType === 'entry' && record.unit === unit) ??
    findTarget(({ recordType }) => recordType === 'entry');
  const isAboutEntry =
    transaction === undefined || (namedRecords.length > 0 && !namedRecords.includes(transaction));
  return records.flatMap((record) => {
    const fields = {
      ...(record === transaction && !isAboutEntry && readTransactionFields(spans, record, context)),
      ...(record === entry && readEntryFields(spans, record, isAboutEntry)),
      date: namedRecords.length === 0 || namedRecords.includes(record) ? date : undefined,
    };
    const hasChange = Object.values(fields).some((value) => value !== undefined);
    return hasChange ? [{ operation: 'correct_record', recordId: record.id, ...fields }] : [];
  });
}

function readTransactionFields(
  spans: Span[],
  record: RecentRecord,
  context: InterpreterContext,
): Partial<Correction> {
  const amount = listReadings(spans, 'amount').at(-1);
  const isUsable = amount !== undefined && isStorableAmount(amount);
  const categorySpan = spans.findLast(
    (span) => isSpecificPurchase(span) && !namesAccount(span) && !namesRecord(span, record),
  );
  return {
    ...(isUsable
      ? formatAmount(amount)
      : { currency: spans.find((span) => span.currency)?.currency }),
    category: categorySpan?.userCategory ?? categorySpan?.category,
    accountId: listAccountMentions(spans, context).at(-1)?.id,
  };
}

/** With `takesBareNumber`, "actually 6" after "ran 5 km" keeps the unit. */
function readEntryFields(
  spans: Span[],
  record: RecentRecord,
  takesBareNumber: boolean,
): Partial<Correction> {
  const quantity = listReadings(spans, 'quantity').at(-1);
  const bareNumber = listReadings(spans, 'amount').findLast(({ isExplicit }) => !isExplicit)?.value;
  const hasUnit = record.recordType === 'entry' && record.unit !== null;
  const value = quantity?.value ?? (takesBareNumber && hasUnit ? bareNumber : undefined);
  return { quantity: value || undefined, unit: quantity?.unit, people: listPeople(spans, true) };
}
