import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { formatShortDate } from '@/lib/dates/format-date';
import type { Tip } from '@/lib/insights/insight-types';

const MAIN_TABS = { chat: 'Chat', timeline: 'Timeline', goals: 'Goals' } as const;
const MONEY_TABS = { budget: 'Budget', recurring: 'Recurring', stats: 'Stats' } as const;

export function TipCard({ tip, date }: { tip: Tip; date: string }): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const { hues } = useTheme();
  const locale = useLocale();
  const today = useToday();
  const title =
    date < today
      ? t('tip.earlier', { date: formatShortDate(date, locale, today) })
      : t('tip.today');

  function openTarget({ target }: Tip): void {
    switch (target.screen) {
      case 'goal':
        return navigation.navigate('Goal', { goalId: target.goalId });
      case 'person':
        return navigation.navigate('Person', { personId: target.personId });
      case 'memory':
        return navigation.navigate('Memory');
      case 'budget':
      case 'recurring':
      case 'stats':
        return navigation.navigate('Tabs', {
          screen: 'Money',
          params: { screen: MONEY_TABS[target.screen] },
        });
      default:
        return navigation.navigate('Tabs', { screen: MAIN_TABS[target.screen] });
    }
  }

  return (
    <Touchable label={`${title}, ${tip.text}`} onPress={() => openTarget(tip)}>
      <Card style={styles.card}>
        <IconTile icon="lightbulb" hue="yellow" />
        <View style={styles.texts}>
          <Text variant="label" weight="semibold" color={hues.yellow.icon}>
            {title}
          </Text>
          <Text>{tip.text}</Text>
        </View>
        <Icon name="chevron-right" size={20} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
});
