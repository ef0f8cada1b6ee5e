import { createContext, useContext, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { fontFamilies, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { TONE_COLORS, type Tone } from './tone';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A colour from the theme, such as a hue's. It overrides `tone`. */
  color?: string;
  weight?: keyof typeof fontFamilies;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for figures that are compared or that change in place. */
  tabular?: boolean;
}

const LARGE_TEXT_MIN_SIZE = 24;
const LARGE_TEXT_MAX_SCALE = 1.4;

/** Limits the system's text scale inside a picture of fixed size, such as a chart or a shared card. */
export const MaxTextScaleContext = createContext(2);

export function Text({
  variant = 'body',
  tone = 'default',
  color,
  weight,
  align,
  tabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxScale = useContext(MaxTextScaleContext);
  const font = typography[variant];
  const textStyle: TextStyle = {
    ...font,
    color: color ?? colors[TONE_COLORS[tone]],
    fontFamily: weight ? fontFamilies[weight] : font.fontFamily,
    textAlign: align,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
  };

  return (
    <NativeText
      maxFontSizeMultiplier={
        font.fontSize >= LARGE_TEXT_MIN_SIZE ? Math.min(maxScale, LARGE_TEXT_MAX_SCALE) : maxScale
      }
      style={[textStyle, style]}
      {...props}
    />
  );
}
