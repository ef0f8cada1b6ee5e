import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable element: a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && pressedStyle]}
      {...props}
    />
  );
}

/** Returns the `hitSlop` that extends a control of `height` to the minimum touch target. */
export function getVerticalHitSlop(height: number): { top: number; bottom: number } {
  const slop = Math.max(0, (sizes.touchTarget - height) / 2);
  return { top: slop, bottom: slop };
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
