import { and, eq } from 'drizzle-orm';
import type {
  InterpreterContext,
  PreviousTurn,
  RecentEntry,
  RecentTransaction,
} from '../assistant/interpreter.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { BUILT_IN_CATEGORIES_BY_ID } from '../categories/built-in-categories.js';
import { listApplicableRules } from '../categories/category-rules.js';
import { convertToMajorUnits } from '../common/money.js';
import { isAnyOf, type Database } from '../database/database.js';
import { memoryNotes } from '../database/schema/assistant.js';
import { entries, goals, people, places } from '../database/schema/journal.js';
import { accounts, categories, transactions } from '../database/schema/money.js';
import type { Row } from '../sync/sync-tables.js';
import type { IncomingMessage } from './incoming-message.js';
import type { ReplyState } from './messages.repository.js';

function getCategoryReference(categoryId: string): string {
  return BUILT_IN_CATEGORIES_BY_ID.get(categoryId)?.key ?? categoryId;
}

function describeEntry({
  id,
  kind,
  title,
  date,
  quantity,
  unit,
  activityKey,
}: Row<'entries'>): RecentEntry {
  return { recordType: 'entry', id, kind, title, date, quantity, unit, activityKey };
}

function describeTransaction(transaction: Row<'transactions'>): RecentTransaction {
  const { id, type, currency, categoryId, note, date } = transaction;
  const amount = convertToMajorUnits(transaction);
  const category = categoryId && getCategoryReference(categoryId);
  return { recordType: 'transaction', id, type, amount, currency, category, note, date };
}

async function loadPreviousTurn(
  database: Database,
  user: AuthenticatedUser,
  { contextRecordIds, query, requestedDetail }: ReplyState,
): Promise<PreviousTurn> {
  const [entryRows, transactionRows] = await Promise.all([
    database
      .select()
      .from(entries)
      .where(and(eq(entries.userId, user.id), isAnyOf(entries.id, contextRecordIds))),
    database
      .select()
      .from(transactions)
      .where(and(eq(transactions.userId, user.id), isAnyOf(transactions.id, contextRecordIds))),
  ]);
  const isHiddenHealth = (kind?: string): boolean => kind === 'health' && !user.shareHealthWithAI;
  // Titles and notes are the user's own words, so they may name the place or the symptom.
  const hidesText = entryRows.some(
    (entry) => isHiddenHealth(entry.kind) || (entry.placeId !== null && !user.shareLocationWithAI),
  );
  const records = [
    ...entryRows
      .filter((entry) => !isHiddenHealth(entry.kind))
      .map((entry) => describeEntry(hidesText ? { ...entry, title: entry.kind } : entry)),
    ...transactionRows.map((row) => describeTransaction(hidesText ? { ...row, note: null } : row)),
  ];
  const hidesQuery =
    isHiddenHealth(query?.entryKind) || (query?.place !== undefined && !user.shareLocationWithAI);
  return {
    records: records.toSorted(
      (first, second) => contextRecordIds.indexOf(first.id) - contextRecordIds.indexOf(second.id),
    ),
    query: hidesQuery ? null : query,
    requestedDetail,
  };
}

/** Everything that reaches an interpreter passes through here, where the share flags apply. */
export async function loadInterpreterContext(
  database: Database,
  user: AuthenticatedUser,
  message: IncomingMessage,
  previousState: ReplyState | undefined,
): Promise<InterpreterContext> {
  const [
    accountRows,
    customCategories,
    ruleRows,
    personRows,
    placeRows,
    goalRows,
    noteRows,
    previousTurn,
  ] = await Promise.all([
    database
      .select({
        id: accounts.id,
        name: accounts.name,
        kind: accounts.kind,
        currency: accounts.currency,
      })
      .from(accounts)
      .where(and(eq(accounts.userId, user.id), eq(accounts.archived, false)))
      .orderBy(accounts.version),
    database
      .select({ id: categories.id, name: categories.name, type: categories.type })
      .from(categories)
      .where(eq(categories.userId, user.id)),
    listApplicableRules(database, user.id),
    database.select({ name: people.name }).from(people).where(eq(people.userId, user.id)),
    user.shareLocationWithAI
      ? database.select({ label: places.label }).from(places).where(eq(places.userId, user.id))
      : [],
    database
      .select({ id: goals.id, title: goals.title })
      .from(goals)
      .where(eq(goals.userId, user.id)),
    database
      .select({ id: memoryNotes.id, group: memoryNotes.group, text: memoryNotes.text })
      .from(memoryNotes)
      .where(eq(memoryNotes.userId, user.id))
      .orderBy(memoryNotes.updatedAt, memoryNotes.version),
    previousState ? loadPreviousTurn(database, user, previousState) : null,
  ]);
  return {
    locale: user.locale,
    mainCurrency: user.mainCurrency,
    today: message.today,
    localTime: message.localTime,
    accounts: accountRows.map((account) => ({
      ...account,
      isDefault: account.id === user.defaultAccountId,
    })),
    customCategories,
    categoryRules: ruleRows.map(({ pattern, categoryId }) => ({
      pattern,
      category: getCategoryReference(categoryId),
    })),
    personNames: personRows.map((person) => person.name),
    placeLabels: placeRows.map((place) => place.label),
    goals: goalRows,
    memoryNotes: noteRows,
    previousTurn,
  };
}
