import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { formatTime } from '@/lib/dates/format-date';
import { convertToLocalDateTime } from '@/lib/dates/time-zones';
import { getEntryAppearance } from '@/lib/entries/entry-appearance';
import { formatQuantity } from '@/lib/entries/format-quantity';
import { normalizeText } from '@/lib/text/normalize-text';
import type { EntryRecord } from '@/lib/timeline/timeline-records';

export function EntryRow({
  record,
  ...rowProps
}: { record: EntryRecord } & Partial<ListRowProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { timeZone } = useSettings();
  const { entry, personNames, placeLabel } = record;
  const { id, kind, title, quantity, unit, occurredAt } = entry;
  const details = [
    quantity !== null && unit ? formatQuantity(quantity, unit, locale) : undefined,
    ...personNames,
    placeLabel,
  ].filter(
    (detail) => detail !== undefined && !normalizeText(title).includes(normalizeText(detail)),
  );

  return (
    <ListRow
      title={title}
      subtitle={[t(`entryKinds.${kind}`), ...details].join(' · ')}
      value={formatTime(convertToLocalDateTime(new Date(occurredAt), timeZone).time, locale)}
      leading={<IconTile {...getEntryAppearance(entry)} />}
      onPress={() => navigation.navigate('EntrySheet', { entryId: id })}
      {...rowProps}
    />
  );
}
