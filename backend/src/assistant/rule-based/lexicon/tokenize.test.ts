import { describe, expect, it } from 'vitest';
import { tokenize } from './tokenize.js';

describe('tokenize', () => {
  it.each([
    ['keeps the separators of a number', '1,250.40 at 9:30', ['1,250.40', 'at', '9:30']],
    ['splits a unit from its number', '5km 1h30', ['5', 'km', '1', 'h', '30']],
    ['keeps a short code whole', 'A101 ps5', ['A101', 'ps5']],
    ['splits a French elision', "l'addition", ["l'", 'addition']],
    ['keeps a suffix after an apostrophe', "Ayşe'yle 7'de", ["Ayşe'yle", "7'de"]],
    ['drops a hyphen between letters', 'vingt-cinq', ['vingt', 'cinq']],
    ['reads a masked secret as one symbol', 'card ••••••', ['card', '••••••']],
  ])('%s', (_, text, expected) => {
    expect(tokenize(text).map((token) => token.text)).toEqual(expected);
  });
});
