import { normalizeText } from './text.js';

export const WORD_START = String.raw`(?<![\p{L}\p{N}])`;
export const WORD_END = String.raw`(?![\p{L}\p{N}])`;

/**
 * Compiles comma-separated term lists into the source of one regular expression for normalised
 * text. A term matches whole words. It may use `(a|b)`, `?` and `[ab]`; `*` stands for the rest of
 * a word and `_` for any one word. A space also matches a hyphen, and an apostrophe is optional.
 * Anchors and lookarounds work as usual; `[\x2c]` is a comma and `[\x27]` a required apostrophe.
 */
export function buildTermPattern(...termLists: string[]): string {
  const alternatives = termLists
    .flatMap((termList) => termList.split(','))
    .map((term) => term.trim())
    .filter((term) => term !== '')
    .map((term) =>
      term
        .replaceAll(/\((?!\?)/g, '(?:')
        .replaceAll(/\s+/g, '[ -]')
        .replaceAll("'", "[' ]?")
        .replaceAll('*', String.raw`\p{L}{0,24}`)
        .replaceAll('_', String.raw`[\p{L}\p{N}']{1,24}`),
    );
  return `${WORD_START}(?:${alternatives.join('|')})${WORD_END}`;
}

/** Normalises like `normalizeText` but keeps every offset, so a match can be cut from `text`. */
export function normalizeKeepingOffsets(text: string): string {
  return text.replaceAll(/[^\na-z0-9 ]/g, (character) => {
    const normalized = normalizeText(character);
    return normalized.length === 1 ? normalized : normalized.charAt(0) || ' ';
  });
}
