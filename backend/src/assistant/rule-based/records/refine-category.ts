import type { BuiltInCategoryKey } from '../../../categories/built-in-categories.js';
import { containsMarker, hasMarker, isCapitalized } from '../lexicon/term.js';
import { findGovernor, isCircumstance, isPerson, type Span } from '../readers/span.js';
import { getTopLevelKey, isInCategory } from './category-keys.js';
import type { CategoryChoice } from './select-category.js';

const NEW = /^(?:new|nouve|neuf|yeni)/;

/** Adjusts the category of the word that names a purchase to who it is for and where it was bought. */
export function refineCategory(
  choice: CategoryChoice | undefined,
  spans: readonly Span[],
): BuiltInCategoryKey | undefined {
  if (choice === undefined || hasMarker(choice.span, 'generic')) {
    const inferred = inferFromVerb(spans, choice === undefined);
    return findPurposeCategory(choice, spans) ?? inferred ?? choice?.category;
  }
  if (hasMarker(choice.span, 'device')) {
    const isDevice =
      containsMarker(spans, 'buy', 'obtain') ||
      spans.some((span) => NEW.test(span.stem) || isInCategory(span, 'shopping', 'housing'));
    return isDevice ? 'electronics' : choice.category;
  }
  if (choice.category === 'fuel' && spans.some((span) => span.category === 'utilities')) {
    return 'utilities';
  }
  const isFood = isInCategory(choice.span, 'eating_out', 'groceries');
  return (
    findPurposeCategory(choice, spans) ?? (isFood ? classifyFood(choice, spans) : choice.category)
  );
}

/** A thing bought for a pet, a child, a birthday or the car belongs to that category. */
function findPurposeCategory(
  choice: CategoryChoice | undefined,
  spans: readonly Span[],
): BuiltInCategoryKey | undefined {
  const key = choice && getTopLevelKey(choice.category);
  const isGoods =
    key === undefined ||
    key === 'shopping' ||
    (key === 'entertainment' && !hasMarker(choice?.span, 'venue', 'generic'));
  const isForPet = choice?.clause.spans.some(
    (span, index, all) => span.category === 'pets' && !isCircumstance(all, index),
  );
  if (
    isForPet &&
    (isGoods ||
      ['housing', 'groceries', 'health', 'personal_care', 'travel', 'fitness'].includes(key ?? ''))
  ) {
    return 'pets';
  }
  const targets = spans.filter(
    (span, index) =>
      isPurpose(spans, index) ||
      (span.category === 'car_maintenance' && choice?.category === 'electronics'),
  );
  if (
    !isGoods &&
    !(hasMarker(choice?.span, 'generic') && targets.some((span) => span.category === 'gifts'))
  ) {
    return undefined;
  }
  const target = targets.find((span) =>
    isInCategory(span, 'gifts', 'education', 'health', 'car_maintenance'),
  );
  if (target !== undefined && target !== choice?.span) {
    return target.category;
  }
  if (containsMarker(targets, 'child')) {
    return containsMarker(spans, 'give') && key === undefined ? 'gifts' : 'children';
  }
  return targets.some(isPerson) &&
    (choice === undefined || choice.category === 'shopping') &&
    !containsMarker(spans, 'give', 'back')
    ? 'gifts'
    : undefined;
}

function isPurpose(spans: readonly Span[], index: number): boolean {
  const [governor, next] = [findGovernor(spans, index), spans[index + 1]];
  // "For her 16th birthday", "for my aunt's birthday".
  const followsModifier =
    hasMarker(spans[index - 1], 'measure', 'possessor') &&
    containsMarker(spans.slice(0, index), 'for');
  return (
    hasMarker(spans[index], 'dative') ||
    (hasMarker(spans[index], 'possessor') && hasMarker(spans[index], 'child')) ||
    followsModifier ||
    (hasMarker(governor, 'for') && governor?.language !== 'tr') ||
    (hasMarker(next, 'for') && next?.language === 'tr')
  );
}

/** Where food is bought decides between groceries and eating out. */
function classifyFood(
  { category, span }: CategoryChoice,
  spans: readonly Span[],
): BuiltInCategoryKey {
  const seller = spans.find(
    (other, index) =>
      hasMarker(other, 'merchant', 'venue') &&
      !(hasMarker(other, 'generic') && category !== 'groceries' && hasMarker(span, 'food')) &&
      isInCategory(other, 'eating_out', 'groceries') &&
      !isCircumstance(spans, index),
  );
  const isGrocery = category === 'groceries';
  if (seller?.category !== undefined) {
    // Fish bought from ("-dan") a fishmonger is not a meal at one.
    const isTakenHome = isGrocery && hasMarker(seller, 'ablative');
    return isTakenHome || isInCategory(seller, 'groceries') === isGrocery
      ? category
      : seller.category;
  }
  const isEatenOut =
    hasMarker(span, 'food') &&
    (spans.some((other) => other.isCompanion) || containsMarker(spans, 'eat'));
  return isGrocery && isEatenOut ? 'eating_out' : category;
}

/** What the verb and the company suggest when no word names the purchase. */
function inferFromVerb(spans: readonly Span[], isUnnamed: boolean): BuiltInCategoryKey | undefined {
  const isUnknownWord = (span: Span): boolean =>
    span.kind === 'word' && !span.isKnown && !hasMarker(span, 'past');
  const namesCharity =
    isUnnamed &&
    spans.some(
      (span, index) =>
        isUnknownWord(span) && isCapitalized(span) && hasMarker(spans[index - 1], 'to'),
    );
  if (
    containsMarker(spans, 'give') &&
    !containsMarker(spans, 'back') &&
    (namesCharity ||
      spans.some((span) => hasMarker(span, 'relative') && span.category === undefined))
  ) {
    return 'gifts';
  }
  if (!isUnnamed) {
    return undefined;
  }
  if (containsMarker(spans, 'eat', 'meet') || spans.some((span) => span.isCompanion)) {
    return 'eating_out';
  }
  if (
    spans.some((span) => span.accountKind === 'bank' || hasMarker(span, 'withdraw')) &&
    containsMarker(spans, 'charge', 'third_person')
  ) {
    return 'fees';
  }
  return containsMarker(spans, 'buy') && spans.some(isUnknownWord) ? 'shopping' : undefined;
}
