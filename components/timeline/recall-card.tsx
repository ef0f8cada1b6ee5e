import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/ui/gradient-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { formatShortDate } from '@/lib/dates/format-date';
import { findRecalledDay } from '@/lib/timeline/day-summaries';

export function RecallCard({ onOpen }: { onOpen: (date: string) => void }): ReactElement | null {
  const { t } = useTranslation('timeline');
  const locale = useLocale();
  const today = useToday();
  const { data: recalledDay } = useLocalQuery(['recalledDay', today], (database) =>
    findRecalledDay(database, today),
  );

  if (!recalledDay) {
    return null;
  }
  const heading = `${t('onThisDay')} · ${formatShortDate(recalledDay.date, locale, today)}`;
  const summary = recalledDay.titles.join(' · ');
  return (
    <Touchable label={`${heading}, ${summary}`} onPress={() => onOpen(recalledDay.date)}>
      <GradientCard gradient="discovery" style={styles.card}>
        <Icon name="history" tone="accent" />
        <View style={styles.texts}>
          <Text variant="label" weight="semibold" tone="accent">
            {heading}
          </Text>
          <Text variant="small" weight="medium" numberOfLines={2}>
            {summary}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} />
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
