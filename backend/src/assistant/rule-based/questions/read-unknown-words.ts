import type { Locale } from '../../../common/enums.js';
import { normalizeText } from '../../../common/text.js';
import type { InterpreterContext } from '../../interpreter.js';
import { hasMarker } from '../lexicon/term.js';
import { isIgnorableWord } from './ignorable-words.js';
import { containsType, filterByType, isType, type Word } from './word.js';

const MAX_NAME_WORD_COUNT = 3;
const CAPITALIZED = /^\p{Lu}\p{Ll}/u;

/** Reads one run of unknown words as a person, a place or a merchant, where its position says so. */
export function readUnknownWords(
  words: Word[],
  language: Locale,
  context: InterpreterContext,
): Word[] {
  const [unknownWord, otherUnknownWord] = filterByType(words, 'unknown');
  if (unknownWord && !otherUnknownWord && isIgnorableWord(unknownWord, words, language)) {
    return words.filter((word) => word !== unknownWord);
  }
  const [start, end] = findProperName(words, context) ?? [
    words.findIndex(({ type }) => type === 'unknown'),
    words.findLastIndex(({ type }) => type === 'unknown') + 1,
  ];
  const run = words.slice(start, end);
  const isName = start > 0 && run.every(({ text }) => CAPITALIZED.test(text));
  if (
    start < 0 ||
    run.length > MAX_NAME_WORD_COUNT ||
    !(isName || run.every(({ type }) => type === 'unknown'))
  ) {
    return words;
  }
  const fullText = run.map((word) => word.text).join(' ');
  const text = language === 'tr' ? fullText.replace(/['’]\p{L}*$/u, '') : fullText;
  const others = words.toSpliced(start, run.length);
  const [place, otherPlace] = context.placeLabels.filter((label) =>
    ` ${normalizeText(label)} `.includes(` ${normalizeText(text)} `),
  );
  if (place && !otherPlace) {
    return others.toSpliced(start, 0, { type: 'place', text, reference: place });
  }

  const role = readRole(words, start, end, language);
  if (role === 'companion' && (isName || !containsType(others, 'who'))) {
    return others.toSpliced(start, 0, { type: 'person', text, reference: text });
  }
  if ((role !== 'object' && !isName) || containsType(others, 'category', 'item')) {
    return words;
  }
  if (
    containsType(others, 'spend', 'spending', 'earn', 'earnings', 'how_much') &&
    !containsType(others, 'times', 'activity')
  ) {
    return others.toSpliced(start, 0, { type: 'item', text });
  }
  return isName ? others.toSpliced(start, 0, { type: 'place', text, reference: text }) : words;
}

/** Finds a name such as "Café Luna", whose words would otherwise be read one by one. */
function findProperName(
  words: Word[],
  { personNames }: InterpreterContext,
): [start: number, end: number] | null {
  const isNamePart = (word: Word | undefined): boolean =>
    word !== undefined &&
    CAPITALIZED.test(word.text) &&
    isType(word, 'unknown', 'category', 'item', 'activity', 'person') &&
    !personNames.includes(word.reference ?? '');
  const start = words.findIndex(
    (word, index) =>
      index > 0 &&
      isNamePart(word) &&
      isNamePart(words[index + 1]) &&
      word.text !== words[index + 1]?.text,
  );
  return start < 0 ? null : [start, start + (isNamePart(words[start + 2]) ? 3 : 2)];
}

function readRole(
  words: Word[],
  start: number,
  end: number,
  language: Locale,
): 'companion' | 'object' | null {
  const last = words[end - 1];
  if (last?.term?.time !== undefined) {
    return null;
  }
  if (language !== 'tr') {
    const previous = words.slice(0, start).findLast((word) => !isType(word, 'filler', 'one'));
    return isType(previous, 'with', 'see')
      ? 'companion'
      : isType(previous, 'on', 'to')
        ? 'object'
        : null;
  }
  const isPlaced = hasMarker(last?.term, 'dative', 'locative', 'ablative');
  if (
    isType(words[end], 'with') ||
    hasMarker(last?.term, 'comitative') ||
    (containsType(words, 'see') && !isPlaced)
  ) {
    return 'companion';
  }
  // An unknown stem hides its suffix, but a final "a" or "e" is usually the dative.
  return isPlaced || isType(words[end], 'on') || /[ae]$/.test(last?.text ?? '') ? 'object' : null;
}
