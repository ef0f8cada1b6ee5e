import type { Query } from '../assistant/query.js';
import { normalizeText } from '../common/text.js';
import { loadCategories, type Category } from '../ledger/category-tree.js';
import type { AnswerContext } from './answer.js';
import { listNamedRows } from './answers.repository.js';
import { createSource } from './sources/create-source.js';
import type { NamedRow, Subject } from './subject.js';

/** Returns the subject, or the reply that explains why `query` has none. */
export async function resolveSubject(
  context: AnswerContext,
  query: Query,
): Promise<{ subject: Subject } | { refusal: string }> {
  const { t } = context;
  const refusal = findShareRefusal(context, query);
  if (refusal) {
    return { refusal };
  }
  const { measure, activityKey, entryKind, searchText } = query;
  const subject: Subject = { type: query.subject, measure, activityKey, entryKind, searchText };

  if (query.category) {
    const references = [query.category, ...(query.additionalCategories ?? [])];
    const [category, ...additionalCategories] = await findCategories(context, references);
    if (!category || additionalCategories.length < references.length - 1) {
      return { refusal: t('refusals.unknownCategory') };
    }
    subject.type = category.type;
    subject.category = category;
    subject.additionalCategories =
      additionalCategories.length > 0 ? additionalCategories : undefined;
  }
  if (query.accountId) {
    subject.account = (await listNamedRows(context, 'account')).find(
      ({ id }) => id === query.accountId,
    );
    if (!subject.account) {
      return { refusal: t('refusals.unknownAccount') };
    }
  }
  for (const rowType of ['person', 'place'] as const) {
    const name = query[rowType];
    if (name) {
      subject[rowType] = findRowByName(await listNamedRows(context, rowType), name);
      if (!subject[rowType]) {
        return { refusal: t('refusals.unknownName', { name }) };
      }
    }
  }
  return { subject };
}

/** Keeps the search text when some record holds it, and otherwise the category that it belongs to. */
export async function applySearchFallback(
  context: AnswerContext,
  query: Query,
  subject: Subject,
): Promise<Subject> {
  const searchSubject = { ...subject, category: undefined };
  const source = await createSource(context, searchSubject, query);
  const records = await source.listRecords(undefined, { limit: 1 });
  return records.length > 0 ? searchSubject : { ...subject, searchText: undefined };
}

function findShareRefusal(context: AnswerContext, query: Query): string | null {
  const readsHealth =
    query.entryKind === 'health' || query.measure === 'steps' || query.measure === 'sleep';
  if (readsHealth && !context.shareHealthWithAI) {
    return context.t('refusals.health');
  }
  const readsPlaces = query.place !== undefined || query.groupBy === 'place';
  return readsPlaces && !context.shareLocationWithAI ? context.t('refusals.location') : null;
}

async function findCategories(context: AnswerContext, references: string[]): Promise<Category[]> {
  const categories = [...(await loadCategories(context.database, context.userId)).values()];
  return references.flatMap(
    (reference) =>
      categories.find(
        (category) =>
          category.id === reference || ('key' in category && category.key === reference),
      ) ?? [],
  );
}

/** Accepts part of a name, such as a first name, when only one row has it. */
function findRowByName(rows: NamedRow[], name: string): NamedRow | undefined {
  const searchName = normalizeText(name);
  const partialMatches = rows.filter((row) =>
    ` ${normalizeText(row.name)} `.includes(` ${searchName} `),
  );
  return partialMatches.length === 1
    ? partialMatches[0]
    : partialMatches.find((row) => normalizeText(row.name) === searchName);
}
