import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, sizes, spacing, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { getVerticalHitSlop, Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'tint', content: 'accent' },
  neutral: { background: 'fill', content: 'text' },
  text: { background: 'transparent', content: 'accent' },
  danger: { background: 'dangerFill', content: 'onPrimary' },
  destructiveText: { background: 'transparent', content: 'danger' },
  onGradient: { background: 'onGradient', content: 'primary' },
  onGradientTonal: { background: 'onGradientFill', content: 'onGradient' },
} as const satisfies Record<string, { background: keyof Colors; content: keyof Colors }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `large` is a screen's main action, `medium` sits in a card, and `small` is a pill. */
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** For a `label` that is ambiguous out of context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[VARIANT_COLORS[variant].background];
  const color = colors[VARIANT_COLORS[variant].content];
  const iconSize = size === 'small' ? 18 : 20;

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={disabled || loading}
      aria-busy={loading}
      hitSlop={size === 'small' ? getVerticalHitSlop(sizes.chip) : undefined}
      style={[styles.button, styles[size], { backgroundColor }, loading && styles.loading, style]}
    >
      {loading && <ActivityIndicator color={color} />}
      {icon && !loading && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={TEXT_VARIANTS[size]}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}

const TEXT_VARIANTS = { large: 'button', medium: 'body', small: 'small' } as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  small: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    gap: spacing.xxs,
    borderRadius: radii.pill,
  },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
