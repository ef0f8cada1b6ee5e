import type { BuiltInCategoryKey } from '../../../categories/built-in-categories.js';
import { type Clause, isSpecificPurchase, isVerb } from '../clauses/clause.js';
import { listSpans, type Statement } from '../clauses/group-statements.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { findGovernor, isPerson, type Span } from '../readers/span.js';
import { isIncomeKey } from './category-keys.js';
import { namesAccount } from './find-accounts.js';
import { isReceived, isSender } from './is-received.js';
import type { SelectedAmount } from './select-amount.js';

/** Returns the income category when the user received `amount`, and null when the user paid it. */
export function classifyIncome(
  statement: Statement,
  amount: SelectedAmount,
): BuiltInCategoryKey | null {
  const { head, clauses } = statement;
  const sources = clauses
    .filter((clause) => clause === head || clause.sentence === amount.clause.sentence)
    .flatMap(listIncomeSources);
  const namedSource = selectNamedSource(sources);
  const verbClause = amount.clause.spans.some(isVerb) ? amount.clause : head;
  const hasSelfSubject = containsMarker(verbClause.spans, 'self');
  // In "the bond matured and paid 40" the source is the subject of both verbs.
  const isSourceSubject =
    verbClause.boundary === 'and' &&
    verbClause !== head &&
    head.spans.some((span) => span === namedSource);
  const isRefundToUser = namedSource?.category === 'refund' && !hasSelfSubject;
  if (!isRefundToUser && !isSourceSubject && isPaidByUser(verbClause)) {
    return null;
  }
  if (namedSource?.category !== undefined) {
    return namedSource.category;
  }
  const statementSpans = listSpans(statement);
  const isPaidByClient =
    containsMarker(sources, 'payer') &&
    containsMarker(verbClause.spans, 'spend', 'give', 'other_paid') &&
    !hasSelfSubject;
  if (!isPaidByClient && !isReceived({ amount, verbClause, statementSpans })) {
    return null;
  }
  return containsMarker(statementSpans, 'back')
    ? 'refund'
    : (sources.at(-1)?.category ?? inferSource(statementSpans));
}

/** A source that makes the amount income by itself. Selling shares is income from investments. */
function selectNamedSource(sources: readonly Span[]): Span | undefined {
  const soldInvestment = containsMarker(sources, 'sell')
    ? sources.find((span) => span.category === 'investment')
    : undefined;
  return (
    soldInvestment ??
    sources.find((span) => hasMarker(span, 'dominant')) ??
    sources.find((span) => !hasMarker(span, 'generic')) ??
    sources.find((span) => span.category === 'refund' && hasMarker(span, 'past'))
  );
}

/** A client who comes to lunch, or whom the user travels to, is no source of income. */
function listIncomeSources({ spans }: Clause): Span[] {
  return spans.filter((span, index) => {
    const governor = findGovernor(spans, index);
    const isCompany = hasMarker(governor, 'with', 'circumstance') || hasMarker(span, 'comitative');
    const isDestination =
      hasMarker(span, 'dative') ||
      hasMarker(governor, 'to', 'at') ||
      hasMarker(spans[index + 1], 'meal');
    return isIncomeKey(span.category) && !isCompany && !(hasMarker(span, 'payer') && isDestination);
  });
}

/** A verb of paying with no subject is the user's: "paid 30 in interest". */
function isPaidByUser({ spans, language }: Clause): boolean {
  const verbIndex = spans.findIndex(
    (span) => hasMarker(span, 'past') && hasMarker(span, 'spend', 'give', 'charge'),
  );
  const verb = spans[verbIndex];
  if (verb === undefined || containsMarker(spans, 'self_object', 'receive')) {
    return false;
  }
  const before = spans.slice(0, verbIndex);
  if (language === 'tr' || verb.category === 'refund') {
    return (
      hasMarker(verb, 'self', 'charge') || (language !== 'tr' && hasMarker(before.at(-1), 'self'))
    );
  }
  // French puts the participle after its noun: "retraite versée".
  const isPassive =
    verb.language === 'fr' &&
    hasMarker(verb, 'give') &&
    spans.some((span) => isIncomeKey(span.category));
  return containsMarker(before, 'self') || !(isPassive || before.some(canPayUser));
}

function canPayUser(span: Span): boolean {
  const isAcronym = /^[A-Z]{2,4}$/.test(span.text);
  return isIncomeKey(span.category) || isSender(span) || namesAccount(span) || isAcronym;
}

function inferSource(spans: readonly Span[]): BuiltInCategoryKey {
  if (spans.some((span) => span.category === 'gifts')) {
    return 'gift_income';
  }
  if (containsMarker(spans, 'employer')) {
    return 'salary';
  }
  // French and Turkish use one word for a bill and for the user's invoice.
  if (spans.some((span) => span.category === 'bills' || hasMarker(span, 'payer'))) {
    return 'freelance';
  }
  // Money from a shop or an insurer, or from a person for a purchase, repays something.
  const isFromSeller =
    containsMarker(spans, 'give') &&
    spans.some((span) => hasMarker(span, 'merchant') || span.category === 'insurance');
  if (isFromSeller || (spans.some(isPerson) && !containsMarker(spans, 'earn'))) {
    return spans.some(isSpecificPurchase) ? 'refund' : 'gift_income';
  }
  const isWon = spans.some((span) => span.category === 'entertainment');
  const isEarned =
    containsMarker(spans, 'earn') ||
    (containsMarker(spans, 'for') && containsMarker(spans, 'obtain'));
  return isEarned && !isWon ? 'freelance' : 'other_income';
}
