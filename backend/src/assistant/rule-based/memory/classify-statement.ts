import type { MemoryGroup } from '../../../common/enums.js';
import { describesPerson, findRole, getAttributes } from './read-person.js';
import { hasTerm, removeTerms } from './terms.js';

/** True for something that happened once: "ran 5 km", but not "started running". */
export function isPastEvent(clause: string): boolean {
  if (hasTerm(clause, 'lastingChanges')) {
    return hasTerm(removeTerms(clause, 'lastingChanges'), 'pastEvents');
  }
  return (
    hasTerm(clause, 'pastEvents') ||
    (hasTerm(clause, 'pastDays') && !hasTerm(clause, 'goalStatements', 'birthday'))
  );
}

/** True for a plan for the next few days. "Every Saturday" names a weekday too, but recurs. */
export function isShortTerm(clause: string): boolean {
  return hasTerm(clause, 'nearFuture') && !hasTerm(clause, 'frequencies', 'birthday');
}

/** "Netflix 12 every month" sets up a recurring payment and says nothing about the user. */
function isBarePayment(clause: string): boolean {
  return (
    /\d/.test(clause) && !hasTerm(clause, 'firstPerson', 'weekdays', 'timesOfDay', 'lightVerbs')
  );
}

function classifyClause(clause: string, isSentenceFirstPerson: boolean): MemoryGroup | null {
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
  const isRecurring = hasTerm(clause, 'frequencies');
  const isOwnRoutine = isRecurring && isFirstPerson && getAttributes(clause).length === 0;
  if (!isOwnRoutine && describesPerson(clause)) {
    return 'person';
  }
  const isHabit = isRecurring && (isSentenceFirstPerson || !isBarePayment(clause));
  return isHabit || hasTerm(clause, 'preferences') ? 'habit' : null;
}

/** Returns the group of the first clause that states a lasting fact. */
export function classifyStatement(clauses: string[]): MemoryGroup | null {
  const sentence = clauses.join(' ');
  const isFirstPerson = hasTerm(sentence, 'firstPerson');
  const groups = [sentence, ...clauses].map((clause) => classifyClause(clause, isFirstPerson));
  return groups.find((group) => group !== null) ?? null;
}
