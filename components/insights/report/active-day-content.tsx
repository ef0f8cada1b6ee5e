import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import {
  getCalendarRange,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  listDates,
} from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format-date';
import type { ActiveDay } from '@/lib/insights/insight-types';
import { formatFigure } from '@/lib/insights/week-figures';
import { capitalize } from '@/lib/text/capitalize';

import { CardHeadline, CardPill } from './card-parts';

const DAY_FIGURES = ['activeMinutes', 'distanceKm', 'entryCount'] as const;
const MIN_FILL_OPACITY = 0.1;
/** Keeps the white day number readable. */
const MAX_FILL_OPACITY = 0.36;

interface ActiveDayContentProps {
  day: ActiveDay;
  loggedDays: ActiveDay[];
}

export function ActiveDayContent({ day, loggedDays }: ActiveDayContentProps): ReactElement {
  const { t } = useTranslation('insights');
  const locale = useLocale();
  const dayName = t('cards.mostActiveDay.day', {
    weekday: formatDate(day.date, locale, 'weekday'),
    date: formatDate(day.date, locale, 'dayMonth'),
  });

  return (
    <>
      <CardHeadline caption={t('cards.mostActiveDay.caption')}>
        {capitalize(dayName, locale)}
      </CardHeadline>
      <CardPill
        gradient="mostActive"
        icon="bolt"
        label={DAY_FIGURES.filter((figure) => day[figure] > 0)
          .map((figure) => formatFigure(figure, day[figure], locale))
          .join(' · ')}
      />
      <ActivityCalendar day={day} loggedDays={loggedDays} />
    </>
  );
}

/** Shades each logged day of the month by its activity minutes, and marks `day`. */
function ActivityCalendar({ day, loggedDays }: ActiveDayContentProps): ReactElement {
  const [accentColor] = useTheme().gradients.mostActive;
  const styles = useStyles();
  const month = getMonthRange(getMonth(day.date));
  const dates = listDates({ from: getCalendarRange(month.from, 'week').from, to: month.to });

  function getFillOpacity(date: string): number {
    const loggedDay = loggedDays.find((candidate) => candidate.date === date);
    if (!loggedDay) {
      return 0;
    }
    const ratio = loggedDay.activeMinutes / Math.max(1, day.activeMinutes);
    return date === day.date ? 1 : MIN_FILL_OPACITY + ratio * (MAX_FILL_OPACITY - MIN_FILL_OPACITY);
  }

  return (
    <View aria-hidden style={styles.calendar}>
      {dates.map((date) => (
        <View key={date} style={styles.cell}>
          <View style={[styles.fill, { opacity: getFillOpacity(date) }]} />
          {date >= month.from && (
            <Text
              variant="label"
              weight={date === day.date ? 'bold' : 'medium'}
              tone="onGradient"
              color={date === day.date ? accentColor : undefined}
              allowFontScaling={false}
            >
              {getDayOfMonth(date)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  calendar: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingTop: spacing.md,
  },
  cell: { width: '14.28%', height: 29, alignItems: 'center', justifyContent: 'center' },
  fill: {
    position: 'absolute',
    top: 2,
    right: 2,
    bottom: 2,
    left: 2,
    borderRadius: 8,
    backgroundColor: colors.onGradient,
  },
}));
