import { describe, expect, it } from 'vitest';
import { buildInterpreterContext } from '../../../../test/support/interpreter-context.js';
import type { Locale } from '../../../common/enums.js';
import { readSentence } from '../readers/read-spans.js';
import { indexUserLabels } from '../readers/read-user-labels.js';
import { getClauseText } from './clause.js';
import { splitClauses } from './split-clauses.js';
import { splitSentences } from './split-sentences.js';

describe('splitSentences', () => {
  it('splits at final punctuation and line breaks', () => {
    expect(splitSentences('Ran 5 km! Tired.\ncoffee 4')).toEqual([
      'Ran 5 km!',
      'Tired.',
      'coffee 4',
    ]);
  });

  it('does not split a decimal or an abbreviation', () => {
    expect(splitSentences('Dr. Lee 45.50 on Dec. 3')).toHaveLength(1);
  });
});

describe('splitClauses', () => {
  it.each<[string, Locale, string, string[]]>([
    ['splits at commas and conjunctions', 'en', 'ran 5k, then gas 40', ['ran 5k', 'gas 40']],
    [
      'splits a price list with no punctuation',
      'tr',
      'otopark 150 döner 220',
      ['otopark 150', 'döner 220'],
    ],
    [
      'splits a list that puts prices first',
      'en',
      '$4 coffee $12 lunch',
      ['$4 coffee', '$12 lunch'],
    ],
    ['splits after a Turkish verb', 'tr', 'spora gittim su aldım', ['spora gittim', 'su aldım']],
    ['keeps a list of people', 'en', 'met Ana, Ben and Tom', ['met Ana, Ben and Tom']],
    [
      'keeps a list of items with one price',
      'fr',
      'pain, lait et œufs 7',
      ['pain, lait et œufs 7'],
    ],
  ])('%s', (_, locale, text, expected) => {
    const context = buildInterpreterContext({ locale });

    const clauses = splitClauses(readSentence(text, context, indexUserLabels(context)));

    expect(clauses.map(getClauseText)).toEqual(expected);
  });
});
