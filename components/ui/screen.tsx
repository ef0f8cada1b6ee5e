import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface ScreenProps {
  /** Tints the top of the screen, as on sign-in and the paywall. */
  backdrop?: boolean;
  children: ReactNode;
}

/** The root of a screen: its background, and padding for the status bar. */
export function Screen({ backdrop = false, children }: ScreenProps): ReactElement {
  const { gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {backdrop && <LinearGradient colors={gradients.backdrop} style={styles.backdrop} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
}));
