import { containsMarker, hasMarker } from '../lexicon/term.js';
import { findGovernor, isContentWord, isPerson, type Span } from '../readers/span.js';
import { isInCategory, isIncomeKey } from '../records/category-keys.js';
import { type Clause, isAmount, isVerb } from './clause.js';

const CASES = ['dative', 'ablative', 'locative', 'comitative', 'accusative', 'possessor'] as const;
const POSSESSIVE_DETERMINER = /^(?:my|our|mon|ma|mes|notre|nos)$/;

/** Whether the clause's money is someone else's: "my sister paid", "abim masraf yapmış". */
export function isPaidByOther({ spans, language }: Clause): boolean {
  const verbIndex = findVerbIndex(spans);
  const verb = spans[verbIndex];
  if (
    verb === undefined ||
    hasMarker(verb, 'self', 'charge', 'cost') ||
    containsMarker(spans, 'self_object', 'back')
  ) {
    return false;
  }
  const [before, after] = [spans.slice(0, verbIndex), spans.slice(verbIndex + 1)];
  const hasOtherSubject = before.some((_, index) => isOtherSubject(before, index, verb));
  // A client who pays for lunch pays the restaurant, not the user.
  if (
    containsMarker(before, 'payer') &&
    spans.some((span) => isInCategory(span, 'eating_out')) &&
    !containsMarker(before, 'self', 'with', 'comitative', 'dative')
  ) {
    return true;
  }
  if (language === 'tr') {
    return (
      hasMarker(verb, 'third_person') &&
      !paysUserInTurkish(spans, verb) &&
      (hasOtherSubject || hasMarker(verb, 'spend'))
    );
  }
  // "Mom sent 50" has no other recipient and no other object.
  const isGivenToUser =
    hasMarker(verb, 'give') &&
    isAmount(after.find((span) => !hasMarker(span, 'function_word'))) &&
    !containsMarker(after, 'to');
  const paysUser =
    verb.category === 'refund' || /\b(?:me|us|m')/.test(verb.normalized) || isGivenToUser;
  return hasOtherSubject && !paysUser && !containsMarker(before, 'self');
}

/** A verb of paying, or beside an amount any verb: "la voisine a eu une amende de 90". */
function findVerbIndex(spans: readonly Span[]): number {
  const index = spans.findIndex(
    (span) =>
      hasMarker(span, 'past') && hasMarker(span, 'spend', 'obtain', 'give', 'receive', 'sell'),
  );
  return index < 0 && spans.some(isAmount)
    ? spans.findIndex((span) => isVerb(span) || span.normalized === 'eu')
    : index;
}

function paysUserInTurkish(spans: readonly Span[], verb: Span): boolean {
  const hasOtherRecipient = spans.some(
    (span) => hasMarker(span, 'dative') && span.category !== 'gifts' && !isAmount(span),
  );
  const namesIncome = spans.some((span) => isIncomeKey(span.category) && !hasMarker(span, 'sell'));
  return (
    (namesIncome && !hasMarker(verb, 'obtain', 'earn')) ||
    (hasMarker(verb, 'give') && !hasOtherRecipient)
  );
}

function isOtherSubject(spans: readonly Span[], index: number, verb: Span): boolean {
  const span = spans[index];
  if (span === undefined || hasMarker(span, 'other_subject')) {
    return span !== undefined && hasMarker(verb, 'spend', 'obtain', 'give', 'receive', 'sell');
  }
  const isGoverned =
    hasMarker(findGovernor(spans, index), 'with', 'for', 'of', 'to', 'at', 'from') ||
    hasMarker(spans[index + 1], 'for');
  const isHeadNoun =
    verb.language === 'tr' ||
    !spans
      .slice(index + 1)
      .some((other) => isContentWord(other) && !isPerson(other) && !isVerb(other));
  // An unknown noun that buys something is a person: "mon chum a payé".
  const isUnknownPerson =
    !span.isKnown &&
    span.kind === 'word' &&
    hasMarker(verb, 'spend') &&
    POSSESSIVE_DETERMINER.test(spans[index - 1]?.normalized ?? '');
  return (
    (isPerson(span) || isUnknownPerson) &&
    !span.isCompanion &&
    !isGoverned &&
    !hasMarker(span, ...CASES) &&
    isHeadNoun
  );
}
