import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, sizes, spacing, type Accent } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { getVerticalHitSlop, Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** The colour of `icon`. */
  hue?: Accent;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  hue,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { hues } = useTheme();
  const styles = useStyles();
  const tone = selected ? 'accent' : 'default';

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-selected={selected}
      onPress={onPress}
      hitSlop={getVerticalHitSlop(sizes.chip)}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} color={hue && hues[hue].icon} />}
      <Text
        variant="small"
        weight={selected ? 'semibold' : 'medium'}
        tone={tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
    </Touchable>
  );
}

interface ChipRowProps {
  /** Wraps onto more lines instead of scrolling horizontally. */
  wrap?: boolean;
  children: ReactNode;
}

/** A scrolling row extends to the screen's edges, so its parent must have the page gutter. */
export function ChipRow({ wrap = false, children }: ChipRowProps): ReactElement {
  const styles = useStyles();

  if (wrap) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.tint, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollingContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxs,
  },
}));
