import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** At these text sizes, content that normally stands side by side must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
