import { type Token, tokenize } from '../lexicon/tokenize.js';
import { ABBREVIATIONS } from '../vocabulary/shared/abbreviations.js';

const TERMINATORS = new Set(['.', '!', '?', '…', '\n']);
const ABBREVIATION_SET = new Set(ABBREVIATIONS.trim().split(/\s+/));

/** Splits at line breaks and final punctuation, which stays with its sentence. */
export function splitSentences(text: string): string[] {
  const tokens = tokenize(text);
  const sentences: string[] = [];
  let start = 0;
  for (const [index, token] of tokens.entries()) {
    if (isSentenceEnd(tokens, index)) {
      sentences.push(text.slice(start, token.end));
      start = token.end;
    }
  }
  return [...sentences, text.slice(start)].map((sentence) => sentence.trim()).filter(Boolean);
}

function isSentenceEnd(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token === undefined || !TERMINATORS.has(token.text) || TERMINATORS.has(next?.text ?? '')) {
    return false;
  }
  if (token.text !== '.' || next === undefined) {
    return true;
  }
  // Turkish writes ordinals with a full stop: "2. kat".
  const isOrdinal =
    /^[0-9]$/.test(previous?.text ?? '') &&
    /^\p{Ll}/u.test(next.text) &&
    tokens[index + 2]?.kind !== 'number';
  const isInsideWord = next.gap === '' && !/^\p{Lu}\p{Ll}/u.test(next.text);
  return !isOrdinal && !isInsideWord && !ABBREVIATION_SET.has(previous?.normalized ?? '');
}
