import currencyNames from '@/lib/currencies/currency-names.generated.json';
import { normalizeText } from '@/lib/text/normalize-text';

import {
  AMBIGUOUS_NUMBER_WORDS,
  CURRENCY_STEMS,
  NON_MONEY_UNITS,
  NUMBER_SUFFIXES,
  NUMBER_WORDS,
} from './amount-words';

const CURRENCY_SYMBOL = /[\p{Sc}円元원]/u;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
/** A number, a word, or one mark other than a hyphen. */
const TOKEN = /\p{N}+(?:[.,]\p{N}+)*|\p{L}+|[^\s-]/gu;

// Turkish often joins the words of an amount, as in "beşyüzlira".
const JOINED_NUMBERS = `(?:${[...NUMBER_WORDS, 'bir', 'on'].join('|')})`;
const NUMBER = new RegExp(`^\\p{N}|^${JOINED_NUMBERS}+(?:${NUMBER_SUFFIXES.join('|')})?$`, 'u');
const MONEY_WORD = new RegExp(`^${JOINED_NUMBERS}*(?:${CURRENCY_STEMS.join('|')})`);

/** Every currency's code and the noun of its English name, such as "pln" and "zloty". */
const CURRENCY_WORDS = new Set(
  Object.entries(currencyNames.names.en).flatMap(([code, name]) => [
    code.toLowerCase(),
    ...normalizeText(name).split(' ').slice(-1),
  ]),
);

function startsAmount(token: string, nextToken: string): boolean {
  if (AMBIGUOUS_NUMBER_WORDS.includes(token)) {
    return CURRENCY_WORDS.has(nextToken);
  }
  return MONEY_WORD.test(token) || (NUMBER.test(token) && !NON_MONEY_UNITS.includes(nextToken));
}

/**
 * Whether `text` could be read as a sum of money. A number counts as one unless a known unit
 * follows it, because a false positive only costs a notice its detail.
 */
export function containsAmount(text: string): boolean {
  const tokens: string[] = normalizeText(text.replace(INVISIBLE_CHARACTERS, '')).match(TOKEN) ?? [];
  return (
    CURRENCY_SYMBOL.test(text) ||
    tokens.some((token, index) => startsAmount(token, tokens[index + 1] ?? ''))
  );
}
