import type { OperationOf } from '../../operations.js';
import { type Clause, isAmount, isVerb } from '../clauses/clause.js';
import type { DatedStatement } from '../clauses/date-statements.js';
import { listSpans } from '../clauses/group-statements.js';
import { containsMarker, hasMarker, isCapitalized, joinText } from '../lexicon/term.js';
import {
  containsReading,
  findGovernor,
  isContentWord,
  isPerson,
  type Span,
} from '../readers/span.js';
import { classifyEntries } from './classify-entries.js';
import { composeNoteTitle, composeTitle, truncateText } from './compose-title.js';

export type EntryOperation = OperationOf<'create_entry'>;

const MAX_PERSON_COUNT = 20;
const MAX_PLACE_LENGTH = 80;

export function buildEntries(statement: DatedStatement): EntryOperation[] {
  const { head, date, time } = statement;
  return classifyEntries(statement).map((fields) => {
    const isEvent = fields.kind !== 'mood' && fields.kind !== 'health';
    return {
      operation: 'create_entry',
      ...fields,
      title: composeTitle(
        statement.clauses.filter(
          (clause) => clause === head || clause.modality !== 'paid_by_other',
        ),
      ),
      date,
      time,
      people: isEvent ? listPeople(head.spans, fields.kind === 'social') : undefined,
      place: isEvent ? findPlace(head) : undefined,
    };
  });
}

/** Keeps a statement that no rule classifies. A plan and a thing not done or not bought are not events. */
export function buildNote(statement: DatedStatement): EntryOperation | null {
  const { head, clauses, date, time } = statement;
  const spans = listSpans(statement);
  const isNonEvent =
    head.modality === 'planned' ||
    (containsMarker(spans, 'abandoned') && containsReading(spans, 'amount')) ||
    (head.modality === 'mentioned' && !containsMarker(spans, 'past')) ||
    (head.modality === 'negated' &&
      (containsReading(spans, 'amount') ||
        containsMarker(head.spans, 'spend', 'obtain') ||
        head.spans.some((span) => span.activityKey)));
  const hasContent = spans.some(
    (span) => isContentWord(span) && span.time === undefined && !hasMarker(span, 'evaluation'),
  );
  if (isNonEvent || !hasContent || describesShopping(statement)) {
    return null;
  }
  return {
    operation: 'create_entry',
    kind: 'note',
    title: composeNoteTitle(clauses),
    date,
    time,
    place: findPlace(head),
  };
}

/** The heading or the contents of a purchase priced in the same sentence: "Target run: diapers 30". */
function describesShopping(statement: DatedStatement): boolean {
  const spans = listSpans(statement);
  const isShopping = (span: Span): boolean =>
    span.category === 'groceries' || (span.category === 'shopping' && hasMarker(span, 'merchant'));
  return (
    statement.head.sentence.hasAmount &&
    !spans.some(isAmount) &&
    spans.some(isShopping) &&
    spans
      .filter(isContentWord)
      .every(
        (span) =>
          isShopping(span) || span.activityKey === 'run' || hasMarker(span, 'measure', 'obtain'),
      )
  );
}

export function listPeople(
  spans: readonly Span[],
  includesMentioned: boolean,
): string[] | undefined {
  const isHost = (index: number): boolean =>
    hasMarker(spans[index], 'locative') || hasMarker(findGovernor(spans, index), 'at');
  const isSecondHost = (index: number): boolean =>
    hasMarker(spans[index - 1], 'and') &&
    spans[index - 2]?.personName !== undefined &&
    isHost(index - 2) &&
    !isVerb(spans[index + 1]);
  const companions = spans.filter(
    (span, index) => span.isCompanion || (isPerson(span) && (isHost(index) || isSecondHost(index))),
  );
  const people =
    includesMentioned && (companions.length === 0 || containsMarker(spans, 'encounter'))
      ? spans
      : companions;
  const names = [...new Set(people.flatMap((span) => span.personName ?? []))];
  return names.length > 0 ? names.slice(0, MAX_PERSON_COUNT) : undefined;
}

/** One of the user's places, or a proper noun after "at" or with a locative suffix. */
function findPlace({ spans }: Clause): string | undefined {
  const knownLabel = spans.find((span) => span.placeLabel)?.placeLabel;
  const isProperNoun = (span: Span | undefined): boolean =>
    span !== undefined &&
    isContentWord(span) &&
    !span.personName &&
    (hasMarker(span, 'merchant') ? !span.language : isCapitalized(span));
  const index = spans.findIndex(
    (span, spanIndex) =>
      isProperNoun(span) &&
      ((hasMarker(span, 'locative') &&
        (span.normalized.includes("'") || hasMarker(span, 'merchant'))) ||
        hasMarker(findGovernor(spans, spanIndex), 'at')),
  );
  if (knownLabel !== undefined || index < 0) {
    return knownLabel;
  }
  const isSuffixed = hasMarker(spans[index], 'locative');
  const start = isSuffixed && index > 1 && isProperNoun(spans[index - 1]) ? index - 1 : index;
  const length = isSuffixed ? 1 : spans.slice(index).findIndex((span) => !isProperNoun(span));
  const words = spans.slice(start, length < 0 ? undefined : index + length);
  const last = words.at(-1);
  const suffixLength = isSuffixed && last ? last.normalized.length - last.stem.length : 0;
  const text = joinText(words);
  return truncateText(text.slice(0, text.length - suffixLength), MAX_PLACE_LENGTH) || undefined;
}
