import { normalizeText } from '../common/text.js';
import { MASK_CHARACTER, maskSecrets } from './mask-secrets.js';
import { buildTermPattern } from '../common/term-pattern.js';
import { ENGLISH_SENSITIVE_TERMS } from './vocabulary/sensitive-terms.en.js';
import { FRENCH_SENSITIVE_TERMS } from './vocabulary/sensitive-terms.fr.js';
import { TURKISH_SENSITIVE_TERMS } from './vocabulary/sensitive-terms.tr.js';

// People mix languages, so every text is checked against all three vocabularies.
const VOCABULARIES = [ENGLISH_SENSITIVE_TERMS, FRENCH_SENSITIVE_TERMS, TURKISH_SENSITIVE_TERMS];

const HARMLESS_PHRASES = new RegExp(
  buildTermPattern(...VOCABULARIES.map(({ harmlessPhrases }) => harmlessPhrases)),
  'gu',
);

const SENSITIVE_PATTERNS = VOCABULARIES.flatMap(({ harmlessPhrases: _, ...termsByTopic }) =>
  Object.values(termsByTopic).map((terms) => new RegExp(buildTermPattern(terms), 'u')),
);

/**
 * True when `text` mentions health, medication, pregnancy, disability, addiction, an identifier, a
 * password, religion, sexuality or gender identity, about anyone. It errs toward true.
 */
export function containsSensitiveData(text: string): boolean {
  const visibleText = text.replaceAll(/\p{Cf}/gu, '');
  if (maskSecrets(visibleText).includes(MASK_CHARACTER.repeat(3))) {
    return true;
  }
  const searchText = normalizeText(visibleText).replaceAll(HARMLESS_PHRASES, '|');
  return SENSITIVE_PATTERNS.some((pattern) => pattern.test(searchText));
}
