import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { getCalendarRange, listDates } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format-date';
import { capitalize } from '@/lib/text/capitalize';

interface StreakWeekProps {
  loggedDates: readonly string[];
  today: string;
}

export function StreakWeek({ loggedDates, today }: StreakWeekProps): ReactElement {
  const { t } = useTranslation('goals');
  const locale = useLocale();
  const { colors, hues } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.week}>
      {listDates(getCalendarRange(today, 'week')).map((date) => {
        const isLogged = loggedDates.includes(date);
        const isToday = date === today;
        const day = formatDate(date, locale, 'weekday');
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t(isLogged ? 'streak.logged' : 'streak.notLogged', { day })}
            style={styles.day}
          >
            <View
              style={[
                styles.circle,
                isLogged ? styles.logged : styles.empty,
                isToday && (isLogged ? styles.loggedToday : styles.emptyToday),
              ]}
            >
              {isLogged && (
                <Icon name="check" size={20} color={isToday ? colors.card : hues.orange.icon} />
              )}
            </View>
            <Text
              variant="tab"
              weight={isToday ? 'semibold' : 'medium'}
              tone={isToday ? 'default' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {isToday
                ? t('streak.today')
                : capitalize(formatDate(date, locale, 'shortWeekday'), locale)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, hues }) => ({
  week: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  logged: { backgroundColor: hues.orange.tile },
  loggedToday: { backgroundColor: colors.streak },
  empty: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.inactive },
  emptyToday: { borderColor: colors.streak },
}));
