import { useTranslation } from 'react-i18next';

import type { SyncedTableName } from '@/lib/database/synced-tables';
import type { DeletedRow } from '@/lib/sync/record-writer';

import { useToast } from './toast';
import { useRecordWrite } from './use-record-write';

interface UndoableDeleteOptions {
  /** Shown in the toast that offers Undo. */
  message: string;
  onDeleted?: () => void;
}

type DeleteRecord = (table: SyncedTableName, id: string) => void;

export function useUndoableDelete({ message, onDeleted }: UndoableDeleteOptions): DeleteRecord {
  const { t } = useTranslation();
  const showToast = useToast();
  const restoration = useRecordWrite({ write: (writer, row: DeletedRow) => writer.restore(row) });
  const deletion = useRecordWrite({
    write: (writer, { table, id }: Pick<DeletedRow, 'table' | 'id'>) => writer.delete(table, id),
    onSuccess(row) {
      showToast({
        message,
        action: { label: t('actions.undo'), onPress: () => restoration.mutate(row) },
      });
      onDeleted?.();
    },
  });

  return (table, id) => deletion.mutate({ table, id });
}
