import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface ScreenBodyProps {
  /** Pinned below the content and above the keyboard. Usually the main `Button`. */
  footer?: ReactNode;
  /** Defaults to the screen's background. */
  footerColor?: string;
  /** Turn off for content that has its own virtualized list. */
  scrollable?: boolean;
  /** The space kept between the focused field and the footer or the keyboard. */
  keyboardClearance?: number;
  /** The space between children. */
  gap?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Returns the space that the home indicator needs. Inside a tab, the tab bar already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

/** A screen's content, with the page gutter. It keeps the focused field above the keyboard. */
export function ScreenBody({
  footer,
  footerColor,
  scrollable = true,
  keyboardClearance = spacing.xxxl,
  gap = spacing.cardGap,
  contentStyle,
  children,
}: ScreenBodyProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);

  return (
    <>
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + keyboardClearance}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.content, { gap, paddingBottom }, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fill, { gap }, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[
              styles.footer,
              {
                backgroundColor: footerColor ?? colors.background,
                paddingBottom: bottomInset + spacing.md,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingTop: spacing.xxs, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
