import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { PanelScrollView } from './panel-scroll-view';
import { Text } from './text';

export interface BottomPanelProps {
  title: string;
  onClose: () => void;
  /** An `IconButton` shown before the close button. */
  action?: ReactNode;
  /** Fills the screen and does not scroll, for content that has its own virtualized list. */
  fullHeight?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** As tall as its content. It is the body of `BottomSheet`, and the root of a short sheet route. */
export function BottomPanel({
  title,
  onClose,
  action,
  fullHeight = false,
  footer,
  children,
}: BottomPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        entering={FadeInDown.duration(200)}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          fullHeight && styles.fill,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="section" style={styles.fill}>
            {title}
          </Text>
          {action}
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        {fullHeight ? (
          <View style={[styles.content, styles.fill]}>{children}</View>
        ) : (
          <PanelScrollView contentStyle={styles.content}>{children}</PanelScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  content: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxs,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
}));
