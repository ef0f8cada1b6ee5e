import type { BuiltInCategoryKey } from '../../categories/built-in-categories.js';
import type { Locale } from '../../common/enums.js';
import { lookUpTerms } from './lexicon/look-up-terms.js';
import { hasMarker } from './lexicon/term.js';

/** Classifies a bank statement descriptor. A brand outranks a common noun. */
export function findMerchantCategory(
  description: string,
  locale: Locale,
): BuiltInCategoryKey | null {
  const terms = lookUpTerms(description, locale).terms.filter((term) => term.category);
  const term =
    terms.find((candidate) => candidate.category === 'refund') ??
    terms.find((candidate) => hasMarker(candidate, 'merchant')) ??
    terms.find((candidate) => !hasMarker(candidate, 'generic')) ??
    terms[0];
  return term?.category ?? null;
}
