import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { formatWeekday, WEEKDAYS } from '@/lib/reminders/habit-reminders';

interface WeekdayFieldProps extends FieldProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ value, onChange, ...fieldProps }: WeekdayFieldProps): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();

  function toggleWeekday(weekday: number): void {
    onChange(
      WEEKDAYS.filter((day) => (day === weekday ? !value.includes(day) : value.includes(day))),
    );
  }

  return (
    <Field {...fieldProps}>
      <View style={styles.days}>
        {WEEKDAYS.map((weekday) => {
          const isChecked = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, locale, 'weekday')}
              aria-checked={isChecked}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.day, isChecked && styles.checkedDay]}
            >
              <Text
                variant="label"
                weight="semibold"
                color={isChecked ? colors.onPrimary : colors.textSecondary}
                maxFontSizeMultiplier={1.2}
              >
                {formatWeekday(weekday, locale, 'shortWeekday')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    flexShrink: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  checkedDay: { backgroundColor: colors.primary },
}));
