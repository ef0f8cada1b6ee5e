import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionRow } from '@/components/transactions/transaction-row';
import { DayList } from '@/components/ui/day-list';
import { useUndoableDelete } from '@/components/ui/use-undoable-delete';
import { useAccounts } from '@/hooks/use-accounts';
import { useCategories } from '@/hooks/use-categories';
import { useLocalPages } from '@/hooks/use-local-pages';
import {
  listTimelineRecords,
  type TimelineFilter,
  type TimelineRecord,
} from '@/lib/timeline/timeline-records';

import { EntryRow } from './entry-row';

interface TimelineListProps {
  filter: TimelineFilter;
  header: ReactNode;
  emptyState: ReactElement;
}

export function TimelineList({ filter, header, emptyState }: TimelineListProps): ReactElement {
  const { t } = useTranslation('timeline');
  const catalog = useCategories();
  const accounts = useAccounts();
  const deleteRecord = useUndoableDelete({ message: t('deleted') });
  const pages = useLocalPages<TimelineRecord>(['timeline', filter], (database, lastRecord, limit) =>
    listTimelineRecords(database, { filter, categories: catalog.categories, lastRecord, limit }),
  );

  function formatRecordCount(date: string): string | undefined {
    const { rows = [], hasMore } = pages;
    const isDayComplete = !hasMore || rows.at(-1)?.date !== date;
    return isDayComplete
      ? t('recordCount', { count: rows.filter((row) => row.date === date).length })
      : undefined;
  }

  return (
    <DayList
      pages={pages}
      header={header}
      emptyState={emptyState}
      formatDayValue={formatRecordCount}
      onDelete={({ table, id }) => deleteRecord(table, id)}
      renderRow={(record, deleteActionProps) =>
        record.table === 'entries' ? (
          <EntryRow record={record} {...deleteActionProps} />
        ) : (
          <TransactionRow
            transaction={record.transaction}
            catalog={catalog}
            accounts={accounts}
            {...deleteActionProps}
          />
        )
      }
    />
  );
}
