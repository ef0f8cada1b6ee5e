import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { MissingRecordState } from '@/components/ui/missing-record-state';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { useRouteParams } from '@/hooks/use-route-params';
import { useSettings } from '@/hooks/use-settings';
import { getLocalNow } from '@/lib/dates/local-time';
import { loadEntryForm } from '@/lib/entries/entry-editing';
import { createEmptyEntryForm } from '@/lib/entries/entry-form';

import { EntryForm } from './entry-form';

export function EntrySheet(): ReactElement {
  const { t } = useTranslation('timeline');
  const { entryId, date } = useRouteParams<'EntrySheet'>() ?? {};
  const context = { locale: useLocale(), timeZone: useSettings().timeZone };
  const {
    data: values,
    isError,
    refetch,
  } = useLocalQuery(['entryForm', entryId, date], async (database) => {
    const now = getLocalNow();
    return entryId
      ? loadEntryForm(database, entryId, context)
      : createEmptyEntryForm({ ...now, date: date ?? now.date });
  });

  if (values === undefined) {
    return <Sheet>{isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />}</Sheet>;
  }
  if (values === null) {
    return (
      <Sheet>
        <MissingRecordState title={t('form.missing.title')} message={t('form.missing.message')} />
      </Sheet>
    );
  }
  return <EntryForm entryId={entryId} defaultValues={values} context={context} />;
}
