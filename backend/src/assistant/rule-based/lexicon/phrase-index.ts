import type { Marker } from './markers.js';
import { type StemCandidate, VERB_STEM_SUFFIX } from './stems.js';
import { tokenize } from './tokenize.js';
import { type Meaning, splitPhrases, type Vocabulary, type WordGroup } from './vocabulary.js';

interface PhraseEntry {
  meaning: Meaning;
  markers: Marker[];
}

/** A trie of phrases, with one word on each edge. */
export interface PhraseIndex {
  children?: Map<string, PhraseIndex>;
  entry?: PhraseEntry;
  /** Words that differ only in their accents share a node: "facture" and "facturé". */
  entriesBySpelling?: Map<string, PhraseEntry>;
}

export interface PhraseMatch extends PhraseEntry {
  stem: string;
  tokenCount: number;
  isInflected: boolean;
  /** The word was typed with accents, and they are those of the entry. */
  isAccentMatch: boolean;
}

/** A token as written, followed by the stems that it could be an inflection of. */
export type WordForms = [exact: StemCandidate, ...inflected: StemCandidate[]];

/** `listVariants` returns other spellings of a phrase, which yield to the phrases as written. */
export function buildPhraseIndex(
  { functionWords, contentWords }: Vocabulary,
  listVariants: (phrase: string) => string[],
): PhraseIndex {
  const groups = [...functionWords.map(markAsFunctionWord), ...contentWords];
  const root: PhraseIndex = {};
  const variants: [phrase: string, source: PhraseIndex][] = [];
  for (const { phrases, markers = [], ...meaning } of groups) {
    for (const phrase of splitPhrases(phrases)) {
      const node = createPath(root, phrase);
      node.entry = mergeEntries(node.entry, { meaning, markers });
      node.entriesBySpelling ??= new Map();
      node.entriesBySpelling.set(
        phrase,
        mergeEntries(node.entriesBySpelling.get(phrase), { meaning, markers }),
      );
      listVariants(phrase).forEach((variant) => variants.push([variant, node]));
    }
  }
  for (const [phrase, source] of variants) {
    createPath(root, phrase).entry ??= source.entry;
  }
  return root;
}

/** Returns the longest phrase that starts at `words[index]`. Typed accents, and then an exact match, win a tie. */
export function matchPhrase(
  node: PhraseIndex,
  words: readonly WordForms[],
  index: number,
): PhraseMatch | null {
  let best: PhraseMatch | null = null;
  for (const [formIndex, form] of (words[index] ?? []).entries()) {
    const child = node.children?.get(form.stem);
    const match = child ? extendMatch(child, form, formIndex > 0, words, index) : null;
    if (match && rankMatch(match) > (best ? rankMatch(best) : 0)) {
      best = match;
    }
  }
  return best;
}

function rankMatch({ tokenCount, isAccentMatch }: PhraseMatch): number {
  return tokenCount + (isAccentMatch ? 0.5 : 0);
}

function extendMatch(
  node: PhraseIndex,
  form: StemCandidate,
  isInflected: boolean,
  words: readonly WordForms[],
  index: number,
): PhraseMatch | null {
  const rest = matchPhrase(node, words, index + 1);
  if (rest && !(isInflected && rest.markers.includes('function_word'))) {
    return { ...rest, stem: `${form.stem} ${rest.stem}`, tokenCount: rest.tokenCount + 1 };
  }
  const spelledEntry = node.entriesBySpelling?.get(form.spelling ?? '');
  const entry = spelledEntry ?? node.entry;
  if (!entry || (isInflected && entry.markers.includes('function_word'))) {
    return null;
  }
  const markers = [...entry.markers, ...form.markers];
  return {
    meaning: entry.meaning,
    markers,
    stem: form.stem,
    tokenCount: 1,
    isInflected,
    isAccentMatch: spelledEntry !== undefined && form.spelling !== form.stem,
  };
}

function mergeEntries(earlier: PhraseEntry | undefined, later: PhraseEntry): PhraseEntry {
  return {
    meaning: { ...later.meaning, ...earlier?.meaning },
    markers: [...(earlier?.markers ?? []), ...later.markers],
  };
}

function markAsFunctionWord(group: WordGroup): WordGroup {
  return { ...group, markers: ['function_word', ...(group.markers ?? [])] };
}

function createPath(root: PhraseIndex, phrase: string): PhraseIndex {
  const isVerbStem = phrase.length > 1 && phrase.endsWith(VERB_STEM_SUFFIX);
  const words = tokenize(isVerbStem ? phrase.slice(0, -1) : phrase).map(
    (token) => token.normalized,
  );
  let node = root;
  for (const [index, word] of words.entries()) {
    const key = isVerbStem && index === words.length - 1 ? word + VERB_STEM_SUFFIX : word;
    node.children ??= new Map();
    const child = node.children.get(key) ?? {};
    node.children.set(key, child);
    node = child;
  }
  return node;
}
