import { buildTermPattern } from '../../../common/term-pattern.js';
import { normalizeText } from '../../../common/text.js';
import {
  findTerms,
  getTermLists,
  hasTerm,
  removeTerms,
  startsWithTerm,
  type TermMatch,
} from './terms.js';
import { PERSON_ATTRIBUTES, type PersonAttribute } from './vocabulary/memory-vocabulary.js';

/** Whom a sentence is about. */
export interface PersonReference {
  /** Normalised. */
  name: string | null;
  /** Equal for the synonyms of an exclusive role, such as "boss" and "manager". */
  roleKey: string | null;
  hasExclusiveRole: boolean;
  /** The leading words that identify the person, as typed: "My friend Olivia". */
  subject: string;
}

const EXCLUSIVE_ROLE_PATTERNS = getTermLists('exclusiveRoles')
  .flatMap((termList) => termList.split(','))
  .map((term) => new RegExp(`^${buildTermPattern(term)}$`, 'u'));

const MAX_WORDS_BEFORE_ROLE = 3;
const TURKISH_POSSESSED_ROLE = /.{2}[aeiu]m(?:iz|uz|ler)?(?:in|un|dir|dur)?$/;

function countWords(text: string): number {
  return text.split(' ').filter((word) => word !== '').length;
}

/** Finds a role with its possessive: "my little sister", "ma sœur", "kız kardeşim". */
export function findRole(text: string): (TermMatch & { role: string }) | null {
  const roles = [...findTerms(text, 'roles'), ...findTerms(text, 'exclusiveRoles')].toSorted(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  for (const { start, end } of roles) {
    const role = normalizeText(text.slice(start, end));
    const possessive = findTerms(text.slice(0, start), 'possessives').at(-1);
    if (possessive && countWords(text.slice(possessive.end, start)) < MAX_WORDS_BEFORE_ROLE) {
      return { start: possessive.start, end, role };
    }
    if (start === 0 || TURKISH_POSSESSED_ROLE.test(role)) {
      return { start, end, role };
    }
  }
  return null;
}

export function getAttributes(text: string): PersonAttribute[] {
  // In "my teacher lives in Lyon" the profession identifies the person and is not the fact.
  const role = findRole(text);
  const predicate = role ? text.slice(0, role.start) + text.slice(role.end) : text;
  return PERSON_ATTRIBUTES.filter(
    (attribute) =>
      hasTerm(text, attribute) ||
      (attribute === 'job' && hasTerm(predicate, 'professions', 'likelyProfessions')),
  );
}

function isVocabularyWord(text: string): boolean {
  return startsWithTerm(
    text,
    'stopWords',
    'firstPerson',
    'thirdPerson',
    'changeMarkers',
    'weekdays',
    'timesOfDay',
    'roles',
    'exclusiveRoles',
    'traits',
    'professions',
    ...PERSON_ATTRIBUTES,
  );
}

/** Reads the name at the start of `text`. A word with a Turkish case suffix is a place, not a subject. */
function readName(text: string, requiresCapital: boolean): string | null {
  const name = /^\p{L}[\p{L}-]+(?![\p{L}-]|['’][dty]?[ae])/u.exec(text)?.[0];
  if (!name || (requiresCapital && !/^\p{Lu}/u.test(name))) {
    return null;
  }
  // "Ben" and "Will" are also function words.
  const isCapitalisedSubject = /^\p{Lu}\p{Ll}+ (?:is|lives|works|moved|est|habite)\b/u.test(text);
  const isPronoun = /^(?:it|this|that|there|he|she|il|elle|life|everything)$/i.test(name);
  // "Got promoted" and "just retired" leave out their subject.
  const isPredicate = /^(?:got|been|was|just|finally|officially|getting|became)$/i.test(name);
  return !isPronoun && !isPredicate && (isCapitalisedSubject || !isVocabularyWord(name))
    ? name
    : null;
}

function readNameAfterRole(textAfterRole: string): string | null {
  const [link] = [
    ...findTerms(textAfterRole, 'namingVerbs'),
    ...findTerms(textAfterRole, 'copulas'),
  ];
  const adjacentName = /^,? (\p{Lu}[\p{L}-]+)(?![\p{L}-]|['’][dty]?[ae])/u.exec(textAfterRole)?.[1];
  // "Bakıcımız artık Melek" has only a change marker between the role and the name.
  const finalName = /^(\p{Lu}[\p{L}-]+)$/u.exec(removeTerms(textAfterRole, 'changeMarkers'))?.[1];
  return (
    adjacentName ?? finalName ?? (link ? readName(textAfterRole.slice(link.end + 1), true) : null)
  );
}

export function readPerson(text: string): PersonReference {
  const role = findRole(text);
  const nameAfterRole = role && readNameAfterRole(text.slice(role.end));
  const leadingName = role?.start === 0 ? null : readName(text, false);
  const name = nameAfterRole ?? leadingName;
  const exclusiveIndex = EXCLUSIVE_ROLE_PATTERNS.findIndex((pattern) =>
    pattern.test(role?.role ?? ''),
  );
  const nameEnd = name ? text.indexOf(name) + name.length : 0;
  const isNameAdjacent = role && name && nameEnd <= role.end + name.length + 2;
  return {
    name: name && normalizeText(name),
    roleKey: exclusiveIndex >= 0 ? String(exclusiveIndex) : (role?.role.slice(0, 5) ?? null),
    hasExclusiveRole: exclusiveIndex >= 0,
    subject: text.slice(0, isNameAdjacent || !role ? nameEnd : role.end),
  };
}

/** True for "Ann is my sister", which says who Ann is and nothing else. */
export function isIntroductionOnly(text: string): boolean {
  const role = findRole(text);
  const remainder = role ? `${text.slice(0, role.start)} ${text.slice(role.end)}` : text;
  return countWords(removeTerms(remainder, 'copulas', 'namingVerbs', 'stopWords')) <= 1;
}

/** Recognises a role that no list has by the name beside it: "Farah is our childminder". */
function hasNamedRole(text: string): boolean {
  const [possessive] = findTerms(text, 'possessives');
  if (!possessive) {
    const hasRoleAndName = /^\p{L}+[aeıiuü]m(?:[ıiuü]z)? \p{Lu}\p{Ll}+ (?!ile )/u.test(text);
    return hasRoleAndName && !startsWithTerm(text, 'timesOfDay');
  }
  if (possessive.start === 0) {
    return /^\p{L}+(?: [\p{Ll}-]+){1,2} \p{Lu}\p{Ll}+,? \p{Ll}/u.test(text);
  }
  const subject = removeTerms(text.slice(0, possessive.start), 'copulas');
  return (
    hasTerm(text.slice(0, possessive.end), 'copulas') &&
    countWords(subject) <= 2 &&
    readName(subject, true) !== null
  );
}

/** True for "Sam is my brother", "my boss is called Dana", "Olivia lives in Boston". */
export function describesPerson(text: string): boolean {
  const role = findRole(text);
  const hasPredicate =
    hasTerm(text, 'traits', 'namingVerbs', ...PERSON_ATTRIBUTES) ||
    (hasTerm(text, 'copulas') && hasTerm(text, 'professions'));
  if (hasTerm(text, 'introductions') && hasTerm(text, 'roles', 'exclusiveRoles')) {
    return true;
  }
  if (hasTerm(text, 'birthday')) {
    return hasTerm(text, 'months') || /\d[./-]\d/.test(text);
  }
  if (startsWithTerm(text, 'firstPerson') && role?.start !== 0) {
    return false;
  }
  if (!role) {
    const isAboutName = readName(text, false) !== null;
    return (hasNamedRole(text) || (isAboutName && hasPredicate)) && !hasTerm(text, 'firstPerson');
  }
  const textBeforeRole = text.slice(0, role.start).trim();
  const wordCountBefore = countWords(textBeforeRole);
  const followsCopula =
    findTerms(textBeforeRole, 'copulas').at(-1)?.end === textBeforeRole.length ||
    /^\p{L}+(?:['’]s|,)$/u.test(textBeforeRole);
  const isPossessed = TURKISH_POSSESSED_ROLE.test(role.role) || hasTerm(text, 'possessives');
  if (hasPredicate || followsCopula) {
    return true;
  }
  const isSubject = TURKISH_POSSESSED_ROLE.test(role.role)
    ? wordCountBefore <= MAX_WORDS_BEFORE_ROLE + 1
    : wordCountBefore === 0;
  const endsInAmount = /\d[\d.,]* ?(?:\p{Sc}|\p{L}{0,7})$/u.test(text);
  const hasMoreThanRole = role.end - role.start < text.length && !/['’]s \p{Ll}+$/u.test(text);
  return isPossessed && isSubject && hasMoreThanRole && !endsInAmount;
}
