import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useUndoableDelete } from '@/components/ui/use-undoable-delete';
import type { ChatRecord } from '@/lib/chat/chat-records';

import { useRecordSummary } from './use-record-summary';

export function DuplicateNotice({ record }: { record: ChatRecord }): ReactElement {
  const { t } = useTranslation('chat');
  const { headline, kindLabel } = useRecordSummary(record);
  const deleteRecord = useUndoableDelete({ message: t('duplicate.removed') });

  return (
    <Banner
      variant="warning"
      icon="content-copy"
      title={t('duplicate.title')}
      message={`${headline} · ${kindLabel}`}
      action={{
        label: t('duplicate.remove'),
        onPress: () => deleteRecord(record.table, record.row.id),
      }}
    />
  );
}
