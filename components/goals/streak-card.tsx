import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useTheme } from '@/hooks/use-theme';
import type { Streak } from '@/lib/streak/streak';

import { StreakWeek } from './streak-week';

function describeStreak(
  { currentDayCount, bestDayCount: best, loggedDates }: Streak,
  today: string,
  t: TFunction<'goals'>,
): string {
  if (currentDayCount === 0) {
    return best === 0 ? t('streak.start') : t('streak.restart', { best });
  }
  if (!loggedDates.includes(today)) {
    return t('streak.atRisk', { best });
  }
  return currentDayCount === best
    ? t('streak.best')
    : t('streak.behind', { remaining: best - currentDayCount + 1, best });
}

export function StreakCard({ streak }: { streak: Streak }): ReactElement {
  const { t } = useTranslation('goals');
  const { colors } = useTheme();
  const today = useToday();
  const { currentDayCount, bestDayCount, loggedDates } = streak;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View accessible style={styles.texts}>
          <Text variant="small" weight="medium" tone="secondary">
            {t('streak.title')}
          </Text>
          <Text variant="numberLarge" tabular>
            {currentDayCount}
            <Text variant="section" tone="secondary">
              {` ${t('streak.days', { count: currentDayCount })}`}
            </Text>
          </Text>
          <Text variant="small" tone="secondary">
            {describeStreak(streak, today, t)}
          </Text>
        </View>
        <ProgressRing
          label={t('streak.ring')}
          progress={currentDayCount / Math.max(1, bestDayCount)}
          hue="orange"
          size={80}
          strokeWidth={7}
        >
          <Icon
            name="local-fire-department"
            size={38}
            color={currentDayCount > 0 ? colors.streak : colors.outline}
          />
        </ProgressRing>
      </View>
      <StreakWeek loggedDates={loggedDates} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
