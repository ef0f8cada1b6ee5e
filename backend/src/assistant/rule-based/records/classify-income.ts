import type { BuiltInCategoryKey } from '../../../categories/built-in-categories.js';
import { type Clause, isSpecificPurchase, isVerb } from '../clauses/clause.js';
import { listSpans, type Statement } from '../clauses/group-statements.js';
import { containsMarker, hasMarker, isCapitalized } from '../lexicon/term.js';
import { findGovernor, hasCategory, isPerson, type Span } from '../readers/span.js';
import { isInCategory, isIncomeKey } from './category-keys.js';
import { namesAccount } from './find-accounts.js';
import type { SelectedAmount } from './select-amount.js';

/** Returns the income category when the user received `amount`, and null when the user paid it. */
export function classifyIncome(
  statement: Statement,
  amount: SelectedAmount,
): BuiltInCategoryKey | null {
  const spans = listSpans(statement);
  const sources = statement.clauses
    .filter((clause) => clause.sentence === amount.clause.sentence || clause === statement.head)
    .flatMap(listIncomeSources);
  const namedSource =
    sources.find((span) => hasMarker(span, 'dominant')) ??
    sources.find((span) => !hasMarker(span, 'generic'));
  const verbClause = amount.clause.spans.some(isVerb) ? amount.clause : statement.head;
  const isRefund =
    namedSource?.category === 'refund' &&
    verbClause.spans.every((span) => !hasMarker(span, 'self'));
  // In "the bond matured and paid 40" the source is the subject of both verbs.
  const isSubject =
    verbClause !== statement.head &&
    verbClause.boundary === 'and' &&
    statement.head.spans.some((span) => span === namedSource);
  if (!isRefund && !isSubject && isPaidByUser(verbClause)) {
    return null;
  }
  const isReturn = sources.some((span) => span.category === 'refund' && hasMarker(span, 'past'));
  if (namedSource?.category ?? isReturn) {
    return namedSource?.category ?? 'refund';
  }
  const isPaidByClient =
    containsMarker(sources, 'payer') &&
    containsMarker(verbClause.spans, 'spend', 'give', 'other_paid') &&
    !containsMarker(verbClause.spans, 'self');
  if (
    !isPaidByClient &&
    !isReceived(amount, spans) &&
    !isReceived({ ...amount, clause: verbClause }, spans)
  ) {
    return null;
  }
  if (containsMarker(spans, 'back')) {
    return 'refund';
  }
  return sources.findLast(hasCategory)?.category ?? inferSource(spans);
}

/** A client who comes to lunch is no source of income. */
function listIncomeSources({ spans }: Clause): Span[] {
  return spans.filter(
    (span, index) =>
      isIncomeKey(span.category) &&
      !hasMarker(findGovernor(spans, index), 'with', 'circumstance') &&
      !(
        hasMarker(span, 'payer') &&
        (hasMarker(span, 'dative') || hasMarker(findGovernor(spans, index), 'to', 'at'))
      ) &&
      !hasMarker(span, 'comitative') &&
      !(hasMarker(spans[index + 1], 'meal') && span.category === 'freelance'),
  );
}

function isPaidByUser({ spans, language }: Clause): boolean {
  const verbIndex = spans.findIndex(
    (span) =>
      hasMarker(span, 'past') &&
      (hasMarker(span, 'spend', 'give', 'charge') || span.stem === 'rembourse'),
  );
  const verb = spans[verbIndex];
  if (verb === undefined || containsMarker(spans, 'self_object', 'receive')) {
    return false;
  }
  if (language === 'tr') {
    return hasMarker(verb, 'self', 'charge');
  }
  const before = spans.slice(0, verbIndex);
  if (verb.category === 'refund') {
    return hasMarker(before.at(-1), 'self');
  }
  const hasSourceSubject = before.some(
    (span) => isIncomeKey(span.category) || isSender(span) || namesAccount(span),
  );
  const followsVerb =
    verb.language === 'fr' &&
    hasMarker(verb, 'give') &&
    !containsMarker(before, 'self') &&
    spans.some((span) => isIncomeKey(span.category));
  return containsMarker(before, 'self') || !(hasSourceSubject || followsVerb);
}

function isReceived(
  { clause, span, isExplicit }: SelectedAmount,
  statementSpans: readonly Span[],
): boolean {
  const { spans, language } = clause;
  const previous = findGovernor(spans, spans.indexOf(span));
  const isBill =
    !containsMarker(statementSpans, 'payer') &&
    statementSpans.some((other) => isInCategory(other, 'bills', 'fees', 'tax_payment'));
  const namesPurchase = statementSpans.some(
    (other) => hasCategory(other) && !isIncomeKey(other.category),
  );
  const isGivenToUser =
    language === 'tr'
      ? spans.some(
          (other) =>
            hasMarker(other, 'give', 'spend', 'deposit') && hasMarker(other, 'third_person'),
        ) && !containsMarker(spans, 'provider', 'charge')
      : containsMarker(spans, 'give', 'spend') &&
        (containsMarker(spans, 'self_object') ||
          (isSender(spans.find((other) => !hasMarker(other, 'determiner'))) &&
            containsMarker(spans, 'give')));
  const isFromPerson = statementSpans.some(
    (other, index) =>
      isPerson(other) &&
      (hasMarker(other, 'ablative') || hasMarker(findGovernor(statementSpans, index), 'from')),
  );
  const takesAmount = hasMarker(previous, 'arrive', 'receive') || previous?.normalized === 'got';
  return (
    previous?.text === '+' ||
    hasMarker(
      language === 'tr'
        ? spans.slice(spans.indexOf(span), spans.indexOf(span) + 3).find(isVerb)
        : spans[spans.indexOf(span) - 1],
      'earn',
    ) ||
    (containsMarker(spans, 'third_person') &&
      containsMarker(spans, 'cost') &&
      spans.some((other) => other.category === 'entertainment' && hasMarker(other, 'ablative'))) ||
    (/^(?:got|j'ai eu)$/i.test(spans[spans.indexOf(span) - 1]?.text ?? '') &&
      hasMarker(spans[spans.indexOf(span) + 1], 'for', 'from')) ||
    (isFromPerson && containsMarker(spans, 'give', 'transfer')) ||
    (statementSpans.some((other) => other.category === 'freelance') &&
      (isExplicit || containsMarker(spans, 'payer') || spans.at(-1) === span) &&
      !namesPurchase &&
      !containsMarker(spans, 'buy')) ||
    (isGivenToUser &&
      !spans.some(
        (other) => other.category === 'bills' || isInCategory(other, 'fees', 'tax_payment'),
      )) ||
    (containsMarker(statementSpans, 'receive') &&
      (!isBill || (takesAmount && !spans.some(isSpecificPurchase)))) ||
    (containsMarker(spans, 'arrive') && (!namesPurchase || (takesAmount && language === 'en'))) ||
    (containsMarker(spans, 'obtain') &&
      containsMarker(spans, 'back') &&
      hasMarker(spans[spans.indexOf(span) + 1], 'back')) ||
    (isFromPerson &&
      !spans.some((other) => isSpecificPurchase(other) && other.category !== 'gifts'))
  );
}

/** A person or a company's name: "Acme wired 3k". */
function isSender(span: Span | undefined): boolean {
  return (
    isPerson(span) || (span !== undefined && !span.isKnown && isCapitalized(span) && !isVerb(span))
  );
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
  if (isFromSeller || spans.some(isPerson)) {
    return spans.some(isSpecificPurchase) ? 'refund' : 'gift_income';
  }
  const isWon = spans.some((span) => span.category === 'entertainment');
  const isEarned =
    containsMarker(spans, 'earn') ||
    (containsMarker(spans, 'for') && containsMarker(spans, 'obtain'));
  return isEarned && !isWon ? 'freelance' : 'other_income';
}
