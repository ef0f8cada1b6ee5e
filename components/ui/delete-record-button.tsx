import type { ReactElement } from 'react';

import type { SyncedTableName } from '@/lib/database/synced-tables';

import { Button } from './button';
import { useUndoableDelete } from './use-undoable-delete';

interface DeleteRecordButtonProps {
  table: SyncedTableName;
  id: string;
  label: string;
  /** Shown in the toast that offers Undo. */
  message: string;
  onDeleted: () => void;
}

export function DeleteRecordButton({
  table,
  id,
  label,
  message,
  onDeleted,
}: DeleteRecordButtonProps): ReactElement {
  const deleteRecord = useUndoableDelete({ message, onDeleted });

  return (
    <Button
      variant="destructiveText"
      size="medium"
      label={label}
      onPress={() => deleteRecord(table, id)}
    />
  );
}
