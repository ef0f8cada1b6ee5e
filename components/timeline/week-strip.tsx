import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { addDays, getDayOfMonth, listDates } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format-date';
import { capitalize } from '@/lib/text/capitalize';
import { listDayKinds } from '@/lib/timeline/day-summaries';

import { RECORD_KIND_APPEARANCES } from './record-kinds';

const MAX_DOT_COUNT = 3;

interface WeekStripProps {
  /** The last of the seven days shown. */
  lastDate: string;
  highlightedDate: string | null;
  onSelect: (date: string) => void;
}

export function WeekStrip({ lastDate, highlightedDate, onSelect }: WeekStripProps): ReactElement {
  const locale = useLocale();
  const { colors, hues } = useTheme();
  const styles = useStyles();
  const range = { from: addDays(lastDate, -6), to: lastDate };
  const { data: dayKinds = [] } = useLocalQuery(['dayKinds', range], (database) =>
    listDayKinds(database, range),
  );

  return (
    <View style={styles.strip}>
      {listDates(range).map((date) => {
        const isHighlighted = date === highlightedDate;
        const kinds = dayKinds.filter((dayKind) => dayKind.date === date).slice(0, MAX_DOT_COUNT);
        return (
          <Touchable
            key={date}
            label={formatDate(date, locale, 'full')}
            aria-selected={isHighlighted}
            onPress={() => onSelect(date)}
            style={[styles.day, isHighlighted && styles.highlighted]}
          >
            <Text
              variant="tab"
              tone={isHighlighted ? 'onPrimary' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {capitalize(formatDate(date, locale, 'shortWeekday'), locale)}
            </Text>
            <Text
              tabular
              variant="heading"
              tone={isHighlighted ? 'onPrimary' : 'default'}
              maxFontSizeMultiplier={1.3}
            >
              {getDayOfMonth(date)}
            </Text>
            <View style={styles.dots}>
              {kinds.map(({ kind }) => (
                <View
                  key={kind}
                  style={[
                    styles.dot,
                    {
                      backgroundColor: isHighlighted
                        ? colors.onPrimary
                        : hues[RECORD_KIND_APPEARANCES[kind].hue].chart,
                    },
                  ]}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  highlighted: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3, height: 5 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
}));
