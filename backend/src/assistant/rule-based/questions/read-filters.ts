import { ACCOUNT_KINDS } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import { readSubject } from './read-subject.js';
import { readEntryFilters, readMoneyFilters, type Filters } from './read-topic.js';
import { containsType, filterByType, listReferences, type Word } from './word.js';

/** Returns null when `words` name more than one query can filter by. */
export function readFilters(words: Word[], context: InterpreterContext): Filters | null {
  const [person, place, goalId] = (['person', 'place', 'goal_title'] as const).map((type) =>
    listReferences(words, type),
  );
  const accountIds = listAccountIds(words, context);
  const topics = filterByType(words, 'item', 'symptom', 'mood_name');
  const activityKeys = new Set(
    filterByType(words, 'activity').map(({ activityKey }) => activityKey),
  );
  if (
    !accountIds ||
    [person, place, accountIds, topics, [...activityKeys]].some((list) => list && list.length > 1)
  ) {
    return null;
  }
  const subject = readSubject(words, context);
  const filters =
    subject === 'entry' ? readEntryFilters(words) : readMoneyFilters(words, subject, context);
  if (!filters || (subject === 'entry' && accountIds.length > 0)) {
    return null;
  }
  return {
    ...filters,
    subject,
    person: person?.[0],
    place: place?.[0],
    accountId: accountIds[0],
    goalId: goalId?.[0],
  };
}

/** Returns null when the user has no account of a kind that `words` name. */
function listAccountIds(words: Word[], { accounts }: InterpreterContext): string[] | null {
  const namedIds = listReferences(words, 'account');
  const kinds = ACCOUNT_KINDS.filter((kind) => containsType(words, kind));
  // Naming every account selects none in particular.
  if (namedIds.length > 1 && namedIds.length === accounts.length) {
    return [];
  }
  if (namedIds.length > 0 && !containsType(words, 'and')) {
    return namedIds;
  }
  const kindIds = accounts.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => id);
  return kinds.length > 0 && kindIds.length === 0 ? null : [...new Set([...namedIds, ...kindIds])];
}
