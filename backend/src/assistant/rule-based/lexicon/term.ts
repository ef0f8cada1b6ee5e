import type { Locale } from '../../../common/enums.js';
import type { Marker } from './markers.js';
import type { Token } from './tokenize.js';
import type { Meaning } from './vocabulary.js';

/** One token, or the tokens of one vocabulary phrase, with its meaning. */
export interface Term extends Token, Meaning {
  /** `normalized` without its plural ending or Turkish suffixes. */
  stem: string;
  /** The language whose vocabulary matched. Absent for brands and unknown words. */
  language?: Locale;
  isKnown: boolean;
  markers: ReadonlySet<Marker>;
}

export function hasMarker(term: Term | undefined, ...markers: Marker[]): boolean {
  return term !== undefined && markers.some((marker) => term.markers.has(marker));
}

export function containsMarker(terms: readonly Term[], ...markers: Marker[]): boolean {
  return terms.some((term) => hasMarker(term, ...markers));
}

export function isCapitalized(term: Term): boolean {
  return /^\p{Lu}(?!\p{Lu}+$)/u.test(term.text);
}

export function joinText(tokens: readonly Token[]): string {
  return tokens.map((token, index) => (index === 0 ? '' : token.gap) + token.text).join('');
}
