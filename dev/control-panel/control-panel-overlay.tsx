import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { lightTheme, radii, spacing } from '@/constants/theme';

import { ControlPanel } from './control-panel';

/** An automated browser hides the handle from screenshots and clicks, unless the URL has `?controlPanel`. */
function isHandleVisible(): boolean {
  return (
    Platform.OS !== 'web' ||
    !navigator.webdriver ||
    new URLSearchParams(window.location.search).has('controlPanel')
  );
}

/** Wraps the app, and adds a handle on the right edge that opens the control panel. */
export function ControlPanelOverlay({ children }: { children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.root}>
      {children}
      {isHandleVisible() && (
        <Pressable
          role="button"
          aria-label="Open control panel"
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <View style={styles.bar} />
        </Pressable>
      )}
      {isOpen && <ControlPanel onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: { position: 'absolute', top: '40%', right: 0, padding: spacing.xs },
  bar: {
    width: 4,
    height: 44,
    borderRadius: radii.pill,
    backgroundColor: lightTheme.colors.outline,
    opacity: 0.5,
  },
});
