import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/sync/sync-banner';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DateRangeSheet } from '@/components/ui/date-range-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { TabHeader } from '@/components/ui/tab-header';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { ENTRY_KINDS } from '@/lib/database/enums';
import { addDays, type DateRange } from '@/lib/dates/calendar';
import { formatDateRange } from '@/lib/dates/format-date';
import { hasTimelineRecords, type RecordKind } from '@/lib/timeline/timeline-records';

import { RecallCard } from './recall-card';
import { RECORD_KIND_APPEARANCES } from './record-kinds';
import { TimelineEmptyState } from './timeline-empty-state';
import { TimelineList } from './timeline-list';
import { WeekStrip } from './week-strip';

const RECORD_KINDS: readonly RecordKind[] = ['money', ...ENTRY_KINDS];

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation(['timeline', 'common', 'people']);
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const [kind, setKind] = useState<RecordKind>();
  const [range, setRange] = useState<DateRange>();
  const [searchText, setSearchText] = useState('');
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const [stripEndDate, setStripEndDate] = useState<string>();
  const search = useDeferredValue(searchText.trim());

  const selectedDate = range && range.from === range.to ? range.from : undefined;
  const isFiltered = kind !== undefined || range !== undefined || search !== '';
  const { data: hasRecords = true } = useLocalQuery(['timeline', 'hasRecords'], hasTimelineRecords);

  function showRange(nextRange: DateRange | undefined): void {
    setRange(nextRange);
    setStripEndDate(nextRange && nextRange.to < addDays(today, -6) ? nextRange.to : undefined);
  }

  function clearFilters(): void {
    setKind(undefined);
    setSearchText('');
    showRange(undefined);
  }

  const header = (
    <>
      <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      {search === '' && (
        <WeekStrip
          lastDate={stripEndDate ?? today}
          highlightedDate={range ? (selectedDate ?? null) : today}
          onSelect={(date) =>
            date === selectedDate ? showRange(undefined) : setRange({ from: date, to: date })
          }
        />
      )}
      <ChipRow>
        {range && (
          <Chip
            selected
            label={formatDateRange(range, locale, today)}
            accessibilityLabel={t('clearDates')}
            trailingIcon="close"
            onPress={() => showRange(undefined)}
          />
        )}
        <Chip
          label={t('allKinds')}
          selected={kind === undefined}
          onPress={() => setKind(undefined)}
        />
        {RECORD_KINDS.map((value) => (
          <Chip
            key={value}
            label={value === 'money' ? t('common:tabs.money') : t(`common:entryKinds.${value}`)}
            {...RECORD_KIND_APPEARANCES[value]}
            selected={kind === value}
            onPress={() => setKind(kind === value ? undefined : value)}
          />
        ))}
      </ChipRow>
      {!isFiltered && <RecallCard onOpen={(date) => showRange({ from: date, to: date })} />}
    </>
  );

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.timeline')}
        actions={
          <>
            <IconButton
              icon="add"
              label={t('form.addTitle')}
              onPress={() => navigation.navigate('EntrySheet', { date: selectedDate })}
            />
            <IconButton
              icon="people-alt"
              label={t('people:title')}
              onPress={() => navigation.navigate('People')}
            />
            <IconButton
              icon="calendar-month"
              label={t('chooseDates')}
              onPress={() => setIsChoosingRange(true)}
            />
          </>
        }
      />
      <SyncBanner />
      <TimelineList
        filter={{ kind, range, search }}
        header={hasRecords || isFiltered ? header : null}
        emptyState={<TimelineEmptyState isFiltered={isFiltered} onClearFilters={clearFilters} />}
      />
      {isChoosingRange && (
        <DateRangeSheet
          range={range ?? { from: addDays(today, -6), to: today }}
          onChange={showRange}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </Screen>
  );
}
