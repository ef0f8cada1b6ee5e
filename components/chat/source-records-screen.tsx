import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { ListCell } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RowAmounts } from '@/components/ui/row-amounts';
import { Screen } from '@/components/ui/screen';
import { useBottomInset } from '@/components/ui/screen-body';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { VirtualList } from '@/components/ui/virtual-list';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { useRouteParams } from '@/hooks/use-route-params';
import { listChatRecords, type ChatRecord } from '@/lib/chat/chat-records';
import { formatShortDate } from '@/lib/dates/format-date';

import { useRecordSummary } from './use-record-summary';

function SourceRow({ record }: { record: ChatRecord }): ReactElement {
  const { icon, hue, headline, kindLabel, title, date, open } = useRecordSummary(record);
  const locale = useLocale();
  const today = useToday();
  const subtitle = [date && formatShortDate(date, locale, today), kindLabel]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      title={title ?? kindLabel}
      subtitle={subtitle}
      label={[title, headline, subtitle].filter(Boolean).join(', ')}
      leading={<IconTile icon={icon} hue={hue} />}
      amounts={headline !== title && <RowAmounts amount={headline} />}
      onPress={open}
    />
  );
}

export function SourceRecordsScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { title, recordIds, recordCount } = useRouteParams<'SourceRecords'>();
  const bottomInset = useBottomInset();
  const { data: records } = useLocalQuery(['sourceRecords', recordIds], (database) =>
    listChatRecords(database, recordIds),
  );
  const isPartial = recordCount > recordIds.length;

  return (
    <Screen>
      <Header title={title} />
      <VirtualList
        data={records}
        keyExtractor={({ row }) => row.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={item === records?.at(-1)}>
            <SourceRow record={item} />
          </ListCell>
        )}
        ListHeaderComponent={
          isPartial ? (
            <SectionHeader
              title={t('sources.partial', { shownCount: recordIds.length, recordCount })}
            />
          ) : null
        }
        ListEmptyComponent={
          records ? (
            <EmptyState title={t('sources.empty.title')} message={t('sources.empty.message')} />
          ) : (
            <ListSkeleton />
          )
        }
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: bottomInset + spacing.lg,
        }}
      />
    </Screen>
  );
}
