import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the transaction sheet and the paywall need for their regular layouts. */
const REGULAR_HEIGHT = 740;

export function useIsCompact(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < REGULAR_HEIGHT;
}
