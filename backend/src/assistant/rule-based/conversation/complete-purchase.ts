import type { InterpreterContext } from '../../interpreter.js';
import { type Clause, isAmount } from '../clauses/clause.js';
import { hasMarker } from '../lexicon/term.js';
import { isContentWord } from '../readers/span.js';
import { namesAccount } from '../records/find-accounts.js';

export interface PendingPurchase {
  subject: string;
  date: string;
}

/** Returns the purchase that a message of only a price ("12", "it was 12 euros") completes. */
export function findPendingPurchase(
  clauses: readonly Clause[],
  context: InterpreterContext,
): PendingPurchase | null {
  const spans = clauses.flatMap((clause) => clause.spans);
  const isOnlyPrice =
    spans.filter(isAmount).length === 1 &&
    spans.every(
      (span) =>
        !isContentWord(span) ||
        namesAccount(span) ||
        hasMarker(span, 'spend', 'cost', 'give', 'total', 'share'),
    );
  if (!isOnlyPrice || context.previousTurn === null) {
    return null;
  }
  const { requestedDetail, records } = context.previousTurn;
  const record = records.at(-1);
  const date = record?.date ?? context.today;
  if (requestedDetail?.detail === 'amount') {
    return { subject: requestedDetail.subject ?? '', date };
  }
  const isUnpricedOuting =
    records.every(({ recordType }) => recordType === 'entry') &&
    record?.recordType === 'entry' &&
    record.unit === null &&
    record.kind !== 'mood';
  return isUnpricedOuting ? { subject: record.title, date } : null;
}
