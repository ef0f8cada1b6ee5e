import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';

import { BottomPanel, type BottomPanelProps } from './bottom-panel';

const ENTER_DURATION_MS = 200;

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
      <View style={styles.scrim}>
        <BottomPanel {...panelProps} />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
