import type { MemoryGroup } from '../../../common/enums.js';
import { describesPerson, findRole, getAttributes } from './read-person.js';
import { findTerms, hasTerm } from './terms.js';

/** True for something that happened once: "ran 5 km", but not "started running". */
export function isPastEvent(clause: string): boolean {
  // Turkish nouns such as "niyetim" and "kedim" end like a past tense.
  const exemptions = (['lastingChanges', 'goalStatements', 'roles'] as const).flatMap((listName) =>
    findTerms(clause, listName),
  );
  const hasPastVerb = findTerms(clause, 'pastEvents').some(
    ({ end }) => !exemptions.some((exemption) => exemption.start < end && end <= exemption.end),
  );
  return (
    hasPastVerb ||
    (hasTerm(clause, 'pastDays') &&
      !hasTerm(clause, 'lastingChanges', 'goalStatements', 'birthday'))
  );
}

/** True for a plan for the next few days. "Every Saturday" names a weekday too, but recurs. */
export function isShortTerm(clause: string): boolean {
  return hasTerm(clause, 'nearFuture') && !hasTerm(clause, 'frequencies', 'birthday');
}

const PRICE =
  /\p{Sc}|(?<!\p{L})(?:euros?|dollars?|bucks|balles|tl|lira)\b|\d[.,]\d\d|(?<!\d)(?!19|20)\d{3}/iu;

export function mentionsPrice(text: string): boolean {
  return PRICE.test(text);
}

/** "Netflix 12 every month" sets up a recurring payment and says nothing about the user. */
function isBarePayment(clause: string): boolean {
  return (
    /\d(?!x| times| fois)/.test(clause) &&
    !hasTerm(clause, 'firstPerson', 'weekdays', 'timesOfDay', 'lightVerbs')
  );
}

function classifyClause(clause: string, sentence: string): MemoryGroup | null {
  const isFirstPerson = hasTerm(clause, 'firstPerson');
  const isRoleSubject = findRole(clause)?.start === 0 && !isFirstPerson;
  if (hasTerm(clause, 'goalStatements') && !isRoleSubject) {
    return 'goal';
  }
  if (isShortTerm(clause)) {
    return null;
  }
  if (hasTerm(clause, 'intentions') && !isRoleSubject) {
    return 'goal';
  }
  const isSentenceFirstPerson = hasTerm(sentence, 'firstPerson');
  const isRecurring =
    hasTerm(clause, 'frequencies') || (isFirstPerson && hasTerm(clause, 'weakFrequencies'));
  const isOwnRoutine =
    isRecurring && (!findRole(clause) || (isFirstPerson && getAttributes(clause).length === 0));
  if (!isOwnRoutine && describesPerson(clause) && (isRecurring || !mentionsPrice(sentence))) {
    return 'person';
  }
  const isHabit = isRecurring && (isSentenceFirstPerson || !isBarePayment(clause));
  return isHabit || hasTerm(clause, 'preferences') ? 'habit' : null;
}

/** Returns the group of the first of `clauses` that states a lasting fact. They are part of `sentence`. */
export function classifyStatement(clauses: string[], sentence: string): MemoryGroup | null {
  if (hasTerm(sentence, 'relations') && !mentionsPrice(sentence)) {
    return 'person';
  }
  const texts = clauses.length > 1 ? [clauses.join(', '), ...clauses] : clauses;
  const groups = texts.map((clause) => classifyClause(clause, sentence));
  return groups.find((group) => group !== null) ?? null;
}
