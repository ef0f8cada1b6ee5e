import { type Clause, isSpecificPurchase, isVerb } from '../clauses/clause.js';
import { containsMarker, hasMarker, isCapitalized } from '../lexicon/term.js';
import { findGovernor, hasCategory, isPerson, type Span } from '../readers/span.js';
import { isInCategory, isIncomeKey } from './category-keys.js';
import type { SelectedAmount } from './select-amount.js';

/** An amount with the words that can say which way it moved. */
export interface Payment {
  amount: SelectedAmount;
  /** The amount's clause, or the statement's first clause when that one has no verb. */
  verbClause: Clause;
  statementSpans: readonly Span[];
}

const INCOME_PATTERNS: ((payment: Payment) => boolean)[] = [
  hasPlusSign,
  isEarned,
  isWon,
  isGot,
  isGivenToUser,
  isFromPerson,
  isInvoiced,
  hasReceivingVerb,
  hasArrived,
];

/** Whether the words say that money came to the user, although none names a kind of income. */
export function isReceived(payment: Payment): boolean {
  return INCOME_PATTERNS.some((matches) => matches(payment));
}

/** A person or a company's name: "Acme wired 3k". */
export function isSender(span: Span | undefined): boolean {
  return (
    isPerson(span) || (span !== undefined && !span.isKnown && isCapitalized(span) && !isVerb(span))
  );
}

function getNeighbor({ clause, span }: SelectedAmount, offset: number): Span | undefined {
  return clause.spans[clause.spans.indexOf(span) + offset];
}

function namesPurchase(spans: readonly Span[]): boolean {
  return spans.some((span) => hasCategory(span) && !isIncomeKey(span.category));
}

function hasPlusSign({ amount }: Payment): boolean {
  return getNeighbor(amount, -1)?.text === '+';
}

/** "Made 120", "1350 çıkardım". The amount must be the verb's object, unlike in "made pasta, 12". */
function isEarned({ amount }: Payment): boolean {
  const following = [getNeighbor(amount, 1), getNeighbor(amount, 2)];
  return hasMarker(
    amount.clause.language === 'tr' ? following.find(isVerb) : getNeighbor(amount, -1),
    'earn',
  );
}

/** "Piyangodan 200 çıktı". */
function isWon({ verbClause: { spans } }: Payment): boolean {
  const isFromGame = spans.some(
    (span) => span.category === 'entertainment' && hasMarker(span, 'ablative'),
  );
  return (
    isFromGame && spans.some((span) => hasMarker(span, 'cost') && hasMarker(span, 'third_person'))
  );
}

/** "Got 175 for the job", "got 60 back". */
function isGot({ amount }: Payment): boolean {
  const next = getNeighbor(amount, 1);
  const followsGot = /^(?:got|j'ai eu)$/i.test(getNeighbor(amount, -1)?.text ?? '');
  return (
    (followsGot && hasMarker(next, 'for', 'from')) ||
    (containsMarker(amount.clause.spans, 'obtain') && hasMarker(next, 'back'))
  );
}

/** "Grandma sent me 50", "babam 3000 yolladı", but not "they sent me a bill". */
function isGivenToUser({ verbClause: { spans, language } }: Payment): boolean {
  if (
    spans.some((span) => span.category === 'bills' || isInCategory(span, 'fees', 'tax_payment'))
  ) {
    return false;
  }
  if (language === 'tr') {
    const isByOther = spans.some(
      (span) => hasMarker(span, 'give', 'spend', 'deposit') && hasMarker(span, 'third_person'),
    );
    return isByOther && !containsMarker(spans, 'provider', 'charge');
  }
  const subject = spans.find((span) => !hasMarker(span, 'determiner'));
  return containsMarker(spans, 'self_object')
    ? containsMarker(spans, 'give', 'spend')
    : isSender(subject) && containsMarker(spans, 'give');
}

/** "50 from Mom", "venmo from Kate for pizza", but not "a bike from Kate for 80". */
function isFromPerson({ verbClause, statementSpans }: Payment): boolean {
  const namesSender = statementSpans.some(
    (span, index) =>
      isPerson(span) &&
      (hasMarker(span, 'ablative') || hasMarker(findGovernor(statementSpans, index), 'from')),
  );
  const isBought = verbClause.spans.some(
    (span) => isSpecificPurchase(span) && span.category !== 'gifts',
  );
  return namesSender && (!isBought || containsMarker(statementSpans, 'give', 'transfer'));
}

/** "Invoice 42 paid: $900", "logo 300". */
function isInvoiced({ amount, statementSpans }: Payment): boolean {
  const isMoney =
    amount.isExplicit ||
    containsMarker(statementSpans, 'payer') ||
    getNeighbor(amount, 1) === undefined;
  const namesWork = statementSpans.some((span) => span.category === 'freelance');
  return (
    namesWork && isMoney && !namesPurchase(statementSpans) && !containsMarker(statementSpans, 'buy')
  );
}

/** A bill or a fine is received too, and then it is an expense. */
function hasReceivingVerb({ amount, statementSpans }: Payment): boolean {
  const isBill =
    !containsMarker(statementSpans, 'payer') &&
    statementSpans.some((span) => isInCategory(span, 'bills', 'fees', 'tax_payment'));
  const takesAmount =
    hasMarker(getNeighbor(amount, -1), 'receive') && !amount.clause.spans.some(isSpecificPurchase);
  return containsMarker(statementSpans, 'receive') && (!isBill || takesAmount);
}

/** "8 bin geldi", but not "fatura 800 geldi". */
function hasArrived({ amount, verbClause, statementSpans }: Payment): boolean {
  const takesAmount = verbClause.language === 'en' && hasMarker(getNeighbor(amount, -1), 'arrive');
  return (
    containsMarker(verbClause.spans, 'arrive') && (takesAmount || !namesPurchase(statementSpans))
  );
}
