import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';

import { TONE_COLORS, type Tone } from './tone';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A colour from the theme, such as a hue's. It overrides `tone`. */
  color?: string;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 22, tone = 'secondary', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={color ?? colors[TONE_COLORS[tone]]} />
  );
}
