import { containsMarker, hasMarker } from '../lexicon/term.js';
import { hasReading, listReadings, type Span } from '../readers/span.js';
import { isAmount, isVerb } from './clause.js';
import { listSpans, type Statement } from './group-statements.js';

export interface DatedStatement extends Statement {
  date: string;
  time?: string;
}

const MAX_LIST_LENGTH = 5;

/** A date holds until the next one, as in a story: "Yesterday I hiked. Gas was 35". */
export function dateStatements(statements: readonly Statement[], today: string): DatedStatement[] {
  let currentDate = today;
  return statements.map((statement, index) => {
    const spans = listSpans(statement);
    const dateSpan = findDateSpan(statement);
    const [ownDate] = listReadings(dateSpan ? [dateSpan] : [], 'date');
    // Last night's sleep counts for the day on which it ended.
    if (hasMarker(dateSpan, 'night') && containsMarker(spans, 'sleep')) {
      currentDate = today;
      return { ...statement, date: today };
    }
    const sharedDate =
      currentDate === today
        ? findSharedDate(statement, statements.slice(index + 1, index + MAX_LIST_LENGTH))
        : undefined;
    const date = ownDate?.date ?? sharedDate ?? (describesPresent(spans) ? today : currentDate);
    if (ownDate && statement.head.modality !== 'planned') {
      currentDate = ownDate.date;
    }
    return { ...statement, date, time: findTime(spans) };
  });
}

/** The clause with the price says when it was paid: "ordered it on Monday, paid 40 today". */
function findDateSpan({ clauses, head }: Statement): Span | undefined {
  const isDate = (span: Span): boolean => hasReading(span, 'date');
  const datedClauses = clauses.filter(
    ({ spans, modality }) =>
      spans.some(isDate) && (modality !== 'planned' || head.modality === 'planned'),
  );
  const clause = datedClauses.find(({ spans }) => spans.some(isAmount)) ?? datedClauses[0];
  return clause?.spans.findLast(isDate);
}

/**
 * A date that closes a list with one verb covers every item:
 * "paid 40 for gas and 9 for parking yesterday", "water 61 and power 118, paid on Monday".
 */
function findSharedDate(statement: Statement, following: readonly Statement[]): string | undefined {
  const closing = following.find(
    (other) =>
      other.head.sentence !== statement.head.sentence ||
      findDateSpan(other) ||
      other.head.spans.some(isVerb),
  );
  const lastClause = closing?.clauses.at(-1);
  if (closing?.head.sentence !== statement.head.sentence || lastClause === undefined) {
    return undefined;
  }
  const hasVerb = statement.head.spans.some(isVerb);
  const isClosingVerb =
    lastClause !== closing.head &&
    !lastClause.spans.some(isAmount) &&
    containsMarker(lastClause.spans, 'spend', 'total');
  const isClosingItem =
    closing.head.boundary === 'and' &&
    !closing.head.spans.some(isVerb) &&
    hasReading(lastClause.spans.at(-1), 'date');
  return (hasVerb ? isClosingItem : isClosingVerb)
    ? listReadings(lastClause.spans, 'date')[0]?.date
    : undefined;
}

function describesPresent(spans: readonly Span[]): boolean {
  const isState = spans.some(
    (span) => span.mood !== undefined || hasMarker(span, 'feel', 'symptom', 'ache'),
  );
  const isPresent = spans.some(
    (span) => hasMarker(span, 'present') || /^(?:feeling|now|still)$/.test(span.normalized),
  );
  return isState && isPresent && !containsMarker(spans, 'past');
}

function findTime(spans: readonly Span[]): string | undefined {
  return listReadings(spans, 'time')[0]?.time ?? spans.find((span) => span.time)?.time;
}
