import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useRequiredContext } from '@/hooks/use-required-context';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToastOptions {
  message: string;
  variant?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (options: ToastOptions) => void;

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;
// Clears the tab bar and a footer button.
const BOTTOM_OFFSET = 132;
const ICONS = { success: 'check-circle', error: 'error', info: 'info' } as const;

const ToastContext = createContext<((toast: ToastOptions | null) => void) | null>(null);

interface ModalOutlets {
  /** The outlet that shows `toastView`. Undefined shows it over the screen. */
  activeId: string | undefined;
  toastView: ReactNode;
  setIds: Dispatch<SetStateAction<string[]>>;
}

const ModalOutletsContext = createContext<ModalOutlets | null>(null);

/** A native modal covers the app's root, so the topmost one shows error toasts itself. */
export function ModalToastOutlet(): ReactNode {
  const id = useId();
  const { activeId, toastView, setIds } = useRequiredContext(ModalOutletsContext, 'ToastProvider');

  useEffect(() => {
    setIds((ids) => [...ids, id]);
    return () => setIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setIds]);

  return activeId === id && toastView;
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** For a screen that has controls where a toast of the previous screen would still show. */
export function useDismissToastOnMount(): void {
  const setToast = useRequiredContext(ToastContext, 'ToastProvider');
  useEffect(() => setToast(null), [setToast]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  const toastView = toast && <Toast toast={toast} onAction={runAction} />;
  const activeId = toast?.variant === 'error' ? outletIds.at(-1) : undefined;

  return (
    <ToastContext value={setToast}>
      <ModalOutletsContext value={{ activeId, toastView, setIds: setOutletIds }}>
        {children}
      </ModalOutletsContext>
      {activeId === undefined && toastView}
    </ToastContext>
  );
}

function Toast({ toast, onAction }: { toast: ToastOptions; onAction: () => void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(220)}
        style={[styles.toast, !toast.action && styles.passive]}
      >
        <Icon name={ICONS[toast.variant ?? 'success']} size={20} color={colors.onInverse} />
        <Text weight="medium" color={colors.onInverse} style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable label={toast.action.label} onPress={onAction} style={styles.action}>
            <Text weight="semibold" color={colors.inverseAccent}>
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
