import { useTranslation } from 'react-i18next';

import { useUndoableDelete } from '@/components/ui/use-undoable-delete';

export function useDeleteTransaction(onDeleted?: () => void): (transactionId: string) => void {
  const { t } = useTranslation('transactions');
  const deleteRecord = useUndoableDelete({ message: t('deleted'), onDeleted });
  return (transactionId) => deleteRecord('transactions', transactionId);
}
