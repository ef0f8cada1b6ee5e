import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LastSeenText } from '@/components/people/last-seen-text';
import { PersonAvatar } from '@/components/people/person-avatar';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { usePeople } from '@/hooks/use-people';
import { useSettings } from '@/hooks/use-settings';
import { MEMORY_GROUPS, type MemoryGroup } from '@/lib/database/enums';
import type { MemoryNote } from '@/lib/database/schema';
import { formatShortDate } from '@/lib/dates/format-date';
import { convertToLocalDateTime } from '@/lib/dates/time-zones';
import type { Appearance } from '@/lib/entries/entry-appearance';
import { findNamedPerson } from '@/lib/memory/find-named-person';
import { listMemoryNotes } from '@/lib/memory/memory-notes';
import type { PersonSummary } from '@/lib/people/people-queries';

const GROUP_APPEARANCES: Record<MemoryGroup, Appearance> = {
  habit: { icon: 'event-repeat', hue: 'teal' },
  goal: { icon: 'flag', hue: 'blue' },
  person: { icon: 'person', hue: 'purple' },
};

interface MemoryNoteRowProps {
  note: MemoryNote;
  people: readonly PersonSummary[];
}

function MemoryNoteRow({ note, people }: MemoryNoteRowProps): ReactElement {
  const { t } = useTranslation('memory');
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const { date } = convertToLocalDateTime(new Date(note.updatedAt), useSettings().timeZone);
  const person = note.group === 'person' ? findNamedPerson(note.text, people) : undefined;
  const openNote = (): void => navigation.navigate('MemoryNote', { note });

  if (person) {
    return (
      <ListRow
        title={note.text}
        leading={<PersonAvatar name={person.name} />}
        chevron
        onPress={openNote}
      >
        <LastSeenText date={person.lastSeenDate} />
      </ListRow>
    );
  }
  return (
    <ListRow
      title={note.text}
      subtitle={
        date === today
          ? t('updatedToday')
          : t('updatedOn', { date: formatShortDate(date, locale, today) })
      }
      leading={<IconTile {...GROUP_APPEARANCES[note.group]} round={note.group === 'person'} />}
      chevron
      onPress={openNote}
    />
  );
}

export function MemoryScreen(): ReactElement {
  const { t } = useTranslation('memory');
  const navigation = useNavigation();
  const { data: notes } = useLocalQuery(['memoryNotes'], listMemoryNotes);
  const people = usePeople() ?? [];
  const addNote = (): void => navigation.navigate('MemoryNote', {});
  const groups = MEMORY_GROUPS.map((group) => ({
    group,
    groupNotes: notes?.filter((note) => note.group === group) ?? [],
  })).filter(({ groupNotes }) => groupNotes.length > 0);

  return (
    <Screen>
      <Header
        title={t('title')}
        action={<IconButton icon="add" tone="default" label={t('add')} onPress={addNote} />}
      />
      <ScreenBody gap={0}>
        <Banner icon="verified-user" title={t('notice.title')} message={t('notice.message')} />
        {!notes && <ListSkeleton />}
        {notes?.length === 0 && (
          <EmptyState
            title={t('empty.title')}
            message={t('empty.message')}
            tiles={Object.values(GROUP_APPEARANCES)}
            action={{ label: t('add'), icon: 'add', onPress: addNote }}
          />
        )}
        {groups.map(({ group, groupNotes }) => (
          <View key={group}>
            <SectionHeader title={t(`groups.${group}`)} value={String(groupNotes.length)} />
            <ListGroup>
              {groupNotes.map((note) => (
                <MemoryNoteRow key={note.id} note={note} people={people} />
              ))}
            </ListGroup>
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}
