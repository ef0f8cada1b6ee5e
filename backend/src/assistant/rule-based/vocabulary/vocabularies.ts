import type { Locale } from '../../../common/enums.js';
import type { Vocabulary } from '../lexicon/vocabulary.js';
import { ENGLISH_GRAMMAR } from './en/grammar.js';
import { ENGLISH_JOURNAL } from './en/journal.js';
import { ENGLISH_MONEY } from './en/money.js';
import { ENGLISH_PURCHASES } from './en/purchases.js';
import { ENGLISH_QUANTITIES } from './en/quantities.js';
import { FRENCH_GRAMMAR } from './fr/grammar.js';
import { FRENCH_JOURNAL } from './fr/journal.js';
import { FRENCH_MONEY } from './fr/money.js';
import { FRENCH_PURCHASES } from './fr/purchases.js';
import { FRENCH_QUANTITIES } from './fr/quantities.js';
import { MERCHANTS } from './shared/merchants.js';
import { SYMBOLS_AND_UNITS } from './shared/symbols-and-units.js';
import { TURKISH_GRAMMAR } from './tr/grammar.js';
import { TURKISH_JOURNAL } from './tr/journal.js';
import { TURKISH_MONEY } from './tr/money.js';
import { TURKISH_PURCHASES } from './tr/purchases.js';
import { TURKISH_QUANTITIES } from './tr/quantities.js';

export const VOCABULARIES: Record<Locale, Vocabulary> = {
  en: {
    functionWords: ENGLISH_GRAMMAR,
    contentWords: [ENGLISH_QUANTITIES, ENGLISH_MONEY, ENGLISH_PURCHASES, ENGLISH_JOURNAL].flat(),
  },
  fr: {
    functionWords: FRENCH_GRAMMAR,
    contentWords: [FRENCH_QUANTITIES, FRENCH_MONEY, FRENCH_PURCHASES, FRENCH_JOURNAL].flat(),
  },
  tr: {
    functionWords: TURKISH_GRAMMAR,
    contentWords: [TURKISH_QUANTITIES, TURKISH_MONEY, TURKISH_PURCHASES, TURKISH_JOURNAL].flat(),
  },
};

/** Words that every language spells the same way. */
export const SHARED_VOCABULARY: Vocabulary = {
  functionWords: [],
  contentWords: [...SYMBOLS_AND_UNITS, ...MERCHANTS],
};
