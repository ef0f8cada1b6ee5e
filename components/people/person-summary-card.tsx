import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { useReminderSwitches } from '@/components/reminders/use-reminder-switches';
import { Amount } from '@/components/ui/amount';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useSettings } from '@/hooks/use-settings';
import { getPeriodTotals } from '@/lib/ledger/period-totals';
import type { PersonSummary } from '@/lib/people/people-queries';

import { LastSeenText } from './last-seen-text';
import { PersonAvatar } from './person-avatar';

const EARLIEST_DATE = '0001-01-01';

export function PersonSummaryCard({ person }: { person: PersonSummary }): ReactElement {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { mainCurrency: currency } = useSettings();
  const filter = {
    type: 'expense',
    from: EARLIEST_DATE,
    to: useToday(),
    currency,
    personId: person.id,
  } as const;
  const { data: spending } = useLocalQuery(['personSpending', filter], (database) =>
    getPeriodTotals(database, filter),
  );
  const { isLoaded, enabledKinds } = useReminderSwitches();
  const isReminderBlocked = isLoaded && !enabledKinds.includes('friend') && !person.remindersMuted;
  const muting = useRecordWrite({
    write: (writer, remindersMuted: boolean) =>
      writer.update('people', person.id, { remindersMuted }),
  });

  return (
    <>
      <Card padded={false}>
        <View style={styles.identity}>
          <PersonAvatar name={person.name} size={52} />
          <View style={styles.column}>
            <Text variant="section">{person.name}</Text>
            <LastSeenText date={person.lastSeenDate} />
          </View>
        </View>
        <View style={styles.figures}>
          <View style={styles.column}>
            <Text variant="small" tone="secondary">
              {t('together')}
            </Text>
            <Text tabular variant="title">
              {t('entryCount', { count: person.entryCount })}
            </Text>
          </View>
          <View style={styles.column}>
            <Text variant="small" tone="secondary">
              {t('spent')}
            </Text>
            {spending && (
              <Amount variant="title" amountMinor={spending.amountMinor} currency={currency} />
            )}
          </View>
        </View>
        <Divider />
        <SwitchRow
          title={t('remind')}
          subtitle={t('remindHint')}
          value={!person.remindersMuted}
          onChange={(isOn) => muting.mutate(!isOn)}
        />
      </Card>
      {isReminderBlocked && (
        <Banner
          icon="notifications-off"
          title={t('remindersOff.title')}
          action={{
            label: t('remindersOff.action'),
            onPress: () => navigation.navigate('Reminders'),
          }}
        />
      )}
      <MissingRateBanner count={spending?.unconvertedCount ?? 0} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  figures: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  column: { flex: 1 },
});
