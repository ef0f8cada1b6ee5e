import { containsMarker, hasMarker } from '../lexicon/term.js';
import { containsReading, hasCategory, isContentWord, type Span } from '../readers/span.js';
import { isInCategory, isIncomeKey } from '../records/category-keys.js';
import { type Clause, isAmount } from './clause.js';
import { isPaidByOther } from './is-paid-by-other.js';

/** Whether a clause reports something that the user did or paid. */
export type Modality =
  | 'actual'
  | 'negated'
  | 'planned'
  | 'habitual'
  /** A price that nobody is said to have paid. */
  | 'mentioned'
  | 'paid_by_other';

/** Returns null when the clause has no verb or adverb that decides, as in "coffee 4". */
export function classifyModality(clause: Clause): Modality | null {
  const { spans, language } = clause;
  if (containsMarker(spans, 'self_paid')) {
    return 'actual';
  }
  if (
    clause.sentence.isReminiscence &&
    !containsReading(spans, 'date') &&
    !spans.some((span) => hasMarker(span, 'spend') && hasMarker(span, 'past'))
  ) {
    return 'mentioned';
  }
  if (isPrevented(spans)) {
    return 'negated';
  }
  // A Turkish adverb qualifies the verb from anywhere before it: "az kalsın alıyordum".
  if (
    language === 'tr' &&
    spans.some((span) => hasMarker(span, 'plan') && hasMarker(span, 'function_word'))
  ) {
    return 'planned';
  }
  const verbal = readVerbalModality(clause);
  if (verbal === 'negated' || verbal === 'planned') {
    return verbal;
  }
  const namesMeal = spans.some((span) => isInCategory(span, 'eating_out'));
  const namesIncome = spans.some(
    (span) =>
      isIncomeKey(span.category) &&
      (hasMarker(span, 'payer') ? !namesMeal : !hasMarker(span, 'generic', 'sell')),
  );
  if ((namesOtherPayer(spans) && !namesIncome) || isPaidByOther(clause)) {
    return 'paid_by_other';
  }
  if (verbal !== null) {
    return verbal;
  }
  const isPast = containsMarker(spans, 'past');
  const statesFeeling = spans.some(
    (span) => span.mood !== undefined && !hasMarker(span, 'evaluation'),
  );
  if (containsReading(spans, 'future') && !isPast && !statesFeeling) {
    return 'planned';
  }
  if (containsReading(spans, 'period') && spans.some(isContentWord) && !isPast) {
    return 'habitual';
  }
  if (statesPrice(spans) || (rejectsPrice(spans) && !isPast)) {
    return 'mentioned';
  }
  return isPast ? 'actual' : null;
}

function readVerbalModality({ spans: clauseSpans, sentence, language }: Clause): Modality | null {
  // The main verb comes first in English and French, and last in Turkish.
  const isVerbFinal = language === 'tr';
  const spans = isVerbFinal ? clauseSpans.toReversed() : clauseSpans;
  const isPriced = sentence.hasAmount;
  const namesEstimate = containsMarker(spans, 'price_mention');
  // After these, a negation or a plan belongs to a subordinate clause: "got shoes I didn't need".
  let isPastMainVerb = false;
  let isPastAmount = false;
  for (const [index, span] of spans.entries()) {
    const isIngredient = span.normalized === 'no' && hasMarker(spans[index - 1], 'food');
    const contrastsAmounts = isAmount(spans[index - 1]) && isAmount(spans[index + 1]);
    if (
      hasMarker(span, 'negation') &&
      !isIngredient &&
      !contrastsAmounts &&
      !isPastMainVerb &&
      !(isPastAmount && !isVerbFinal)
    ) {
      return 'negated';
    }
    if (hasMarker(span, 'plan') && span.month === undefined && !isPastMainVerb) {
      return 'planned';
    }
    if (hasMarker(span, 'price_mention') && isPriced && !hasMarker(span, 'spend')) {
      return 'mentioned';
    }
    if (
      hasMarker(span, 'habit') &&
      !hasMarker(span, 'former_price') &&
      !containsMarker(spans, 'past')
    ) {
      return 'habitual';
    }
    // Sending or receiving a quote moves no money.
    if (isCompletedAction(span) && !(namesEstimate && hasMarker(span, 'give', 'receive'))) {
      return 'actual';
    }
    isPastMainVerb ||=
      !isVerbFinal && !isPriced && span.mood !== undefined && !hasMarker(span, 'evaluation');
    isPastMainVerb ||=
      hasMarker(span, 'past') &&
      hasMarker(span, 'obtain', 'perform') &&
      !span.normalized.startsWith('went');
    isPastAmount ||= isAmount(span);
  }
  return null;
}

function isCompletedAction(span: Span): boolean {
  const isAction =
    span.activityKey !== undefined ||
    span.category === 'refund' ||
    hasMarker(
      span,
      'spend',
      'cost',
      'charge',
      'give',
      'receive',
      'sell',
      'withdraw',
      'eat',
      'meet',
      'sleep',
    );
  return isAction && hasMarker(span, 'past');
}

/** "Too icy for my walk". */
function isPrevented(spans: readonly Span[]): boolean {
  const excessIndex = spans.findIndex((span) => hasMarker(span, 'excess'));
  const isPurpose = containsMarker(spans.slice(excessIndex + 2, excessIndex + 4), 'for', 'to');
  return (
    excessIndex >= 0 &&
    isPurpose &&
    !spans.slice(0, excessIndex).some(isContentWord) &&
    spans.some((span) => span.activityKey ?? span.category ?? span.reading)
  );
}

/** "160 is way too steep", "160 € c'est trop". */
function rejectsPrice(spans: readonly Span[]): boolean {
  return spans.some(
    (span, index) =>
      hasMarker(span, 'excess') &&
      hasMarker(spans[index - 1], 'copula') &&
      spans.slice(0, index).some(isAmount),
  );
}

/** In "ordered her present from a shop", "present from" introduces the seller and not a giver. */
function namesOtherPayer(spans: readonly Span[]): boolean {
  const isOwnPurchase = spans.some((span) => hasMarker(span, 'buy') && hasMarker(span, 'spend'));
  return spans.some(
    (span) =>
      hasMarker(span, 'other_paid') && !(isOwnPurchase && span.normalized.endsWith(' from')),
  );
}

/** "Rent is 1950", "le gazole est à 1,79". */
function statesPrice(spans: readonly Span[]): boolean {
  const copulaIndex = spans.findIndex(
    (span) => hasMarker(span, 'copula') && hasMarker(span, 'present'),
  );
  return (
    copulaIndex > 0 &&
    spans.slice(0, copulaIndex).some(hasCategory) &&
    spans.slice(copulaIndex, copulaIndex + 4).some(isAmount) &&
    !containsMarker(spans, 'total', 'share', 'past')
  );
}
