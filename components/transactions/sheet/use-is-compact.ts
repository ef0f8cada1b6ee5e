import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that two rows of categories and the full-size keypad need. */
const REGULAR_HEIGHT = 740;

export function useIsCompact(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < REGULAR_HEIGHT;
}
