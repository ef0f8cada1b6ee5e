import type { Locale } from '../../../common/enums.js';
import { lookUpTerms } from '../lexicon/look-up-terms.js';
import { isFirstName } from '../lexicon/names.js';
import { hasMarker, isCapitalized, type Term } from '../lexicon/term.js';
import { findRole, getAttributes, readPerson } from './read-person.js';
import { hasTerm, removeTerms } from './terms.js';

function isName(term: Term): boolean {
  return isCapitalized(term) || isFirstName(term.stem);
}

/**
 * No list holds every way to hint at an illness ("has a dodgy ticker"). So a note keeps what is said
 * of a person only if it is of a known harmless kind, and otherwise only who they are. Returns null
 * when that leaves no name.
 */
export function removeUnknownPredicate(text: string, locale: Locale): string | null {
  const role = findRole(text);
  if (
    !role ||
    getAttributes(text).length > 0 ||
    hasTerm(text, 'traits', 'namingVerbs', 'introductions', 'relations')
  ) {
    return text;
  }
  const predicate = text.slice(role.end);
  // "Baptiste" and "Norman" end like a role.
  if (findRole(predicate)) {
    return text;
  }
  const terms = lookUpTerms(predicate, locale).terms.filter(({ kind }) => kind !== 'symbol');
  if (terms.some((term) => term.activityKey !== undefined || hasMarker(term, 'pastime'))) {
    return text;
  }
  const contentTerms = terms.filter(
    (term) =>
      isName(term) ||
      removeTerms(term.text, 'copulas', 'changeMarkers', 'substitutionMarkers') !== '',
  );
  const nameCount = contentTerms.findIndex(
    (term) => !isName(term) || hasMarker(term, 'locative', 'possessor'),
  );
  // "My partner at bridge is Gaston" ends with the name.
  const endsWithName =
    hasTerm(predicate, 'copulas') &&
    terms.slice(-1).some(isCapitalized) &&
    readPerson(text).name === terms.at(-1)?.normalized;
  if (nameCount < 0 || endsWithName) {
    return text;
  }
  const identity = text.slice(0, role.end + (contentTerms[nameCount - 1]?.end ?? 0));
  return readPerson(identity).name === null ? null : identity;
}
