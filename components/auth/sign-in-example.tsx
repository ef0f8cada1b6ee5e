import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { MessageBubble } from '@/components/ui/message-bubble';
import { ProgressRing } from '@/components/ui/progress-ring';
import { RecordChip } from '@/components/ui/record-chip';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';

const RECORDS = [
  { icon: 'directions-run', hue: 'teal', title: 'example.distance', kind: 'example.activity' },
  { icon: 'people', hue: 'purple', title: 'example.person', kind: 'example.social' },
  { icon: 'restaurant', hue: 'orange', title: 'example.amount', kind: 'example.category' },
] as const;

/** An illustration of one message and the records that it becomes. */
export function SignInExample(): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <View aria-hidden style={styles.example}>
      <MessageBubble text={t('example.message')} />
      <View style={styles.records}>
        {RECORDS.map(({ icon, hue, title, kind }) => (
          <RecordChip key={icon} icon={icon} hue={hue} headline={t(title)} kindLabel={t(kind)} />
        ))}
      </View>
      <Card padded={false} style={styles.goal}>
        <ProgressRing
          label={t('example.goal')}
          progress={0.6}
          hue="teal"
          size={sizes.tile}
          strokeWidth={6}
        />
        <View style={styles.goalTexts}>
          <Text weight="semibold">{t('example.goal')}</Text>
          <Text variant="label" tone="secondary">
            {t('example.goalHint')}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  example: { gap: spacing.md },
  records: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  goal: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    padding: 10,
    paddingRight: spacing.lg,
  },
  goalTexts: { flexShrink: 1 },
});
