import type { Query } from '../assistant/query.js';
import { normalizeText } from '../common/text.js';
import { loadCategories, type Category } from '../ledger/category-tree.js';
import type { AnswerContext } from './answer.js';
import { listNamedRows } from './answers.repository.js';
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
    subject.category = await findCategory(context, query.category);
    if (!subject.category) {
      return { refusal: t('refusals.unknownCategory') };
    }
    subject.type = subject.category.type;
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

function findShareRefusal(context: AnswerContext, query: Query): string | null {
  const readsHealth =
    query.entryKind === 'health' || query.measure === 'steps' || query.measure === 'sleep';
  if (readsHealth && !context.shareHealthWithAI) {
    return context.t('refusals.health');
  }
  const readsPlaces = query.place !== undefined || query.groupBy === 'place';
  return readsPlaces && !context.shareLocationWithAI ? context.t('refusals.location') : null;
}

async function findCategory(
  context: AnswerContext,
  reference: string,
): Promise<Category | undefined> {
  const categories = await loadCategories(context.database, context.userId);
  return [...categories.values()].find(
    (category) => category.id === reference || ('key' in category && category.key === reference),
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
