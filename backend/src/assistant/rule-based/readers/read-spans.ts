import type { InterpreterContext } from '../../interpreter.js';
import { lookUpCachedTerms } from '../lexicon/look-up-cached-terms.js';
import { containsMarker, joinText } from '../lexicon/term.js';
import { readBareNumber } from './read-bare-number.js';
import { readCalendarDate } from './read-calendar-date.js';
import { readMisspellings } from './read-misspellings.js';
import { readMoney } from './read-money.js';
import { readNumbers } from './read-numbers.js';
import { readPeople } from './read-people.js';
import { readPercentage, readQuantity } from './read-quantity.js';
import { readPeriod, readRelativeDate } from './read-relative-date.js';
import { readTime } from './read-time.js';
import { readUserLabels, type UserLabels } from './read-user-labels.js';
import { containsReading, type Reader, type ReaderContext, type Span } from './span.js';

export interface Sentence {
  text: string;
  language: ReaderContext['language'];
  spans: Span[];
  hasAmount: boolean;
  isReminiscence: boolean;
}

/** Each pass sees the readings of the earlier ones. Within a pass, the first reader to match wins. */
const READER_PASSES: Reader[][] = [
  [readMoney],
  [readCalendarDate, readPeriod, readRelativeDate, readPercentage, readTime, readQuantity],
  [readBareNumber],
];

/** Finds the values and the names in one sentence. */
export function readSentence(
  text: string,
  context: InterpreterContext,
  labels: UserLabels,
): Sentence {
  const { language, terms } = lookUpCachedTerms(text, context.locale, context);
  const namedSpans = readPeople(
    readUserLabels(readNumbers(terms, language), labels),
    labels,
    language,
  );
  const readerContext = { ...context, language };
  const spans = READER_PASSES.reduce(
    (current, readers) => applyReaders(current, readers, readerContext),
    namedSpans,
  );
  return {
    text,
    language,
    spans: readMisspellings(spans, language),
    isReminiscence: containsMarker(spans, 'reminiscence'),
    hasAmount: containsReading(spans, 'amount'),
  };
}

function applyReaders(spans: Span[], readers: Reader[], context: ReaderContext): Span[] {
  const result: Span[] = [];
  let nextIndex = 0;
  for (const [index, span] of spans.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const match =
      span.reading || span.personName ? null : findMatch(readers, spans, index, context);
    nextIndex = index + (match?.spanCount ?? 1);
    result.push(
      match ? { ...mergeSpans(span, spans.slice(index, nextIndex)), reading: match.reading } : span,
    );
  }
  return result;
}

function findMatch(readers: Reader[], ...input: Parameters<Reader>): ReturnType<Reader> {
  return readers.reduce<ReturnType<Reader>>((match, reader) => match ?? reader(...input), null);
}

/** A value keeps the case suffix of its last word, and no other meaning of its words. */
function mergeSpans(first: Span, spans: Span[]): Span {
  const last = spans.at(-1) ?? first;
  const keptMarkers = (['dative', 'ablative', 'night'] as const).filter((marker) =>
    last.markers.has(marker),
  );
  return {
    kind: first.kind,
    text: joinText(spans),
    normalized: first.normalized,
    stem: first.stem,
    start: first.start,
    end: last.end,
    gap: first.gap,
    isKnown: true,
    markers: new Set(keptMarkers),
    time: last.time,
    activityKey: spans.length === 1 ? first.activityKey : undefined,
  };
}
