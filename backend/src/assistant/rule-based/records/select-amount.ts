import { isAmount } from '../clauses/clause.js';
import { type ClassifiedClause, listSpans, type Statement } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import {
  type AmountReading,
  containsReading,
  hasCategory,
  isContentWord,
  isPerson,
  listReadings,
  type Span,
} from '../readers/span.js';
import { adjustPrice } from './adjust-price.js';
import { type AmountRole, classifyAmountRole } from './classify-amount-role.js';
import { roundToMinorUnit } from './format-amount.js';

export interface SelectedAmount extends AmountReading {
  clause: ClassifiedClause;
  span: Span;
  role: AmountRole;
}

const UNPAID_ROLES = new Set<AmountRole>(['former_price', 'discount', 'balance']);
const MINUTES_PER_HOUR = 60;
const SUM_TOLERANCE = 0.005;

/**
 * Returns what the user paid or received, null when nothing was, or "unclear".
 * `precedingSum` is the sum of the message's earlier expenses, which a closing total includes.
 */
export function selectAmount(
  statement: Statement,
  precedingSum: number,
  mainCurrency: string,
): SelectedAmount | 'unclear' | null {
  const amounts = listPaidAmounts(statement);
  const findRole = (role: AmountRole): SelectedAmount | undefined =>
    amounts.findLast((amount) => amount.role === role);
  const spans = listSpans(statement);
  const isSplit =
    containsMarker(spans, 'split') ||
    (containsMarker(spans, 'share') && findPartySize(spans) !== undefined);
  const [total, tip, each] = [findRole('total'), findRole('tip'), findRole('each')];
  const price = selectPrice(amounts.filter(({ role }) => role === 'price'));
  const ownPart = findRole('share') ?? (isSplit || isPerPerson(each, spans) ? each : undefined);
  if (ownPart) {
    return ownPart;
  }
  const ownValue = typeof price === 'object' ? price.value : 0;
  if (
    total &&
    precedingSum > 0 &&
    Math.abs(total.value - precedingSum - ownValue) < SUM_TOLERANCE
  ) {
    return price ?? null;
  }
  const paid = total ?? price ?? multiplyUnitPrice(each ?? findRole('unit_rate'), spans);
  if (paid === undefined || paid === 'unclear') {
    return paid ?? tip ?? null;
  }
  const sum =
    paid === total ? paid.value : adjustPrice(paid.value, paid.span, spans) + (tip?.value ?? 0);
  const isOwnPayment = amounts.length > 1 && !tip && paid !== total;
  const value =
    isSplit &&
    !isOwnPayment &&
    (!confirmsPayment(paid.clause) || containsMarker(paid.clause.spans, 'split'))
      ? sum / countPayers(spans)
      : sum;
  const isAsStated = value === paid.value && paid.role !== 'each' && paid.role !== 'unit_rate';
  return isAsStated
    ? paid
    : { ...paid, value: roundToMinorUnit(value, paid.currency ?? mainCurrency) };
}

export function listAmounts(clause: ClassifiedClause): SelectedAmount[] {
  return clause.spans.flatMap((span, index) =>
    span.reading?.type === 'amount'
      ? [{ ...span.reading, clause, span, role: classifyAmountRole(clause, index) }]
      : [],
  );
}

function listPaidAmounts({ clauses }: Statement): SelectedAmount[] {
  const isCancelled =
    clauses.some((clause) => cancelsPayment(clause, clauses)) &&
    !clauses.some(({ spans }) => containsMarker(spans, 'self_paid'));
  const isConfirmedAfter = (index: number): boolean =>
    clauses
      .slice(index + 1)
      .some((clause) => confirmsPayment(clause) && !clause.spans.some(isAmount));
  return clauses
    .filter(
      (clause, index) =>
        confirmsPayment(clause) ||
        (clause.modality === 'actual' && !isCancelled) ||
        (clause.modality !== 'paid_by_other' && isConfirmedAfter(index)),
    )
    .flatMap(listAmounts)
    .filter(({ role }) => !UNPAID_ROLES.has(role));
}

/** "Paid 40", or after a price that was only mentioned, "bought it". */
function confirmsPayment({ spans, modality }: ClassifiedClause): boolean {
  const verbs = spans.filter((span) => hasMarker(span, 'past') && !hasMarker(span, 'third_person'));
  const hasPaymentVerb = spans.some(isAmount)
    ? containsMarker(verbs, 'spend', 'give')
    : containsMarker(verbs, 'spend', 'obtain', 'give', 'receive') &&
      spans.filter(isContentWord).length <= 3;
  return (
    modality === 'actual' &&
    (!containsMarker(spans, 'abandoned') || spans.some(isAmount)) &&
    (hasPaymentVerb || containsMarker(spans, 'self_paid'))
  );
}

/** "Changed my mind", "he paid", "will pay tomorrow". */
function cancelsPayment(
  { spans, modality }: ClassifiedClause,
  clauses: readonly ClassifiedClause[],
): boolean {
  const pricedStems = new Set(
    clauses.flatMap((clause) =>
      clause.spans.some(isAmount) ? clause.spans.map(({ stem }) => stem) : [],
    ),
  );
  // In "dentist 70, kids were free" something else was free.
  const hasOwnSubject = spans.some(
    (span) => (isPerson(span) || hasCategory(span)) && !pricedStems.has(span.stem),
  );
  const isUnpaid = modality !== 'actual' && containsMarker(spans, 'spend', 'obtain', 'give');
  const isElliptical =
    modality === 'negated' &&
    !spans.some(isContentWord) &&
    spans.some((span) => span.stem.startsWith('did'));
  return (
    (containsMarker(spans, 'abandoned') && !hasOwnSubject) ||
    ((modality === 'paid_by_other' || isUnpaid || isElliptical) &&
      !containsReading(spans, 'amount', 'count'))
  );
}

/** Of several prices, the one that a verb of paying or "for" introduces was paid. */
function selectPrice(prices: SelectedAmount[]): SelectedAmount | 'unclear' | undefined {
  const last = prices.at(-1);
  if (
    last &&
    last.clause !== prices[0]?.clause &&
    containsMarker(last.clause.spans, 'spend', 'obtain', 'give', 'cost')
  ) {
    return last;
  }
  const candidates = listLikelyPrices(prices);
  // In "10 class pack 180" the earlier number counts a noun.
  const countsItems = candidates.slice(0, -1).every(({ clause, span, isExplicit }) => {
    const next = clause.spans
      .slice(clause.spans.indexOf(span) + 1)
      .find(({ text }) => text !== '-');
    return !isExplicit && isContentWord(next);
  });
  const introduced = candidates.filter(({ clause, span }) => {
    const index = clause.spans.indexOf(span);
    return (
      hasMarker(clause.spans[index - 1], 'for', 'cost', 'spend') ||
      hasMarker(clause.spans[index + 1], 'cost', 'spend', 'give') ||
      hasMarker(span, 'dative') ||
      (index === clause.spans.length - 1 && countsItems)
    );
  });
  const [first, ...others] = introduced.length === 1 ? introduced : candidates;
  return others.every(({ value }) => value === first?.value) ? first : 'unclear';
}

/**
 * A price with a currency outranks a bare number, except one that is marked as paid:
 * "a $200 coat for 120", "2000 liralık kazağı 1200e aldım".
 */
function listLikelyPrices(prices: SelectedAmount[]): SelectedAmount[] {
  const getNeighbor = (
    { clause: { spans }, span }: SelectedAmount,
    offset: number,
  ): Span | undefined => spans[spans.indexOf(span) + offset];
  const explicitPrices = prices.filter(({ isExplicit }) => isExplicit);
  const describesItem = explicitPrices.some((price) => hasCategory(getNeighbor(price, 1)));
  const isLikely = (price: SelectedAmount): boolean =>
    price.isExplicit ||
    hasMarker(price.span, 'dative') ||
    (describesItem && hasMarker(getNeighbor(price, -1), 'for'));
  return explicitPrices.length > 0 ? prices.filter(isLikely) : prices;
}

/** "29 each" with nothing counted is what each person paid. */
function isPerPerson(each: SelectedAmount | undefined, spans: readonly Span[]): boolean {
  return (
    each !== undefined && countUnits(spans) === undefined && !containsMarker(spans, 'self_paid')
  );
}

/** A rate with no quantity ("gas at 3.15 a gallon") is not a purchase. */
function multiplyUnitPrice(
  unitPrice: SelectedAmount | undefined,
  spans: readonly Span[],
): SelectedAmount | 'unclear' | undefined {
  if (unitPrice === undefined) {
    return undefined;
  }
  // The duration after an hourly rate is part of that rate: "15 an hour".
  const rateUnit = spans[spans.indexOf(unitPrice.span) + 1];
  const minutes = listReadings(
    spans.filter((span) => span !== rateUnit),
    'quantity',
  ).find(({ unit }) => unit === 'min')?.value;
  const count =
    countUnits(spans) ?? findPartySize(spans) ?? (minutes && minutes / MINUTES_PER_HOUR);
  if (count === undefined) {
    return unitPrice.role === 'unit_rate' && !containsMarker(spans, 'spend', 'buy')
      ? undefined
      : 'unclear';
  }
  return { ...unitPrice, value: unitPrice.value * count };
}

function countUnits(spans: readonly Span[]): number | undefined {
  const counts = spans.filter(
    (_, index) => !isPartySize(spans, index) && spans[index + 1]?.calendarUnit !== 'year',
  );
  return listReadings(counts, 'count')[0]?.value;
}

function countPayers(spans: readonly Span[]): number {
  const companionCount = spans.filter((span) => span.isCompanion).length;
  return Math.max(2, findPartySize(spans) ?? companionCount + 1);
}

function findPartySize(spans: readonly Span[]): number | undefined {
  return listReadings(
    spans.filter((_, index) => isPartySize(spans, index)),
    'count',
  )[0]?.value;
}

/** "4 ways", "between 3", "à quatre", "for 2". */
function isPartySize(spans: readonly Span[], index: number): boolean {
  const next = spans[index + 1];
  const isIntroduced =
    hasMarker(spans[index - 1], 'clock', 'for') ||
    containsMarker(spans.slice(Math.max(0, index - 3), index), 'split');
  return (
    hasMarker(next, 'party_size', 'relative', 'split') || (isIntroduced && !isContentWord(next))
  );
}
