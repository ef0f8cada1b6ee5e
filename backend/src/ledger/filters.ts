import {
  and,
  arrayContains,
  between,
  eq,
  inArray,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { BUILT_IN_CATEGORIES, BUILT_IN_CATEGORY_IDS } from '../categories/built-in-categories.js';
import type { DateRange } from '../common/dates.js';
import type { ActivityKey, CategoryType, EntryKind, EntryUnit } from '../common/enums.js';
import { entries } from '../database/schema/journal.js';
import { categories, transactions } from '../database/schema/money.js';
import { matchWords } from './text-search.js';

export interface EntryFilter {
  period?: DateRange;
  kind?: EntryKind;
  unit?: EntryUnit;
  activityKey?: ActivityKey;
  /** With `activityKey`, also matches an activity that has no key and one of these in its title. */
  activityTitles?: string[];
  /** Keeps the entries with any of these keys. */
  activityKeys?: ActivityKey[];
  personId?: string;
  placeId?: string;
  /** Words that the title contains. */
  searchText?: string;
  excludesHealth?: boolean;
}

export interface TransactionFilter {
  type: CategoryType;
  period?: DateRange;
  /** Includes its built-in and custom subcategories. */
  categoryId?: string;
  /** More categories that count together with `categoryId`. */
  additionalCategoryIds?: string[];
  accountId?: string;
  /** Words that the note contains. */
  searchText?: string;
  /** Keeps the transactions whose `entryId` names a matching entry. */
  entry?: EntryFilter;
  /** Keeps rent and posted recurring payments. */
  onlyFixedCosts?: boolean;
}

const IS_FIXED_COST = or(
  eq(transactions.source, 'recurring'),
  eq(transactions.categoryId, BUILT_IN_CATEGORY_IDS.rent),
);

export function matchEntries(userId: string, filter: EntryFilter): SQL | undefined {
  const { period, kind, unit, personId, placeId, searchText } = filter;
  return and(
    eq(entries.userId, userId),
    period && between(entries.date, period.from, period.to),
    kind && eq(entries.kind, kind),
    unit && eq(entries.unit, unit),
    matchActivity(filter),
    filter.activityKeys && inArray(entries.activityKey, filter.activityKeys),
    personId ? arrayContains(entries.personIds, [personId]) : undefined,
    placeId ? eq(entries.placeId, placeId) : undefined,
    searchText ? matchWords(entries.title, [searchText]) : undefined,
    filter.excludesHealth ? ne(entries.kind, 'health') : undefined,
  );
}

function matchActivity({ activityKey, activityTitles }: EntryFilter): SQL | undefined {
  if (!activityKey) {
    return undefined;
  }
  return or(
    eq(entries.activityKey, activityKey),
    activityTitles &&
      and(
        isNull(entries.activityKey),
        eq(entries.kind, 'activity'),
        matchWords(entries.title, activityTitles),
      ),
  );
}

export function matchTransactions(userId: string, filter: TransactionFilter): SQL | undefined {
  const { period, categoryId, additionalCategoryIds = [], accountId, searchText, entry } = filter;
  return and(
    eq(transactions.userId, userId),
    eq(transactions.type, filter.type),
    period && between(transactions.date, period.from, period.to),
    categoryId
      ? or(...[categoryId, ...additionalCategoryIds].map((id) => matchCategoryTree(userId, id)))
      : undefined,
    filter.onlyFixedCosts ? IS_FIXED_COST : undefined,
    accountId ? eq(transactions.accountId, accountId) : undefined,
    searchText ? matchWords(transactions.note, [searchText]) : undefined,
    entry &&
      sql`${transactions.entryId} in (select ${entries.id} from ${entries} where ${matchEntries(userId, entry)})`,
  );
}

function matchCategoryTree(userId: string, categoryId: string): SQL | undefined {
  const builtInChildren = BUILT_IN_CATEGORIES.filter(({ parentId }) => parentId === categoryId);
  const isCustomChild = and(eq(categories.userId, userId), eq(categories.parentId, categoryId));
  return or(
    inArray(transactions.categoryId, [categoryId, ...builtInChildren.map(({ id }) => id)]),
    sql`${transactions.categoryId} in (select ${categories.id} from ${categories} where ${isCustomChild})`,
  );
}
