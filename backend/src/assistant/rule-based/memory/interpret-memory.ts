import type { MemoryGroup } from '../../../common/enums.js';
import { MAX_NOTE_LENGTH } from '../../../memory/memory-limits.js';
import { containsSensitiveData } from '../../../privacy/contains-sensitive-data.js';
import type { Operation } from '../../operations.js';
import {
  classifyStatement,
  isPastEvent,
  isShortTerm,
  mentionsPrice,
} from './classify-statement.js';
import {
  amendsNote,
  findBestNote,
  findOutdatedPersonNote,
  findOutdatedRoutine,
  namesPersonOf,
  signalsChange,
  type MemoryContext,
  type Note,
} from './find-outdated-note.js';
import { mergePersonNote, mergeRoutine } from './merge-note.js';
import {
  formatNoteText,
  joinClauses,
  normalizeSentence,
  removeCommand,
  removeOpeners,
  splitClauses,
} from './note-text.js';
import { describesPerson, getAttributes } from './read-person.js';
import { removeUnknownPredicate } from './remove-unknown-predicate.js';
import { findTerms, hasTerm, removeTerms, startsWithTerm } from './terms.js';
import { countShared, getTopic } from './topic.js';

interface Statement {
  /** Everything that the user said, which identifies the outdated note. */
  sentence: string;
  /** The part of `sentence` that is true now. */
  text: string;
  group: MemoryGroup | null;
}

/** A longer sentence is a story. The bound also caps the cost of pattern matching. */
const MAX_SENTENCE_LENGTH = 600;

const SENSITIVE_FACT: Operation = { operation: 'respond', intent: 'sensitive_fact' };

/** Removes the note that holds at least half of the topic of `text`. */
function removeNoteAbout(text: string, { locale, memoryNotes }: MemoryContext): Operation[] {
  const topic = getTopic(text, locale);
  const note = findBestNote(memoryNotes, ({ text: noteText }) => {
    const sharedCount = countShared(topic, getTopic(noteText, locale));
    return 2 * sharedCount >= topic.size ? sharedCount : 0;
  });
  return note ? [{ operation: 'remove_memory', noteId: note.id }] : [];
}

function interpretForgetting(subject: string, context: MemoryContext): Operation[] {
  const operations = removeNoteAbout(subject, context);
  return operations.length > 0 || subject === ''
    ? operations
    : [{ operation: 'respond', intent: 'nothing_to_record' }];
}

/** Handles a sentence that only says what is no longer true. */
function interpretEnding(text: string, context: MemoryContext): Operation[] {
  const isAboutPerson = describesPerson(text) && !hasTerm(text, 'firstPerson');
  const personNote = isAboutPerson
    ? findOutdatedPersonNote(text, text, context.memoryNotes)
    : undefined;
  if (personNote) {
    return [{ operation: 'remove_memory', noteId: personNote.id }];
  }
  const memoryNotes = context.memoryNotes.filter(({ group }) => group !== 'person');
  return removeNoteAbout(text, { ...context, memoryNotes });
}

/** "I want to quit sugar" is a goal, whereas "I no longer want to run" ends one. */
function statesEnding(text: string): boolean {
  const [stopMarker] = findTerms(text, 'stopMarkers');
  return (
    stopMarker !== undefined &&
    !hasTerm(text.slice(0, stopMarker.start), 'intentions') &&
    !hasTerm(text, 'pastDays')
  );
}

function isSensitiveSelfDescription(text: string): boolean {
  return (
    hasTerm(text, 'selfDescriptions') &&
    !hasTerm(text, 'passingStates') &&
    !isShortTerm(text) &&
    !mentionsPrice(text) &&
    containsSensitiveData(text)
  );
}

/** True for news of someone in the memory: "she moved to York", "Jen teaches now". */
function isPersonUpdate({ sentence, text }: Statement, { memoryNotes }: MemoryContext): boolean {
  if (startsWithTerm(text, 'thirdPerson') && getAttributes(text).length > 0) {
    return true;
  }
  return (
    !hasTerm(text, 'firstPerson') &&
    !isShortTerm(text) &&
    !mentionsPrice(sentence) &&
    memoryNotes.some((note) => namesPersonOf(sentence, note))
  );
}

function findOutdatedNote(statement: Statement, context: MemoryContext): Note | undefined {
  const { sentence, text, group } = statement;
  if (group === 'person' || (group === null && isPersonUpdate(statement, context))) {
    return findOutdatedPersonNote(sentence, text, context.memoryNotes);
  }
  // "New running shoes" shares a topic with a running habit and changes nothing.
  const note = findOutdatedRoutine(sentence, group, context);
  const changesRoutine = group !== null || hasTerm(sentence, 'routineChanges');
  return note && (changesRoutine || amendsNote(sentence, note)) ? note : undefined;
}

function saveFact(statement: Statement, context: MemoryContext): Operation[] {
  const { text, group } = statement;
  const { locale } = context;
  const note = findOutdatedNote(statement, context);
  if (note) {
    const mergedText =
      note.group === 'person' ? mergePersonNote(text, note) : mergeRoutine(text, note, locale);
    const noteText = mergedText.length > MAX_NOTE_LENGTH ? text : mergedText;
    return [
      { operation: 'replace_memory', noteId: note.id, text: formatNoteText(noteText, locale) },
    ];
  }
  return group ? [{ operation: 'add_memory', group, text: formatNoteText(text, locale) }] : [];
}

/** Returns the memory operations of one sentence, or none if it states no lasting fact. */
export function interpretMemory(sentenceText: string, context: MemoryContext): Operation[] {
  if (sentenceText.length > MAX_SENTENCE_LENGTH || sentenceText.trimEnd().endsWith('?')) {
    return [];
  }
  const sentence = normalizeSentence(sentenceText);
  const content = removeOpeners(sentence);
  const requestedFact = removeCommand(content, 'rememberCommands');
  const forgottenSubject = removeCommand(content, 'forgetCommands');
  if (requestedFact === null && forgottenSubject !== null && !signalsChange(forgottenSubject)) {
    return interpretForgetting(forgottenSubject, context);
  }

  const clauses = splitClauses(
    removeTerms(requestedFact ?? content, 'outdatedPhrases', 'reasons'),
  ).filter(({ text }) => requestedFact !== null || statesEnding(text) || !isPastEvent(text));
  const currentClauses = clauses.filter((clause) => !statesEnding(clause.text));
  const text = removeOpeners(joinClauses(currentClauses));
  if (text === '') {
    return interpretEnding(joinClauses(clauses), context);
  }

  const group =
    classifyStatement(
      currentClauses.map((clause) => clause.text),
      sentence,
    ) ?? (requestedFact === null ? null : 'habit');
  if (group ? containsSensitiveData(sentence) : isSensitiveSelfDescription(text)) {
    return [SENSITIVE_FACT];
  }
  if (text.length > MAX_NOTE_LENGTH || (!group && !signalsChange(sentence))) {
    return [];
  }
  const isUnrequestedPerson = group === 'person' && requestedFact === null;
  const fact = isUnrequestedPerson ? removeUnknownPredicate(text, context.locale) : text;
  return fact === null ? [] : saveFact({ sentence, text: fact, group }, context);
}
