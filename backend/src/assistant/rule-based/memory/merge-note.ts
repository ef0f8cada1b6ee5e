import type { Locale } from '../../../common/enums.js';
import { normalizeText } from '../../../common/text.js';
import { replacesRoleHolder, type Note } from './find-outdated-note.js';
import { joinClauses, splitClauses } from './note-text.js';
import { findRole, getAttributes, readPerson } from './read-person.js';
import { findTerms, hasTerm, type TermMatch } from './terms.js';
import { countShared, getTopic } from './topic.js';

function findNumbers(text: string): TermMatch[] {
  return [...text.matchAll(/\d+(?:[.,:h ]\d+)*/g)].map(({ 0: value, index }) => ({
    start: index,
    end: index + value.length,
  }));
}

const DETAIL_FINDERS = [
  (text: string) => findTerms(text, 'weekdays'),
  (text: string) => findTerms(text, 'timesOfDay'),
  (text: string) => findTerms(text, 'months'),
  findNumbers,
];

/** Writes the weekday, time of day, month and figure of `text` over those of `noteText`. */
function replaceDetails(noteText: string, text: string): string {
  return DETAIL_FINDERS.reduce((mergedText, findDetails) => {
    const [outdated] = findDetails(mergedText);
    const current = findDetails(text).at(-1);
    return outdated && current
      ? mergedText.slice(0, outdated.start) +
          text.slice(current.start, current.end) +
          mergedText.slice(outdated.end)
      : mergedText;
  }, noteText);
}

/** "I go on Thursdays now" and "make that goal 20 books" only update the note's details. */
export function mergeRoutine(text: string, note: Note, locale: Locale): string {
  const mergedText = replaceDetails(note.text, text);
  const topic = getTopic(text, locale);
  const isFragment =
    topic.size === 0 ||
    (!hasTerm(text, 'firstPerson', 'possessives') &&
      countShared(topic, getTopic(note.text, locale)) === topic.size);
  return isFragment && mergedText !== note.text ? mergedText : text;
}

/** "Olivia moved" becomes "My friend Olivia moved" when the note knows who Olivia is. */
function restoreSubject(text: string, noteText: string): string {
  const { subject: noteSubject, name } = readPerson(noteText);
  const [firstWord = ''] = /^\p{L}+/u.exec(text) ?? [];
  if (normalizeText(firstWord) === name) {
    return noteSubject + text.slice(firstWord.length);
  }
  const [pronoun] = findTerms(text, 'thirdPerson');
  const subject = pronoun?.start === 0 ? text.slice(0, pronoun.end) : readPerson(text).subject;
  if (subject === '') {
    return `${noteSubject} ${text}`;
  }
  const isMoreSpecific =
    pronoun?.start === 0 || normalizeText(noteSubject).includes(normalizeText(subject));
  return noteSubject !== '' && isMoreSpecific ? noteSubject + text.slice(subject.length) : text;
}

/** Replaces the clauses of `note` that `text` outdates and keeps the others. */
export function mergePersonNote(text: string, note: Note): string {
  const attributes = getAttributes(text);
  const clauses = splitClauses(note.text);
  const keptClauses = clauses.filter(
    (clause) => !getAttributes(clause.text).some((attribute) => attributes.includes(attribute)),
  );
  if (replacesRoleHolder(text, note)) {
    return text;
  }
  const [firstClause] = clauses;
  if (keptClauses.length === clauses.length) {
    return findRole(text) ? text : restoreSubject(text, note.text);
  }
  if (firstClause && keptClauses.includes(firstClause)) {
    return `${joinClauses(keptClauses)}; ${text}`;
  }
  return joinClauses([{ separator: '', text: restoreSubject(text, note.text) }, ...keptClauses]);
}
