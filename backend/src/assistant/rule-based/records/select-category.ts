import type { BuiltInCategoryKey } from '../../../categories/built-in-categories.js';
import type { Locale } from '../../../common/enums.js';
import { type Clause, isAmount } from '../clauses/clause.js';
import { hasMarker } from '../lexicon/term.js';
import { findGovernor, isCircumstance, isContentWord, type Span } from '../readers/span.js';
import { isIncomeKey } from './category-keys.js';

export interface CategoryChoice {
  category: BuiltInCategoryKey;
  span: Span;
  clause: Clause;
}

interface ScoredChoice extends CategoryChoice {
  score: number;
}

const SCORES = {
  dominant: 50,
  item: 40,
  venue: 36,
  activity: 30,
  genericMerchant: 20,
  generic: 10,
};
const CIRCUMSTANCE_PENALTY = 25;
const PRICED_CLAUSE_BONUS = 3;

/** Chooses the expense category that the words of `clauses` support best. */
export function selectExpenseCategory(clauses: readonly Clause[]): CategoryChoice | undefined {
  return clauses.flatMap(listChoices).sort((left, right) => right.score - left.score)[0];
}

function listChoices(clause: Clause): ScoredChoice[] {
  const { spans, language } = clause;
  const amountIndex = spans.findIndex(isAmount);
  return spans.flatMap((span, index) => {
    const category = span.category ?? inferActivityCategory(span, spans);
    // In "saw a movie", the word is a verb and not a tool.
    const isVerbOfSeeing =
      category === 'home_repair' &&
      hasMarker(span, 'encounter') &&
      hasMarker(spans[index + 1], 'determiner');
    if (category === undefined || isIncomeKey(category) || isVerbOfSeeing) {
      return [];
    }
    // English and French name the purchase first. Turkish names it next to its price.
    const distance = language === 'tr' && amountIndex >= 0 ? Math.abs(amountIndex - index) : index;
    const score =
      getBaseScore(span) -
      (isIncidental(spans, index) ? CIRCUMSTANCE_PENALTY : 0) -
      (isModifier(spans, index, language) ? 2 : 0) +
      (amountIndex >= 0 ? PRICED_CLAUSE_BONUS : 0) -
      distance / 100;
    return [{ category, span, clause, score }];
  });
}

/** Paying beside an activity pays for a lesson, for equipment or for the session. */
function inferActivityCategory(span: Span, spans: readonly Span[]): BuiltInCategoryKey | undefined {
  if (span.activityKey === undefined || hasMarker(span, 'past')) {
    return undefined;
  }
  const isSport = ['run', 'walk', 'cycle', 'meditate'].includes(span.activityKey);
  if (spans.some((other) => other.category === 'education')) {
    return isSport ? 'fitness' : 'education';
  }
  if (hasMarker(span, 'pastime')) {
    return 'shopping';
  }
  return isSport ? 'fitness' : 'entertainment';
}

function getBaseScore(span: Span): number {
  if (hasMarker(span, 'generic')) {
    return hasMarker(span, 'merchant') ? SCORES.genericMerchant : SCORES.generic;
  }
  if (hasMarker(span, 'dominant')) {
    return SCORES.dominant;
  }
  if (span.activityKey !== undefined) {
    return span.category ? SCORES.activity : SCORES.genericMerchant - 1;
  }
  return hasMarker(span, 'venue') ? SCORES.venue : SCORES.item;
}

/** "After the gym", "with insurance", "at my desk". */
function isIncidental(spans: readonly Span[], index: number): boolean {
  const [governor, span] = [findGovernor(spans, index), spans[index]];
  const isCovered = hasMarker(governor, 'with') && span?.category === 'insurance';
  const isSeat =
    hasMarker(governor, 'at') && span?.category === 'furniture' && !hasMarker(span, 'merchant');
  return isCircumstance(spans, index) || isCovered || isSeat;
}

/** The head of a compound is its last noun, except in French: "coffee table", "table de ping-pong". */
function isModifier(spans: readonly Span[], index: number, language: Locale): boolean {
  const next = spans[index + 1];
  const isBeforeNoun =
    isContentWord(next) && next?.category !== undefined && !hasMarker(next, 'generic', 'merchant');
  return language !== 'fr' && isBeforeNoun && !hasMarker(spans[index], 'comitative', 'merchant');
}
