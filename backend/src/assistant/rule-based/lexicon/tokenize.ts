import { normalizeText } from '../../../common/text.js';

export type TokenKind = 'word' | 'number' | 'symbol';

export interface Token {
  kind: TokenKind;
  text: string;
  normalized: string;
  start: number;
  end: number;
  /** The text between the previous token and this one: empty, spaces or a hyphen. */
  gap: string;
}

const FRENCH_ELISION = String.raw`(?:jusqu|lorsqu|puisqu|qu|[cdjlmnst])['’](?=[aeiouyhàâéèêîôûœ]|$)`;
// Letters and digits form one word only in short codes (A101, PS5), so that "1h30" and "x2" split.
const CODE = String.raw`(?<![0-9])[a-wyz][a-z]?[0-9]{1,3}(?![.,]?[0-9])`;
const LETTERS = String.raw`\p{L}[\p{L}\p{M}]*`;
const APOSTROPHE_SUFFIX = String.raw`(?:['’]${LETTERS})?`;
const WORD = `${FRENCH_ELISION}|${CODE}\\p{L}*${APOSTROPHE_SUFFIX}|${LETTERS}${APOSTROPHE_SUFFIX}`;
const ISO_DATE = '[0-9]{4}-[0-9]{2}-[0-9]{2}';
const DIGITS = String.raw`[0-9]+(?:[.,:/][0-9]+|['’\u00a0\u202f\u2009][0-9]{3}(?![0-9]))*`;
const NUMBER = `${ISO_DATE}|${DIGITS}${APOSTROPHE_SUFFIX}`;
const SYMBOL = String.raw`•+|\n|(?!(?<=\p{L})-\p{L})[^\s\p{M}\p{Cf}]`;
const ASCII = /^[!-_a-~]+$/;
const TOKEN_PATTERN = new RegExp(`(?<word>${WORD})|(?<number>${NUMBER})|${SYMBOL}`, 'giu');

/** Splits `text` into words, numbers and symbols. A hyphen between letters only separates words. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const end = match.index + match[0].length;
    tokens.push({
      kind: getTokenKind(match),
      text: match[0],
      normalized: ASCII.test(match[0])
        ? match[0].toLowerCase()
        : normalizeText(match[0]) || match[0],
      start: match.index,
      end,
      gap: text.slice(previousEnd, match.index),
    });
    previousEnd = end;
  }
  return tokens;
}

function getTokenKind(match: RegExpExecArray): TokenKind {
  if (match.groups?.word !== undefined) {
    return 'word';
  }
  return match.groups?.number === undefined ? 'symbol' : 'number';
}
