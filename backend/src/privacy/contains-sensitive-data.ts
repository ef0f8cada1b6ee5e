import { normalizeText } from '../common/text.js';
import { MASK_CHARACTER, maskSecrets } from './mask-secrets.js';
import { buildTermPattern } from '../common/term-pattern.js';
import { ENGLISH_SENSITIVE_TERMS } from './vocabulary/sensitive-terms.en.js';
import { FRENCH_SENSITIVE_TERMS } from './vocabulary/sensitive-terms.fr.js';
import { SENSITIVE_TOPICS } from './vocabulary/sensitive-terms.js';
import { TURKISH_SENSITIVE_TERMS } from './vocabulary/sensitive-terms.tr.js';

// People mix languages, so every text is checked against all three vocabularies.
const VOCABULARIES = [ENGLISH_SENSITIVE_TERMS, FRENCH_SENSITIVE_TERMS, TURKISH_SENSITIVE_TERMS];

const HARMLESS_PHRASES = new RegExp(
  buildTermPattern(...VOCABULARIES.map(({ harmlessPhrases }) => harmlessPhrases)),
  'gu',
);

const SENSITIVE_PATTERNS = SENSITIVE_TOPICS.map(
  (topic) => new RegExp(buildTermPattern(...VOCABULARIES.map((terms) => terms[topic])), 'u'),
);

const MIN_PASSWORD_LENGTH = 8;

/** A password needs no label to be one. Few other words mix both letter cases with a digit. */
function resemblesPassword(word: string): boolean {
  return (
    word.length >= MIN_PASSWORD_LENGTH &&
    [/\p{Lu}/u, /\p{Ll}/u, /\d/].every((pattern) => pattern.test(word))
  );
}

/**
 * True when `text` mentions health, medication, pregnancy, disability, addiction, an identifier, a
 * password, religion, sexuality or gender identity, about anyone. It errs toward true.
 */
export function containsSensitiveData(text: string): boolean {
  const visibleText = text.replaceAll(/\p{Cf}/gu, '');
  if (
    maskSecrets(visibleText).includes(MASK_CHARACTER.repeat(3)) ||
    visibleText.split(/[\s'’]/).some(resemblesPassword)
  ) {
    return true;
  }
  const searchText = normalizeText(visibleText).replaceAll(HARMLESS_PHRASES, '|');
  return SENSITIVE_PATTERNS.some((pattern) => pattern.test(searchText));
}
