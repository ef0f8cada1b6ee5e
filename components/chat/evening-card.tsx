import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { GradientCard } from '@/components/ui/gradient-card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { darkTheme, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { formatDate } from '@/lib/dates/format-date';
import { MOOD_ICONS } from '@/lib/entries/entry-appearance';
import { capitalize } from '@/lib/text/capitalize';

const MOODS = [
  { key: 'great', score: 5 },
  { key: 'okay', score: 3 },
  { key: 'tough', score: 2 },
] as const;

const STAR_POSITIONS = [
  { top: 14, right: 112 },
  { top: 56, right: 22 },
];

interface EveningCardProps {
  streakDayCount: number;
  /** Invites the user to write about their day. */
  onMoodSaved: () => void;
  onDismiss: () => void;
}

export function EveningCard({
  streakDayCount,
  onMoodSaved,
  onDismiss,
}: EveningCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const locale = useLocale();
  const today = useToday();
  const saveMood = useRecordWrite({
    write: (writer, { key, score }: (typeof MOODS)[number]) =>
      writer.insert('entries', {
        kind: 'mood',
        title: t(`evening.titles.${key}`),
        quantity: score,
        date: today,
        occurredAt: new Date().toISOString(),
      }),
    successMessage: t('evening.saved'),
    onSuccess: onMoodSaved,
  });

  return (
    <GradientCard gradient="evening" style={styles.card}>
      <View style={styles.moon}>
        <Icon name="bedtime" size={56} color={darkTheme.hues.yellow.icon} />
      </View>
      {STAR_POSITIONS.map((position) => (
        <View key={position.top} style={[styles.star, position]}>
          <Icon name="star" size={9} tone="onGradientSecondary" />
        </View>
      ))}
      <View style={styles.texts}>
        <Text variant="small" weight="medium" tone="onGradientSecondary">
          {capitalize(
            t('evening.eyebrow', { weekday: formatDate(today, locale, 'weekday') }),
            locale,
          )}
        </Text>
        <Text role="heading" variant="title" tone="onGradient">
          {t('evening.title')}
        </Text>
      </View>
      <Text tone="onGradientSecondary">
        {streakDayCount > 1 ? t('evening.streak', { count: streakDayCount }) : t('evening.prompt')}
      </Text>
      <View style={styles.moods}>
        {MOODS.map((mood) => (
          <Button
            key={mood.key}
            label={t(`evening.moods.${mood.key}`)}
            icon={MOOD_ICONS[mood.score]}
            variant="onGradientTonal"
            size="medium"
            disabled={saveMood.isPending}
            onPress={() => saveMood.mutate(mood)}
            style={styles.mood}
          />
        ))}
      </View>
      <View style={styles.dismiss}>
        <IconButton
          icon="close"
          tone="onGradientSecondary"
          label={t('evening.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg },
  texts: { marginRight: 88, gap: 2 },
  moon: { position: 'absolute', top: 18, right: 42 },
  star: { position: 'absolute' },
  moods: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  mood: { flexGrow: 1, gap: spacing.xxs, paddingHorizontal: spacing.sm },
  dismiss: { position: 'absolute', top: 0, right: 0 },
});
