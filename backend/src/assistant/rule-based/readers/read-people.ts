import type { Locale } from '../../../common/enums.js';
import { isFirstName } from '../lexicon/names.js';
import { listStems, type StemCandidate } from '../lexicon/stems.js';
import { hasMarker, isCapitalized, joinText } from '../lexicon/term.js';
import { isListSeparator, markCompanions, NAME_CASES } from './mark-companions.js';
import type { UserLabels } from './read-user-labels.js';
import { isPerson, type Span } from './span.js';

const MAX_NAME_LENGTH = 40;

/** Marks people's names, and which people and relatives were with the user. */
export function readPeople(spans: readonly Span[], labels: UserLabels, language: Locale): Span[] {
  const named: Span[] = [];
  for (const [index, span] of spans.entries()) {
    const previous = named.at(-1);
    if (previous?.personName && continuesName(previous, span)) {
      named[named.length - 1] = extendName(previous, span, labels);
    } else {
      named.push(readName(spans, index, named, labels, language) ?? span);
    }
  }
  return markCompanions(named);
}

function readName(
  spans: readonly Span[],
  index: number,
  named: readonly Span[],
  labels: UserLabels,
  language: Locale,
): Span | null {
  const span = spans[index];
  if (
    span?.kind !== 'word' ||
    span.text.length > MAX_NAME_LENGTH ||
    span.accountId ||
    hasMarker(span, 'relative')
  ) {
    return null;
  }
  const forms = listNameForms(span, language);
  const listedForm = forms.find(({ stem }) => labels.personNames.has(stem) || isFirstName(stem));
  const form = listedForm ??
    forms.find(({ markers }) => markers.includes('comitative')) ?? { stem: span.stem, markers: [] };
  const hasCue =
    followsCue(named) || precedesCue(spans, index) || form.markers.includes('comitative');
  const isName = listedForm
    ? isListedName(span, listedForm, hasCue, index)
    : (!span.isKnown || isCapitalizedNoun(span, index)) &&
      hasCue &&
      isUnlistedName(spans, index, form);
  return isName ? createNameSpan(span, form, labels, language) : null;
}

function listNameForms({ normalized, stem }: Span, language: Locale): StemCandidate[] {
  const hasApostrophe = normalized.includes("'");
  const turkishForms = listStems(normalized, 'tr').filter(
    (form) =>
      (hasApostrophe || form.stem.length > 2) &&
      (hasApostrophe || language === 'tr' || form.markers.includes('comitative')) &&
      (hasApostrophe || form.markers.some((marker) => NAME_CASES.includes(marker))),
  );
  const possessiveForms = normalized.endsWith("'s")
    ? [{ stem, markers: ['possessor' as const] }]
    : [];
  return [{ stem: normalized, markers: [] }, ...possessiveForms, ...turkishForms];
}

/** A name that is also a word ("Will", "Jean", "Can") needs a cue, and a capital if it is a thing. */
function isListedName(span: Span, form: StemCandidate, hasCue: boolean, index: number): boolean {
  if (!span.isKnown) {
    return form.stem === span.stem || hasCue || isCapitalized(span) || form.stem.length > 3;
  }
  if (hasMarker(span, 'merchant', 'past')) {
    return hasCue && isCapitalized(span) && !hasMarker(span, 'merchant');
  }
  if (isCapitalized(span)) {
    return hasCue || (index > 0 && span.month === undefined);
  }
  return hasCue && span.category === undefined;
}

/** Inside a sentence, "with Ginger" names a person and "with ginger" a spice. */
function isCapitalizedNoun(span: Span, index: number): boolean {
  const isOtherProperNoun =
    hasMarker(span, 'function_word', 'merchant', 'venue', 'generic', 'comitative') ||
    (span.accountKind ?? span.weekday ?? span.month ?? span.activityKey) !== undefined;
  return (
    index > 0 &&
    isCapitalized(span) &&
    !isOtherProperNoun &&
    (span.category === undefined || hasMarker(span, 'food')) &&
    span.language === 'en'
  );
}

function isUnlistedName(spans: readonly Span[], index: number, form: StemCandidate): boolean {
  const span = spans[index];
  if (span === undefined || span.placeLabel || span.userCategory || span.normalized.length < 2) {
    return false;
  }
  if (isCapitalized(span)) {
    const isSentenceStart = index === 0 && !span.normalized.includes("'");
    return (
      !isSentenceStart ||
      form.markers.length === 0 ||
      spans.some((other) => hasMarker(other, 'meet'))
    );
  }
  // In lower case, only an occasion tells "lunch with zubin" from "toast with marmite".
  const occasion = hasMarker(spans[index - 1], 'with') ? spans[index - 2] : undefined;
  const isOccasion =
    hasMarker(occasion, 'meal', 'meet', 'encounter', 'venue') || occasion?.category === 'bar';
  return isOccasion && !span.normalized.endsWith('s');
}

/** "With", "met", or a conjunction after another person. */
function followsCue(named: readonly Span[]): boolean {
  const [beforePrevious, previous] = [named.at(-2), named.at(-1)];
  if (previous?.language !== 'tr' && hasMarker(previous, 'with', 'encounter', 'meet', 'escort')) {
    return true;
  }
  if (hasMarker(previous, 'relative')) {
    return !hasMarker(previous, ...NAME_CASES);
  }
  const isListEnd = hasMarker(previous, 'and') && previous?.language !== 'tr';
  return isPerson(beforePrevious) && isListEnd;
}

/** "Ayşe ile", or a name that opens a list: "Zeynep ve Burak'la", "Deniz, Ece ve". */
function precedesCue(spans: readonly Span[], index: number): boolean {
  const [next, afterNext] = [spans[index + 1], spans[index + 2]];
  if (next?.language === 'tr' && hasMarker(next, 'with')) {
    return true;
  }
  if (index === 0 && hasMarker(next, 'meet', 'encounter') && hasMarker(next, 'past')) {
    return true;
  }
  if (afterNext === undefined || !isListSeparator(next)) {
    return false;
  }
  const isNextName =
    isFirstName(afterNext.stem) || (isCapitalized(afterNext) && !afterNext.isKnown);
  const isTurkishList = hasMarker(afterNext, 'comitative') || spans[index + 3]?.language === 'tr';
  return (
    isNextName &&
    (isTurkishList ||
      (isFirstName(afterNext.stem) && hasMarker(next, 'and')) ||
      hasMarker(spans[index - 1], 'with') ||
      isPerson(spans[index - 2]))
  );
}

function createNameSpan(
  span: Span,
  form: StemCandidate,
  labels: UserLabels,
  language: Locale,
): Span {
  const spelling = span.text.normalize('NFC').slice(0, form.stem.length);
  const initial =
    language === 'tr'
      ? spelling.charAt(0).toLocaleUpperCase('tr')
      : spelling.charAt(0).toUpperCase();
  const { kind, text, normalized, start, end, gap } = span;
  return {
    kind,
    text,
    normalized,
    start,
    end,
    gap,
    stem: form.stem,
    isKnown: true,
    markers: new Set(form.markers),
    personName: labels.personNames.get(form.stem) ?? initial + spelling.slice(1),
  };
}

/** "Jean-Baptiste", "Sam Carter". */
function continuesName(previous: Span, span: Span): boolean {
  const isSurname =
    span.gap === ' ' && isCapitalized(previous) && isCapitalized(span) && !span.isKnown;
  return (
    span.kind === 'word' &&
    previous.markers.size === 0 &&
    previous.text.length + span.text.length < MAX_NAME_LENGTH &&
    (span.gap === '-' ||
      (isSurname && !isFirstName(span.stem) && !hasMarker(span, 'locative', 'dative', 'ablative')))
  );
}

function extendName(previous: Span, span: Span, labels: UserLabels): Span {
  const stem = previous.stem + span.gap + span.stem;
  const part = span.text.slice(0, span.stem.length);
  const spelling = `${previous.personName}${span.gap}${part.charAt(0).toUpperCase()}${part.slice(1)}`;
  return {
    ...previous,
    text: joinText([previous, span]),
    end: span.end,
    stem,
    markers: span.isKnown ? new Set() : span.markers,
    personName: labels.personNames.get(stem) ?? spelling,
  };
}
