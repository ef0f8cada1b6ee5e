import type { Colors } from '@/constants/theme';

export const TONE_COLORS = {
  default: 'text',
  secondary: 'textSecondary',
  accent: 'accent',
  income: 'income',
  caution: 'caution',
  danger: 'danger',
  onPrimary: 'onPrimary',
  onGradient: 'onGradient',
  onGradientSecondary: 'onGradientSecondary',
} as const satisfies Record<string, keyof Colors>;

export type Tone = keyof typeof TONE_COLORS;
