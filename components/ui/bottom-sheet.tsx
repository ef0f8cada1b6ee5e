import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';

import { BottomPanel, type BottomPanelProps } from './bottom-panel';

interface BottomSheetProps extends BottomPanelProps {
  visible: boolean;
}

/** A sheet over the current screen, for pickers and confirmations. A route uses `Sheet`. */
export function BottomSheet({ visible, ...panelProps }: BottomSheetProps): ReactElement | null {
  const styles = useStyles();

  // Unmounting, unlike an animated dismissal, lets iOS present the next modal at once.
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <View style={styles.scrim}>
        <BottomPanel {...panelProps} />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
