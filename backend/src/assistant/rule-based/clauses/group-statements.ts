import { containsMarker, hasMarker } from '../lexicon/term.js';
import {
  containsReading,
  hasCategory,
  isContentWord,
  isPerson,
  type Span,
} from '../readers/span.js';
import { isIncomeKey } from '../records/category-keys.js';
import { classifyModality, type Modality } from './classify-modality.js';
import { type Clause, isAmount, isTopic, isVerb } from './clause.js';

export interface ClassifiedClause extends Clause {
  modality: Modality;
}

/** A clause that names one thing, with the clauses that add its price, time or outcome. */
export interface Statement {
  head: ClassifiedClause;
  /** Includes `head`. */
  clauses: ClassifiedClause[];
}

/** Bounds the work for each clause, which keeps grouping linear. */
const MAX_CLAUSE_COUNT = 8;
/** These continue a plan, whereas "so" introduces a consequence that may have happened. */
const NEXT_STEP = /then|after|puis|ensuite|apr[eè]s|sonra/i;

export function groupStatements(clauses: readonly Clause[]): Statement[] {
  const statements: Statement[] = [];
  for (const clause of resolveModalities(clauses)) {
    const current = statements.at(-1);
    if (current && current.clauses.length < MAX_CLAUSE_COUNT && isDetail(clause, current)) {
      current.clauses.push(clause);
    } else if (current && isIntroduction(current, clause)) {
      current.clauses.push(clause);
      current.head = clause;
    } else {
      statements.push({ head: clause, clauses: [clause] });
    }
  }
  return statements;
}

export function listSpans({ head, clauses }: Statement): Span[] {
  return clauses.length === 1 ? head.spans : clauses.flatMap((clause) => clause.spans);
}

/** A clause with no verb shares the verb of its neighbour: "need to pay rent 900 and gas 60". */
function resolveModalities(clauses: readonly Clause[]): ClassifiedClause[] {
  const modalities = clauses.map(classifyModality);
  for (const [index, clause] of clauses.entries()) {
    const previous = clauses[index - 1];
    if (
      modalities[index] === null &&
      previous &&
      sharesVerb(previous, modalities[index - 1], clause)
    ) {
      modalities[index] = modalities[index - 1] ?? null;
    }
  }
  for (const [index, clause] of [...clauses.entries()].reverse()) {
    const next = clauses[index + 1];
    const precedesFinalVerb =
      clause.language === 'tr' && next?.boundary === 'and' && modalities[index + 1] === 'planned';
    if (modalities[index] === null && precedesFinalVerb) {
      modalities[index] = 'planned';
    }
  }
  return clauses.map((clause, index) => ({ ...clause, modality: modalities[index] ?? 'actual' }));
}

function sharesVerb(
  previous: Clause,
  modality: Modality | null | undefined,
  clause: Clause,
): boolean {
  const isDependent = !clause.spans.some(isTopic);
  if (clause.boundary === 'sentence' || clause.boundary === 'contrast') {
    return isDependent && (modality === 'planned' || modality === 'mentioned');
  }
  if (containsReading(clause.spans, 'date')) {
    return false;
  }
  if (modality === 'negated') {
    const isSecondObject = clause.boundary === 'and' && hasMarker(clause.spans[0], 'determiner');
    return (
      isSecondObject ||
      (isDependent && containsMarker(previous.spans, 'spend', 'obtain', 'perform'))
    );
  }
  if (modality === 'planned') {
    return (
      isDependent ||
      clause.boundary === 'and' ||
      NEXT_STEP.test(clause.separator) ||
      !previous.spans.some(isTopic) ||
      previous.spans.some(hasCategory)
    );
  }
  return isDependent || (modality === 'paid_by_other' && clause.boundary === 'and');
}

function isDetail(clause: ClassifiedClause, statement: Statement): boolean {
  const { spans } = clause;
  const statementSpans = listSpans(statement);
  const settlesPayment = isPaymentOutcome(clause);
  if (spans.some(isTopic) && !restatesTopic(spans, statementSpans)) {
    return false;
  }
  if (spans.some(isAmount)) {
    const hasOwnDate = containsReading(spans, 'date') && clause.boundary === 'sentence';
    return statementSpans.some(isAmount)
      ? revisesAmount(clause, statement)
      : !hasOwnDate && !namesOwnPayment(spans, statementSpans);
  }
  if (settlesPayment) {
    return true;
  }
  const contentCount = spans.filter(isContentWord).length;
  if (
    clause.boundary === 'and' &&
    contentCount > 0 &&
    containsReading(spans, 'quantity') &&
    containsReading(statementSpans, 'quantity')
  ) {
    return false;
  }
  if (clause.boundary === 'sentence') {
    return contentCount <= 1 && !containsReading(spans, 'date', 'future');
  }
  const isOwnEvent = spans.some(isPerson) && containsMarker(spans, 'encounter');
  const isSeparate =
    clause.boundary !== 'comma' &&
    clause.boundary !== 'none' &&
    spans.some(isVerb) &&
    contentCount > 1;
  return !isOwnEvent && !isSeparate;
}

/** "He paid", "bought it", "vazgeçtim". */
function isPaymentOutcome({ spans, modality }: ClassifiedClause): boolean {
  return (
    modality === 'paid_by_other' ||
    containsMarker(spans, 'abandoned', 'self_paid', 'split', 'share') ||
    (containsMarker(spans, 'spend', 'obtain') && spans.filter(isContentWord).length <= 2)
  );
}

/** A second mention of the same thing: "took a cab, cab was 22", "returned it, got a refund". */
function restatesTopic(spans: readonly Span[], statementSpans: readonly Span[]): boolean {
  const awaitsAmount =
    containsMarker(statementSpans, 'from') && containsMarker(statementSpans, 'give', 'receive');
  return (
    !statementSpans.some(isAmount) &&
    spans.some(isAmount) &&
    spans
      .filter(isTopic)
      .every(
        (span) =>
          awaitsAmount ||
          span.category === 'refund' ||
          statementSpans.some(
            (other) =>
              other.stem === span.stem ||
              (isIncomeKey(span.category) && other.category === span.category),
          ),
      )
  );
}

/** "Ran 5k, Mum sent me 50" is two statements, and so is "walked home and bought a lamp for 30". */
function namesOwnPayment(spans: readonly Span[], statementSpans: readonly Span[]): boolean {
  const namesUnknownThing = spans.some(
    (span) => span.kind === 'word' && !span.isKnown && !isVerb(span),
  );
  const isFromPerson = spans.some(isPerson) && containsMarker(spans, 'give', 'receive');
  return (
    isFromPerson ||
    (namesUnknownThing &&
      containsMarker(spans, 'spend', 'obtain') &&
      !statementSpans.some(hasCategory))
  );
}

/** A second amount that qualifies the first: "my share was 20", "but I got it for 140". */
function revisesAmount(clause: ClassifiedClause, { clauses }: Statement): boolean {
  const earlierSpans = clauses.flatMap(({ spans }) => spans);
  const hasQualifier = containsMarker(
    clause.spans,
    'total',
    'share',
    'each',
    'tip',
    'discount',
    'balance',
    'former_price',
    'split',
  );
  const isSelfPayment = (span: Span): boolean => hasMarker(span, 'spend', 'obtain', 'give');
  const isUnsettled =
    clauses.every(({ modality, spans }) => modality !== 'actual' || !spans.some(isAmount)) ||
    containsMarker(earlierSpans, 'former_price', 'each') ||
    !clauses.some(({ modality, spans }) => modality === 'actual' && spans.some(isSelfPayment));
  const namesThing = clause.spans.some(
    (span) => hasCategory(span) || (span.kind === 'word' && !span.isKnown) || isPerson(span),
  );
  // A lone amount is a result ("plus tip, so 22") or the real price ("bus 38: 2.50").
  const isResult =
    clause.spans.every(isAmount) &&
    (clause.boundary === 'comma' ||
      (clause.boundary === 'sequence' &&
        containsMarker(earlierSpans, 'tip', 'each', 'discount', 'split')));
  return (
    hasQualifier ||
    isResult ||
    clause.modality !== 'actual' ||
    (isUnsettled &&
      !namesThing &&
      (clause.boundary === 'contrast' ||
        containsMarker(clause.spans, 'spend', 'obtain', 'give', 'cost', 'self_paid')))
  );
}

/** A date, a filler or a price that comes before the thing that it belongs to: "Yesterday: tennis". */
function isIntroduction(statement: Statement, clause: Clause): boolean {
  const spans = listSpans(statement);
  const isPricedTwice = spans.some(isAmount) && clause.spans.some(isAmount);
  const hasContent = spans.some(
    (span) => isContentWord(span) && span.time === undefined && !hasMarker(span, 'spend', 'cost'),
  );
  return (
    statement.clauses.length < MAX_CLAUSE_COUNT &&
    !hasContent &&
    !spans.some(isTopic) &&
    !isPricedTwice &&
    !containsReading(spans, 'quantity')
  );
}
