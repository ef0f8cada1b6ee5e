import type { Locale, MemoryGroup } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import {
  findRole,
  getAttributes,
  isIntroductionOnly,
  readPerson,
  type PersonReference,
} from './read-person.js';
import { hasTerm, startsWithTerm } from './terms.js';
import { countShared, getTermStems, getTopic, getWords } from './topic.js';

export type MemoryContext = Pick<InterpreterContext, 'locale' | 'memoryNotes'>;
export type Note = InterpreterContext['memoryNotes'][number];

/** The share of topic words at which two statements with no change marker are about one thing. */
const MIN_TOPIC_SIMILARITY = 0.65;

const SCHEDULE_LISTS = ['weekdays', 'timesOfDay', 'months'] as const;

function haveSameDetailKind(...texts: string[]): boolean {
  return texts.every((text) => hasTerm(text, 'weekdays')) || texts.every((text) => /\d/.test(text));
}

/** True when `sentence` gives `note` a new day, time or figure, or swaps a part of a goal. */
export function amendsNote(sentence: string, note: Note): boolean {
  const hasNewSchedule = SCHEDULE_LISTS.some(
    (listName) => hasTerm(sentence, listName) && hasTerm(note.text, listName),
  );
  const isSubstitution = hasTerm(sentence, 'substitutionMarkers');
  const hasNewFigure =
    haveSameDetailKind(sentence, note.text) && (isSubstitution || hasTerm(sentence, 'firstPerson'));
  return (
    !hasTerm(sentence, 'pastDays') &&
    (hasNewSchedule || hasNewFigure || (isSubstitution && note.group === 'goal'))
  );
}

export function signalsChange(text: string): boolean {
  return (
    hasTerm(text, 'changeMarkers', 'substitutionMarkers', 'stopMarkers') &&
    !hasTerm(text, 'additionMarkers')
  );
}

/** Returns the note with the highest positive score. Of equal notes, the newest is listed last and wins. */
export function findBestNote(notes: Note[], getScore: (note: Note) => number): Note | undefined {
  return notes
    .map((note) => ({ note, score: getScore(note) }))
    .filter(({ score }) => score > 0)
    .toSorted((first, second) => first.score - second.score)
    .at(-1)?.note;
}

function countSharedTerms(
  first: string,
  second: string,
  listName: 'lightVerbs' | 'weekdays' | 'timesOfDay',
): number {
  return countShared(getTermStems(first, listName), getTermStems(second, listName));
}

/** Scores how likely `sentence` restates the habit or goal of `note`. Zero means unrelated. */
function scoreRestatement(
  { sentence, group }: { sentence: string; group: MemoryGroup | null },
  note: Note,
  locale: Locale,
): number {
  const topic = getTopic(sentence, locale);
  const noteTopic = getTopic(note.text, locale);
  const sharedCount = countShared(topic, noteTopic);
  if (!signalsChange(sentence)) {
    const isSameTopic =
      sharedCount >= MIN_TOPIC_SIMILARITY * Math.max(topic.size, noteTopic.size) ||
      (sharedCount === Math.min(topic.size, noteTopic.size) &&
        haveSameDetailKind(sentence, note.text));
    const isRestatement = note.group === group && !hasTerm(sentence, 'additionMarkers');
    return isRestatement && isSameTopic ? sharedCount : 0;
  }
  const verbCount = countSharedTerms(sentence, note.text, 'lightVerbs');
  const scheduleCount =
    countSharedTerms(sentence, note.text, 'weekdays') +
    countSharedTerms(sentence, note.text, 'timesOfDay');
  const isSameGroup = note.group === group;
  const isSubstitution = isSameGroup && hasTerm(sentence, 'substitutionMarkers');
  const isSameSlot =
    isSameGroup &&
    scheduleCount > 0 &&
    (verbCount > 0 || !hasTerm(sentence, 'lightVerbs', 'firstPerson'));
  const isOnlyNewDetail = topic.size === 0 && (isSameGroup || (verbCount > 0 && group === null));
  const isRelated = sharedCount > 0 || isSubstitution || isSameSlot || isOnlyNewDetail;
  return isRelated ? 3 * sharedCount + verbCount + scheduleCount + Number(isSameGroup) : 0;
}

export function findOutdatedRoutine(
  sentence: string,
  group: MemoryGroup | null,
  { locale, memoryNotes }: MemoryContext,
): Note | undefined {
  const candidates = memoryNotes.filter((note) =>
    group ? note.group === group : note.group !== 'person',
  );
  return findBestNote(candidates, (note) => scoreRestatement({ sentence, group }, note, locale));
}

export function namesPersonOf(text: string, note: Note): boolean {
  const { name } = readPerson(note.text);
  return note.group === 'person' && name !== null && getWords(text).includes(name);
}

function isSamePerson(person: PersonReference, text: string, note: Note): boolean {
  const notePerson = readPerson(note.text);
  if (person.name && getWords(note.text).includes(person.name)) {
    return true;
  }
  if (namesPersonOf(text, note)) {
    return true;
  }
  const isSameRole = person.roleKey !== null && person.roleKey === notePerson.roleKey;
  return isSameRole && !(person.name && notePerson.name);
}

/** True when `text` gives a role to someone else: "my new boss is Dana". */
export function replacesRoleHolder(text: string, note: Note): boolean {
  const person = readPerson(text);
  const notePerson = readPerson(note.text);
  return (
    person.roleKey !== null &&
    person.roleKey === notePerson.roleKey &&
    person.name !== null &&
    notePerson.name !== null &&
    !getWords(text).includes(notePerson.name) &&
    getAttributes(text).length === 0 &&
    (person.hasExclusiveRole || signalsChange(text))
  );
}

function scorePersonUpdate(sentence: string, text: string, note: Note): number {
  if (replacesRoleHolder(text, note)) {
    return 2;
  }
  if (!startsWithTerm(text, 'thirdPerson') && !isSamePerson(readPerson(text), sentence, note)) {
    return 0;
  }
  const attributes = getAttributes(text);
  const noteAttributes = getAttributes(note.text);
  if (attributes.some((attribute) => noteAttributes.includes(attribute))) {
    return 3;
  }
  const isSameTrait = countShared(getTermStems(text, 'traits'), getTermStems(note.text, 'traits'));
  // No list holds every profession, so the description without an attribute may be a job too.
  const isJobChange =
    [...attributes, ...noteAttributes].join() === 'job' &&
    !isIntroductionOnly(note.text) &&
    !hasTerm(text, 'traits') &&
    !hasTerm(note.text, 'traits');
  const isRoleChange =
    isIntroductionOnly(note.text) && attributes.length === 0 && findRole(text) !== null;
  return signalsChange(sentence) && (isSameTrait > 0 || isJobChange || isRoleChange) ? 1 : 0;
}

export function findOutdatedPersonNote(
  sentence: string,
  text: string,
  notes: Note[],
): Note | undefined {
  const candidates = notes.filter((note) => note.group === 'person');
  return findBestNote(candidates, (note) => scorePersonUpdate(sentence, text, note));
}
