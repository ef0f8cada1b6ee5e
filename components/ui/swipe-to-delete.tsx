import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/lib/haptics';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export type DeleteActionProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Spread the argument onto the row, so that a screen reader offers the delete action. */
  children: (deleteActionProps: DeleteActionProps) => ReactNode;
}

/** In a `VirtualList`, give it the record's id as `key`, or a recycled cell stays open. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('actions.delete');

  function renderDeleteButton(swipeable: SwipeableMethods): ReactElement {
    function deleteRow(): void {
      playHaptic('impact');
      swipeable.close();
      onDelete();
    }

    return (
      <Touchable label={label} aria-hidden={!isOpen} onPress={deleteRow} style={styles.button}>
        <Icon name="delete-outline" tone="onPrimary" />
        <Text variant="label" weight="semibold" tone="onPrimary" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label }],
        onAccessibilityAction: onDelete,
      })}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.dangerFill,
  },
}));
