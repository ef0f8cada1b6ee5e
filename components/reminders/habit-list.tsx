import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { Text } from '@/components/ui/text';
import { useUndoableDelete } from '@/components/ui/use-undoable-delete';
import { spacing } from '@/constants/theme';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import type { HabitReminder } from '@/lib/database/schema';
import { formatTime } from '@/lib/dates/format-date';
import { formatWeekdays, listHabitReminders } from '@/lib/reminders/habit-reminders';

interface HabitRowProps {
  habit: HabitReminder;
  isEnabled: boolean;
  onDelete: () => void;
}

function HabitRow({ habit, isEnabled, onDelete }: HabitRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const locale = useLocale();
  const time = formatTime(habit.time, locale);
  const days = formatWeekdays(habit.weekdays, locale);
  const isOn = habit.active && isEnabled;
  const offLabel = isOn ? null : t(habit.active ? 'habits.off' : 'habits.paused');

  return (
    <SwipeToDelete onDelete={onDelete}>
      {(deleteActionProps) => (
        <ListRow
          {...deleteActionProps}
          chevron
          leading={<IconTile icon={isOn ? 'alarm' : 'alarm-off'} hue={isOn ? 'teal' : 'slate'} />}
          title={habit.title}
          label={[habit.title, time, days, offLabel].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('HabitForm', { habit })}
          style={styles.row}
        >
          <View style={styles.schedule}>
            <Text variant="small" weight="semibold" tone={isOn ? 'accent' : 'secondary'} tabular>
              {time}
            </Text>
            <Text variant="small" tone="secondary">
              {days}
            </Text>
            {offLabel && <Badge label={offLabel} hue="slate" />}
          </View>
        </ListRow>
      )}
    </SwipeToDelete>
  );
}

export function HabitList({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const { data: habits, isError, refetch } = useLocalQuery(['habitReminders'], listHabitReminders);
  const deleteRecord = useUndoableDelete({ message: t('habits.deleted') });
  const addHabit = (): void => navigation.navigate('HabitForm');

  if (!habits) {
    return isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton rowCount={2} />;
  }
  return (
    <View>
      <SectionHeader
        large
        title={t('habits.title')}
        action={
          <Button
            variant="tonal"
            size="small"
            icon="add"
            label={t('common:actions.add')}
            accessibilityLabel={t('habits.add')}
            onPress={addHabit}
          />
        }
      />
      <ListGroup>
        {habits.map((habit) => (
          <HabitRow
            key={habit.id}
            habit={habit}
            isEnabled={isEnabled}
            onDelete={() => deleteRecord('habitReminders', habit.id)}
          />
        ))}
        {habits.length === 0 && (
          <ListRow
            chevron
            leading={<IconTile icon="add-alarm" hue="teal" />}
            title={t('habits.emptyTitle')}
            subtitle={t('habits.emptyMessage')}
            onPress={addHabit}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64 },
  schedule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 2,
  },
});
