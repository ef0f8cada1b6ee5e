import { and, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { Category } from '@/lib/categories/category-catalog';
import { entries, transactions, type Person, type Place } from '@/lib/database/schema';
import { includesPerson } from '@/lib/people/people-queries';
import { normalizeText } from '@/lib/text/normalize-text';

// A record matches when each word of the search is in its text or in a name that it refers to.

const MAX_WORD_COUNT = 10;
/** Keeps a one-letter search within SQLite's limit on the depth of an expression. */
const MAX_PERSON_COUNT = 50;

export function splitSearchWords(search: string): string[] {
  return normalizeText(search).split(' ').filter(Boolean).slice(0, MAX_WORD_COUNT);
}

function findMatchingIds<Row extends { id: string }>(
  rows: readonly Row[],
  getName: (row: Row) => string,
  word: string,
): string[] {
  return rows.filter((row) => normalizeText(getName(row)).includes(word)).map(({ id }) => id);
}

export function buildEntrySearch(
  words: readonly string[],
  people: readonly Person[],
  places: readonly Place[],
): SQL | undefined {
  return and(
    ...words.map((word) =>
      or(
        sql`instr(${entries.searchText}, ${word}) > 0`,
        inArray(
          entries.placeId,
          findMatchingIds(places, ({ label }) => label, word),
        ),
        ...findMatchingIds(people, ({ name }) => name, word)
          .slice(0, MAX_PERSON_COUNT)
          .map(includesPerson),
      ),
    ),
  );
}

export function buildTransactionSearch(
  words: readonly string[],
  categories: readonly Category[],
): SQL | undefined {
  const getFullName = ({ name, parentId }: Category): string =>
    `${name} ${categories.find(({ id }) => id === parentId)?.name ?? ''}`;
  return and(
    ...words.map((word) =>
      or(
        sql`instr(${transactions.searchText}, ${word}) > 0`,
        inArray(transactions.categoryId, findMatchingIds(categories, getFullName, word)),
      ),
    ),
  );
}
