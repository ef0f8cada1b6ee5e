import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TimelineList } from '@/components/timeline/timeline-list';
import { Header } from '@/components/ui/header';
import { MissingRecordState } from '@/components/ui/missing-record-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-people';
import { useRouteParams } from '@/hooks/use-route-params';

import { PersonMenu } from './person-menu';
import { PersonSummaryCard } from './person-summary-card';

export function PersonScreen(): ReactElement {
  const { t } = useTranslation('people');
  const { personId } = useRouteParams<'Person'>();
  const people = usePeople();
  const person = people?.find(({ id }) => id === personId);

  if (!people || !person) {
    return (
      <Screen>
        <Header />
        {people && <MissingRecordState title={t('missing.title')} message={t('missing.message')} />}
      </Screen>
    );
  }
  return (
    <Screen>
      <Header
        action={
          <PersonMenu person={person} otherPeople={people.filter(({ id }) => id !== personId)} />
        }
      />
      <TimelineList
        filter={{ personId }}
        header={<PersonSummaryCard person={person} />}
        emptyState={
          <Text tone="secondary" align="center" style={styles.emptyText}>
            {t('noEntries', { name: person.name })}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.xxxl },
});
