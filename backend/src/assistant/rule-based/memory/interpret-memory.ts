import type { MemoryGroup } from '../../../common/enums.js';
import { MAX_NOTE_LENGTH } from '../../../memory/memory-limits.js';
import { containsSensitiveData } from '../../../privacy/contains-sensitive-data.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Operation } from '../../operations.js';
import { classifyStatement, isPastEvent, isShortTerm } from './classify-statement.js';
import {
  findBestNote,
  findOutdatedPersonNote,
  findOutdatedRoutine,
  signalsChange,
  type Note,
} from './find-outdated-note.js';
import { mergePersonNote, mergeRoutine } from './merge-note.js';
import {
  formatNoteText,
  joinClauses,
  removeCommand,
  removeOpeners,
  splitClauses,
  trimPunctuation,
  type Clause,
} from './note-text.js';
import { describesPerson, getAttributes } from './read-person.js';
import { hasTerm, removeTerms, startsWithTerm } from './terms.js';
import { countShared, getTopic } from './topic.js';

type MemoryContext = Pick<InterpreterContext, 'locale' | 'memoryNotes'>;

/** A longer sentence is a story. The bound also caps the cost of pattern matching. */
const MAX_SENTENCE_LENGTH = 600;

const SENSITIVE_FACT: Operation = { operation: 'respond', intent: 'sensitive_fact' };

/** Removes the note that holds at least half of the topic of `text`. */
function removeNoteAbout(text: string, notes: Note[]): Operation[] {
  const topic = getTopic(text);
  const note = findBestNote(notes, ({ text: noteText }) => {
    const sharedCount = countShared(topic, getTopic(noteText));
    return 2 * sharedCount >= topic.size ? sharedCount : 0;
  });
  return note ? [{ operation: 'remove_memory', noteId: note.id }] : [];
}

function interpretForgetting(subject: string, notes: Note[]): Operation[] {
  const operations = removeNoteAbout(subject, notes);
  return operations.length > 0 || subject === ''
    ? operations
    : [{ operation: 'respond', intent: 'nothing_to_record' }];
}

/** Handles a sentence that only says what is no longer true. */
function interpretEnding(text: string, notes: Note[]): Operation[] {
  const isAboutPerson = describesPerson(text) && !hasTerm(text, 'firstPerson');
  const personNote = isAboutPerson ? findOutdatedPersonNote(text, notes) : undefined;
  if (personNote) {
    return [{ operation: 'remove_memory', noteId: personNote.id }];
  }
  return removeNoteAbout(
    text,
    notes.filter(({ group }) => group !== 'person'),
  );
}

/** "I want to quit sugar" is a goal, whereas "I no longer want to run" ends one. */
function statesEnding({ text }: Clause): boolean {
  return hasTerm(text, 'stopMarkers') && !hasTerm(removeTerms(text, 'stopMarkers'), 'intentions');
}

function isSensitiveSelfDescription(text: string): boolean {
  return (
    hasTerm(text, 'selfDescriptions') &&
    !hasTerm(text, 'passingStates') &&
    !isShortTerm(text) &&
    containsSensitiveData(text)
  );
}

function isPersonUpdate(text: string): boolean {
  return startsWithTerm(text, 'thirdPerson') && getAttributes(text).length > 0;
}

/**
 * `sentence` is everything that the user said, which identifies the outdated note. `text` is the
 * part of it that is true now.
 */
function saveFact(
  { sentence, text, group }: { sentence: string; text: string; group: MemoryGroup | null },
  { locale, memoryNotes }: MemoryContext,
): Operation[] {
  const note =
    group === 'person' || isPersonUpdate(text)
      ? findOutdatedPersonNote(removeOpeners(sentence), memoryNotes)
      : findOutdatedRoutine(sentence, group, memoryNotes);
  if (note) {
    const mergedText = (note.group === 'person' ? mergePersonNote : mergeRoutine)(text, note);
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
  const sentence = trimPunctuation(sentenceText.normalize('NFC').replaceAll(/\s+/g, ' '));
  const statement = removeOpeners(sentence);
  const requestedFact = removeCommand(statement, 'rememberCommands');
  const forgottenSubject = removeCommand(statement, 'forgetCommands');
  if (requestedFact === null && forgottenSubject !== null && !signalsChange(forgottenSubject)) {
    return interpretForgetting(forgottenSubject, context.memoryNotes);
  }

  const clauses = splitClauses(removeTerms(requestedFact ?? statement, 'outdatedPhrases')).filter(
    ({ text }) =>
      requestedFact !== null || statesEnding({ separator: '', text }) || !isPastEvent(text),
  );
  const currentClauses = clauses.filter((clause) => !statesEnding(clause));
  const text = removeOpeners(joinClauses(currentClauses));
  if (text === '') {
    return interpretEnding(joinClauses(clauses), context.memoryNotes);
  }

  const group =
    classifyStatement(currentClauses.map((clause) => clause.text)) ??
    (requestedFact === null ? null : 'habit');
  if (group ? containsSensitiveData(sentence) : isSensitiveSelfDescription(text)) {
    return [SENSITIVE_FACT];
  }
  if (text.length > MAX_NOTE_LENGTH || (!group && !signalsChange(sentence))) {
    return [];
  }
  return saveFact({ sentence, text, group }, context);
}
