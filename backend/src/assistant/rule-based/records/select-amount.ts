import { isAmount } from '../clauses/clause.js';
import { type ClassifiedClause, listSpans, type Statement } from '../clauses/group-statements.js';
import type { Marker } from '../lexicon/markers.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import {
  type AmountReading,
  hasCategory,
  isContentWord,
  listReadings,
  type Span,
} from '../readers/span.js';

export interface SelectedAmount extends AmountReading {
  clause: ClassifiedClause;
  span: Span;
}

type Role = 'former_price' | 'discount' | 'balance' | 'share' | 'total' | 'tip' | 'each' | 'price';

interface Candidate extends SelectedAmount {
  role: Role;
}

const MAX_UNIT_COUNT = 50;

/** Returns what the user paid or received, null when nothing was, or "unclear". */
export function selectAmount(statement: Statement): SelectedAmount | 'unclear' | null {
  const candidates = listPaidCandidates(statement);
  const findRole = (role: Role): Candidate | undefined =>
    candidates.findLast((candidate) => candidate.role === role);
  const [share, total, tip, each] = (['share', 'total', 'tip', 'each'] as const).map(findRole);
  const price = selectPrice(candidates.filter(({ role }) => role === 'price'));
  if (price === 'unclear' || candidates.some(({ isAmbiguous }) => isAmbiguous)) {
    return share ?? 'unclear';
  }
  const spans = listSpans(statement);
  const isSplit = containsMarker(spans, 'split');
  if (share ?? (each && (isSplit || countUnits(spans) === 1))) {
    return share ?? each ?? null;
  }
  const paid = total ?? price ?? (each && { ...each, value: each.value * countUnits(spans) });
  if (!paid) {
    return tip ?? null;
  }
  const value = paid.value + (paid === total ? 0 : (tip?.value ?? 0));
  const isOwnPart = candidates.length > 1 && !tip && paid !== total;
  return { ...paid, value: isSplit && !isOwnPart ? value / countPayers(spans) : value };
}

export function listCandidates(clause: ClassifiedClause): Candidate[] {
  return clause.spans.flatMap((span, index) =>
    span.reading?.type === 'amount'
      ? [{ ...span.reading, clause, span, role: classifyRole(clause, index) }]
      : [],
  );
}

function listPaidCandidates({ clauses }: Statement): Candidate[] {
  const outcomes = clauses.filter(({ spans }) => !spans.some(isAmount));
  const isConfirmed = outcomes.some(confirmsPayment);
  const isCancelled =
    clauses.some(cancelsPayment) &&
    !clauses.some(({ spans }) => containsMarker(spans, 'self_paid'));
  return clauses
    .filter((clause, index) => {
      const isPaidLater =
        isConfirmed &&
        clause.modality !== 'paid_by_other' &&
        clauses.slice(index + 1).some(confirmsPayment);
      return (
        isPaidLater || confirmsPayment(clause) || (clause.modality === 'actual' && !isCancelled)
      );
    })
    .flatMap(listCandidates)
    .filter(({ role }) => !['former_price', 'discount', 'balance'].includes(role));
}

function confirmsPayment({ spans, modality }: ClassifiedClause): boolean {
  const hasPaymentVerb = spans.some(
    (span) => hasMarker(span, 'past') && hasMarker(span, 'spend', 'obtain', 'give', 'receive'),
  );
  const isAboutPayment = spans.some(isAmount)
    ? containsMarker(spans, 'spend', 'give')
    : spans.filter(isContentWord).length <= 3;
  return (
    modality === 'actual' &&
    !containsMarker(spans, 'abandoned') &&
    ((hasPaymentVerb && isAboutPayment) || containsMarker(spans, 'self_paid'))
  );
}

function cancelsPayment({ spans, modality }: ClassifiedClause): boolean {
  if (containsMarker(spans, 'abandoned')) {
    return true;
  }
  const isAboutPayment = containsMarker(spans, 'spend', 'obtain', 'give');
  return modality === 'paid_by_other'
    ? !spans.some(isAmount)
    : modality !== 'actual' && isAboutPayment && !spans.some(isAmount);
}

function classifyRole({ spans, language }: ClassifiedClause, index: number): Role {
  const isOnlyAmount = spans.filter(isAmount).length === 1;
  const before = takeUntilAmount(spans.slice(Math.max(0, index - 3), index).toReversed());
  const after = takeUntilAmount(spans.slice(index + 1, index + 4));
  const isNear = (marker: Marker): boolean =>
    containsMarker(before, marker) ||
    (isOnlyAmount ? containsMarker(after, marker) : hasMarker(after[0], marker));
  const isBeside = (marker: Marker): boolean =>
    hasMarker(before[0], marker) || hasMarker(after[0], marker);
  if (
    language === 'tr'
      ? hasMarker(after[0], 'former_price') ||
        (containsMarker(before, 'former_price') && before[0]?.normalized !== 'yerine')
      : containsMarker(before.slice(0, 2), 'former_price')
  ) {
    return 'former_price';
  }
  if (
    isNear('share') ||
    (isOnlyAmount && containsMarker(spans, 'share') && !containsMarker(spans, 'give', 'receive'))
  ) {
    return 'share';
  }
  if (isNear('each') || isUnitPrice(spans, index)) {
    return 'each';
  }
  if (hasMarker(spans[index], 'ablative') && !isOnlyAmount) {
    return 'former_price';
  }
  if (isNear('total')) {
    return 'total';
  }
  const isDiscount =
    hasMarker(after[0], 'discount') ||
    (language !== 'tr' &&
      hasMarker(
        before.find((span) => !hasMarker(span, 'of')),
        'discount',
      ) &&
      hasMarker(before[0], 'past', 'of'));
  if (isDiscount) {
    return 'discount';
  }
  if (
    isNear('balance') &&
    (isBeside('balance') || !containsMarker(spans, 'spend')) &&
    !containsMarker(spans, 'tip')
  ) {
    return 'balance';
  }
  return isNear('tip') && (isOnlyAmount || isBeside('tip') || hasMarker(after[1], 'tip'))
    ? 'tip'
    : 'price';
}

function takeUntilAmount(spans: Span[]): Span[] {
  const amountIndex = spans.findIndex(isAmount);
  return amountIndex < 0 ? spans : spans.slice(0, amountIndex);
}

/** "2 tickets at $15", "3 x 4.50". */
function isUnitPrice(spans: readonly Span[], index: number): boolean {
  const previous = spans[index - 1];
  const isIntroduced =
    hasMarker(previous, 'times') ||
    (hasMarker(previous, 'at') && (hasMarker(previous, 'clock') || previous?.text === '@'));
  return isIntroduced && countUnits(spans.slice(0, index)) > 1;
}

/** Of several prices, the one that a verb of paying governs was paid. */
function selectPrice(prices: Candidate[]): Candidate | 'unclear' | undefined {
  const explicitPrices = prices.filter(({ isExplicit }) => isExplicit);
  const last = prices.at(-1);
  const followsVerb =
    last !== undefined &&
    last.clause !== prices[0]?.clause &&
    containsMarker(last.clause.spans, 'spend', 'obtain', 'give');
  if (followsVerb) {
    return last;
  }
  const candidates = explicitPrices.length > 0 ? explicitPrices : prices;
  const introduced = candidates.filter(({ clause, span }) =>
    hasMarker(clause.spans[clause.spans.indexOf(span) - 1], 'for', 'cost'),
  );
  const [first, ...others] = introduced.length === 1 ? introduced : candidates;
  return others.every(({ value }) => value === first?.value) ? first : 'unclear';
}

function countUnits(spans: readonly Span[]): number {
  const countSpans = spans.filter((_, index) => {
    const next = spans[index + 1];
    return (
      !hasMarker(next, 'party_size') &&
      (next === undefined ||
        hasCategory(next) ||
        !next.isKnown ||
        hasMarker(next, 'measure', 'times') ||
        isAmount(next))
    );
  });
  const count = listReadings(countSpans, 'count')[0]?.value ?? 1;
  return count <= MAX_UNIT_COUNT ? count : 1;
}

function countPayers(spans: readonly Span[]): number {
  const partySpans = spans.filter(
    (_, index) =>
      hasMarker(spans[index + 1], 'party_size') ||
      containsMarker(spans.slice(Math.max(0, index - 3), index + 2), 'split'),
  );
  const companionCount = spans.filter((span) => span.isCompanion).length;
  return Math.max(2, listReadings(partySpans, 'count')[0]?.value ?? companionCount + 1);
}
