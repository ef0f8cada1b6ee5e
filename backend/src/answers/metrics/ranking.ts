import { getCalendarRange, type DateRange } from '../../common/dates.js';
import { ACTIVITY_KEYS } from '../../common/enums.js';
import { getActivityName } from '../../i18n/names.js';
import { getCategoryName, loadCategories } from '../../ledger/category-tree.js';
import type { AnswerContext } from '../answer.js';
import { listNamedRows } from '../answers.repository.js';
import { getTotalValue, type Group, type Grouping } from '../sources/record-source.js';
import type { Subject } from '../subject.js';
import { describeDate, describeMonth } from '../wording/periods.js';
import type { Question } from './question.js';

/** A group's name, and the filters or the period that select its records. */
interface GroupIdentity {
  name: string;
  filters?: Partial<Subject>;
  period?: DateRange;
}

export type RankedGroup = Group & GroupIdentity & { value: number };

async function createIdentityLookup(
  context: AnswerContext,
  grouping: Grouping,
): Promise<(key: string) => GroupIdentity | undefined> {
  switch (grouping) {
    case 'day':
      return (date) => ({ name: describeDate(context, date), period: { from: date, to: date } });
    case 'month':
      return (month) => ({
        name: describeMonth(context, `${month}-01`),
        period: getCalendarRange(`${month}-01`, 'month'),
      });
    case 'activity':
      return (key) => {
        const activityKey = ACTIVITY_KEYS.find((candidate) => candidate === key);
        return (
          activityKey && {
            name: getActivityName(activityKey, context.locale),
            filters: { activityKey },
          }
        );
      };
    case 'category':
    case 'subcategory': {
      const categories = await loadCategories(context.database, context.userId);
      return (id) => {
        const category = categories.get(id);
        return (
          category && {
            name: getCategoryName(category, context.locale),
            filters: { category, additionalCategories: undefined },
          }
        );
      };
    }
    default: {
      const rows = new Map((await listNamedRows(context, grouping)).map((row) => [row.id, row]));
      return (id) => {
        const row = rows.get(id);
        return row && { name: row.name, filters: { [grouping]: row } };
      };
    }
  }
}

/** Returns the first `limit` groups of the question's records, by value. */
export async function rankGroups(
  { context, query, subject, source }: Question,
  groupBy: Grouping,
  limit: number,
): Promise<RankedGroup[]> {
  const categories = [subject.category, ...(subject.additionalCategories ?? [])];
  const splitsParents =
    categories.length === 1 ? subject.category : categories.some((category) => category?.parentId);
  const grouping = groupBy === 'category' && splitsParents ? 'subcategory' : groupBy;
  const findIdentity = await createIdentityLookup(context, grouping);
  const direction = query.isAscending ? 1 : -1;
  return (await source.getGroups(query.period, grouping))
    .filter((group) => group.valueCount > 0 && group.key !== subject.person?.id)
    .map((group) => ({ ...group, value: getTotalValue(group, source.unit) }))
    .toSorted((a, b) => direction * (a.value - b.value))
    .slice(0, limit)
    .flatMap((group) => {
      const identity = findIdentity(group.key);
      return identity ? [{ ...group, ...identity }] : [];
    });
}
