import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { ListCell } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenBody, useBottomInset } from '@/components/ui/screen-body';
import { SearchField } from '@/components/ui/search-field';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { usePeople } from '@/hooks/use-people';
import { describeLastSeen } from '@/lib/people/absence';
import { normalizeText } from '@/lib/text/normalize-text';

import { LastSeenText } from './last-seen-text';
import { PersonAvatar } from './person-avatar';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation(['people', 'timeline']);
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const people = usePeople();
  const today = useToday();
  const [search, setSearch] = useState('');
  const matchingPeople = people?.filter(({ name }) =>
    normalizeText(name).includes(normalizeText(search)),
  );

  return (
    <Screen>
      <Header title={t('title')} />
      {people?.length === 0 ? (
        <EmptyState
          tiles={[
            { icon: 'people', hue: 'purple' },
            { icon: 'local-cafe', hue: 'orange' },
          ]}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('timeline:empty.openChat'),
            icon: 'chat-bubble',
            onPress: () => navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true }),
          }}
        />
      ) : (
        <ScreenBody scrollable={false}>
          <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
          <VirtualList
            data={matchingPeople}
            keyExtractor={({ id }) => id}
            renderItem={({ item: person, index }) => (
              <ListCell isFirst={index === 0} isLast={person === matchingPeople?.at(-1)}>
                <ListRow
                  title={person.name}
                  accessibilityHint={describeLastSeen(person.lastSeenDate, today).text}
                  value={t('entryCount', { count: person.entryCount })}
                  leading={<PersonAvatar name={person.name} />}
                  chevron
                  onPress={() => navigation.navigate('Person', { personId: person.id })}
                >
                  <LastSeenText date={person.lastSeenDate} />
                </ListRow>
              </ListCell>
            )}
            ListEmptyComponent={
              people ? (
                <Text tone="secondary" align="center">
                  {t('noMatch')}
                </Text>
              ) : (
                <ListSkeleton />
              )
            }
            contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
