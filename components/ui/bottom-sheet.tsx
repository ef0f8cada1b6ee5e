import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles } from '@/hooks/use-theme';

import { BottomPanel, type BottomPanelProps } from './bottom-panel';
import { ModalToastOutlet } from './toast';

const FADE_DURATION_MS = 200;

interface BottomSheetProps extends BottomPanelProps {
  visible: boolean;
}

/** A sheet over the current screen, for pickers and confirmations. A route uses `Sheet`. */
export function BottomSheet({ visible, ...panelProps }: BottomSheetProps): ReactElement | null {
  const styles = useStyles();

  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present the next sheet during the native animation of a dismissal.
      animationType="none"
      onRequestClose={panelProps.onClose}
    >
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <BottomPanel {...panelProps} />
      <ModalToastOutlet />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
}));
