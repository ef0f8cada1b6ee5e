import type { Locale } from '../../../common/enums.js';
import { PERSON_ATTRIBUTES } from './vocabulary/memory-vocabulary.js';
import { findTerms, startsWithTerm, type TermListName } from './terms.js';

export interface Clause {
  /** The punctuation or conjunction that precedes `text`. */
  separator: string;
  text: string;
}

export function trimPunctuation(text: string): string {
  return text.replace(/^[^\p{L}\p{N}\p{Sc}•]+/u, '').replace(/(?<![\s.,;:!…])[\s.,;:!…]+$/u, '');
}

/** Also expands the French "jveux" and "j'fais", since no word starts with a j and a consonant. */
export function normalizeSentence(text: string): string {
  return trimPunctuation(text.normalize('NFC').replaceAll(/\s+/g, ' ')).replaceAll(
    /(?<!\p{L})([jJ])['’]?(?=[bcdfglmnprstv]{1,2}[aeiouéèê])/gu,
    '$1e ',
  );
}

export function removeOpeners(text: string): string {
  const [opener] = findTerms(text, 'openers');
  return opener?.start === 0 ? removeOpeners(trimPunctuation(text.slice(opener.end))) : text;
}

/** Returns `text` without the command at its start or, as in Turkish, its end. Null if it has none. */
export function removeCommand(text: string, listName: TermListName): string | null {
  const command = findTerms(text, listName).find(
    ({ start, end }) => start === 0 || end === text.length,
  );
  if (!command) {
    return null;
  }
  const remainder = command.start === 0 ? text.slice(command.end) : text.slice(0, command.start);
  // A term ends at a word boundary, so the elided "qu'" of "retiens qu'Anna" remains.
  return trimPunctuation(remainder).replace(/^qu['’]/iu, '');
}

function startsNewClause(text: string): boolean {
  return startsWithTerm(text, 'firstPerson', 'thirdPerson', 'changeMarkers', ...PERSON_ATTRIBUTES);
}

/** Splits at punctuation, and at a conjunction that a new subject or predicate follows. */
export function splitClauses(text: string): Clause[] {
  const boundaries = [
    ...[...text.matchAll(/[,;] | [-–—] /g)].map(({ 0: separator, index }) => ({
      start: index,
      end: index + separator.length,
    })),
    ...findTerms(text, 'conjunctions')
      .filter(({ start, end }) => start > 0 && startsNewClause(text.slice(end + 1)))
      .map(({ start, end }) => ({ start: start - 1, end: end + 1 })),
  ].toSorted((first, second) => first.start - second.start);

  const clauses: Clause[] = [];
  let separatorStart = 0;
  let clauseStart = 0;
  for (const { start, end } of [...boundaries, { start: text.length, end: text.length }]) {
    if (start > clauseStart) {
      clauses.push({
        separator: text.slice(separatorStart, clauseStart),
        text: text.slice(clauseStart, start),
      });
      separatorStart = start;
    }
    clauseStart = end;
  }
  return clauses;
}

export function joinClauses(clauses: Clause[]): string {
  return clauses.map(({ separator, text }, index) => (index > 0 ? separator : '') + text).join('');
}

export function formatNoteText(text: string, locale: Locale): string {
  const trimmed = trimPunctuation(text.replaceAll(/ ,/g, ','));
  // Only a Turkish sentence has the dotted capital İ; "i swim" is English in any locale.
  const caseLocale = /^i\b(?!\p{L})/u.test(trimmed) ? 'en' : locale;
  return trimmed.charAt(0).toLocaleUpperCase(caseLocale) + trimmed.slice(1);
}
