import type { CategoryType } from '../../common/enums.js';
import { getCategoryName, loadCategories } from '../../ledger/category-tree.js';
import type { TransactionFilter } from '../../ledger/filters.js';
import {
  findExtremeTransaction,
  listTransactions,
  type TransactionRecord,
} from '../../ledger/transaction-records.js';
import { getGroupedTotals } from '../../ledger/transaction-totals.js';
import type { AnswerContext } from '../answer.js';
import type { Subject } from '../subject.js';
import { describeMoney } from '../wording/quantities.js';
import { createEntryFilter } from './entry-source.js';
import type { RecordSource } from './record-source.js';

export async function createTransactionSource(
  context: AnswerContext,
  subject: Subject,
  type: CategoryType,
  countsRecords: boolean,
): Promise<RecordSource> {
  const { database, userId, mainCurrency } = context;
  const hasEntryFilter =
    subject.person ?? subject.place ?? subject.activityKey ?? subject.entryKind;
  const filter: TransactionFilter = {
    type,
    categoryId: subject.category?.id,
    additionalCategoryIds: subject.additionalCategories?.map(({ id }) => id),
    accountId: subject.account?.id,
    searchText: subject.searchText,
    entry: hasEntryFilter
      ? createEntryFilter(context, { ...subject, searchText: undefined })
      : undefined,
  };
  const categories = await loadCategories(database, userId);

  function getTitle({ note, categoryId }: TransactionRecord): string | null {
    const category = categoryId === null ? undefined : categories.get(categoryId);
    return note ?? (category ? getCategoryName(category, context.locale) : null);
  }

  return {
    unit: countsRecords ? type : 'money',
    async getGroups(period, grouping) {
      const groups = await getGroupedTotals(
        database,
        userId,
        { ...filter, period },
        mainCurrency,
        grouping,
      );
      return groups.map(({ key, amountMinor, recordCount: convertedCount, unconvertedCount }) => {
        const recordCount = convertedCount + unconvertedCount;
        return countsRecords
          ? { key, sum: recordCount, valueCount: recordCount, recordCount }
          : { key, sum: amountMinor, valueCount: convertedCount, recordCount };
      });
    },
    async listRecords(period, options) {
      const records = await listTransactions(database, userId, { ...filter, period }, options);
      return records.map((record) => ({
        id: record.id,
        date: record.date,
        title: getTitle(record),
        detail: describeMoney(context, record.amountMinor, record.currency),
        figure: { type: 'money', amountMinor: record.amountMinor, currency: record.currency },
      }));
    },
    async findExtreme(period, extreme) {
      const record = await findExtremeTransaction(
        database,
        userId,
        { ...filter, period },
        mainCurrency,
        extreme,
      );
      return (
        record && {
          id: record.id,
          date: record.date,
          title: getTitle(record),
          value: record.amountMinor,
        }
      );
    },
  };
}
