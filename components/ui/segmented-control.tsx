import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/lib/haptics';

import { Text } from './text';
import { getVerticalHitSlop, Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  function selectValue(nextValue: Value): void {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            hitSlop={getVerticalHitSlop(sizes.chip)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="small"
              align="center"
              weight={isSelected ? 'semibold' : 'medium'}
              tone={isSelected ? 'default' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control - spacing.xxs,
  },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.card },
}));
